import {CLOSED_SHOP} from '@credit-book/core';
import {lockLedgers, revise, saveLedgers} from '../accounts/ledger';
import type {Book} from '../book';
import type {Reader, Transaction} from '../db/database';
import {query} from '../db/query';
import type {StoreRow} from '../db/schema';
import {closeStorePayments} from '../payments/reconcile';
import {PERSON_COLUMNS} from './customer';
import {blankLedgers, deleteLedgers} from './ledgers';

const ROWS_AT_ONCE = 300;

/** What is left keeps its currency and zone, by which its ledgers are read. */
const BLANK_STORE = {
  ownerId: null,
  name: CLOSED_SHOP,
  altName: null,
  category: 'other',
  phone: '',
  addressText: '',
  area: null,
  hours: '',
  logoKey: null,
  lat: 0,
  lng: 0,
  listed: 0,
  payMode: 'none',
} as const satisfies Partial<StoreRow>;

const lockOwnStore = query((db, p: {userId: string}) =>
  db
    .selectFrom('stores')
    .select('id')
    .where('ownerId', '=', p.userId)
    .forNoKeyUpdate(),
);

const accountsOf = query((db, p: {id: string}) =>
  db
    .selectFrom('accounts')
    .select(['id', 'revision'])
    .where('storeId', '=', p.id),
);

const forgetRecorder = query(
  (db, p: {ids: string[]; userId: string}, {oneOf}) =>
    db
      .updateTable('entries')
      .set({createdBy: null})
      .where(oneOf('accountId', p.ids))
      .where('createdBy', '=', p.userId),
);

const forgetCharges = query((db, p: {ids: string[]}, {oneOf}) =>
  db
    .updateTable('payments')
    .set({providerChargeId: null})
    .where(oneOf('accountId', p.ids)),
);

const deleteSecrets = query((db, p: {id: string}) =>
  db.deleteFrom('storeSecrets').where('storeId', '=', p.id),
);

const blankStore = query((db, p: {id: string; now: number}) =>
  db
    .updateTable('stores')
    .set({...BLANK_STORE, closedAt: p.now, updatedAt: p.now})
    .where('id', '=', p.id),
);

const deleteIfEmpty = query((db, p: {id: string}) =>
  db
    .deleteFrom('stores')
    .where('id', '=', p.id)
    .where(({not, exists, selectFrom}) =>
      not(
        exists(selectFrom('accounts').select('id').where('storeId', '=', p.id)),
      ),
    ),
);

/** Blanks a user's store and freezes its ledgers, whatever their number. Returns its id, if they have one. */
export async function closeStore(
  book: Book,
  tx: Transaction,
  userId: string,
): Promise<string | null> {
  // No payment can start while this lock is held.
  const store = await tx.first(lockOwnStore, {userId});
  if (!store) return null;
  await closeStorePayments(tx, store.id);
  await tx.run(deleteSecrets, store);
  await tx.run(blankStore, {...store, now: book.now()});
  return store.id;
}

/** A store's accounts, in groups of about equal work. An account has no more entries than revisions. */
export async function accountBatches(
  db: Reader,
  storeId: string,
): Promise<string[][]> {
  const batches: string[][] = [];
  let rows = Infinity;
  for (const {id, revision} of await db.all(accountsOf, {id: storeId})) {
    rows += revision + 1;
    if (rows > ROWS_AT_ONCE) {
      batches.push([]);
      rows = revision + 1;
    }
    batches.at(-1)?.push(id);
  }
  return batches;
}

/** Of a closed store. Its linked customers keep a ledger of amounts, and the other accounts go. */
export async function clearAccounts(
  book: Book,
  tx: Transaction,
  ids: string[],
  ownerId: string,
): Promise<void> {
  const ledgers = await lockLedgers(book, tx, ids);
  await deleteLedgers(
    tx,
    ledgers.filter(ledger => !ledger.customerUserId),
  );
  const kept = ledgers.filter(ledger => ledger.customerUserId);
  for (const ledger of kept) {
    Object.assign(ledger, {
      name: '',
      nameFromUserId: null,
      phone: null,
      phoneFromUserId: null,
      news: '[]',
    } satisfies Partial<typeof ledger>);
    revise(ledger);
  }
  await saveLedgers(book, tx, kept, PERSON_COLUMNS);
  await blankLedgers(tx, kept);
  await tx.run(forgetRecorder, {ids, userId: ownerId});
  await tx.run(forgetCharges, {ids});
}

export async function dropEmptyStore(
  tx: Transaction,
  id: string,
): Promise<void> {
  await tx.run(deleteIfEmpty, {id});
}
