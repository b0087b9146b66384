import {expect, test} from 'vitest';
import {picture} from './testing/images';
import {testServer} from './testing/testServer';

const rowsOf = (server, table) =>
  server.runtime.db.once(db => db.selectFrom(table).selectAll());

const change = (server, build) =>
  server.runtime.db.transaction(tx => tx.once(build));

const errorsOf = server =>
  server.logged.map(line => JSON.parse(line)).filter(line => line.err);

test('a chore that fails is logged, and the others are done', async () => {
  const server = await testServer();
  await server.runDailyJob();
  const {owner} = await server.shop();
  await owner.upload(await picture());
  await server.nobody.call('POST', '/auth/code', {email: 'a@example.com'});
  await change(server, db =>
    db.schema.alterTable('stores').renameColumn('formerZones', 'lost'),
  );
  const counts = async () => [
    (await rowsOf(server, 'media')).length,
    (await rowsOf(server, 'signInCodes')).length,
    (await rowsOf(server, 'sessions')).length,
  ];
  expect(await counts()).toEqual([1, 1, 2]);

  server.clock.advance({days: 1000});
  await server.runDailyJob();
  expect(await counts()).toEqual([0, 0, 0]);
  expect(errorsOf(server)).toMatchObject([{chore: 'rollAccounts'}]);
});

test('a damaged store or account holds up no other', async () => {
  const server = await testServer();
  const shops = [await server.shop(), await server.shop(), await server.shop()];
  // In the order in which they are rolled.
  const [first, second, third] = shops.sort((a, b) =>
    a.store.id < b.store.id ? -1 : 1,
  );
  const neighbour = await second.owner.addAccount();
  await change(server, db =>
    db
      .updateTable('stores')
      .set({formerZones: '{'})
      .where('id', '=', first.store.id),
  );
  await change(server, db =>
    db
      .updateTable('accounts')
      .set({arrears: '{'})
      .where('id', '=', second.account.id),
  );

  server.clock.advance({days: 1});
  await server.runDailyJob();
  const accounts = await rowsOf(server, 'accounts');
  expect(Object.fromEntries(accounts.map(row => [row.id, row.asOf]))).toEqual({
    [first.account.id]: '2027-03-01',
    [second.account.id]: '2027-03-01',
    [neighbour.id]: '2027-03-02',
    [third.account.id]: '2027-03-02',
  });
  expect(errorsOf(server)).toMatchObject([
    {storeId: first.store.id},
    {accountId: second.account.id},
  ]);
});
