import type {Currency} from '../money/currencies';
import type {Fils} from '../money/fils';
import {parseAmount, type AmountRefusal} from '../money/parseAmount';
import type {Parsed} from '../parsed';
import {plainTyping} from '../text/digits';
import type {DecimalMark} from '../text/numberStyle';

const OWED =
  /^(?:عليه|عليها|مدين)\s*|\s*(?:عليه|عليها|مدين|dr\.?|debit|owes)$/i;
const IN_CREDIT = /^(?:له|لها|دائن)\s*|\s*(?:له|لها|دائن|cr\.?|credit)$/i;
/** A minus before or after the figure, or an accountant's brackets. */
const MINUS = /^([^\d(]*)[-−–](.*)$|^(.*[\d\s])[-−–](\D*)$|^(\D*)\((.*)\)\D*$/;
/** It has a decimal reading, and one a thousand times larger. */
const TWO_READINGS = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** The marks that people of a country put before three decimals. In Iraq, three digits are likelier thousands. */
const USUAL_MARKS: Partial<Record<Currency, string>> = {TND: '.,', IQD: ''};

const figureIn = (text: string): string =>
  /\d[\d.,]*\d/.exec(plainTyping(text).replace(/،/g, ','))?.[0] ?? '';

/** 1 for a word that means "owes", -1 for "in credit", or 0. */
export function sideIn(text: string): number {
  if (IN_CREDIT.test(text)) return -1;
  return OWED.test(text) ? 1 : 0;
}

/** Nothing but such a word. */
export const isSide = (text: string): boolean =>
  text.replace(IN_CREDIT, '').replace(OWED, '') === '';

/** `1.250.000` is how some write 1,250.000. */
export const repeatsMark = (text: string, mark: DecimalMark): boolean =>
  figureIn(text).split(mark).length > 2;

/** With no mark, an amount of two readings is refused. */
export function readAmount(
  written: string,
  mark: DecimalMark | null,
): Parsed<Fils, AmountRefusal> {
  const text = plainTyping(written);
  const bare = text.replace(IN_CREDIT, '').replace(OWED, '');
  const minus = MINUS.exec(bare);
  const unsigned = (minus ? minus.slice(1).join('') : bare).replace(/^\+/, '');
  if (minus && sideIn(text) > 0) return {ok: false, reason: 'not_an_amount'};
  if (!mark && TWO_READINGS.test(figureIn(unsigned)))
    return {ok: false, reason: 'ambiguous'};
  let read = parseAmount(unsigned.replace(/’/g, "'"), mark ?? '.');
  // Its one separator is not the decimal mark, so it parts thousands.
  if (!read.ok && read.reason === 'ambiguous')
    read = parseAmount(unsigned.replace(/(\d)[.,، '’](\d{3})/, '$1$2'));
  const negative = minus !== null || sideIn(text) < 0;
  return read.ok && negative ? {ok: true, value: 0 - read.value} : read;
}

/** The decimal mark that a file's amounts show, or else one of them that needs the question. */
export function findDecimalMark(
  amounts: readonly string[],
  currency: Currency,
): {mark: DecimalMark} | {example: string} {
  const decimal = new Set<string>();
  const grouping = new Set<string>();
  const open = new Map<string, string>();
  for (const figure of amounts.map(figureIn)) {
    const marks = figure.replace(/\d/g, '');
    const [first = '', last = ''] = [marks[0], marks[marks.length - 1]];
    if (TWO_READINGS.test(figure)) open.set(first, open.get(first) ?? figure);
    else if (marks.length === 1) decimal.add(first);
    else if (/^\d{1,3}([.,])\d{3}(\1\d{3})*([.,]\d+)?$/.test(figure)) {
      grouping.add(first);
      if (last !== first) decimal.add(last);
    }
  }
  const other = (mark: string): DecimalMark => (mark === '.' ? ',' : '.');
  const usual = USUAL_MARKS[currency] ?? '.';
  const fits = (mark: DecimalMark): boolean =>
    !grouping.has(mark) &&
    !decimal.has(other(mark)) &&
    ((grouping.has(other(mark)) && (decimal.has(mark) || !usual)) ||
      (!open.has(other(mark)) && (decimal.has(mark) || usual.includes(mark))));
  const example = open.get(',') ?? open.get('.');
  const plain = grouping.has('.') && !decimal.has('.') ? ',' : '.';
  const mark = example ? (['.', ','] as const).find(fits) : plain;
  return mark ? {mark} : {example: example!};
}
