import type {PaymentSettingsChange, PayMode, Store} from '@credit-book/core';
import {ownStoreId, type Caller} from '../access';
import type {Book} from '../book';
import {query} from '../db/query';
import type {StoreRow, StoreSecretRow} from '../db/schema';
import {Refusal} from '../errors';
import {
  announceStore,
  liveAvailable,
  lockStore,
  ownStoreView,
  readSecrets,
} from './stores';

export const KEY_OF_MODE = {
  test: 'testSecretKey',
  live: 'liveSecretKey',
} as const;

const saveSecrets = query((db, p: StoreSecretRow) => {
  const keys = {testSecretKey: p.testSecretKey, liveSecretKey: p.liveSecretKey};
  return db
    .insertInto('storeSecrets')
    .values({storeId: p.storeId, ...keys})
    .onConflict(conflict => conflict.column('storeId').doUpdateSet(keys));
});

/** What customers can use. Live is off while the server runs without a gateway for it. */
export function activePayMode(
  book: Book,
  store: Pick<StoreRow, 'payMode'>,
): PayMode {
  return store.payMode === 'live' && !liveAvailable(book)
    ? 'none'
    : store.payMode;
}

/** Leaves the store's `version` alone, so that an open edit of the profile still saves. */
export function changePaymentSettings(
  book: Book,
  caller: Caller,
  change: PaymentSettingsChange,
): Promise<Store> {
  return book.db.transaction(async tx => {
    const store = await lockStore(tx, ownStoreId(caller));
    const secrets = await readSecrets(tx, store.id);
    for (const name of Object.values(KEY_OF_MODE)) {
      const key = change[name];
      if (key !== undefined)
        secrets[name] = key && book.vault.seal(key, store.id);
    }

    store.payMode = change.payMode ?? store.payMode;
    if (store.payMode !== 'none' && !secrets[KEY_OF_MODE[store.payMode]]) {
      if (change.payMode) throw new Refusal('keys_missing');
      store.payMode = 'none';
    }
    if (change.payMode === 'live' && !liveAvailable(book)) {
      throw new Refusal('live_unavailable');
    }
    store.updatedAt = book.now();
    await tx.run(saveSecrets, secrets);
    await tx.updateAll('stores', ['payMode', 'updatedAt'], [store]);
    await announceStore(book, tx, store);
    return ownStoreView(book, tx, store);
  });
}
