import type {ShopAccount} from '../api/shopList';
import {toFils, type Fils} from '../money/fils';
import {projectAccount} from '../standing/accountStanding';
import {daysBetween, type Day} from '../time/days';
import {dayIn} from '../time/zones';

/** Most pressing first. */
export const URGENCIES = [
  'overdue',
  'dueToday',
  'upcoming',
  'inCredit',
  'settled',
  'closed',
] as const;
export type Urgency = (typeof URGENCIES)[number];

/** A part of a balance, and the date that it fell or falls due. */
export interface Due {
  amount: Fils;
  day: Day;
  /** Between that date and the store's today, in either direction. */
  days: number;
}

/** Where a customer stands at one shop, on that shop's own today (`account.asOf`). */
export interface ShopPosition {
  account: ShopAccount;
  urgency: Urgency;
  balance: Fils;
  /** All that is past due, dated by its oldest part. */
  overdue: Due | null;
  /** The rest of the balance. */
  coming: Due | null;
}

/** Rolls a copy of any age to the instant `now`. A closed shop's ledger is frozen, and nothing in it is due. */
export function shopPosition(saved: ShopAccount, now: number): ShopPosition {
  const balance = toFils(saved.balance);
  if (saved.store.closed) {
    return {
      account: saved,
      urgency: 'closed',
      balance,
      overdue: null,
      coming: null,
    };
  }
  const account = projectAccount(saved, dayIn(now, saved.store.timeZone));
  const due = (amount: Fils, day: Day): Due => ({
    amount,
    day,
    days: Math.abs(daysBetween(account.asOf, day)),
  });
  const pastDue = toFils(account.pastDue);
  const [oldest] = account.arrears;
  const overdue = oldest ? due(pastDue, oldest.since) : null;
  const coming =
    balance > pastDue ? due(balance - pastDue, account.nextDueDate) : null;
  return {
    account,
    urgency: urgencyOf(balance, overdue, coming),
    balance,
    overdue,
    coming,
  };
}

function urgencyOf(
  balance: Fils,
  overdue: Due | null,
  coming: Due | null,
): Urgency {
  if (overdue) return 'overdue';
  if (coming) return coming.days === 0 ? 'dueToday' : 'upcoming';
  return balance < 0 ? 'inCredit' : 'settled';
}
