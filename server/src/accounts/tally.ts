import {
  addDays,
  openStanding,
  replayStanding,
  type Day,
  type DueTerm,
  type Movement,
  type Standing,
} from '@credit-book/core';

/** Edits reach back a day, and most late entries little further. */
const OPEN_DAYS = 7;

export type DayTotal = Movement & {day: Day};

/**
 * A ledger in few figures, so that replaying it costs the same at any length: the
 * standing that its old entries give, and the totals of each later day.
 */
export interface Tally {
  start: Standing;
  totals: DayTotal[];
}

/** From all of a ledger's totals. */
export function openTally(totals: DayTotal[], today: Day): Tally {
  const first = totals.reduce(
    (day, next) => (next.day < day ? next.day : day),
    today,
  );
  return {start: openStanding(addDays(first, -1)), totals};
}

/** Null if a change reaches into `start`. A negative amount takes an entry back. */
export function addToTally(
  tally: Tally,
  changes: readonly DayTotal[],
): Tally | null {
  const totals = tally.totals.map(total => ({...total}));
  for (const {day, type, amount} of changes) {
    if (day <= tally.start.asOf) return null;
    const total = totals.find(kept => kept.day === day && kept.type === type);
    if (total) total.amount += amount;
    else totals.push({day, type, amount});
  }
  return {start: tally.start, totals};
}

/** Moves the days that are unlikely to change into `start`. */
export function foldTally(
  tally: Tally,
  terms: readonly DueTerm[],
  today: Day,
): Tally {
  const lastOld = addDays(today, -OPEN_DAYS - 1);
  const old = tally.totals.filter(({day}) => day <= lastOld);
  if (old.length === 0) return tally;
  return {
    start: replayStanding(tally.start, old, terms, lastOld),
    totals: tally.totals.filter(({day}) => day > lastOld),
  };
}
