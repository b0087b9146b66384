import {plainTyping} from '../text/digits';
import {FILS_IN_UNIT, type Fils} from './fils';

/** Nobody buys on credit or pays with less, so a smaller number means dinars. */
const LEAST_MEANT: Fils = 50;

/**
 * What `750` comes to if fils were meant: offered only where it was typed as bare whole
 * numbers, and is more than `room` (the debt, or the available credit) but would fit as fils.
 */
export function filsReading(
  typed: string,
  amount: Fils,
  room: Fils,
): Fils | null {
  const fils = amount / FILS_IN_UNIT;
  const bare = /^[\d\s+×*x]+$/i.test(plainTyping(typed));
  return bare && amount > room && fils <= room && fils >= LEAST_MEANT
    ? fils
    : null;
}
