import {expect, test} from 'vitest';
import {testServer} from '../testing/testServer';

test('a change that names its version spends it, even if it changes nothing', async () => {
  const owner = await (await testServer()).person();
  await owner.saveStore();
  const account = await owner.addAccount();
  const {entry} = await owner.record(account, 'charge', '7');
  const ledger = `/accounts/${account.id}`;

  for (const [method, path, holder, field, delayed] of [
    ['PATCH', ledger, ledger, 'revision', {creditLimit: '9'}],
    ['PATCH', `/entries/${entry.id}`, ledger, 'revision', {amount: '9'}],
    ['PATCH', '/me', '/me', 'revision', {displayName: 'Late'}],
    [
      'PUT',
      '/stores/me/payment',
      '/stores/me',
      'version',
      {testSecretKey: 'sk_test_late'},
    ],
  ] as const) {
    const named = {ifCurrent: (await owner.get(holder))[field]};
    await owner.call(method, path, named);
    const stored = await owner.get(holder);
    expect(
      await owner.send(method, path, {...delayed, ...named}),
    ).toMatchObject({
      status: 409,
      error: {code: 'stale_version', current: stored[field]},
    });
    expect(await owner.get(holder)).toEqual(stored);
  }
  expect(await owner.get(`/entries/${entry.id}`)).toMatchObject({
    edited: false,
  });
});
