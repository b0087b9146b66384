import {plainTyping} from '../text/digits';
import type {DecimalMark} from '../text/numberStyle';
import {FILS_IN_UNIT, type Fils} from './fils';
import {parseAmount} from './parseAmount';

/** Paying 30 on a debt of 28 is common and 30 fils is not, so a smaller number alone means dinars. */
const LEAST_MEANT: Fils = 50;
/** Among other prices in fils, the smallest that a shelf has. */
const LEAST_PRICE: Fils = 25;
const BARE = /^[\d\s×*x]+$/i;

/**
 * What `750`, or `1+250`, comes to if its large whole numbers were meant as fils. It is offered
 * only where the amount as typed is more than `room` (a debt, or credit) and this one would fit.
 */
export function filsReading(
  typed: string,
  room: Fils,
  decimalMark?: DecimalMark,
): Fils | null {
  let asTyped = 0;
  const wholes: Fils[] = [];
  for (const item of plainTyping(typed).split('+').filter(Boolean)) {
    const price = parseAmount(item, decimalMark);
    if (!price.ok) return null;
    asTyped += price.value;
    if (BARE.test(item)) wholes.push(price.value / FILS_IN_UNIT);
  }
  if (!wholes.some(whole => whole >= LEAST_MEANT)) return null;
  const meant = wholes
    .filter(whole => whole >= LEAST_PRICE)
    .reduce((total, whole) => total - whole * FILS_IN_UNIT + whole, asTyped);
  return asTyped > room && meant <= room ? meant : null;
}
