import {expect, test} from 'vitest';
import {entryFor} from '../testing/client';
import {testServer} from '../testing/testServer';

test('an old debt ages from its day, is not over the limit, and says when it was recorded', async () => {
  const {owner, customer, account} = await (await testServer()).shop();
  await owner.record(account, 'charge', '5');
  const old = await owner.record(account, 'charge', '150', {
    kind: 'opening',
    day: '2027-02-05',
  });
  expect(old.entry).toMatchObject({
    day: '2027-02-05',
    dayChosen: true,
    occurredAt: '2027-03-01T09:00:00.000Z',
    overLimit: false,
    balanceAfter: '150.000',
  });
  expect(old.account).toMatchObject({
    arrears: [{since: '2027-02-10', amount: '150.000'}],
    score: 62,
  });
  const [shop] = await customer.list('/me/accounts');
  expect(shop.lastEntry).toMatchObject({
    amount: '5.000',
    balanceAfter: '155.000',
    dayChosen: false,
  });
  expect(shop.changes.at(-1)).toMatchObject({entryKind: 'opening'});
});

test('only a payment has a method, and History finds each kind and recorder', async () => {
  const server = await testServer();
  const {owner, customer, account} = await server.shop();
  await owner.call('PATCH', '/me', {displayName: 'Omar'});
  await owner.record(account, 'charge', '50');
  await owner.record(account, 'payment', '1');
  await owner.record(account, 'payment', '2', {method: 'bank'});
  const {entry} = await owner.record(account, 'payment', '3', {kind: 'return'});
  const found = async query =>
    (await owner.list(`/history?limit=1&${query}`)).map(row => [
      row.kind,
      row.method,
    ]);
  expect(await found('kind=payment')).toEqual([
    ['payment', 'bank'],
    ['payment', 'cash'],
  ]);
  expect(await found('kind=return')).toEqual([['return', null]]);
  expect(await found(`type=charge&createdBy=${owner.user.id}`)).toEqual([
    ['purchase', null],
  ]);
  expect(await found(`createdBy=${customer.user.id}`)).toEqual([]);

  expect(entry.recordedBy).toBe('Omar');
  for (const path of [
    `/entries/${entry.id}`,
    `/accounts/${account.id}/entries`,
  ]) {
    expect(JSON.stringify(await owner.get(path))).toContain('Omar');
    expect(JSON.stringify(await customer.get(path))).not.toContain(
      'recordedBy',
    );
  }
  expect(JSON.stringify(await customer.get('/me/accounts'))).not.toContain(
    'recordedBy',
  );
});

test('bad input is refused with its cause, and changes nothing', async () => {
  const {owner, account} = await (await testServer()).shop();
  const before = (await owner.record(account, 'charge', '50')).account;
  for (const [type, rest, fields] of [
    ['charge', {day: '2027-03-02'}, {day: 'future_day'}],
    ['charge', {day: '2017-02-28'}, {day: 'too_old'}],
    ['charge', {day: '2027-02-30'}, {day: 'invalid'}],
    ['charge', {kind: 'write_off'}, {kind: 'wrong_direction'}],
    ['payment', {kind: 'refund'}, {kind: 'wrong_direction'}],
    ['payment', {kind: 'reversal'}, {kind: 'invalid'}],
    ['payment', {method: 'card'}, {method: 'invalid'}],
    ['payment', {kind: 'return', method: 'cash'}, {method: 'invalid'}],
  ]) {
    const reply = await owner.send(
      'POST',
      '/entries',
      entryFor(account, type, '1', rest),
    );
    expect([reply.status, reply.error?.fields]).toEqual([400, fields]);
  }
  expect(
    await owner.outcome(
      'POST',
      '/entries',
      entryFor(account, 'payment', '50.001', {kind: 'write_off'}),
    ),
  ).toBe('409 write_off_too_large');
  expect(await owner.account(account)).toEqual(before);
  await owner.record(account, 'charge', '1', {day: '2017-03-01'});
});

test('two write-offs of the whole balance at once make one, which leaves nothing past due', async () => {
  const {owner, account} = await (await testServer()).shop();
  await owner.record(account, 'charge', '50', {day: '2027-01-05'});
  const writeOff = () =>
    owner.outcome(
      'POST',
      '/entries',
      entryFor(account, 'payment', '50', {kind: 'write_off'}),
    );
  expect((await Promise.all([writeOff(), writeOff()])).sort()).toEqual([
    '201',
    '409 write_off_too_large',
  ]);
  expect(await owner.account(account)).toMatchObject({
    balance: '0.000',
    pastDue: '0.000',
    writtenOff: '50.000',
  });
});

test('entries that arrive together and out of order each get their balance', async () => {
  const {owner, account} = await (await testServer()).shop();
  await Promise.all(
    [undefined, '2027-02-03', '2027-02-01', undefined, '2027-02-02'].map(day =>
      owner.record(account, 'charge', '1', {day}),
    ),
  );
  await owner.record(account, 'charge', '1');
  const rows = await owner.list(`/accounts/${account.id}/entries`);
  expect(rows.map(row => Number(row.balanceAfter))).toEqual([6, 5, 4, 3, 2, 1]);
});

test.each([
  ['2027-02-05', '2027-02-10', 62],
  ['2027-02-28', '2027-02-28', 98],
])(
  'a due day changed on the account’s first day leaves a debt of %s as it has aged',
  async (day, since, score) => {
    const server = await testServer();
    const {owner} = await server.shop();
    const account = await owner.addAccount({dueDay: Number(since.slice(8))});
    await owner.record(account, 'charge', '50', {kind: 'opening', day});
    const aged = {arrears: [{since, amount: '50.000'}], score};
    for (const dueDay of [3, 2]) {
      expect(
        await owner.call('PATCH', `/accounts/${account.id}`, {dueDay}),
      ).toMatchObject(aged);
    }
    // These replay the ledger.
    const {entry} = await owner.record(account, 'charge', '1', {day});
    expect(
      (await owner.call('DELETE', `/entries/${entry.id}`)).account,
    ).toMatchObject(aged);
  },
);

test('a due day that is put right before an old debt is recorded applies to it', async () => {
  const {owner, account} = await (await testServer()).shop();
  await owner.record(account, 'charge', '5');
  await owner.call('PATCH', `/accounts/${account.id}`, {dueDay: 25});
  const old = await owner.record(account, 'charge', '50', {day: '2027-02-05'});
  expect(old.account.arrears).toEqual([
    {since: '2027-02-25', amount: '50.000'},
  ]);
});
