import {MAX_FILS, toAmount, type Fils} from '@credit-book/core';
import {Refusal} from '../errors';

/** Whether a charge is marked "over limit". One that would be needs confirming. */
export function confirmedOverLimit(
  charge: Fils,
  available: Fils,
  confirmed: boolean | undefined,
): boolean {
  const over = charge > available;
  if (over && !confirmed) {
    throw new Refusal('over_limit', {available: toAmount(available)});
  }
  return over;
}

export function checkBalance(balance: Fils): void {
  if (Math.abs(balance) > MAX_FILS) throw new Refusal('balance_too_large');
}
