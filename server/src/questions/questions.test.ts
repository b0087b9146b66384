import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {checkBook} from '../operator/check';
import {readSettings} from '../settings';
import {allRows} from '../systemTests/testing/sampleBook';
import {testServer} from '../testing/testServer';

async function shopWithCharge() {
  const server = await testServer();
  const shop = await server.shop();
  const charge = async () =>
    `/entries/${(await shop.owner.record(shop.account, 'charge', '5')).entry.id}`;
  const path = await charge();
  const ask = (text, at = path) =>
    shop.customer.outcome('POST', `${at}/question`, {text});
  const answer = (text, at = path) =>
    shop.owner.outcome('POST', `${at}/answer`, {text});
  return {...shop, server, path, charge, ask, answer};
}

test('a question changes no figure, and it and its answer reach both sides at once', async () => {
  const {owner, customer, account, path, ask, answer} = await shopWithCharge();
  const before = await owner.account(account);
  const streams = [await owner.events(), await customer.events()];
  async function expectEvents() {
    for (const stream of streams)
      expect(await stream.next()).toMatchObject({accountId: account.id});
  }

  await ask(' لم أشترِ هذا ');
  await expectEvents();
  expect(await owner.account(account)).toEqual({
    ...before,
    stamp: expect.any(Number),
    openQuestions: 1,
    revision: before.revision + 1,
  });
  expect(await owner.get('/questions')).toMatchObject({
    count: 1,
    items: [
      {
        customerName: 'Customer',
        question: {text: 'لم أشترِ هذا', answer: null, state: 'open'},
      },
    ],
  });

  await answer('Your son did');
  await expectEvents();
  expect((await customer.get(path)).question).toMatchObject({
    answer: 'Your son did',
    state: 'answered',
  });
  expect(await customer.list('/me/accounts')).toMatchObject([
    {
      openQuestions: 0,
      news: ['entry', 'answer'],
      changes: [{}, {outcome: 'answered'}],
    },
  ]);
  expect(await owner.get('/questions')).toMatchObject({count: 0, items: []});
  for (const stream of streams) await stream.close();
});

test('a retry changes nothing, and other words wait their turn', async () => {
  const {owner, account, ask, answer} = await shopWithCharge();
  expect([
    await answer('Rice'),
    await ask(' '),
    await ask('x'.repeat(501)),
    await ask('Why?'),
    await ask('Why?'),
    await ask('What?'),
    await answer('Rice'),
    await answer('Rice'),
    await answer('Tea'),
    await ask('Why?'),
  ]).toEqual([
    '409 no_open_question',
    '400 invalid_request',
    '400 invalid_request',
    '200',
    '200',
    '409 question_open',
    '200',
    '200',
    '409 no_open_question',
    '200',
  ]);
  expect((await owner.account(account)).openQuestions).toBe(0);
  await ask('I bought no rice');
  expect((await owner.account(account)).openQuestions).toBe(1);
});

test.each([
  ['an edit', 'PATCH', '', {amount: '4'}, '200'],
  ['a deletion', 'DELETE', '', undefined, '409 not_questionable'],
  [
    'a reversal',
    'POST',
    '/reverse',
    {id: randomUUID()},
    '409 not_questionable',
  ],
])('%s closes it as corrected', async (_, method, rest, body, askingAgain) => {
  const {owner, customer, path, ask} = await shopWithCharge();
  await ask('Why?');
  expect(
    (await owner.call(method, path + rest, body)).account.openQuestions,
  ).toBe(0);
  expect((await customer.get(`${path}?deleted=show`)).question.state).toBe(
    'corrected',
  );
  const [{changes}] = await customer.list('/me/accounts');
  expect(changes.at(-1)).toMatchObject({kind: 'answer', outcome: 'corrected'});
  expect(await owner.list('/questions')).toEqual([]);
  expect(await ask('And now?')).toBe(askingAgain);
});

test('the queue has the longest waiting first, and only this store’s', async () => {
  const {server, owner, charge, ask} = await shopWithCharge();
  for (const text of ['a', 'b', 'c']) {
    await ask(text, await charge());
    server.clock.advance({ms: 1});
  }
  expect(
    (await owner.list('/questions?limit=2')).map(row => row.question.text),
  ).toEqual(['a', 'b', 'c']);
  expect((await owner.get('/questions?limit=2')).count).toBe(3);
  expect(await (await server.shop()).owner.get('/questions')).toMatchObject({
    count: 0,
    items: [],
  });
});

test.each([
  ['the customer', 'customer', false],
  ['the owner', 'owner', false],
  ['a customer whose ledger is now someone else’s', 'customer', true],
])('its texts go when %s deletes their data', async (_, who, relinked) => {
  const shop = await shopWithCharge();
  const {server, owner, account, charge, ask, answer} = shop;
  await ask('my-words');
  await answer('my-words too');
  await ask('my-words again', await charge());
  if (relinked) {
    await owner.call('PATCH', `/accounts/${account.id}`, {
      name: 'Someone else',
    });
    await owner.call('DELETE', `/accounts/${account.id}/link`);
    const {qrToken} = (await server.person()).user;
    await owner.call('POST', '/accounts/link', {
      qrToken,
      accountId: account.id,
      confirm: true,
    });
  }
  await shop[who].call('DELETE', '/me');
  await server.runDailyJob();

  const {entries} = await allRows(server.runtime.db);
  expect(entries).toHaveLength(2);
  expect(entries.join()).not.toMatch(
    new RegExp(`my-words|${shop[who].user.id}`),
  );
  const left = who === 'owner' ? shop.customer : owner;
  expect((await left.account(account)).openQuestions).toBe(0);
  expect(await checkBook(readSettings(server.env), () => {})).toMatchObject({
    faults: 0,
  });
});

test('whoever is linked next sees nothing of an earlier person’s questions, and can ask their own', async () => {
  const {server, owner, customer, account, path, charge, ask, answer} =
    await shopWithCharge();
  const last = await charge();
  for (const at of [path, last]) await ask('my-words', at);
  await customer.call('DELETE', `/accounts/${account.id}/link`);
  const next = await server.person();
  await owner.call('POST', '/accounts/link', {
    qrToken: next.user.qrToken,
    accountId: account.id,
    confirm: true,
  });
  await answer('About my-words', last);

  for (const read of [path, `/accounts/${account.id}/entries`, '/me/accounts'])
    expect(JSON.stringify(await next.get(read))).not.toContain('my-words');
  expect(await next.list('/me/accounts')).toMatchObject([{news: []}]);
  expect((await owner.get(last)).question.text).toBe('my-words');

  expect(
    await next.call('POST', `${path}/question`, {text: 'Why?'}),
  ).toMatchObject({question: {text: 'Why?', state: 'open'}});
  expect((await owner.account(account)).openQuestions).toBe(1);
});
