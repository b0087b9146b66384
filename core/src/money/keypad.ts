import {plainTyping} from '../text/digits';
import {localDigits, type NumberStyle} from '../text/numberStyle';
import {toAmount, type Fils} from './fils';
import {LONGEST_SUM} from './parseAmount';

type Digit = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9';
export type AmountKey = Digit | '.' | '+' | '×' | 'erase';

/** What a key shows and types. */
export function keyFace(key: string, style: NumberStyle): string {
  if (key !== '.') return localDigits(key, style);
  return style.digits === 'arabic' ? '٫' : style.decimalMark;
}

/** An amount as the keypad would type it: with no grouping, which erasing would make ambiguous. */
export function asKeyed(fils: Fils, style: NumberStyle): string {
  return toAmount(fils).replace(/./g, key => keyFace(key, style));
}

/** The text after a key. One that could only make it unreadable does nothing. */
export function afterKey(
  text: string,
  key: AmountKey,
  style: NumberStyle,
): string {
  if (key === 'erase') return text.slice(0, -1);
  if (text.length >= LONGEST_SUM) return text;
  if (key === '+' || key === '×')
    return text && text.replace(/[+×]$/, '') + key;

  const figure = plainTyping(text).split(/[+×*]/).pop() ?? '';
  const decimals = /[.,٫](\d*)$/.exec(figure)?.[1];
  if (key === '.' ? decimals !== undefined : decimals?.length === 3)
    return text;
  const zero = key === '.' && figure === '' ? keyFace('0', style) : '';
  return text + zero + keyFace(key, style);
}

/** Whether the text needs working out, so that its total is worth showing. */
export function isWorkedOut(text: string): boolean {
  return /[^\d.,٫]/.test(plainTyping(text));
}
