import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {counter, offline, online} from './counter';
import {PHOTO} from './shop';

const customer = (shop, more = {}) => ({
  id: randomUUID(),
  name: 'Salem',
  creditLimit: '100',
  dueDay: 10,
  occurredAt: shop.now(),
  opening: {id: randomUUID(), type: 'charge', amount: '30', day: '2027-01-05'},
  ...more,
});

test('a customer added offline has a ledger at once, and the server ends with the same figures', async () => {
  const {shop, conditions, tab, save, finish, rest} = await counter();
  conditions.fault = offline;
  const salem = customer(shop);
  await finish(tab.outbox.addCustomer(salem));
  await save('payment', '4', {accountId: salem.id, method: 'bank'});
  const figures = {balance: '26.000', pastDue: '26.000', available: '74.000'};
  expect(tab.shown(salem.id)).toMatchObject({name: 'Salem', ...figures});
  conditions.fault = online;
  await rest();
  expect(await shop.owner.account(salem)).toMatchObject(figures);
  expect(await shop.owner.list(`/accounts/${salem.id}/entries`)).toMatchObject([
    {kind: 'payment', method: 'bank'},
    {kind: 'opening', day: '2027-01-05'},
  ]);
});

test('a duplicate holds back only its own entries, which follow it to the existing ledger', async () => {
  const {shop, tab, account, save, finish, rest, ledger} = await counter();
  const again = customer(shop, {name: account.name, phone: account.phone});
  await finish(tab.outbox.addCustomer(again));
  await save('charge', '2', {accountId: again.id});
  await save('charge', '1');
  await rest();
  expect(tab.items.map(({state}) => state)).toEqual([
    'parked',
    'queued',
    'queued',
  ]);
  expect(await ledger()).toHaveLength(1);
  await finish(tab.outbox.joinExisting(again.id));
  expect(tab.shown(again.id)).toBeUndefined();
  expect(tab.shown(account.id).balance).toBe('33.000');
  await rest();
  expect((await shop.owner.account(account)).balance).toBe('33.000');
});

test('discarding a customer takes their entries and photos along', async () => {
  const {shop, conditions, device, tab, save, finish, rest} = await counter();
  conditions.fault = offline;
  const salem = customer(shop);
  await finish(tab.outbox.addCustomer(salem));
  await save('charge', '2', {accountId: salem.id, photo: PHOTO});
  await finish(tab.outbox.discard(salem.id));
  await rest();
  expect([tab.items, device.photos.size]).toEqual([[], 0]);
});

const LOSE = ({url}) => (url === '/entries' ? 'reply lost' : undefined);
const DROP = ({url}) => (url === '/entries' ? 'dropped' : undefined);

test.each([
  ['queued', offline, '7'],
  ['in doubt and posted', LOSE, '7'],
  ['in doubt and then refused', DROP, '700'],
  ['posted', online, '7'],
  ['parked', online, '700'],
])(
  'Undo takes back, offline, an entry that is %s',
  async (_is, fault, amount) => {
    const {scheduler, conditions, tab, account, record, finish, rest, ledger} =
      await counter();
    conditions.fault = fault;
    const entry = await record('charge', amount);
    await scheduler.runUntil(() => tab.items[0]?.tries === 2);
    conditions.fault = offline;
    await finish(tab.outbox.undo(entry));
    await finish(tab.outbox.undo(entry));
    expect(tab.shown(account.id).balance).toBe('0.000');
    conditions.fault = online;
    await rest();
    expect([tab.items, await ledger()]).toEqual([[], []]);
    expect(tab.shown(account.id).balance).toBe('0.000');
  },
);

test('an Undo that arrives after the 24 hours reverses the entry', async () => {
  const {server, conditions, tab, record, finish, rest, ledger} =
    await counter();
  const entry = await record('charge', '7');
  await rest();
  conditions.fault = offline;
  await finish(tab.outbox.undo(entry));
  server.clock.advance({days: 2});
  conditions.fault = online;
  await rest();
  expect((await ledger()).map(({kind}) => kind)).toEqual([
    'purchase',
    'reversal',
  ]);
});

test('charge 80, charge 5 while uploads fail, delete the 80: 5 is owed', async () => {
  const {conditions, tab, account, record, finish, rest} = await counter();
  const eighty = await record('charge', '80');
  await rest();
  conditions.fault = ({url}) => (url === '/media' ? 503 : undefined);
  await record('charge', '5', {photo: PHOTO});
  await finish(tab.outbox.undo(eighty));
  expect(tab.shown(account.id)).toMatchObject({
    balance: '5.000',
    available: '95.000',
  });
});

test.each(['delete', 'reverse'])(
  'a correction (%s) that moves an entry to another customer is both parts or neither',
  async how => {
    const {shop, conditions, tab, account, save, finish, rest, ledger} =
      await counter();
    const other = await shop.owner.addAccount({
      name: 'Other',
      creditLimit: '5',
    });
    await save('charge', '9');
    await rest();
    await finish(tab.refetch());
    const shown = () => [account, other].map(({id}) => tab.shown(id).balance);
    const [entry] = await ledger();
    const correction = {
      ...{id: randomUUID(), entry, how, occurredAt: shop.now()},
      replacement: shop.input(other, 'charge', '8'),
    };
    conditions.fault = offline;
    await finish(tab.outbox.correct(correction));
    const second = {...correction, id: randomUUID()};
    expect(await finish(tab.outbox.correct(second))).toBe(false);
    expect(shown()).toEqual(['0.000', '8.000']);

    conditions.fault = online;
    await rest();
    await finish(tab.refetch());
    expect(tab.items).toMatchObject([{lastError: 'over_limit'}]);
    expect(shown()).toEqual(['9.000', '0.000']);

    await finish(tab.outbox.amend(correction.id, {overLimitConfirmed: true}));
    await rest();
    expect([tab.items, shown()]).toEqual([[], ['0.000', '8.000']]);
  },
);

test('Undo pressed twice at once takes an entry out once', async () => {
  const {conditions, tab, account, record, finish} = await counter();
  conditions.fault = offline;
  const entry = await record('charge', '7');
  await finish(Promise.all([tab.outbox.undo(entry), tab.outbox.undo(entry)]));
  expect([tab.items, tab.shown(account.id).balance]).toEqual([[], '0.000']);
});
