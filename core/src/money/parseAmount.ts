import type {Parsed} from '../parsed';
import {plainTyping} from '../text/digits';
import type {DecimalMark} from '../text/numberStyle';
import {CURRENCIES} from './currencies';
import {MAX_FILS, toFils, type Fils} from './fils';

export type AmountRefusal =
  | 'empty'
  | 'negative'
  | 'ambiguous'
  | 'too_many_decimals'
  | 'too_large'
  | 'not_an_amount';

const LONGEST = 64;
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
const GROUPED = /^[1-9]\d{0,2}([.,٬ '])\d{3}(?:\1\d{3})*$/;

/**
 * Reads an amount as people type it. With three decimals, `1,250` has two
 * readings a thousand times apart, so it is taken only with the device's own mark.
 */
export function parseAmount(
  text: string,
  decimalMark: DecimalMark = '.',
): Parsed<Fils, AmountRefusal> {
  const typed = plainTyping(text);
  if (typed === '') return refuse('empty');
  if (typed.length > LONGEST) return refuse('not_an_amount');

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

function inFils(whole: string, fraction: string): Parsed<Fils, AmountRefusal> {
  if (/[1-9]/.test(fraction.slice(3))) return refuse('too_many_decimals');
  const value = toFils(`${whole.replace(/\D/g, '')}.${fraction.slice(0, 3)}`);
  return value > MAX_FILS ? refuse('too_large') : {ok: true, value};
}

function refuse(reason: AmountRefusal): {ok: false; reason: AmountRefusal} {
  return {ok: false, reason};
}
