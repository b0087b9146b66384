import {exceedsLimit, MAX_FILS, type Fils} from '@credit-book/core';
import {Refusal} from '../errors';

/** Whether a charge is marked "over limit". One that would be needs confirming. */
export function confirmedOverLimit(
  charge: Fils,
  creditLimit: Fils,
  balanceWithout: Fils,
  confirmed: boolean | undefined,
): boolean {
  const over = exceedsLimit(charge, creditLimit, balanceWithout);
  if (over && !confirmed) throw new Refusal('over_limit');
  return over;
}

export function checkBalance(balance: Fils): void {
  if (Math.abs(balance) > MAX_FILS) throw new Refusal('balance_too_large');
}
