import {expect, test} from 'vitest';
import {testServer} from '../../testing/testServer';
import {fillAvailable} from './ledgers';

test('an entry of format 1 gets the credit before it, in line with its mark', async () => {
  const server = await testServer();
  const {owner, account} = await server.shop();
  const setLimit = (creditLimit: string) =>
    owner.call('PATCH', `/accounts/${account.id}`, {creditLimit});
  const charge = (amount: string) =>
    owner.record(account, 'charge', amount, {overLimitConfirmed: true});
  await owner.call('DELETE', `/entries/${(await charge('7')).entry.id}`);
  await charge('90');
  await charge('20');
  await owner.record(account, 'payment', '60');
  await setLimit('0');
  await charge('1');
  await setLimit('500');
  await charge('200');
  await setLimit('100');

  const rows = await server.runtime.db.transaction(async tx => {
    await tx.once(db => db.updateTable('entries').set({available: 0}));
    await fillAvailable(tx);
    return tx.once(db =>
      db.selectFrom('entries').select('available').orderBy('position'),
    );
  });
  expect(rows.map(row => row.available)).toEqual([
    100_000, 100_000, 10_000, 0, 999, 200_000,
  ]);
});
