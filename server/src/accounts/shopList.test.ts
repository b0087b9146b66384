import {shopAccountReply, type ShopAccount} from '@credit-book/core';
import {expect, test} from 'vitest';
import {testServer} from '../testing/testServer';

test('each row has the public store, the newest entry and today’s figures', async () => {
  const server = await testServer();
  const {owner, customer, account} = await server.shop();
  const abroad = await server.person();
  await abroad.saveStore({lat: 26.2235, lng: 50.5876, phone: '3600 1234'});
  server.clock.advance({days: 1});
  await abroad.link(customer);
  await owner.record(account, 'charge', '8');
  await owner.record(account, 'charge', '4.5', {occurredAt: account.createdAt});
  server.clock.set('2027-03-11T00:05:00+03:00');

  const rows = await customer.list<ShopAccount>('/me/accounts');
  expect(rows).toMatchObject([
    {
      currency: 'KWD',
      pastDue: '12.500',
      lastEntry: {amount: '8.000'},
      openPayment: null,
    },
    {
      currency: 'BHD',
      balance: '0.000',
      store: {timeZone: 'Asia/Bahrain', payMode: 'none', closed: false},
    },
  ]);
  expect(rows.map(row => shopAccountReply.parse(row))).toEqual(rows);
  expect(await owner.list('/me/accounts')).toEqual([]);
});

test('news gathers until the customer has seen the newest revision', async () => {
  const {owner, customer, account} = await (await testServer()).shop();
  const row = async () =>
    (await customer.list<ShopAccount>('/me/accounts'))[0]!;
  const seen = `/accounts/${account.id}/seen`;
  expect((await row()).news).toEqual([]);

  const posted = await owner.record(account, 'charge', '8');
  await owner.call('PATCH', `/entries/${posted.entry.id}`, {amount: '9'});
  await owner.call('PATCH', `/accounts/${account.id}`, {creditLimit: '20'});
  await customer.call('POST', seen, {revision: posted.account.revision});
  const {news, revision} = await row();
  expect(news).toEqual(['entry', 'edit', 'limit']);
  expect(await owner.outcome('POST', seen, {revision})).toBe('404 not_found');
  await customer.call('POST', seen, {revision});
  expect(await row()).toMatchObject({news: [], revision});
});

test('`changes` says what each change was, from what was last seen', async () => {
  const {owner, customer, account} = await (await testServer()).shop();
  const path = `/accounts/${account.id}`;
  const known = await owner.record(account, 'charge', '8');
  await customer.call('POST', `${path}/seen`, known.account);

  const {entry} = await owner.record(account, 'payment', '2');
  await owner.call('PATCH', `/entries/${known.entry.id}`, {amount: '9'});
  await owner.call('DELETE', `/entries/${known.entry.id}`);
  await owner.call('PATCH', path, {creditLimit: '20', dueDay: 21});
  await owner.call('PATCH', path, {name: 'Another name'});

  const [row] = await customer.list<ShopAccount>('/me/accounts');
  expect(shopAccountReply.parse(row)).toMatchObject({
    news: ['entry', 'edit', 'limit', 'dueDay'],
    changes: [
      {entryId: entry.id, type: 'payment', from: null, to: '2.000'},
      {entryId: known.entry.id, from: '8.000', removed: true},
      {kind: 'limit', from: account.creditLimit, to: '20.000'},
      {kind: 'dueDay', from: account.dueDay, to: 21},
    ],
  });
});

test('news that format 1 stored is kept, and added to', async () => {
  const server = await testServer();
  const {owner, customer, account} = await server.shop();
  await server.runtime.db.transaction(tx =>
    tx.updateAll('accounts', ['news'], [{id: account.id, news: '["limit"]'}]),
  );
  await owner.record(account, 'charge', '8');
  expect(await customer.list('/me/accounts')).toMatchObject([
    {
      news: ['limit', 'entry'],
      changes: [{kind: 'untold', about: 'limit'}, {to: '8.000'}],
    },
  ]);
});

test('the list takes as many statements for 200 shops as for one', async () => {
  const server = await testServer();
  const {customer} = await server.shop();
  async function statementsFor(shops: number): Promise<number> {
    await server.runtime.jobs.stop();
    const before = server.runtime.db.statements;
    expect(await customer.list('/me/accounts')).toHaveLength(shops);
    return server.runtime.db.statements - before;
  }
  expect(await statementsFor(1)).toBe(5);

  await Promise.all(
    Array.from({length: 199}, async () => {
      const owner = await server.person();
      await owner.saveStore();
      await owner.record(await owner.link(customer), 'charge', '1');
    }),
  );
  expect(await statementsFor(200)).toBe(5);
});
