import {limitIn, type Currency} from '@credit-book/core';
import {lockAccounts, revise, saveAccounts} from '../accounts/storeAccount';
import type {Runtime} from '../runtime';
import type {Transaction} from '../db/database';
import {query} from '../db/query';
import type {StoreRow} from '../db/schema';

const accountsOf = query((db, p: {id: string}) =>
  db.selectFrom('accounts').select('id').where('storeId', '=', p.id),
);

/** After a change of currency, keeps each customer's limit at about its worth. */
export async function convertLimits(
  runtime: Runtime,
  tx: Transaction,
  store: StoreRow,
  from: Currency,
): Promise<void> {
  const accounts = await tx.all(accountsOf, store);
  if (accounts.length === 0) return;
  const storeAccounts = await lockAccounts(
    runtime,
    tx,
    accounts.map(({id}) => id),
  );
  for (const account of storeAccounts) {
    account.creditLimit = limitIn(store.currency, account.creditLimit, from);
    revise(account);
  }
  await saveAccounts(runtime, tx, storeAccounts, ['creditLimit']);
}
