import type {Fils} from '../money/fils';
import {DAY_MS} from '../time/days';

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

/** Why this user cannot edit or delete an entry now, or null if they can. */
export function entryLock(
  entry: {source: string; createdBy: string | null; createdAt: string},
  userId: string,
  now: number,
): 'card_entry' | 'not_creator' | 'edit_window_closed' | null {
  if (entry.source !== 'manual') return 'card_entry';
  if (entry.createdBy !== userId) return 'not_creator';
  return now - Date.parse(entry.createdAt) > DAY_MS
    ? 'edit_window_closed'
    : null;
}
