import {randomUUID} from 'node:crypto';
import {projectAccount, type Account} from '@credit-book/core';
import {expect, test} from 'vitest';
import {testServer} from '../testing/testServer';

const AHMAD = {
  name: 'أحمد  علي',
  phone: '5000 0007',
  creditLimit: '100',
  dueDay: 10,
};

test('the same folded name and phone is refused, names the account, and can be confirmed', async () => {
  const server = await testServer();
  const {owner} = await server.shop();
  const first = await owner.addAccount(AHMAD);
  const again = {...AHMAD, name: 'احمد على', phone: '+965 ٥٠٠٠٠٠٠٧'};
  await owner.call('PATCH', `/accounts/${first.id}`, {status: 'archived'});
  expect((await owner.send('POST', '/accounts', again)).error).toMatchObject({
    code: 'duplicate_customer',
    existingId: first.id,
  });
  const outcome = body =>
    owner.outcome('POST', '/accounts', {...again, ...body});
  expect(await outcome({id: first.id})).toBe('200');
  expect(await outcome({name: 'علي'})).toBe('201');
  expect(await outcome({phone: '50000008'})).toBe('201');
  expect(await outcome({phone: null})).toBe('201');
  expect(await outcome({phone: null})).toBe('201');
  expect(await outcome({confirm: true})).toBe('201');
  expect(
    await (await server.shop()).owner.outcome('POST', '/accounts', AHMAD),
  ).toBe('201');
});

test('of racing requests for one customer, one is added', async () => {
  const {owner} = await (await testServer()).shop();
  const race = async body =>
    (
      await Promise.all(
        [1, 2, 3].map(() => owner.outcome('POST', '/accounts', body)),
      )
    ).sort();
  expect(await race(AHMAD)).toEqual([
    '201',
    '409 duplicate_customer',
    '409 duplicate_customer',
  ]);
  expect(await race({...AHMAD, name: 'Mona', id: randomUUID()})).toEqual([
    '200',
    '200',
    '201',
  ]);
});

test('a customer saved offline dates from then, and so do their entries', async () => {
  const server = await testServer();
  const {owner} = await server.shop();
  server.clock.set('2027-03-12T12:00:00+03:00');
  const occurredAt = '2027-03-09T09:00:00.000Z';
  const account = await owner.addAccount({occurredAt});
  expect(account).toMatchObject({createdAt: occurredAt, lastEntryAt: null});
  expect(
    await owner.record(account, 'charge', '5', {occurredAt}),
  ).toMatchObject({
    entry: {day: '2027-03-09'},
    account: {pastDue: '5.000', lastEntryAt: occurredAt},
  });
  const dated = async at =>
    (await owner.addAccount({occurredAt: at})).createdAt.slice(0, 10);
  expect(await dated('2030-01-01T00:00:00Z')).toBe('2027-03-12');
  expect(await dated('1969-01-01T00:00:00Z')).toBe('2017-03-12');
});

test('only an account that never had an entry can be deleted', async () => {
  const {owner, customer, account} = await (await testServer()).shop();
  const used = await owner.addAccount();
  const {entry} = await owner.record(used, 'charge', '5');
  await owner.call('DELETE', `/entries/${entry.id}`);
  expect(await owner.outcome('DELETE', `/accounts/${used.id}`)).toBe(
    '409 account_in_use',
  );
  expect(await owner.outcome('DELETE', `/accounts/${account.id}`)).toBe('204');
  expect(await owner.list('/accounts')).toMatchObject([{id: used.id}]);
  expect(await customer.list('/me/accounts')).toEqual([]);
});

test('a deletion that races a first entry loses no entry', async () => {
  const {owner} = await (await testServer()).shop();
  for (let round = 0; round < 5; round++) {
    const {id} = await owner.addAccount();
    const outcomes = await Promise.all([
      owner.outcome('POST', '/entries', {
        id: randomUUID(),
        accountId: id,
        type: 'charge',
        amount: '1',
      }),
      owner.outcome('DELETE', `/accounts/${id}`),
    ]);
    expect([
      ['201', '409 account_in_use'],
      ['404 not_found', '204'],
    ]).toContainEqual(outcomes);
  }
});

async function notedShop() {
  const server = await testServer();
  const shop = await server.shop();
  const path = `/accounts/${shop.account.id}`;
  await shop.owner.call('PATCH', path, {privateNote: ' Page  12 '});
  return {...shop, server, path};
}

test('the private note is in the shop’s replies and in none to the customer', async () => {
  const {owner, customer, account, path} = await notedShop();
  const posting = await owner.record(account, 'charge', '5');
  for (const copy of [
    posting.account,
    await owner.get(path),
    ...(await owner.list('/accounts')),
  ])
    expect(copy.privateNote).toBe('Page 12');
  const entry = `/entries/${posting.entry.id}`;
  const replies = [
    await customer.get(path),
    await customer.get('/me/accounts'),
    await customer.get(`${path}/entries`),
    await customer.get(entry),
    await customer.call('POST', `${entry}/question`, {text: 'Why?'}),
    await customer.call('DELETE', `${path}/link`),
  ];
  expect(JSON.stringify(replies)).not.toMatch(/privateNote|Page 12/);
  expect(await owner.call('PATCH', path, {privateNote: null})).toMatchObject({
    privateNote: '',
  });
});

test('a customer’s deletion erases the private note, and no other can be written', async () => {
  const {owner, customer, path} = await notedShop();
  await customer.call('DELETE', '/me');
  expect(await owner.get(path)).toMatchObject({privateNote: ''});
  expect(await owner.outcome('PATCH', path, {privateNote: 'Sara'})).toBe(
    '409 customer_deleted',
  );
});

test('today’s given and collected count purchases and payments, and a reversal on its own day', async () => {
  const server = await testServer();
  const {owner, account} = await server.shop();
  const takings = ({givenToday, collectedToday}: Account) => [
    givenToday,
    collectedToday,
  ];
  const today = async () => takings(await owner.account(account));
  const record = async (...args) =>
    (await owner.record(account, ...args)).entry;
  const old = await record('charge', '20');
  const paid = await record('payment', '3', {method: 'bank'});
  expect(await today()).toEqual(['20.000', '3.000']);

  server.clock.advance({days: 2});
  expect(await today()).toEqual(['0.000', '0.000']);
  const before = await owner.account(account);
  const edited = await record('charge', '5');
  const deleted = await record('payment', '7');
  await record('payment', '1');
  await record('charge', '9', {kind: 'opening'});
  await record('payment', '2', {kind: 'write_off'});
  await record('charge', '4', {day: old.day});
  await owner.call('PATCH', `/entries/${edited.id}`, {amount: '6'});
  await owner.call('DELETE', `/entries/${deleted.id}`);
  await owner.call('POST', `/entries/${paid.id}/reverse`, {id: randomUUID()});
  expect(await today()).toEqual(['6.000', '-2.000']);

  // A device that has sent none of it shows the same.
  const day = edited.day;
  const unsent = projectAccount(before, day, [
    {type: 'charge', amount: 6000, day},
    {type: 'payment', amount: 7000, day},
    {type: 'payment', amount: 1000, day},
    {type: 'charge', amount: 9000, day, kind: 'opening'},
    {type: 'payment', amount: 2000, day, kind: 'write_off'},
    {type: 'charge', amount: 4000, day: old.day},
    {type: 'payment', amount: 7000, day, undo: true},
    {type: 'payment', amount: 3000, day: paid.day, undo: true, reversedOn: day},
  ]);
  expect(takings(unsent)).toEqual(await today());
});
