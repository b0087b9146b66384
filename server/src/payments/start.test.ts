import type {ShopAccount} from '@credit-book/core';
import {describe, expect, test} from 'vitest';
import {
  cardShop,
  KEYS,
  providerShop,
  sandboxServer,
  submitForm,
} from './testing/cardShop';

describe('paying by card', () => {
  test('acceptance 7: 15 against 40 leaves 25, and an entry that neither side can change', async () => {
    const {owner, customer, account, store, ...shop} = await cardShop(
      await sandboxServer(),
    );
    const payment = await shop.start('15');
    expect(await shop.poll(payment)).toBe('initiated');
    expect(await shop.cardEntries()).toEqual([]);
    expect(await customer.list<ShopAccount>('/me/accounts')).toMatchObject([
      {openPayment: {id: payment.paymentId, amount: '15.000'}},
    ]);

    const streams = [await owner.events(), await customer.events()];
    await submitForm(payment, 'captured');
    expect(await shop.poll(payment)).toBe('captured');
    expect(await shop.balance()).toBe('25.000');
    for (const stream of streams) {
      expect(await stream.next()).toEqual({
        storeId: store.id,
        accountId: account.id,
      });
    }

    const [entry] = await shop.cardEntries();
    expect(entry).toMatchObject({
      type: 'payment',
      amount: '15.000',
      paymentId: payment.paymentId,
      isTest: false,
    });
    expect(await customer.list<ShopAccount>('/me/accounts')).toMatchObject([
      {lastEntry: {id: entry!.id, amount: '15.000'}, openPayment: null},
    ]);
    for (const person of [owner, customer]) {
      const path = `/entries/${entry?.id}`;
      expect([
        await person.outcome('PATCH', path, {amount: '40'}),
        await person.outcome('DELETE', path),
      ]).toEqual(['409 card_entry', '409 card_entry']);
    }
  });

  test.each(['failed', 'cancelled'])(
    'acceptance 8: a payment that is %s changes nothing',
    async outcome => {
      const shop = await cardShop(await sandboxServer());
      const payment = await shop.start('15');
      await submitForm(payment, outcome);
      expect(await shop.poll(payment)).toBe(outcome);
      expect(await shop.balance()).toBe('40.000');
      expect(await shop.cardEntries()).toEqual([]);
    },
  );

  test('for 12.345 the gateway is asked for 12345 thousandths, with the store’s key', async () => {
    const {server, provider, start} = await providerShop();
    const gateway = server.runtime.provider!;
    const {createCharge} = gateway;
    const asked: unknown[] = [];
    gateway.createCharge = (request, call) => {
      asked.push([request.amount, request.currency, call.secretKey]);
      return createCharge(request, call);
    };
    const {formUrl} = await start('12.345');
    expect(asked).toEqual([[12_345, 'KWD', KEYS.liveSecretKey]]);
    expect(provider.at(formUrl).total).toBe('12.345');
  });

  test('a wrong amount is refused with its cause, and leaves the open payment alone', async () => {
    const {customer, account, ...shop} = await cardShop(await sandboxServer());
    const open = await shop.start('0.1');
    for (const [amount, why] of [
      ['0.099', 'below_minimum'],
      ['40.001', 'above_balance'],
      ['0', 'zero'],
      ['-1', 'negative'],
      ['1.2345', 'too_many_decimals'],
    ]) {
      const {error} = await customer.send('POST', '/payments', {
        accountId: account.id,
        amount,
      });
      expect(error?.fields).toEqual({amount: why});
    }
    expect(await shop.poll(open)).toBe('initiated');
  });

  test('only the customer pays or cancels, and only the two sides see a payment', async () => {
    const server = await sandboxServer();
    const {owner, account, start} = await cardShop(server);
    const stranger = await server.person();
    const path = `/payments/${(await start('15')).paymentId}`;
    const request = {accountId: account.id, amount: '5'};
    for (const person of [owner, stranger]) {
      expect([
        await person.outcome('POST', '/payments', request),
        await person.outcome('POST', `${path}/cancel`),
      ]).toEqual(['404 not_found', '404 not_found']);
    }
    expect(await stranger.outcome('GET', path)).toBe('404 not_found');
    expect(await server.nobody.outcome('GET', path)).toBe('401 unauthorized');
    expect(await owner.get(path)).toMatchObject({state: 'initiated'});
  });

  test('a shop that has turned cards off takes none; an archived account still pays', async () => {
    const {owner, account, tryStart} = await cardShop(await sandboxServer());
    await owner.call('PATCH', `/accounts/${account.id}`, {status: 'archived'});
    expect(await tryStart('15')).toBe('201');
    await owner.call('PUT', '/stores/me/payment', {payMode: 'none'});
    expect(await tryStart('15')).toBe('409 payments_off');
  });

  test.each([
    ['live', {liveSecretKey: KEYS.testSecretKey}],
    ['test', {testSecretKey: KEYS.liveSecretKey}],
  ])('a %s key that is not one gives no form', async (payMode, keys) => {
    const {owner, tryStart} = await providerShop();
    await owner.call('PUT', '/stores/me/payment', {...keys, payMode});
    expect(await tryStart('15')).toBe('409 payments_off');
  });

  test('cash paid while the form is open leaves the customer in credit', async () => {
    const {owner, account, ...shop} = await cardShop(await sandboxServer());
    const payment = await shop.start('40');
    await owner.record(account, 'payment', '10');
    await submitForm(payment, 'captured');
    await shop.poll(payment);
    expect(await shop.balance()).toBe('-10.000');
  });

  test('nothing sent to the return address is believed', async () => {
    const {provider, ...shop} = await providerShop();
    const payment = await shop.start('15');
    const formUrl = `${provider.at(payment.formUrl).returnUrl}?state=captured`;
    expect((await fetch(formUrl)).status).toBe(200);
    expect((await submitForm({formUrl}, 'captured')).status).toBe(200);
    expect(await shop.poll(payment)).toBe('initiated');
  });
});

describe('an account has one open payment', () => {
  test('a new one cancels it at the gateway first', async () => {
    const {provider, start, poll} = await providerShop();
    const first = await start('15');
    provider.requests.length = 0;
    await start('20');
    expect(provider.requests).toEqual([
      'POST /checkouts/:id/void',
      'GET /checkouts/:id',
      'POST /checkouts',
    ]);
    expect(await poll(first)).toBe('cancelled');
  });

  test('if it has been paid, it is credited before the new amount is judged', async () => {
    const shop = await cardShop(await sandboxServer());
    await submitForm(await shop.start('40'), 'captured');
    expect(await shop.tryStart('40')).toBe('400 invalid_request');
    expect(await shop.balance()).toBe('0.000');
  });

  test('if the gateway cannot cancel it, no other starts', async () => {
    const {provider, customer, ...shop} = await providerShop();
    const first = await shop.start('15');
    provider.before = ({url}) => {
      if (url.endsWith('/void')) throw new Error('down');
    };
    expect([
      await shop.tryStart('20'),
      await customer.outcome('POST', `/payments/${first.paymentId}/cancel`),
    ]).toEqual(['502 gateway_unavailable', '502 gateway_unavailable']);
    expect(provider.checkouts).toHaveLength(1);
    expect(await shop.poll(first)).toBe('initiated');
  });

  test('of many started at once, one form can be paid', async () => {
    const shop = await cardShop(await sandboxServer());
    const payments = await Promise.all(
      Array.from({length: 6}, () => shop.start('40')),
    );
    for (const payment of payments) await submitForm(payment, 'captured');
    const states = await Promise.all(payments.map(shop.poll));
    expect(states.sort()).toEqual([...Array(5).fill('cancelled'), 'captured']);
    expect(await shop.balance()).toBe('0.000');
  });

  test('leaving the form cancels it, unless the card was quicker', async () => {
    const {customer, ...shop} = await cardShop(await sandboxServer());
    const cancel = ({paymentId}: {paymentId: string}) =>
      customer.call('POST', `/payments/${paymentId}/cancel`);
    expect(await cancel(await shop.start('15'))).toMatchObject({
      state: 'cancelled',
    });
    const paid = await shop.start('15');
    await submitForm(paid, 'captured');
    expect(await cancel(paid)).toMatchObject({state: 'captured'});
    expect(await shop.balance()).toBe('25.000');
  });
});
