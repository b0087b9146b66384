import {MONDAY_FIRST, SATURDAY_FIRST, type Weekday} from '../hours/hours';
import type {Currency} from '../money/currencies';

/** The days as a store's own calendar lists them. Of our countries, only Tunisia starts on Monday. */
export function weekOrder(currency: Currency): readonly Weekday[] {
  return currency === 'TND' ? MONDAY_FIRST : SATURDAY_FIRST;
}
