import {randomUUID} from 'node:crypto';
import type {Account, Entry, PaymentStart, Store} from '@credit-book/core';
import type {Database} from '../../db/database';
import {DATA_TABLES} from '../../operator/tables';
import type {RunningServer} from '../../server';
import {entryFor, Person} from '../../testing/client';
import {picture} from '../../testing/images';

export const SAMPLE_KEYS = {
  testSecretKey: 'sk_test_sample',
  liveSecretKey: 'sk_live_sample',
};
export const SAMPLE_NOTE = 'خبز وحليب "private"\n\\ \u2028 🥖';

export interface Sample {
  owner: Person;
  customer: Person;
  store: Store;
  account: Account;
  /** With a note, a photo and an earlier revision. */
  entry: Entry;
  /** Still open. */
  payment: PaymentStart;
}

export async function personAt(
  server: RunningServer,
  name: string,
): Promise<Person> {
  return new Person(server.url, await server.signIn(`${name}@example.com`));
}

/** Every kind and correction, which leave the account 3.5 in credit. */
async function fillWithKinds(owner: Person, account: Account): Promise<void> {
  const old = {kind: 'opening', day: '2026-11-20'} as const;
  const wrong = await owner.record(account, 'charge', '90', old);
  await owner.call('POST', `/entries/${wrong.entry.id}/reverse`, {
    id: randomUUID(),
    replacement: entryFor(account, 'charge', '9', old),
  });
  const slip = await owner.record(account, 'payment', '1');
  await owner.call('POST', `/entries/${slip.entry.id}/replace`, {
    replacement: entryFor(account, 'charge', '1', {kind: 'refund'}),
  });
  await owner.record(account, 'payment', '2', {kind: 'return'});
  await owner.record(account, 'payment', '3', {kind: 'discount'});
  await owner.record(account, 'payment', '5', {kind: 'write_off'});
  await owner.record(account, 'payment', '3.5', {method: 'bank'});
}

/**
 * A made-up shop with a row in every table, whose customer owes 25 and whose other
 * customer is 3.5 in credit. The server needs PAYMENT_GATEWAY=sandbox.
 */
export async function fillSample(server: RunningServer): Promise<Sample> {
  const owner = await personAt(server, 'owner');
  const customer = await personAt(server, 'customer');
  await customer.call('POST', '/auth/code', {email: customer.user.email});
  await customer.call('PATCH', '/me', {displayName: 'زبون private'});
  const image = await picture(8, 8);
  await owner.saveStore({
    logoKey: await owner.upload(image),
    defaultCreditLimit: '100',
    defaultDueDay: 10,
  });
  const store = await owner.call<Store>('PUT', '/stores/me/payment', {
    ...SAMPLE_KEYS,
    payMode: 'live',
  });
  const account = await owner.link(customer);
  const {entry} = await owner.record(account, 'charge', '4', {
    note: SAMPLE_NOTE,
    photoKey: await owner.upload(image),
  });
  await owner.call('PATCH', `/entries/${entry.id}`, {amount: '40'});
  const mistake = await owner.record(account, 'charge', '7');
  const question = {text: 'private: لماذا؟'};
  await customer.call(
    'POST',
    `/entries/${mistake.entry.id}/question`,
    question,
  );
  await owner.call('DELETE', `/entries/${mistake.entry.id}`);
  await fillWithKinds(owner, await owner.addAccount());

  const pay = (amount: string): Promise<PaymentStart> =>
    customer.call('POST', '/payments', {accountId: account.id, amount});
  const paid = await pay('15');
  const body = new URLSearchParams({outcome: 'captured'});
  await (await fetch(paid.formUrl, {method: 'POST', body})).text();
  await customer.get(`/payments/${paid.paymentId}`);
  const [card] = await customer.list<Entry>(`/accounts/${account.id}/entries`);
  await customer.call('POST', `/entries/${card!.id}/question`, question);
  return {owner, customer, store, account, entry, payment: await pay('5')};
}

/** Every row of every table, read without the backup's own paging. */
export async function allRows(
  db: Database,
): Promise<Record<string, unknown[]>> {
  const rows: Record<string, unknown[]> = {};
  for (const table of DATA_TABLES) {
    const found = await db.once(book => book.selectFrom(table).selectAll());
    rows[table] = found.map(row => JSON.stringify(row)).sort();
  }
  return rows;
}
