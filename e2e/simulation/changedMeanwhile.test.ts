import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {counter, online} from './counter';
import {PHOTO} from './shop';

const noUploads = ({url}) => (url === '/media' ? 503 : undefined);

/** The deletion of a charge of 80 waits behind a charge of 5 whose photo cannot be uploaded. */
async function deletionWaiting(replacement?: string) {
  const at = await counter();
  const {conditions, shop, account, tab, record, finish, rest} = at;
  const {id} = await record('charge', '80');
  await rest();
  const [entry] = await at.ledger();
  conditions.fault = noUploads;
  await record('charge', '5', {photo: PHOTO});
  await finish(
    tab.outbox.correct({
      ...{id: randomUUID(), entry, how: 'delete', occurredAt: shop.now()},
      replacement: replacement && shop.input(account, 'charge', replacement),
    }),
  );
  async function balanceAfterNews() {
    await finish(tab.refetch());
    const {tries} = tab.items[0];
    await at.scheduler.runUntil(() => tab.items[0].tries > tries + 20);
    return tab.shown(account.id).balance;
  }
  return {...at, path: `/entries/${id}`, balanceAfterNews};
}

test.each([
  ['edited', 'PATCH', '', {amount: '30'}],
  ['deleted', 'DELETE', '', undefined],
  ['reversed', 'POST', '/reverse', {id: randomUUID()}],
])(
  'a waiting deletion of an entry that another device has %s takes it out once',
  async (_how, method, verb, body) => {
    const {shop, conditions, tab, account, path, rest, balanceAfterNews} =
      await deletionWaiting();
    await shop.owner.call(method, path + verb, body);
    expect(await balanceAfterNews()).toBe('5.000');
    conditions.fault = online;
    await rest();
    expect([tab.items, tab.shown(account.id).balance]).toEqual([[], '5.000']);
  },
);

test('a waiting replacement of an entry that another device has deleted is parked', async () => {
  const {shop, tab, path, balanceAfterNews} = await deletionWaiting('8');
  await shop.owner.call('DELETE', path);
  expect(await balanceAfterNews()).toBe('5.000');
  expect(tab.items[1]).toMatchObject({state: 'parked', lastError: 'not_found'});
});

test('figures from before a restore give way to the server’s', async () => {
  const {server, tab, account, record, finish, rest} = await counter();
  await record('charge', '7');
  await rest();
  await server.runtime.db.transaction(async tx => {
    await tx.once(db => db.deleteFrom('entries'));
    await tx.once(db =>
      db.updateTable('accounts').set({balance: 0, revision: 1, stamp: 5}),
    );
  });
  await finish(tab.refetch());
  await rest();
  expect(tab.list).toMatchObject([{balance: '0.000'}]);
  expect(tab.shown(account.id).balance).toBe('0.000');
});
