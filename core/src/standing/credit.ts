import type {Fils} from '../money/fils';

export function availableCredit(creditLimit: Fils, balance: Fils): Fils {
  return Math.max(0, creditLimit - balance);
}

/** Whether a charge needs the owner's confirmation. */
export function exceedsLimit(
  charge: Fils,
  creditLimit: Fils,
  balance: Fils,
): boolean {
  return charge > availableCredit(creditLimit, balance);
}
