import {describe, expect, test} from 'vitest';
import type {Entry, ShopAccount} from '@credit-book/core';
import {entryFor} from '../testing/client';
import {testServer} from '../testing/testServer';

describe('acceptance checks', () => {
  test('3: a charge over the limit asks, and is marked once confirmed', async () => {
    const {owner, account} = await (await testServer()).shop();
    await owner.record(account, 'charge', '90');
    const charge = entryFor(account, 'charge', '20');
    expect(await owner.outcome('POST', '/entries', charge)).toBe(
      '409 over_limit',
    );
    expect((await owner.account(account)).balance).toBe('90.000');

    const posted = await owner.record(account, 'charge', '20', {
      ...charge,
      overLimitConfirmed: true,
    });
    expect(posted.account).toMatchObject({
      balance: '110.000',
      available: '0.000',
    });
    const ledger = await owner.list<Entry>(`/accounts/${account.id}/entries`);
    expect(ledger.map(entry => entry.overLimit)).toEqual([true, false]);
    expect(await owner.list('/history')).toMatchObject([
      {overLimit: true},
      {overLimit: false},
    ]);
  });

  test('4: the day after the due day, the balance is past due and the score 98', async () => {
    const server = await testServer();
    const {owner, account} = await server.shop();
    await owner.record(account, 'charge', '50');
    server.clock.set('2027-03-10T23:59:00+03:00');
    await server.runDailyJob();
    expect(await owner.account(account)).toMatchObject({
      pastDue: '0.000',
      score: 100,
      nextDueDate: '2027-03-10',
    });

    server.clock.set('2027-03-11T00:05:00+03:00');
    await server.runDailyJob();
    await server.runDailyJob();
    expect(await owner.account(account)).toMatchObject({
      pastDue: '50.000',
      score: 98,
      nextDueDate: '2027-04-10',
    });
  });

  test('5: two days after paying, a penalty of 10 is gone', async () => {
    const server = await testServer();
    const {owner, account} = await server.shop();
    await owner.record(account, 'charge', '50');
    server.clock.set('2027-03-15T12:00:00+03:00');
    const paid = await owner.record(account, 'payment', '50');
    expect(paid.account).toMatchObject({pastDue: '0.000', penalty: 10});
    for (const score of [95, 100]) {
      server.clock.advance({days: 1});
      await server.runDailyJob();
      expect(await owner.account(account)).toMatchObject({
        pastDue: '0.000',
        score,
      });
    }
  });

  test('6: a scan links a new account, and the shop is on the customer’s list', async () => {
    const {customer, store, account} = await (await testServer()).shop();
    expect(account).toMatchObject({
      customerUserId: customer.user.id,
      name: 'Customer',
      score: 100,
    });
    expect(await customer.list<ShopAccount>('/me/accounts')).toMatchObject([
      {
        id: account.id,
        balance: '0.000',
        store: {id: store.id},
        lastEntry: null,
      },
    ]);
  });
});
