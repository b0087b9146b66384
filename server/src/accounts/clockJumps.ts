import {DAY_MS, daysBetween, type Day, type DueTerm} from '@credit-book/core';
import type {Queryable, Transaction} from '../db/database';
import {query} from '../db/query';
import type {AccountRow, ClockJumpRow, EntryRow, Instant} from '../db/schema';
import {dayAt, replayTo, type Calendar} from './standing';

// When the server's clock goes back, it was fast and has been put right, or it is slow now.
// Either way, whatever lies ahead is brought to the present. If it has gone back into days that
// it had leapt over, and by as many, it was fast, and that ends the matter. Otherwise the former
// times are kept. If the clock later jumps as far the other way, they are put back, and what was
// recorded between the two jumps moves with the clock.

/** One day is what midnight does, also between two processes whose clocks differ a little. */
const JUMP_DAYS = 2;

/** The position of a leap forward that re-dated nothing: a fast clock, or the server was off. */
const LEAP = -1;

export const DATED_COLUMNS = ['createdAt', 'archivedAt', 'dueTerms'] as const;

type Span = Pick<ClockJumpRow, 'fromDay' | 'toDay'>;
type EntryTimes = [id: string, occurredAt: Instant, createdAt: Instant];

/** The times that a jump replaced. */
interface FormerTimes extends Pick<AccountRow, (typeof DATED_COLUMNS)[number]> {
  entries: EntryTimes[];
}

const jumpsOf = query((db, p: {id: string}) =>
  db
    .selectFrom('clockJumps')
    .selectAll()
    .where('accountId', '=', p.id)
    .where('position', '>', LEAP)
    .orderBy('position', 'desc'),
);

const saveLeap = query((db, p: Span & {accountId: string}) =>
  db
    .insertInto('clockJumps')
    .values({
      accountId: p.accountId,
      position: LEAP,
      fromDay: p.fromDay,
      toDay: p.toDay,
      formerTimes: 'null',
    })
    .onConflict(conflict =>
      conflict
        .columns(['accountId', 'position'])
        .doUpdateSet({fromDay: p.fromDay, toDay: p.toDay}),
    ),
);

const leapOver = query((db, p: {today: Day}) =>
  db
    .selectFrom('clockJumps')
    .select(['fromDay', 'toDay'])
    .where('position', '=', LEAP)
    .where('fromDay', '<=', p.today)
    .where('toDay', '>', p.today)
    .orderBy('fromDay', 'desc')
    .limit(1),
);

const forgetJumpsSince = query((db, p: {accountId: string; position: number}) =>
  db
    .deleteFrom('clockJumps')
    .where('accountId', '=', p.accountId)
    .where('position', '>=', p.position),
);

const setbackOver = query((db, p: {today: Day}) =>
  db
    .selectFrom('clockJumps')
    .select(['fromDay', 'toDay'])
    .where('fromDay', '>', p.today)
    .where('toDay', '<=', p.today)
    .orderBy('fromDay')
    .limit(1),
);

const entriesOf = query((db, p: {id: string}) =>
  db.selectFrom('entries').selectAll().where('accountId', '=', p.id),
);

const lengthOf = ({fromDay, toDay}: Span): number =>
  daysBetween(fromDay, toDay);

export const isJump = (fromDay: Day, toDay: Day): boolean =>
  fromDay !== toDay && Math.abs(lengthOf({fromDay, toDay})) >= JUMP_DAYS;

/**
 * Forward, the server may also have been off for a while, so a longer jump counts too. Days
 * that the ledger has lived through one by one undo nothing.
 */
function undoes(jump: Span, earlier: Span): boolean {
  const excess = lengthOf(jump) + lengthOf(earlier);
  return lengthOf(earlier) > 0
    ? Math.abs(excess) < JUMP_DAYS
    : excess > -JUMP_DAYS &&
        lengthOf(jump) > 0 &&
        jump.fromDay < earlier.fromDay;
}

/** One ledger's note of a leap serves the whole book. */
export async function noteLeap(
  tx: Transaction,
  {id, asOf}: AccountRow,
  today: Day,
): Promise<void> {
  await tx.run(saveLeap, {accountId: id, fromDay: asOf, toDay: today});
}

async function endsFastClock(db: Queryable, jump: Span): Promise<boolean> {
  const leap = await db.first(leapOver, {today: jump.toDay});
  return leap !== undefined && undoes(jump, leap);
}

/** The earlier jump that the clock has taken back, if it now reads `today`. */
export async function undoneJump(
  db: Queryable,
  account: AccountRow,
  today: Day,
): Promise<ClockJumpRow | undefined> {
  if (!isJump(account.asOf, today)) return undefined;
  const jump = {fromDay: account.asOf, toDay: today};
  return (await db.all(jumpsOf, account)).find(earlier =>
    undoes(jump, earlier),
  );
}

function formerTimes(account: AccountRow, entries: EntryRow[]): string {
  const {createdAt, archivedAt, dueTerms} = account;
  return JSON.stringify({
    createdAt,
    archivedAt,
    dueTerms,
    entries: entries.map(row => [row.id, row.occurredAt, row.createdAt]),
  } satisfies FormerTimes);
}

/** Gives the account its former times back, but for what the owner has changed since. */
function putBack(
  account: AccountRow,
  former: FormerTimes,
  now: Instant,
  today: Day,
): void {
  const terms: DueTerm[] = JSON.parse(former.dueTerms);
  if (terms.at(-1)?.dueDay !== account.dueDay) {
    terms.push({from: today, dueDay: account.dueDay});
  }
  account.dueTerms = JSON.stringify(terms);
  account.createdAt = former.createdAt;
  account.archivedAt &&= former.archivedAt ?? now;
}

function bringToPresent(account: AccountRow, now: Instant, today: Day): void {
  const terms: DueTerm[] = JSON.parse(account.dueTerms);
  const begun = terms.filter(term => term.from < today);
  account.dueTerms = JSON.stringify(
    begun.length === terms.length
      ? terms
      : [...begun, {from: today, dueDay: account.dueDay}],
  );
  account.createdAt = Math.min(account.createdAt, now);
  account.archivedAt &&= Math.min(account.archivedAt, now);
}

/**
 * Re-dates a locked ledger if the clock has jumped back, or has undone a jump. If it returns
 * true, save the ledger with its `DATED_COLUMNS`.
 */
export async function followClock(
  tx: Transaction,
  account: AccountRow & Calendar,
  now: Instant,
): Promise<boolean> {
  const today = dayAt(account, now);
  const jump = {fromDay: account.asOf, toDay: today};
  const undone = await undoneJump(tx, account, today);
  if (!undone && lengthOf(jump) > -JUMP_DAYS) return false;

  const former: FormerTimes | undefined =
    undone && JSON.parse(undone.formerTimes);
  const kept = new Map(former?.entries.map(([id, ...times]) => [id, times]));
  const shift = lengthOf(jump) * DAY_MS;
  const before: EntryRow[] = [];
  const after: EntryRow[] = [];
  for (const entry of await tx.all(entriesOf, account)) {
    let [occurredAt, createdAt] = kept.get(entry.id) ?? [
      entry.occurredAt,
      entry.createdAt,
    ];
    if (undone && entry.position > undone.position) {
      occurredAt += shift;
      // The jump is known only to the day, and the owner must not lose the time to correct it.
      createdAt += shift + DAY_MS;
    }
    occurredAt = Math.min(occurredAt, now);
    createdAt = Math.min(createdAt, now);
    if (occurredAt === entry.occurredAt && createdAt === entry.createdAt)
      continue;
    before.push(entry);
    after.push({
      ...entry,
      occurredAt,
      createdAt,
      day: dayAt(account, occurredAt),
    });
  }
  await tx.updateAll('entries', ['day', 'occurredAt', 'createdAt'], after);

  if (undone) await tx.run(forgetJumpsSince, undone);
  account.revision++;
  if (undone || !(await endsFastClock(tx, jump))) {
    await tx.insertAll('clockJumps', [
      {
        accountId: account.id,
        position: account.revision,
        ...jump,
        formerTimes: formerTimes(account, before),
      },
    ]);
  }
  if (former) putBack(account, former, now, today);
  bringToPresent(account, now, today);
  await replayTo(tx, account, today);
  return true;
}

/** An account opened while the clock may be slow is put right with the others. */
export async function shareSetback(
  tx: Transaction,
  account: AccountRow,
): Promise<void> {
  const setback = await tx.first(setbackOver, {today: account.asOf});
  if (!setback) return;
  const shift = -lengthOf(setback) * DAY_MS;
  await tx.insertAll('clockJumps', [
    {
      accountId: account.id,
      position: account.revision,
      ...setback,
      formerTimes: formerTimes(
        {...account, createdAt: account.createdAt + shift},
        [],
      ),
    },
  ]);
}
