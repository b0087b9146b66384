import {ascending} from '../ascending';
import type {Fils} from '../money/fils';
import {addDays, daysBetween, nextDueDate, type Day} from '../time/days';

export const ENTRY_TYPES = ['charge', 'payment'] as const;
export type EntryType = (typeof ENTRY_TYPES)[number];

export const PENALTY = {rise: 2, fall: 5, cap: 60} as const;

export interface Movement {
  type: EntryType;
  amount: Fils;
}

/** What is still unpaid of the amount that fell due on one day. */
export interface Arrear {
  since: Day;
  amount: Fils;
}

export interface Standing {
  asOf: Day;
  balance: Fils;
  /** Oldest first. They add up to the past-due amount. */
  arrears: readonly Arrear[];
  penalty: number;
}

/** A due day, in force for the dates from `from` on. */
export interface DueTerm {
  from: Day;
  dueDay: number;
}

export function openStanding(day: Day): Standing {
  return {asOf: day, balance: 0, arrears: [], penalty: 0};
}

export function pastDueOf(standing: Pick<Standing, 'arrears'>): Fils {
  return standing.arrears.reduce((sum, arrear) => sum + arrear.amount, 0);
}

export function signedAmount({type, amount}: Movement): Fils {
  return type === 'charge' ? amount : -amount;
}

/** Takes in an entry of the standing's own day. Payments clear the oldest arrears first. */
export function applyMovement(
  standing: Standing,
  movement: Movement,
): Standing {
  let left = movement.type === 'payment' ? movement.amount : 0;
  const arrears: Arrear[] = [];
  for (const {since, amount} of standing.arrears) {
    if (amount > left) arrears.push({since, amount: amount - left});
    left = Math.max(0, left - amount);
  }
  return {
    ...standing,
    balance: standing.balance + signedAmount(movement),
    arrears,
  };
}

/** Starts each day up to `today` under one due day. An earlier date changes nothing. */
export function rollStanding(
  standing: Standing,
  dueDay: number,
  today: Day,
): Standing {
  let rolled = standing;
  while (rolled.asOf < today) {
    const due = nextDueDate(rolled.asOf, dueDay);
    if (due >= today) return age(rolled, today);
    rolled = age(fallDue(age(rolled, due)), addDays(due, 1));
  }
  return rolled;
}

function fallDue(standing: Standing): Standing {
  const amount = standing.balance - pastDueOf(standing);
  if (amount <= 0) return standing;
  return {
    ...standing,
    arrears: [...standing.arrears, {since: standing.asOf, amount}],
  };
}

function age(standing: Standing, to: Day): Standing {
  const days = daysBetween(standing.asOf, to);
  const penalty =
    standing.arrears.length > 0
      ? Math.min(PENALTY.cap, standing.penalty + PENALTY.rise * days)
      : Math.max(0, standing.penalty - PENALTY.fall * days);
  return {...standing, asOf: to, penalty};
}

/**
 * The standing that the entries after `start` give by `today`. `terms` come oldest
 * first. Within a day order does not matter, so a day's totals serve as well as its entries.
 */
export function replayStanding(
  start: Standing,
  movements: readonly (Movement & {day: Day})[],
  terms: readonly DueTerm[],
  today: Day,
): Standing {
  const rollTo = (standing: Standing, day: Day): Standing =>
    terms.reduce((rolled, term, index) => {
      const end = terms[index + 1]?.from ?? day;
      return rollStanding(rolled, term.dueDay, end < day ? end : day);
    }, standing);

  const byDay = [...movements].sort((a, b) => ascending(a.day, b.day));
  const last = byDay.reduce(
    (standing, movement) =>
      applyMovement(rollTo(standing, movement.day), movement),
    start,
  );
  return rollTo(last, today);
}
