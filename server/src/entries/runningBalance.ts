import {signedAmount, type Day} from '@credit-book/core';
import {sql} from 'kysely';
import type {Queryable, Transaction} from '../db/database';
import {query} from '../db/query';
import type {AccountRow, EntryRow} from '../db/schema';

// Each entry stores the balance after it, so any page, receipt or statement reads it for nothing.
// An entry at the ledger's end costs no more to write. Any other rewrites those after it.

type AccountBalance = Pick<AccountRow, 'id' | 'balance'>;
type Balanced = Pick<EntryRow, 'id' | 'balanceAfter'>;

const entriesSince = query((db, p: {id: string; from: Day}) =>
  db
    .selectFrom('entries')
    .select(['id', 'type', 'amount', 'isTest', 'deletedAt', 'balanceAfter'])
    .where('accountId', '=', p.id)
    .where('day', '>=', p.from)
    .orderBy(sql`"day" desc, "occurredAt" desc, "position" desc`),
);

/** The entries from a day on whose stored balance is wrong, with the right one. */
export async function wrongBalances(
  db: Queryable,
  {id, balance}: AccountBalance,
  from: Day,
): Promise<Balanced[]> {
  const wrong: Balanced[] = [];
  let balanceAfter = balance;
  for (const row of await db.all(entriesSince, {id, from})) {
    if (row.balanceAfter !== balanceAfter)
      wrong.push({id: row.id, balanceAfter});
    if (!row.isTest && row.deletedAt === null)
      balanceAfter -= signedAmount(row);
  }
  return wrong;
}

/** Puts them right, and the rows in `held` too. The account must have its new balance. */
export async function rebalance(
  tx: Transaction,
  account: AccountBalance,
  from: Day,
  held: readonly EntryRow[] = [],
): Promise<void> {
  const wrong = await wrongBalances(tx, account, from);
  await tx.updateAll('entries', ['balanceAfter'], wrong as EntryRow[]);
  const right = new Map(wrong.map(row => [row.id, row.balanceAfter]));
  for (const row of held)
    row.balanceAfter = right.get(row.id) ?? row.balanceAfter;
}

/** For entries just written, each with the balance that it would leave at the ledger's end. */
export async function placeEntries(
  tx: Transaction,
  account: AccountRow,
  added: readonly EntryRow[],
): Promise<void> {
  let from = account.asOf;
  let atEnd = true;
  for (const {day, occurredAt} of added) {
    atEnd &&= day === account.asOf && occurredAt >= account.latestAt;
    if (day < from) from = day;
    account.latestAt = Math.max(account.latestAt, occurredAt);
  }
  if (!atEnd) await rebalance(tx, account, from, added);
}
