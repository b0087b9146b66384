import type {Account, LinkRequest, User} from '@credit-book/core';
import {expect, test} from 'vitest';
import {testServer} from '../testing/testServer';

async function counter() {
  const server = await testServer();
  const owner = await server.person();
  await owner.saveStore({defaultCreditLimit: '75', defaultDueDay: 25});
  const customer = await server.person({
    displayName: 'Scanned',
    phone: '5000 0002',
  });
  const scan = (more: Partial<LinkRequest> = {}) =>
    owner.send<Account>('POST', '/accounts/link', {
      qrToken: customer.user.qrToken,
      ...more,
    });
  return {server, owner, customer, scan};
}

test('a first scan opens an account on the store’s terms, and a second finds it', async () => {
  const {scan} = await counter();
  const first = await scan();
  expect(first).toMatchObject({
    status: 201,
    body: {
      name: 'Scanned',
      phone: '+96550000002',
      creditLimit: '75.000',
      dueDay: 25,
    },
  });
  expect(await scan()).toMatchObject({status: 200, body: first.body});
});

test('an unknown, replaced or own code is refused', async () => {
  const {owner, customer, scan} = await counter();
  const {qrToken} = await customer.call<User>('POST', '/me/qr-token');
  expect(qrToken).toMatch(/^[\w-]{22}$/);
  for (const unknown of [
    customer.user.qrToken,
    'https://example.com/?a=1',
    '\0',
    'A'.repeat(4296),
  ]) {
    expect((await scan({qrToken: unknown})).error?.code).toBe(
      'code_not_recognised',
    );
  }
  expect((await scan({qrToken: owner.user.qrToken})).error?.code).toBe(
    'own_code',
  );
  expect((await scan({qrToken})).status).toBe(201);
});

test('from a manual customer’s ledger, a scan links if the phones match and asks if not', async () => {
  const {server, owner, scan} = await counter();
  const matching = await owner.addAccount({
    name: 'Manual',
    phone: '+96550000002',
  });
  expect(await scan({accountId: matching.id})).toMatchObject({
    status: 200,
    body: {id: matching.id, name: 'Manual'},
  });

  const phoneless = await owner.addAccount();
  const {user} = await server.person({displayName: 'Second'});
  const request = {qrToken: user.qrToken, accountId: phoneless.id};
  expect((await scan(request)).error).toMatchObject({
    code: 'confirm_link',
    link: {
      displayName: 'Second',
      accountId: phoneless.id,
      accountName: 'Customer',
    },
  });
  expect((await owner.account(phoneless)).customerUserId).toBeNull();
  expect((await scan({...request, confirm: true})).body.customerUserId).toBe(
    user.id,
  );
});

test('from Add customer, a matching phone always asks, and "someone else" adds a new customer', async () => {
  const {owner, scan} = await counter();
  const manual = await owner.addAccount({phone: '50000002'});
  expect((await scan()).error).toMatchObject({
    code: 'confirm_link',
    link: {accountId: manual.id},
  });
  expect((await scan({confirm: false})).status).toBe(201);
  expect((await owner.account(manual)).customerUserId).toBeNull();
});

test('a link never replaces another, or reaches into another store', async () => {
  const {server, owner, scan} = await counter();
  const taken = await owner.link(await server.person());
  const elsewhere = await (await server.shop()).owner.addAccount();
  const codeFor = async ({id}: Account) =>
    (await scan({accountId: id, confirm: true})).error?.code;
  expect(await codeFor(taken)).toBe('already_linked');
  expect(await codeFor(elsewhere)).toBe('not_found');
  await scan();
  expect(await codeFor(await owner.addAccount())).toBe('already_linked');
});

test('phones that scan one person at once add them once', async () => {
  const {owner, customer, scan} = await counter();
  const manual = await owner.addAccount();
  const replies = await Promise.all([
    scan({accountId: manual.id, confirm: true}),
    ...Array.from({length: 7}, () => scan()),
  ]);
  const linked = await customer.list<Account>('/me/accounts');
  expect(linked).toHaveLength(1);
  expect(replies.slice(1).map(({body}) => body.id)).toEqual(
    Array(7).fill(linked[0]?.id),
  );
});

test('two people scanned into one ledger at once: one gets it', async () => {
  const {server, owner, scan} = await counter();
  const manual = await owner.addAccount();
  const people = await Promise.all([
    server.person(),
    server.person(),
    server.person(),
  ]);
  const replies = await Promise.all(
    people.map(({user}) =>
      scan({qrToken: user.qrToken, accountId: manual.id, confirm: true}),
    ),
  );
  expect(replies.map(({status}) => status).sort()).toEqual([200, 409, 409]);
});

test.each(['owner', 'customer'] as const)(
  'the %s can unlink, and the shop keeps its ledger',
  async side => {
    const {server} = await counter();
    const shop = await server.shop();
    const {owner, customer, account} = shop;
    const {entry} = await owner.record(account, 'charge', '5');
    const path = `/accounts/${account.id}`;
    expect(
      await (await server.person()).outcome('DELETE', `${path}/link`),
    ).toBe('404 not_found');
    await shop[side].call('DELETE', `${path}/link`);

    expect(await customer.list('/me/accounts')).toEqual([]);
    for (const hidden of [path, `${path}/entries`, `/entries/${entry.id}`]) {
      expect(await customer.outcome('GET', hidden)).toBe('404 not_found');
    }
    expect(await owner.account(account)).toMatchObject({
      balance: '5.000',
      customerUserId: null,
    });
    const {qrToken} = await customer.get<{qrToken: string}>('/me');
    expect(qrToken === customer.user.qrToken).toBe(side === 'owner');
    const rescan = await owner.send('POST', '/accounts/link', {qrToken});
    expect(rescan.error?.link?.accountId).toBe(account.id);
  },
);

test('a shop that was left cannot use the code that it kept, and the customer’s other devices are told', async () => {
  const {server} = await counter();
  const {owner, customer, account} = await server.shop();
  const elsewhere = await (await server.shop()).owner.link(customer);
  const otherDevice = await customer.events();
  await customer.call('DELETE', `/accounts/${account.id}/link`);
  expect(await otherDevice.next()).toEqual({userId: customer.user.id});

  const {qrToken} = customer.user;
  for (const how of [
    {},
    {confirm: false},
    {accountId: account.id, confirm: true},
  ]) {
    expect(
      await owner.outcome('POST', '/accounts/link', {qrToken, ...how}),
    ).toBe('404 code_not_recognised');
  }
  expect(await customer.list('/me/accounts')).toMatchObject([
    {id: elsewhere.id},
  ]);
});
