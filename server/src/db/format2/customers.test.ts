import {expect, test} from 'vitest';
import {testServer} from '../../testing/testServer';
import {fillTakings} from './customers';

test('an account of format 1 gets the takings of the day on which it is upgraded', async () => {
  const server = await testServer();
  const {owner, account} = await server.shop();
  await owner.record(account, 'charge', '40');
  server.clock.advance({days: 1});
  await owner.record(account, 'charge', '2.5');
  await owner.record(account, 'charge', '1');
  await owner.record(account, 'payment', '7');
  const {entry} = await owner.record(account, 'payment', '9');
  await owner.call('DELETE', `/entries/${entry.id}`);

  await server.runtime.db.transaction(async tx => {
    await tx.once(db => db.updateTable('accounts').set({takings: ''}));
    await fillTakings(tx);
  });
  expect(await owner.account(account)).toMatchObject({
    givenToday: '3.500',
    collectedToday: '7.000',
  });
});
