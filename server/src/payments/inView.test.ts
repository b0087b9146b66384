import type {ShopAccount} from '@credit-book/core';
import {describe, expect, test} from 'vitest';
import {providerShop, reconcileAfter} from './testing/cardShop';

describe('nobody is charged twice', () => {
  test('40 cancelled while the card is with the bank cannot be paid again', async () => {
    const {server, provider, customer, account, ...shop} = await providerShop();
    const payment = await shop.start('40');
    provider.at(payment.formUrl).status = 'authorising';
    expect(await shop.cancel(payment)).toMatchObject({
      state: 'cancelled',
      stage: 'pending',
      formUrl: null,
    });
    await customer.call('POST', `/payments/${payment.id}/seen`);
    expect(await shop.inView()).toEqual(['pending 40.000']);

    const again = {accountId: account.id, amount: '0.1'};
    const {error} = await customer.send('POST', '/payments', again);
    expect(error?.fields).toEqual({amount: 'above_payable'});
    expect(provider.checkouts).toHaveLength(1);

    provider.at(payment.formUrl).status = 'paid';
    await reconcileAfter(server, {minutes: 1});
    expect(await shop.balance()).toBe('0.000');
    expect(await shop.inView()).toEqual(['paid 40.000']);
  });

  test('only the rest can be paid meanwhile, and all of it once the bank declines', async () => {
    const {provider, ...shop} = await providerShop();
    const first = provider.at((await shop.start('15')).formUrl);
    first.status = 'authorising';
    expect(await shop.tryStart('25.001')).toBe('400 invalid_request');
    expect(await shop.tryStart('25')).toBe('201');
    first.status = 'declined';
    expect(await shop.tryStart('40')).toBe('201');
    expect(await shop.inView()).toEqual(['open 40.000']);
  });

  test.each([true, false])(
    'a form left for 31 minutes cannot be paid beside the next (reconciled: %s)',
    async reconciled => {
      const {server, provider, ...shop} = await providerShop();
      await shop.start('40');
      server.clock.advance({minutes: 31});
      if (reconciled) await server.runReconciliation();
      await shop.start('40');
      expect(provider.checkouts.map(({status}) => status)).toEqual([
        'void',
        'open',
      ]);
    },
  );

  test('a test payment holds nothing back', async () => {
    const {provider, owner, ...shop} = await providerShop();
    await owner.call('PUT', '/stores/me/payment', {payMode: 'test'});
    provider.at((await shop.start('40')).formUrl).status = 'authorising';
    await owner.call('PUT', '/stores/me/payment', {payMode: 'live'});
    expect(await shop.tryStart('40')).toBe('201');
  });

  test('a payment stays in view at a shop that has stopped credit and is owed nothing', async () => {
    const {owner, account, ...shop} = await providerShop();
    await shop.start('40');
    await owner.record(account, 'payment', '40');
    await owner.call('PATCH', `/accounts/${account.id}`, {status: 'archived'});
    expect(await shop.inView()).toEqual(['open 40.000']);
  });
});

test.each([
  ['paid', 'paid'],
  ['declined', 'declined'],
  ['void', 'cancelled'],
] as const)(
  'a payment that is %s shows as %s until its payer has seen that',
  async (status, stage) => {
    const {server, provider, customer, ...shop} = await providerShop();
    const payment = await shop.start('15');
    provider.at(payment.formUrl).status = status;
    await reconcileAfter(server, {minutes: 1});
    expect(await shop.inView()).toEqual([`${stage} 15.000`]);
    await customer.call('POST', `/payments/${payment.id}/seen`);
    expect(await shop.inView()).toEqual([]);
  },
);

test('an open form’s address is given again to its payer alone, and is not in the book', async () => {
  const {server, owner, customer, start} = await providerShop();
  const {id, formUrl} = await start('15');
  expect(await customer.list<ShopAccount>('/me/accounts')).toMatchObject([
    {payments: [{id, mode: 'live', resumable: true}]},
  ]);
  expect(await customer.get(`/payments/${id}`)).toMatchObject({formUrl});
  expect(await owner.get(`/payments/${id}`)).toMatchObject({formUrl: null});
  const rows = await server.runtime.db.once(db =>
    db.selectFrom('payments').selectAll(),
  );
  expect(JSON.stringify(rows)).not.toContain(formUrl);
});

test('a test payment blocks no deletion, and its key goes', async () => {
  const {server, provider, owner, start} = await providerShop();
  await owner.call('PUT', '/stores/me/payment', {payMode: 'test'});
  provider.at((await start('15')).formUrl).status = 'authorising';
  expect(await owner.outcome('DELETE', '/me')).toBe('204');
  expect(
    await server.runtime.db.once(db => db.selectFrom('payments').selectAll()),
  ).toMatchObject([
    {stage: 'cancelled', askAt: null, secretKey: null, formUrl: null},
  ]);
});
