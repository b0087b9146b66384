import {limitIn, type Currency} from '@credit-book/core';
import {lockLedgers, revise, saveLedgers} from '../accounts/ledger';
import type {Book} from '../book';
import type {Transaction} from '../db/database';
import {query} from '../db/query';
import type {StoreRow} from '../db/schema';

const accountsOf = query((db, p: {id: string}) =>
  db.selectFrom('accounts').select('id').where('storeId', '=', p.id),
);

/** After a change of currency, keeps each customer's limit at about its worth. */
export async function convertLimits(
  book: Book,
  tx: Transaction,
  store: StoreRow,
  from: Currency,
): Promise<void> {
  const accounts = await tx.all(accountsOf, store);
  if (accounts.length === 0) return;
  const ledgers = await lockLedgers(
    book,
    tx,
    accounts.map(({id}) => id),
  );
  for (const ledger of ledgers) {
    ledger.creditLimit = limitIn(store.currency, ledger.creditLimit, from);
    revise(ledger);
  }
  await saveLedgers(book, tx, ledgers, ['creditLimit']);
}
