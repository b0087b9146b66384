import {DAY_MS, pastDueOf} from '@credit-book/core';
import {isJump, undoneJump} from '../accounts/clockJumps';
import {dayAt, storedStanding, type Calendar} from '../accounts/standing';
import type {Queryable} from '../db/database';
import {query} from '../db/query';
import type {AccountRow, Instant} from '../db/schema';

const arrivalsOf = query((db, p: {id: string}) =>
  db
    .selectFrom('entries')
    .select(['id', 'day', 'createdAt', 'deletedAt'])
    .where('accountId', '=', p.id)
    .orderBy('position'),
);

/** Entries that arrived after others, or after the account was opened, and yet days before. */
async function outOfOrder(
  db: Queryable,
  account: AccountRow,
): Promise<string[]> {
  const found: string[] = [];
  let reached = account.createdAt;
  for (const {id, day, createdAt, deletedAt} of await db.all(
    arrivalsOf,
    account,
  )) {
    if (createdAt < reached - 2 * DAY_MS && deletedAt === null)
      found.push(`${id} (${day})`);
    reached = Math.max(reached, createdAt);
  }
  return found;
}

/** What a wrong clock has left in an account, in words. */
export async function clockFault(
  db: Queryable,
  account: AccountRow & Calendar,
  now: Instant,
): Promise<string | undefined> {
  const {id, asOf} = account;
  const today = dayAt(account, now);
  // No entry or due day is dated after its account's figures.
  if (asOf > today) {
    const cure = isJump(asOf, today)
      ? 'If this clock is right, a running server re-dates it within 15 minutes'
      : 'That passes tomorrow';
    return `Account ${id}: it stands on ${asOf}, ahead of today, ${today}. ${cure}.`;
  }
  if (await undoneJump(db, account, today)) {
    return `Account ${id}: a slow clock left it on ${asOf}. A running server re-dates it within 15 minutes.`;
  }
  // Their true dates are unknown, and matter for as long as the customer is held to be late.
  const late = account.penalty > 0 || pastDueOf(storedStanding(account)) > 0;
  const doubtful = late ? await outOfOrder(db, account) : [];
  return doubtful.length > 0
    ? `Account ${id}: its past due and score may be wrong, since the clock had gone back when these entries arrived: ${doubtful.join(', ')}.`
    : undefined;
}
