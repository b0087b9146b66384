import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {testServer} from '../testing/testServer';

const pathOf = (id, account, more = 'type=charge&amount=60') =>
  `/entries/${id}?accountId=${account.id}&${more}`;

test('an entry deleted before it arrives is never counted', async () => {
  const {owner, account} = await (await testServer()).shop();
  await owner.record(account, 'charge', '5');
  const id = randomUUID();
  const gone = {entry: {id, deleted: true}, account: {balance: '5.000'}};
  expect(await owner.call('DELETE', pathOf(id, account))).toMatchObject(gone);
  expect(await owner.call('DELETE', pathOf(id, account))).toMatchObject(gone);
  expect(await owner.record(account, 'charge', '60', {id})).toMatchObject(gone);
  expect(await owner.list(`/accounts/${account.id}/entries`)).toHaveLength(1);
});

test('one that has arrived is deleted as usual', async () => {
  const {owner, account} = await (await testServer()).shop();
  const {entry} = await owner.record(account, 'charge', '6');
  expect(await owner.call('DELETE', pathOf(entry.id, account))).toMatchObject({
    entry: {amount: '6.000', deleted: true},
    account: {balance: '0.000'},
  });
});

test('only the account’s shop can do it, and only with a whole entry', async () => {
  const server = await testServer();
  const {owner, account} = await server.shop();
  const {owner: other} = await server.shop();
  const statusOf = async (who, more?) =>
    (await who.send('DELETE', pathOf(randomUUID(), account, more))).status;
  expect(await statusOf(other)).toBe(404);
  expect(await statusOf(owner, 'type=charge')).toBe(404);
  expect(await statusOf(owner, 'type=charge&kind=return&amount=1')).toBe(400);
  expect(
    await owner.list(`/accounts/${account.id}/entries?deleted=show`),
  ).toEqual([]);
});
