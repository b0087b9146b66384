import {accountFigures, toAmount, type Account} from '@credit-book/core';
import type {Kysely} from 'kysely';
import type {Parties} from '../access';
import {batchedLookup} from '../batched';
import type {Book} from '../book';
import type {Reader, Transaction} from '../db/database';
import {memoized, query} from '../db/query';
import type {AccountRow, Instant, StoreRow, Tables} from '../db/schema';
import {isoOf} from '../iso';
import {DATED_COLUMNS, followClock, isJump, noteLeap} from './clockJumps';
import {addNews, type News} from './news';
import {
  dayAt,
  replayTo,
  rollTo,
  STANDING_COLUMNS,
  standingOn,
  type Calendar,
} from './standing';

/** An account with what it needs of its store. */
export type Ledger = AccountRow &
  Calendar &
  Pick<StoreRow, 'ownerId' | 'currency'>;

const ledgers = (db: Kysely<Tables>) =>
  db
    .selectFrom('accounts')
    .innerJoin('stores', 'stores.id', 'accounts.storeId')
    .selectAll('accounts')
    .select(['ownerId', 'currency', 'timeZone', 'formerZones', 'closedAt']);

const ledgerById = query((db, p: {id: string}) =>
  ledgers(db).where('accounts.id', '=', p.id),
);

const partiesByIds = query((db, p: {ids: string[]}, {oneOf}) =>
  db
    .selectFrom('accounts')
    .innerJoin('stores', 'stores.id', 'accounts.storeId')
    .select(['accounts.id', 'storeId', 'ownerId', 'customerUserId'])
    .where(oneOf('accounts.id', p.ids)),
);

// In the order of ids, so that two batches cannot deadlock. The store's share lock
// keeps its currency and zone as they were read.
const lockByIds = query((db, p: {ids: string[]}, {oneOf}) =>
  ledgers(db)
    .where(oneOf('accounts.id', p.ids))
    .orderBy('accounts.id')
    .forNoKeyUpdate('accounts')
    .forShare('stores'),
);

export function readLedger(
  db: Reader,
  id: string,
): Promise<Ledger | undefined> {
  return db.first(ledgerById, {id});
}

/** Callers that ask together share one query. */
export const partiesFinder: (
  db: Reader,
) => (accountId: string) => Promise<(Parties & {storeId: string}) | undefined> =
  memoized(db =>
    batchedLookup(
      ids => db.all(partiesByIds, {ids}),
      row => row.id,
    ),
  );

/** Locks ledgers and rolls them to today. Change them in place, then `saveLedgers`. */
export async function lockLedgers(
  book: Book,
  tx: Transaction,
  ids: readonly string[],
): Promise<Ledger[]> {
  const locked = await tx.all(lockByIds, {ids: [...new Set(ids)]});
  const now = book.now();
  let leapNoted = false;
  for (const ledger of locked) {
    const today = dayAt(ledger, now);
    if (isJump(ledger.asOf, today)) {
      if (await followClock(tx, ledger, now)) {
        // At once, since its entries have moved and the caller may save nothing.
        await saveLedgers(book, tx, [ledger], DATED_COLUMNS);
        continue;
      }
      if (!leapNoted) await noteLeap(tx, ledger, today);
      leapNoted = true;
    }
    if (ledger.asOf > today) await replayTo(tx, ledger, today);
    else rollTo(ledger, today);
  }
  return locked;
}

export async function lockLedger(
  book: Book,
  tx: Transaction,
  id: string,
): Promise<Ledger | undefined> {
  return (await lockLedgers(book, tx, [id]))[0];
}

/** Counts a change, and keeps what the customer should be told of it. */
export function revise(ledger: Ledger, news: readonly News[] = []): void {
  ledger.revision++;
  addNews(ledger, news);
}

/** Writes the figures and any other `columns`, and tells both sides after the commit. */
export async function saveLedgers(
  book: Book,
  tx: Transaction,
  changed: readonly Ledger[],
  columns: readonly (keyof AccountRow)[] = [],
): Promise<void> {
  await tx.updateAll(
    'accounts',
    [...STANDING_COLUMNS, 'news', 'revision', ...columns],
    changed,
  );
  for (const ledger of changed) book.events.accountChanged(tx, ledger);
}

/** As it stands now, whether or not the daily job has reached it. */
export function accountView(
  account: AccountRow,
  store: Calendar & Pick<StoreRow, 'currency'>,
  now: Instant,
): Account {
  const standing = standingOn(account, dayAt(store, now));
  return {
    id: account.id,
    storeId: account.storeId,
    customerUserId: account.customerUserId,
    customerDeleted: account.customerDeleted === 1,
    name: account.name,
    phone: account.phone,
    currency: store.currency,
    creditLimit: toAmount(account.creditLimit),
    dueDay: account.dueDay,
    ...accountFigures(standing, account.creditLimit, account.dueDay),
    status: account.status,
    revision: account.revision,
    createdAt: isoOf(account.createdAt),
  };
}

export function ledgerView(book: Book, ledger: Ledger): Account {
  return accountView(ledger, ledger, book.now());
}
