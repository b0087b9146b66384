import {
  applyMovement,
  laterDay,
  openStanding,
  replayStanding,
  rollStanding,
  storeDay,
  type Day,
  type DueTerm,
  type Standing,
} from '@credit-book/core';
import type {Queryable, Transaction} from '../db/database';
import {query} from '../db/query';
import type {AccountRow, Instant, StoreRow} from '../db/schema';
import {addToTally, foldTally, openTally, type DayTotal} from './tally';

// The stored figures are a cache of core's standing. Only this file changes them.

export type Calendar = Pick<StoreRow, 'timeZone' | 'formerZones' | 'closedAt'>;
type Figures = Pick<AccountRow, 'asOf' | 'balance' | 'arrears' | 'penalty'>;

export const STANDING_COLUMNS = [
  'asOf',
  'balance',
  'arrears',
  'penalty',
  'tally',
] as const;

const totalsOf = query((db, p: {id: string}) =>
  db
    .selectFrom('entries')
    .select(eb => ['day', 'type', eb.fn.sum<number>('amount').as('amount')])
    .where('accountId', '=', p.id)
    .where('isTest', '=', 0)
    .where('deletedAt', 'is', null)
    .groupBy(['day', 'type']),
);

/** A store's date at an instant. Time stops for a closed one. */
export function dayAt(store: Calendar, instant: Instant): Day {
  return storeDay(
    Math.min(instant, store.closedAt ?? instant),
    store.timeZone,
    JSON.parse(store.formerZones),
  );
}

function figuresOf({asOf, balance, arrears, penalty}: Standing): Figures {
  return {asOf, balance, arrears: JSON.stringify(arrears), penalty};
}

export function storedStanding(account: Figures): Standing {
  const {asOf, balance, arrears, penalty} = account;
  return {asOf, balance, arrears: JSON.parse(arrears), penalty};
}

export function standingOn(account: AccountRow, today: Day): Standing {
  return rollStanding(storedStanding(account), account.dueDay, today);
}

export function openingFigures(
  dueDay: number,
  today: Day,
): Figures & Pick<AccountRow, 'dueDay' | 'dueTerms' | 'tally'> {
  return {
    ...figuresOf(openStanding(today)),
    dueDay,
    dueTerms: JSON.stringify([{from: today, dueDay}]),
    tally: JSON.stringify(openTally([], today)),
  };
}

export function rollTo(account: AccountRow, today: Day): void {
  if (account.asOf >= today) return;
  Object.assign(account, figuresOf(standingOn(account, today)));
}

/**
 * Replays the whole ledger up to today, or to its last entry or change of due day if
 * that is later.
 */
export async function replayTo(
  tx: Transaction,
  account: AccountRow,
  today: Day,
): Promise<void> {
  const totals = await tx.all(totalsOf, account);
  const terms: DueTerm[] = JSON.parse(account.dueTerms);
  const day = [
    ...totals.map(total => total.day),
    ...terms.map(term => term.from),
  ].reduce(laterDay, today);
  const tally = foldTally(openTally(totals, day), terms, day);
  const standing = replayStanding(tally.start, tally.totals, terms, day);
  Object.assign(account, figuresOf(standing), {tally: JSON.stringify(tally)});
}

/** From the day that the account has been rolled to. */
export function changeDueDay(account: AccountRow, dueDay: number): void {
  const earlier: DueTerm[] = JSON.parse(account.dueTerms);
  const from = account.asOf;
  account.dueDay = dueDay;
  account.dueTerms = JSON.stringify([
    ...earlier.filter(term => term.from < from),
    {from, dueDay},
  ]);
}

/** Takes in entries, or changes to their amounts, that `tx` has already written. */
export async function takeIn(
  tx: Transaction,
  account: AccountRow,
  changes: readonly DayTotal[],
): Promise<void> {
  const today = changes.reduce(
    (day, next) => laterDay(day, next.day),
    account.asOf,
  );
  const terms: DueTerm[] = JSON.parse(account.dueTerms);
  const tally = foldTally(
    addToTally(JSON.parse(account.tally), changes) ??
      openTally(await tx.all(totalsOf, account), today),
    terms,
    today,
  );
  const standing = changes.every(({day, amount}) => day === today && amount > 0)
    ? changes.reduce(applyMovement, standingOn(account, today))
    : replayStanding(tally.start, tally.totals, terms, today);
  Object.assign(account, figuresOf(standing), {tally: JSON.stringify(tally)});
}

/** What the entries themselves give for the account's `asOf`, with no use of the cache. */
export async function recountStanding(
  db: Queryable,
  account: AccountRow,
): Promise<Standing> {
  const {start, totals} = openTally(
    await db.all(totalsOf, account),
    account.asOf,
  );
  return replayStanding(
    start,
    totals,
    JSON.parse(account.dueTerms),
    account.asOf,
  );
}
