import type {EntryDetail, Posting} from '@credit-book/core';
import {expect, test} from 'vitest';
import {entryFor} from '../testing/client';
import {picture} from '../testing/images';
import {testServer} from '../testing/testServer';

test('an edit keeps the photo and the earlier values, and both sides see it', async () => {
  const {owner, customer, account} = await (await testServer()).shop();
  const photoKey = await owner.upload(await picture());
  const charge = entryFor(account, 'charge', '30', {note: 'rice', photoKey});
  await owner.call('POST', '/entries', charge);
  const path = `/entries/${charge.id}`;
  const edit = (change: object) => owner.call<Posting>('PATCH', path, change);

  expect((await edit({amount: '30.0', note: 'rice'})).entry.edited).toBe(false);
  expect((await edit({note: 'tea'})).entry).toMatchObject({
    photoKey,
    amount: '30.000',
    edited: true,
  });
  expect((await edit({amount: '12.5'})).account.balance).toBe('12.500');
  expect(await customer.get<EntryDetail>(path)).toMatchObject({
    note: 'tea',
    edited: true,
    revisions: [
      {amount: '30.000', note: 'tea'},
      {amount: '30.000', note: 'rice'},
    ],
  });
  expect((await edit({note: null, photoKey: null})).entry).toMatchObject({
    note: '',
    photoKey: null,
  });
  expect(await owner.outcome('PATCH', path, {photoKey: 'gone.jpg'})).toBe(
    '409 photo_missing',
  );

  const retry = await owner.send<Posting>('POST', '/entries', charge);
  expect([retry.status, retry.body.entry.amount]).toEqual([200, '12.500']);
});

test('raising a charge past the limit asks, and lowering it takes the mark away', async () => {
  const {owner, account} = await (await testServer()).shop();
  await owner.record(account, 'charge', '60');
  const path = `/entries/${(await owner.record(account, 'charge', '30')).entry.id}`;
  const markAfter = async (change: object) =>
    (await owner.call<Posting>('PATCH', path, change)).entry.overLimit;

  expect(await markAfter({amount: '40'})).toBe(false);
  expect(await owner.outcome('PATCH', path, {amount: '40.001'})).toBe(
    '409 over_limit',
  );
  expect(await markAfter({amount: '50', overLimitConfirmed: true})).toBe(true);
  expect(await markAfter({note: 'only a note'})).toBe(true);
  expect(await markAfter({amount: '45'})).toBe(true);
  expect(await markAfter({amount: '10'})).toBe(false);
});

test('an edit judges the mark by the credit that there was when the charge was made', async () => {
  const {owner, account} = await (await testServer()).shop();
  const early = await owner.record(account, 'charge', '90');
  const over = await owner.record(account, 'charge', '20', {
    overLimitConfirmed: true,
  });
  const markOf = async ({entry}: Posting, amount: string) =>
    (await owner.call<Posting>('PATCH', `/entries/${entry.id}`, {amount})).entry
      .overLimit;

  expect(await markOf(early, '90.001')).toBe(false);
  await owner.record(account, 'payment', '100');
  await owner.call('PATCH', `/accounts/${account.id}`, {creditLimit: '500'});
  expect(await markOf(over, '19.999')).toBe(true);
  expect(await markOf(over, '10')).toBe(false);
  const refused = await owner.send('PATCH', `/entries/${over.entry.id}`, {
    amount: '10.001',
  });
  expect(refused.error).toMatchObject({
    code: 'over_limit',
    available: '10.000',
  });
});

test('a deleted entry leaves the lists and figures, and no retry revives it', async () => {
  const {owner, customer, account} = await (await testServer()).shop();
  const charge = entryFor(account, 'charge', '30');
  await owner.call('POST', '/entries', charge);
  const path = `/entries/${charge.id}`;
  const gone = {
    status: 200,
    body: {entry: {deleted: true}, account: {balance: '0.000'}},
  };

  const deletes = await Promise.all(
    [1, 2, 3].map(() => owner.send('DELETE', path)),
  );
  expect(deletes).toMatchObject([gone, gone, gone]);
  expect(await owner.send('POST', '/entries', charge)).toMatchObject(gone);
  expect(await owner.outcome('PATCH', path, {amount: '1'})).toBe(
    '404 not_found',
  );
  expect(await owner.outcome('GET', path)).toBe('404 not_found');
  expect(await customer.outcome('DELETE', path)).toBe('404 not_found');
  expect(await owner.list('/history')).toEqual([]);
  expect(await customer.list(`/accounts/${account.id}/entries`)).toEqual([]);
  expect(await customer.list('/me/accounts')).toMatchObject([
    {lastEntry: null},
  ]);
});

test('only its creator can change an entry, for 24 hours from its arrival', async () => {
  const server = await testServer();
  const {owner, customer, account} = await server.shop();
  const stranger = (await server.shop()).owner;
  server.clock.advance({days: 5});
  const {entry} = await owner.record(account, 'charge', '30', {
    occurredAt: account.createdAt,
  });
  const path = `/entries/${entry.id}`;
  server.clock.advance({days: 1});
  expect(await owner.outcome('PATCH', path, {amount: '20'})).toBe('200');

  server.clock.advance({ms: 1});
  for (const method of ['PATCH', 'DELETE']) {
    expect(await customer.outcome(method, path, {amount: '1'})).toBe(
      '403 not_creator',
    );
    expect(await stranger.outcome(method, path, {amount: '1'})).toBe(
      '404 not_found',
    );
    expect(await owner.outcome(method, path, {amount: '1'})).toBe(
      '409 edit_window_closed',
    );
  }
  expect((await owner.account(account)).balance).toBe('20.000');
});

test('racing edits leave the balance equal to the entry', async () => {
  const {owner, account} = await (await testServer()).shop();
  const path = `/entries/${(await owner.record(account, 'charge', '50')).entry.id}`;
  await Promise.all(
    Array.from({length: 8}, (_, index) =>
      owner.call('PATCH', path, {amount: `${index + 1}`}),
    ),
  );
  const {amount, revisions} = await owner.get<EntryDetail>(path);
  expect(revisions).toHaveLength(8);
  expect((await owner.account(account)).balance).toBe(amount);
});
