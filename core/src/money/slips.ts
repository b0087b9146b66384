import {plainTyping} from '../text/digits';
import type {DecimalMark} from '../text/numberStyle';
import {FILS_IN_UNIT, type Fils} from './fils';
import {parseAmount} from './parseAmount';

/** Nobody buys on credit or pays with less, so a smaller number means dinars. */
const LEAST_MEANT: Fils = 50;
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
  let meant = 0;
  for (const item of plainTyping(typed).split('+').filter(Boolean)) {
    const price = parseAmount(item, decimalMark);
    if (!price.ok) return null;
    const fils = price.value / FILS_IN_UNIT;
    asTyped += price.value;
    meant += BARE.test(item) && fils >= LEAST_MEANT ? fils : price.value;
  }
  return asTyped > room && meant <= room ? meant : null;
}
