import {ascending} from '../ascending';
import {OPPOSITE, rulesOf, type Kinded} from '../entries/kinds';
import type {Fils} from '../money/fils';
import {daysBetween, nextDueDate, type Day} from '../time/days';
import {
  applyMovement,
  pastDueOf,
  PENALTY,
  rollStanding,
  signedAmount,
  type Movement,
  type Standing,
} from './standing';

// A device has an account's figures and not all of its entries, so it cannot replay them. The balance
// that it works out is exact, and so is everything for entries from the figures' own day on. For
// an earlier day, past due and the score are estimates until the server answers.

export interface PendingMovement extends Movement, Kinded {
  day: Day;
  /** For a reversal or a deletion: the entry, given with its own type, kind and day, is taken out. */
  undo?: boolean;
  /** For a reversal: its own day, on which a day's totals count it. */
  reversedOn?: Day;
}

function addArrear(standing: Standing, since: Day, most: Fils): Standing {
  const amount = Math.min(most, standing.balance - pastDueOf(standing));
  if (amount <= 0) return standing;
  const known = standing.arrears.find(arrear => arrear.since === since);
  const late = PENALTY.rise * daysBetween(since, standing.asOf);
  return {
    ...standing,
    arrears: [
      ...standing.arrears.filter(arrear => arrear !== known),
      {since, amount: amount + (known?.amount ?? 0)},
    ].sort((one, other) => ascending(one.since, other.since)),
    penalty: Math.max(standing.penalty, Math.min(PENALTY.cap, late)),
  };
}

export function applyPending(
  saved: Standing,
  dueDay: number,
  {day, undo, ...entry}: PendingMovement,
): Standing {
  const standing = rollStanding(saved, dueDay, day);
  const {amount} = entry;
  const movement = {amount, type: undo ? OPPOSITE[entry.type] : entry.type};
  const moved = {
    ...standing,
    balance: standing.balance + signedAmount(movement),
  };
  const due = nextDueDate(day, dueDay);
  const fellDue = due < standing.asOf;
  if (movement.type === 'payment') {
    // A charge that had not fallen due takes arrears with it only where they would pass the balance.
    const cleared =
      undo && !fellDue
        ? Math.min(amount, pastDueOf(standing) - moved.balance)
        : amount;
    const {arrears} = applyMovement(standing, {
      type: 'payment',
      amount: Math.max(0, cleared),
    });
    return {...moved, arrears};
  }
  // A payment that is taken out had gone to the oldest arrears, if there are any.
  const since = (undo && standing.arrears[0]?.since) || (fellDue && due);
  return since ? addArrear(moved, since, amount) : moved;
}

/** What it adds to the account's `writtenOff`. */
export function writtenOffBy(entry: Omit<PendingMovement, 'day'>): Fils {
  if (!rulesOf(entry).writesOff) return 0;
  return entry.undo ? -entry.amount : entry.amount;
}
