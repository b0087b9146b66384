import {CLOSED_SHOP} from '@credit-book/core';
import {lockLedgers, revise, saveLedgers} from '../accounts/ledger';
import type {Book} from '../book';
import type {Transaction} from '../db/database';
import {query} from '../db/query';
import type {StoreRow} from '../db/schema';
import {Refusal} from '../errors';
import {unsettledPayments} from '../payments/reconcile';
import {PERSON_COLUMNS} from './customer';
import {blankLedgers, deleteLedgers} from './ledgers';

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
  db.selectFrom('accounts').select('id').where('storeId', '=', p.id),
);

const forgetRecorder = query((db, p: {id: string; userId: string}) =>
  db
    .updateTable('entries')
    .set({createdBy: null})
    .where('storeId', '=', p.id)
    .where('createdBy', '=', p.userId),
);

const forgetCharges = query((db, p: {id: string}) =>
  db
    .updateTable('payments')
    .set({providerChargeId: null})
    .where('storeId', '=', p.id),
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

const deleteStore = query((db, p: {id: string}) =>
  db.deleteFrom('stores').where('id', '=', p.id),
);

/** Removes a user's store, if they have one. Its linked customers keep a frozen ledger of amounts. */
export async function closeStore(
  book: Book,
  tx: Transaction,
  userId: string,
): Promise<void> {
  // No payment can start while this lock is held.
  const store = await tx.first(lockOwnStore, {userId});
  if (!store) return;
  // Without the key, money taken later could never be credited.
  if ((await unsettledPayments(tx, store.id)).length > 0) {
    throw new Refusal('payments_open');
  }

  const accounts = await tx.all(accountsOf, store);
  const ledgers = await lockLedgers(
    book,
    tx,
    accounts.map(({id}) => id),
  );
  await deleteLedgers(
    tx,
    ledgers.filter(ledger => !ledger.customerUserId),
  );
  const kept = ledgers.filter(ledger => ledger.customerUserId);
  if (kept.length === 0) {
    await tx.run(deleteStore, store);
    return;
  }

  for (const ledger of kept) {
    Object.assign(ledger, {
      ownerId: null,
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
  await tx.run(forgetRecorder, {...store, userId});
  await tx.run(forgetCharges, store);
  await tx.run(deleteSecrets, store);
  await tx.run(blankStore, {...store, now: book.now()});
}
