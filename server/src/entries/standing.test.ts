import {describe, expect, test} from 'vitest';
import type {Entry, ShopAccount} from '@credit-book/core';
import {readStoreAccount} from '../accounts/storeAccount';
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

describe('standing', () => {
  test('days missed while the server was off are caught up', async () => {
    const server = await testServer();
    const {owner, account} = await server.shop();
    await owner.record(account, 'charge', '50');
    await server.close();

    server.clock.set('2027-03-14T08:00:00+03:00');
    const restarted = await server.another();
    owner.url = restarted.url;
    expect(await owner.account(account)).toMatchObject({
      pastDue: '50.000',
      score: 92,
    });
    await expect
      .poll(() => readStoreAccount(restarted.runtime.db, account.id), {
        timeout: 20_000,
      })
      .toMatchObject({asOf: '2027-03-14', penalty: 8});
  });

  test('cash saved offline on the due day costs no score', async () => {
    const server = await testServer();
    const {owner, account} = await server.shop();
    await owner.record(account, 'charge', '50');
    server.clock.set('2027-03-13T12:00:00+03:00');
    await server.runDailyJob();
    expect((await owner.account(account)).score).toBe(94);

    const paid = await owner.record(account, 'payment', '50', {
      occurredAt: '2027-03-10T18:00:00+03:00',
    });
    expect(paid.account).toMatchObject({pastDue: '0.000', score: 100});
    expect(paid.entry.day).toBe('2027-03-10');
  });

  test('a payment reduces what is past due first', async () => {
    const server = await testServer();
    const {owner, account} = await server.shop();
    await owner.record(account, 'charge', '50');
    server.clock.set('2027-03-12T12:00:00+03:00');
    await owner.record(account, 'charge', '20');
    server.clock.advance({days: 1});
    expect(
      (await owner.record(account, 'payment', '30')).account,
    ).toMatchObject({
      balance: '40.000',
      pastDue: '20.000',
      arrears: [{since: '2027-03-10', amount: '20.000'}],
    });
  });

  test('a day without a 00:05 is counted once', async () => {
    const server = await testServer();
    const owner = await server.person();
    await owner.saveStore({timeZone: 'Africa/Cairo'});
    server.clock.set('2027-04-20T12:00:00Z');
    const account = await owner.addAccount({dueDay: 28});
    await owner.record(account, 'charge', '50');

    const penalties = [];
    // Cairo's clocks go from 00:00 to 01:00 at 22:00 UTC.
    for (const utc of [
      '04-29T21:50',
      '04-29T22:05',
      '04-29T23:05',
      '04-30T20:50',
      '04-30T21:05',
    ]) {
      server.clock.set(`2027-${utc}:00Z`);
      await server.runDailyJob();
      penalties.push(
        (await readStoreAccount(server.runtime.db, account.id))?.penalty,
      );
    }
    expect(penalties).toEqual([2, 4, 4, 4, 6]);
  });

  test('a changed due day applies forward only, also in a later replay', async () => {
    const server = await testServer();
    const {owner, account} = await server.shop();
    await owner.record(account, 'charge', '50');
    server.clock.set('2027-03-08T12:00:00+03:00');
    const moved = await owner.call('PATCH', `/accounts/${account.id}`, {
      dueDay: 5,
    });
    expect(moved).toMatchObject({pastDue: '0.000', nextDueDate: '2027-04-05'});

    server.clock.set('2027-04-06T12:00:00+03:00');
    const late = await owner.record(account, 'charge', '1', {
      occurredAt: '2027-03-02T12:00:00Z',
    });
    expect(late.account).toMatchObject({pastDue: '51.000', score: 98});
  });

  test('the daily job reaches every account of a large store', async () => {
    const server = await testServer();
    const {owner} = await server.shop();
    await Promise.all(Array.from({length: 230}, () => owner.addAccount()));
    server.clock.advance({days: 1});
    await Promise.all([server.runDailyJob(), server.runDailyJob()]);
    const days = await server.runtime.db.once(db =>
      db.selectFrom('accounts').select('asOf').distinct(),
    );
    expect(days).toEqual([{asOf: '2027-03-02'}]);
  });
});

describe('after a clock that ran fast is put right', () => {
  async function owingFifty() {
    const server = await testServer();
    const {owner, account} = await server.shop();
    await owner.record(account, 'charge', '50');
    server.clock.set('2027-09-01T12:00:00+03:00');
    await server.runDailyJob();
    expect((await owner.account(account)).score).toBe(40);
    return {server, owner, account};
  }

  test('the daily job takes back the days that never were', async () => {
    const {server, owner, account} = await owingFifty();
    for (const [asOf, pastDue, score] of [
      ['2027-03-02', '0.000', 100],
      ['2027-03-11', '50.000', 98],
    ]) {
      server.clock.set(`${asOf}T12:00:00+03:00`);
      await server.runDailyJob();
      expect(await owner.account(account)).toMatchObject({
        asOf,
        pastDue,
        score,
      });
    }
  });

  test('so does a write, and a new due day applies from the true date', async () => {
    const {server, owner, account} = await owingFifty();
    server.clock.set('2027-03-02T12:00:00+03:00');
    expect(
      await owner.call('PATCH', `/accounts/${account.id}`, {dueDay: 20}),
    ).toMatchObject({pastDue: '0.000', score: 100, nextDueDate: '2027-03-20'});
  });
});
