import type {Entry, Posting} from '@credit-book/core';
import {describe, expect, test} from 'vitest';
import {Client, entryFor} from '../testing/client';
import {picture} from '../testing/images';
import {ON_POSTGRES, testServer} from '../testing/testServer';
import {entryPoster, postEntry} from './post';

describe('an entry’s id', () => {
  test('a repeat returns the stored entry, before any limit or archive check', async () => {
    const {owner, account} = await (await testServer()).shop();
    const charge = entryFor(account, 'charge', '100');
    const first = await owner.send<Posting>('POST', '/entries', charge);
    await owner.call('PATCH', `/accounts/${account.id}`, {status: 'archived'});
    const again = await owner.send<Posting>('POST', '/entries', {
      ...charge,
      id: charge.id.toUpperCase(),
      amount: '100.000',
    });
    expect([first.status, again.status]).toEqual([201, 200]);
    expect(again.body.entry).toEqual(first.body.entry);
    expect(again.body.account.balance).toBe('100.000');
  });

  test('with another amount, type, account or store it is refused', async () => {
    const server = await testServer();
    const {owner, account} = await server.shop();
    const other = await server.shop();
    const charge = entryFor(account, 'charge', '5');
    await owner.call('POST', '/entries', charge);
    for (const change of [
      {amount: '6'},
      {type: 'payment'},
      {accountId: (await owner.addAccount()).id},
    ]) {
      expect(
        await owner.outcome('POST', '/entries', {...charge, ...change}),
      ).toBe('409 id_reused');
    }
    expect(
      await other.owner.outcome('POST', '/entries', {
        ...charge,
        accountId: other.account.id,
      }),
    ).toBe('409 id_reused');
    expect(await other.owner.outcome('POST', '/entries', charge)).toBe(
      '404 not_found',
    );
  });

  test('racing copies make one entry', async () => {
    const server = await testServer();
    const {owner, account} = await server.shop();
    const urls = [
      server.url,
      ON_POSTGRES ? (await server.another()).url : server.url,
    ];
    const charge = entryFor(account, 'charge', '5');
    const outcomes = await Promise.all(
      Array.from({length: 20}, (_, index) =>
        new Client(urls[index % 2]!, owner.accessToken).outcome(
          'POST',
          '/entries',
          charge,
        ),
      ),
    );
    expect(outcomes.sort()).toEqual([...Array(19).fill('200'), '201']);
    expect((await owner.account(account)).balance).toBe('5.000');
  });

  test('racing for one id on different accounts, one wins', async () => {
    const server = await testServer();
    const {owner, account} = await server.shop();
    const charge = {
      ...entryFor(account, 'charge', '5'),
      createdBy: owner.user.id,
    };
    const accounts = await Promise.all(
      Array.from({length: 6}, () => owner.addAccount()),
    );
    const outcomes = await Promise.all(
      accounts.map(({id: accountId}) =>
        server.runtime.db
          .transaction(tx =>
            postEntry(server.runtime, tx, {...charge, accountId}),
          )
          .then(
            () => 'posted',
            refusal => refusal.code,
          ),
      ),
    );
    expect(outcomes.sort()).toEqual([...Array(5).fill('id_reused'), 'posted']);
  });
});

describe('entries that arrive together', () => {
  test('never pass the limit unasked', async () => {
    const {owner, account} = await (await testServer()).shop();
    const outcomes = await Promise.all(
      Array.from({length: 32}, () =>
        owner.outcome('POST', '/entries', entryFor(account, 'charge', '10')),
      ),
    );
    expect(outcomes.sort()).toEqual([
      ...Array(10).fill('201'),
      ...Array(22).fill('409 over_limit'),
    ]);
    expect((await owner.account(account)).balance).toBe('100.000');
  });

  test('share their statements, and are not failed by a neighbour that the database refuses', async () => {
    const server = await testServer();
    const {owner, account} = await server.shop();
    await server.runDailyJob();
    const post = entryPoster(server.runtime);
    const charge = (amount: string) =>
      post({...entryFor(account, 'charge', amount), createdBy: owner.user.id});

    const before = server.runtime.db.statements;
    await Promise.all(Array.from({length: 50}, () => charge('1')));
    expect(server.runtime.db.statements - before).toBeLessThan(25);

    const settled = await Promise.allSettled(['1', '0', '2'].map(charge));
    expect(settled.map(({status}) => status)).toEqual([
      'fulfilled',
      'rejected',
      'fulfilled',
    ]);
    expect((await owner.account(account)).balance).toBe('53.000');
  });
});

describe('recording', () => {
  test('2: a charge with a photo shows in History with the customer’s name', async () => {
    const {owner, account} = await (await testServer()).shop();
    const photoKey = await owner.upload(await picture());
    const posted = await owner.record(account, 'charge', '30', {
      photoKey,
      note: ' خبز\nوحليب ',
    });
    expect(posted.account).toMatchObject({
      balance: '30.000',
      available: '70.000',
    });
    expect(await owner.list('/history')).toMatchObject([
      {photoKey, note: 'خبز\nوحليب', customerName: 'Customer'},
    ]);
  });

  test('with a limit of 0, only what is prepaid goes unasked', async () => {
    const {owner} = await (await testServer()).shop();
    const account = await owner.addAccount({creditLimit: '0'});
    expect(
      (await owner.record(account, 'payment', '3.5')).account.balance,
    ).toBe('-3.500');
    expect((await owner.record(account, 'charge', '3.5')).entry.overLimit).toBe(
      false,
    );
    expect(
      await owner.outcome(
        'POST',
        '/entries',
        entryFor(account, 'charge', '0.001'),
      ),
    ).toBe('409 over_limit');
  });

  test.each(['charge', 'payment'] as const)(
    'a %s cannot take the balance past the largest amount',
    async type => {
      const {owner, account} = await (await testServer()).shop();
      const confirmed = {overLimitConfirmed: true};
      await owner.record(account, type, '999999999.998', confirmed);
      const {entry, account: full} = await owner.record(
        account,
        type,
        '0.001',
        confirmed,
      );
      expect(full.balance).toMatch(/^-?999999999\.999$/);
      expect(
        await owner.outcome(
          'POST',
          '/entries',
          entryFor(account, type, '0.001', confirmed),
        ),
      ).toBe('409 balance_too_large');
      expect(
        await owner.outcome('PATCH', `/entries/${entry.id}`, {
          amount: '1',
          ...confirmed,
        }),
      ).toBe('409 balance_too_large');
    },
  );

  test('the time of saving is kept between the account’s creation and now', async () => {
    const server = await testServer();
    const {owner, account} = await server.shop();
    server.clock.set('2027-03-10T21:30:00Z');
    const at = async (occurredAt?: string) =>
      (await owner.record(account, 'charge', '1', {occurredAt})).entry;
    expect(await at('1970-01-01T00:00:00Z')).toMatchObject({
      occurredAt: account.createdAt,
      day: '2027-03-01',
    });
    for (const claimed of ['2099-01-01T00:00:00Z', undefined]) {
      expect(await at(claimed)).toMatchObject({
        occurredAt: '2027-03-10T21:30:00.000Z',
        day: '2027-03-11',
      });
    }
  });

  test('an archived account takes payments, and charges saved before it was archived', async () => {
    const server = await testServer();
    const {owner, account} = await server.shop();
    server.clock.advance({minutes: 10});
    await owner.call('PATCH', `/accounts/${account.id}`, {status: 'archived'});
    expect(
      await owner.outcome('POST', '/entries', entryFor(account, 'charge', '5')),
    ).toBe('409 account_archived');
    await owner.record(account, 'charge', '5', {
      occurredAt: '2027-03-01T09:05:00Z',
    });
    await owner.record(account, 'payment', '1');
    await owner.call('PATCH', `/accounts/${account.id}`, {status: 'active'});
    expect((await owner.record(account, 'charge', '2')).account.balance).toBe(
      '6.000',
    );
  });

  test('bad input names its field and changes nothing', async () => {
    const {owner, account} = await (await testServer()).shop();
    const cases: [object, Record<string, string>][] = [
      [{amount: '0.000'}, {amount: 'zero'}],
      [{amount: 12.5}, {amount: 'invalid'}],
      [{amount: '-1'}, {amount: 'negative'}],
      [{amount: '1.2345'}, {amount: 'too_many_decimals'}],
      [{amount: '1000000000'}, {amount: 'too_large'}],
      [{amount: '7,25'}, {amount: 'not_an_amount'}],
      [
        {id: undefined, type: 'gift'},
        {id: 'required', type: 'invalid'},
      ],
      [{note: 'ن'.repeat(501)}, {note: 'too_long'}],
      [{occurredAt: '2027-02-30T00:00:00Z'}, {occurredAt: 'invalid'}],
      [{photoKey: '../secret'}, {photoKey: 'invalid'}],
    ];
    for (const [change, fields] of cases) {
      const reply = await owner.send('POST', '/entries', {
        ...entryFor(account, 'charge', '1'),
        ...change,
      });
      expect([reply.status, reply.error?.fields]).toEqual([400, fields]);
    }
    expect(await owner.account(account)).toEqual(account);
  });

  test('a request cannot pass itself off as a card entry', async () => {
    const {owner, customer, account} = await (await testServer()).shop();
    const forged = {
      ...entryFor(account, 'payment', '5'),
      card: {paymentId: account.id, isTest: true},
      createdBy: owner.user.id,
      source: 'card',
    };
    expect(await customer.outcome('POST', '/entries', forged)).toBe(
      '404 not_found',
    );
    await owner.call('POST', '/entries', forged);
    expect(await owner.list<Entry>('/history')).toMatchObject([
      {source: 'manual', isTest: false},
    ]);
  });
});
