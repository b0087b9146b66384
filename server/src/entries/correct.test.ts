import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {entryFor} from '../testing/client';
import {picture} from '../testing/images';
import {testServer} from '../testing/testServer';

/** A charge of 50 made on the due day, 10 March. */
async function mistake(daysLater: number, env = {}) {
  const server = await testServer(env);
  const shop = await server.shop();
  server.clock.advance({days: 9});
  const {entry} = await shop.owner.record(shop.account, 'charge', '50');
  server.clock.advance({days: daysLater});
  const path = `/entries/${entry.id}`;
  const ledger = `/accounts/${shop.account.id}/entries?deleted=show`;
  const reverse = (body = {}, id = entry.id) =>
    ['POST', `/entries/${id}/reverse`, {id: randomUUID(), ...body}] as const;
  return {...shop, server, entry, path, ledger, reverse};
}

test.each([3, 20])(
  'a reversal after %i days restores the score, and both entries stay',
  async days => {
    const {owner, customer, account, entry, ledger, reverse} =
      await mistake(days);
    const {score, asOf, revision} = await owner.account(account);
    expect(score).toBe(100 - 2 * days);
    await customer.call('POST', `/accounts/${account.id}/seen`, {revision});
    const events = await customer.events();

    const done = await owner.call(...reverse({note: 'Not hers'}));
    expect(done.account).toMatchObject({
      balance: '0.000',
      pastDue: '0.000',
      score: 100,
    });
    expect(await events.next()).toMatchObject({accountId: account.id});
    expect(await customer.list(ledger)).toMatchObject([
      {
        kind: 'reversal',
        type: 'payment',
        method: null,
        day: asOf,
        note: 'Not hers',
        reversesId: entry.id,
        reversedKind: 'purchase',
        balanceAfter: '0.000',
      },
      {id: entry.id, reversedById: done.entry.id, balanceAfter: '50.000'},
    ]);
    expect(await customer.list('/me/accounts')).toMatchObject([
      {
        news: ['edit'],
        changes: [{entryId: entry.id, removed: true, reversed: true}],
      },
    ]);
    await events.close();
  },
);

test('a replacement takes the original day, and a retry adds nothing', async () => {
  const {owner, account, entry, ledger, reverse} = await mistake(3);
  const replacement = entryFor(account, 'charge', '5');
  const call = reverse({replacement});
  const replies = await Promise.all([owner.send(...call), owner.send(...call)]);
  expect(replies.map(({status}) => status).sort()).toEqual([200, 201]);
  expect(replies[0].body).toEqual(replies[1].body);
  expect(replies[0].body).toMatchObject({
    entry: {balanceAfter: '5.000'},
    account: {balance: '5.000', pastDue: '5.000', score: 94},
    original: {replacedById: replacement.id, moved: false},
    replacement: {
      entry: {day: entry.day, dayChosen: true, replacesId: entry.id},
    },
  });
  expect(await owner.list(ledger)).toHaveLength(3);
  for (const other of [undefined, {...replacement, amount: '6'}]) {
    expect(
      await owner.outcome(...reverse({id: call[2].id, replacement: other})),
    ).toBe('409 id_reused');
  }
});

test.each(['reverse', 'replace'])(
  'if the replacement is refused, %s leaves neither part',
  async how => {
    const {server, owner, account, entry, path, ledger} = await mistake(0);
    const elsewhere = (await server.shop()).account;
    const known = (await owner.record(account, 'payment', '1')).entry;
    const state = () =>
      Promise.all([owner.account(account), owner.list(ledger)]);
    const before = await state();
    for (const [replacement, outcome] of [
      [entryFor(account, 'charge', '500'), '409 over_limit'],
      [
        entryFor(account, 'charge', '5', {day: '2030-01-01'}),
        '400 invalid_request',
      ],
      [entryFor(elsewhere, 'charge', '5'), '404 not_found'],
      [entryFor(account, 'charge', '50', {id: entry.id}), '409 id_reused'],
      [entryFor(account, 'payment', '1', {id: known.id}), '409 id_reused'],
    ]) {
      expect(
        await owner.outcome('POST', `${path}/${how}`, {
          id: randomUUID(),
          replacement,
        }),
      ).toBe(outcome);
    }
    expect(await state()).toEqual(before);
  },
);

test('the limit is judged without the entry that is replaced, on an archived account too', async () => {
  const {owner, account, reverse} = await mistake(3);
  await owner.call('PATCH', `/accounts/${account.id}`, {status: 'archived'});
  const done = await owner.call(
    ...reverse({replacement: entryFor(account, 'charge', '100')}),
  );
  expect(done.replacement.entry.overLimit).toBe(false);
});

test('an entry is reversed once, and then both halves are frozen', async () => {
  const {owner, entry, reverse} = await mistake(0);
  expect(await owner.outcome(...reverse({id: entry.id}))).toBe('409 id_reused');
  const replies = await Promise.all([
    owner.send(...reverse()),
    owner.send(...reverse()),
  ]);
  expect(replies.map(({status}) => status).sort()).toEqual([201, 409]);
  const reversal = replies.find(({status}) => status === 201).body.entry;
  for (const [{id}, code] of [
    [entry, '409 already_reversed'],
    [reversal, '409 reversal_entry'],
  ]) {
    expect([
      await owner.outcome(...reverse({}, id)),
      await owner.outcome('PATCH', `/entries/${id}`, {note: 'x'}),
      await owner.outcome('DELETE', `/entries/${id}`),
    ]).toEqual([code, code, code]);
  }
});

test('a card can no longer pay what is reversed, and one already on its way is credited for good', async () => {
  const {owner, customer, account, ledger, reverse} = await mistake(3, {
    PAYMENT_GATEWAY: 'sandbox',
  });
  await owner.call('PUT', '/stores/me/payment', {
    liveSecretKey: 'key',
    payMode: 'live',
  });
  const pay = [
    'POST',
    '/payments',
    {accountId: account.id, amount: '20'},
  ] as const;
  const {paymentId, formUrl} = await customer.call(...pay);
  await owner.call(...reverse());
  await (
    await fetch(formUrl, {
      method: 'POST',
      body: new URLSearchParams({outcome: 'captured'}),
    })
  ).text();
  await customer.get(`/payments/${paymentId}`);
  const [card] = await owner.list(ledger);
  expect(card).toMatchObject({
    method: 'card',
    recordedBy: null,
    balanceAfter: '-20.000',
  });
  expect(await owner.outcome(...reverse({}, card.id))).toBe('409 card_entry');
  expect(await customer.outcome(...pay)).toBe('400 invalid_request');
});

test('within 24 hours an entry moves to another customer, whom the first learns nothing of', async () => {
  const {server, owner, customer, entry, path, ledger} = await mistake(0);
  const neighbour = await server.person();
  const replacement = entryFor(await owner.link(neighbour), 'charge', '50');
  const call = ['POST', `${path}/replace`, {replacement}] as const;
  expect(await owner.call(...call)).toMatchObject({
    entry: {deleted: true, replacedById: replacement.id},
    account: {balance: '0.000'},
    replacement: {entry: {replacesId: entry.id}, account: {balance: '50.000'}},
  });
  expect(await customer.list(ledger)).toMatchObject([
    {deleted: true, moved: true, replacedById: null},
  ]);
  expect(await neighbour.get(`/entries/${replacement.id}`)).toMatchObject({
    replacesId: null,
  });

  server.clock.advance({days: 2});
  expect(await owner.outcome(...call)).toBe('200');
  expect(await customer.outcome(...call)).toBe('404 not_found');
  expect(
    await owner.outcome('POST', `/entries/${replacement.id}/replace`, {
      replacement: {...replacement, id: randomUUID()},
    }),
  ).toBe('409 edit_window_closed');
});

test('both sides, and nobody else, can read a deleted entry and a photo that was replaced', async () => {
  const {server, owner, customer, path, reverse} = await mistake(0);
  const keys = [
    await owner.upload(await picture()),
    await owner.upload(await picture()),
  ];
  for (const photoKey of keys) await owner.call('PATCH', path, {photoKey});
  await owner.call('DELETE', path);
  expect(await owner.outcome(...reverse())).toBe('404 not_found');
  expect(await customer.get(`${path}?deleted=show`)).toMatchObject({
    deleted: true,
    revisions: [{photoKey: keys[0]}, {photoKey: null}],
  });
  expect(await owner.list('/history')).toEqual([]);
  expect(await owner.list('/history?deleted=show')).toHaveLength(1);
  const stranger = await server.person();
  for (const each of [
    `${path}?deleted=show`,
    ...keys.map(key => `/media/${key}`),
  ]) {
    expect([
      await customer.outcome('GET', each),
      await stranger.outcome('GET', each),
    ]).toEqual(['200', '404 not_found']);
  }
  await customer.call('DELETE', '/me');
  for (const key of keys)
    expect(await owner.outcome('GET', `/media/${key}`)).toBe('404 not_found');
});
