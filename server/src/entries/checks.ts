import {
  MAX_FILS,
  toAmount,
  writesOffTooMuch,
  type Fils,
  type Kinded,
} from '@credit-book/core';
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

/** `balance` is what is owed without the entry. */
export function checkWriteOff(
  entry: Kinded & {amount: Fils},
  balance: Fils,
): void {
  if (writesOffTooMuch(entry, balance))
    throw new Refusal('write_off_too_large');
}

export function checkBalance(balance: Fils): void {
  if (Math.abs(balance) > MAX_FILS) throw new Refusal('balance_too_large');
}
