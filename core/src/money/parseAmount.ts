import type {Parsed} from '../parsed';
import {plainTyping} from '../text/digits';
import type {DecimalMark} from '../text/numberStyle';
import {CURRENCIES} from './currencies';
import {FILS_IN_UNIT, MAX_FILS, toFils, type Fils} from './fils';

export type AmountRefusal =
  | 'empty'
  | 'negative'
  | 'ambiguous'
  | 'too_many_decimals'
  | 'too_large'
  | 'not_an_amount';

type Reading = Parsed<Fils, AmountRefusal>;

/** Room for a basket of forty items. */
export const LONGEST_SUM = 256;
const UNIT = [
  ...CURRENCIES,
  '[kbjtli]\\.?d\\.?',
  'r\\.?o\\.?',
  'd\\.?t\\.?',
  'dinars?',
  'ri[y]?als?',
  'دينار',
  'دنانير',
  'ريال',
  'د\\.? ?[كبأاتلع]\\.?',
  'ر\\.? ?ع\\.?',
].join('|');
const UNIT_AT_AN_END = new RegExp(`^(?:${UNIT})\\s*|\\s*(?:${UNIT})$`, 'gi');
const IN_FILS = /\s*(?:fils|baisas?|millimes?|فلسا?|فلسًا|بيس[ةه]|مليم)$/i;
const GROUPED = /^[1-9]\d{0,2}([.,٬ '])\d{3}(?:\1\d{3})*$/;

/**
 * Reads an amount as people type it: `12.5`, `250 fils`, or a sum such as `3×0.350 + .1`.
 * Nothing is rounded. With three decimals, `1,250` has two readings a thousand
 * times apart, so it is taken only with the device's own mark.
 */
export function parseAmount(
  text: string,
  decimalMark: DecimalMark = '.',
): Reading {
  const typed = plainTyping(text);
  if (typed === '') return refuse('empty');
  if (typed.length > LONGEST_SUM) return refuse('not_an_amount');

  let total = 0;
  // People press + after every item, the last one too.
  for (const item of typed.replace(/\+$/, '').split('+')) {
    const price = readProduct(item, decimalMark);
    if (!price.ok) return price;
    total += price.value;
  }
  return withinBook(total);
}

function readProduct(item: string, decimalMark: DecimalMark): Reading {
  let product = BigInt(1);
  let scale = BigInt(1);
  for (const factor of item.split(/[×*x]/i)) {
    const read = readFigure(factor.trim(), decimalMark);
    if (!read.ok) return read;
    product *= BigInt(read.value);
    scale *= BigInt(FILS_IN_UNIT);
  }
  const scaled = product * BigInt(FILS_IN_UNIT);
  return scaled % scale
    ? refuse('too_many_decimals')
    : withinBook(Number(scaled / scale));
}

function readFigure(figure: string, decimalMark: DecimalMark): Reading {
  if (!IN_FILS.test(figure)) return readUnits(figure, decimalMark);
  const count = figure.replace(IN_FILS, '');
  return /^\d+$/.test(count)
    ? withinBook(Number(count))
    : refuse('not_an_amount');
}

function readUnits(typed: string, decimalMark: DecimalMark): Reading {
  const bare = typed.replace(UNIT_AT_AN_END, '').replace(/،/g, ',');
  if (/^[-−–]\s*[\d.,٫]|\d\s*[-−–]$/.test(bare)) return refuse('negative');
  if (!/^[\d.,٫٬ ']+$/.test(bare) || !/\d/.test(bare))
    return refuse('not_an_amount');

  const separators = bare.match(/\D/g) ?? [];
  if (GROUPED.test(bare)) {
    if (separators.length > 1 || separators[0] === '٬') return inFils(bare, '');
    if (separators[0] !== decimalMark) return refuse('ambiguous');
  }

  const [, whole = bare, mark, fraction = ''] =
    /^(.*)([.,٫])(\d*)$/.exec(bare) ?? [];
  const wellGrouped = GROUPED.test(whole) && !(mark && whole.includes(mark));
  return /^\d*$/.test(whole) || wellGrouped
    ? inFils(whole, fraction)
    : refuse('not_an_amount');
}

function inFils(whole: string, fraction: string): Reading {
  if (/[1-9]/.test(fraction.slice(3))) return refuse('too_many_decimals');
  return withinBook(
    toFils(`${whole.replace(/\D/g, '')}.${fraction.slice(0, 3)}`),
  );
}

function withinBook(value: Fils): Reading {
  return value > MAX_FILS ? refuse('too_large') : {ok: true, value};
}

function refuse(reason: AmountRefusal): {ok: false; reason: AmountRefusal} {
  return {ok: false, reason};
}
