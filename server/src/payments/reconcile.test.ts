import {writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {describe, expect, test} from 'vitest';
import {Client} from '../testing/client';
import {
  ON_POSTGRES,
  tempDir,
  testServer,
  type TestServer,
} from '../testing/testServer';
import {KEYS, providerShop, reconcileAfter, restart} from './testing/cardShop';

const storedPayments = (server: TestServer) =>
  server.runtime.db.once(db => db.selectFrom('payments').selectAll());

describe('without the app', () => {
  test('a capture made while the server was off is credited at start-up', async () => {
    const {server, provider, owner, ...shop} = await providerShop({
      reconcile: true,
    });
    const {formUrl} = await shop.start('15');
    await server.close();
    provider.at(formUrl).status = 'paid';
    server.clock.advance({days: 9});
    owner.url = (await server.another()).url;
    await expect.poll(shop.balance, {timeout: 30_000}).toBe('25.000');
  });

  test('a poll and reconciliation that both confirm 15 against 40 leave 25', async () => {
    const {server, provider, customer, ...shop} = await providerShop();
    const other = ON_POSTGRES ? await server.another() : server;
    const payment = await shop.start('15');
    provider.at(payment.formUrl).status = 'paid';
    server.clock.advance({minutes: 1});

    // Nobody is answered until all seven have found the payment open and asked.
    const waiting: (() => void)[] = [];
    provider.before = () =>
      new Promise<void>(answer => {
        if (waiting.push(answer) === 7) waiting.forEach(go => go());
      });
    const polls = [server, other, server, other, server, other].map(({url}) =>
      new Client(url, customer.accessToken).get(
        `/payments/${payment.paymentId}`,
      ),
    );
    await Promise.all([server.runReconciliation(), other.runReconciliation()]);

    expect(await Promise.all(polls)).toMatchObject(
      Array(6).fill({state: 'captured'}),
    );
    expect(await shop.balance()).toBe('25.000');
    expect(await shop.cardEntries()).toHaveLength(1);
    expect([...server.logged, ...other.logged]).toEqual([]);
  });

  test('a form is closed at the gateway at 30 minutes', async () => {
    const {server, provider, ...shop} = await providerShop();
    const payment = await shop.start('15');
    await reconcileAfter(server, {minutes: 30, ms: -1});
    expect(await shop.inView()).toEqual(['open 15.000']);
    await reconcileAfter(server, {ms: 1});
    expect(provider.at(payment.formUrl).status).toBe('void');
    expect(await shop.inView()).toEqual(['timed_out 15.000']);
    expect(await shop.poll(payment)).toBe('failed');
  });

  test('an order to close that was lost is given again', async () => {
    const {server, provider, ...shop} = await providerShop();
    await shop.start('15');
    provider.before = ({url}) => {
      if (url.endsWith('/void')) throw new Error('down');
    };
    await reconcileAfter(server, {minutes: 30});
    await reconcileAfter(server, {days: 8});
    expect(await shop.inView()).toEqual(['pending 15.000']);
    provider.before = () => {};
    await reconcileAfter(server, {minutes: 60});
    expect(await shop.inView()).toEqual(['timed_out 15.000']);
  });

  test('a capture at minute 31 is credited once', async () => {
    const {server, provider, ...shop} = await providerShop();
    const payment = await shop.start('15');
    provider.at(payment.formUrl).status = 'authorising';
    await reconcileAfter(server, {minutes: 30});
    expect(await shop.poll(payment)).toBe('failed');
    provider.at(payment.formUrl).status = 'paid';
    await reconcileAfter(server, {minutes: 1});
    expect(await shop.balance()).toBe('25.000');
    expect(await shop.poll(payment)).toBe('captured');
    await reconcileAfter(server, {days: 1});
    expect(await shop.cardEntries()).toHaveLength(1);
  });

  test('silence after 8 days off ends nothing, and the payment is credited on time', async () => {
    const {server, provider, owner, account, ...shop} = await providerShop();
    server.clock.set('2027-03-09T12:00:00+03:00');
    provider.at((await shop.start('40')).formUrl).status = 'paid';
    provider.before = () => Promise.reject(new Error('down'));
    await reconcileAfter(server, {days: 8});
    expect(await shop.inView()).toEqual(['pending 40.000']);
    provider.before = () => {};
    await reconcileAfter(server, {minutes: 60});
    expect(await owner.account(account)).toMatchObject({
      balance: '0.000',
      score: 100,
    });
  });

  test.each([
    [
      'the provider’s time',
      '2027-03-09T09:04:00.000Z',
      '2027-03-09T09:04:00.000Z',
    ],
    ['no time', undefined, '2027-03-09T09:30:00.000Z'],
    ['a time that cannot be read', 'yesterday', '2027-03-09T09:30:00.000Z'],
    [
      'a time before its start',
      '1970-01-21T00:00:00Z',
      '2027-03-09T09:00:00.000Z',
    ],
  ])(
    'paid the day before the due day, with %s, and found 60 days later: score 100',
    async (_, paidAt, occurredAt) => {
      const {server, provider, owner, account, ...shop} = await providerShop();
      server.clock.set('2027-03-09T09:00:00Z');
      Object.assign(provider.at((await shop.start('40')).formUrl), {
        status: 'paid',
        paidAt,
      });
      server.clock.advance({days: 60});
      await server.runDailyJob();
      expect((await owner.account(account)).score).toBeLessThan(100);
      await server.runReconciliation();
      expect(await shop.cardEntries()).toMatchObject([{occurredAt}]);
      expect(await owner.account(account)).toMatchObject({
        balance: '0.000',
        score: 100,
      });
    },
  );

  test('a capture six days after a cancel is credited, with the key that it started with', async () => {
    const {server, provider, owner, ...shop} = await providerShop();
    const first = await shop.start('15');
    provider.at(first.formUrl).status = 'authorising';
    await shop.start('20');
    expect(await shop.poll(first)).toBe('cancelled');
    await owner.call('PUT', '/stores/me/payment', {
      liveSecretKey: null,
      payMode: 'test',
    });

    await reconcileAfter(server, {days: 6});
    provider.at(first.formUrl).status = 'paid';
    await reconcileAfter(server, {minutes: 60});
    expect(await shop.balance()).toBe('25.000');
    expect(await shop.poll(first)).toBe('captured');
  });

  test('after 7 days the form is closed, the key forgotten and nothing more asked', async () => {
    const {server, provider, ...shop} = await providerShop();
    const payment = await shop.start('15');
    await reconcileAfter(server, {days: 7});
    expect(provider.at(payment.formUrl).status).toBe('void');
    expect(await storedPayments(server)).toMatchObject([
      {askAt: null, secretKey: null},
    ]);
    provider.requests.length = 0;
    await reconcileAfter(server, {days: 1});
    expect(await shop.poll(payment)).not.toBe('initiated');
    expect(provider.requests).toEqual([]);
  });

  test('one that has no answer by then is named in the log', async () => {
    const {server, provider, ...shop} = await providerShop();
    const payment = await shop.start('15');
    provider.at(payment.formUrl).status = 'authorising';
    await reconcileAfter(server, {days: 7});
    expect(server.logged.join()).toContain(provider.at(payment.formUrl).id);
    expect(await shop.inView()).toEqual(['unconfirmed 15.000']);
    expect(await shop.poll(payment)).toBe('failed');
  });

  test('a provider’s payment waits while its module is not set', async () => {
    const {server, provider, owner, customer, ...shop} = await providerShop();
    const payment = await shop.start('15');
    provider.at(payment.formUrl).status = 'paid';
    const without = await restart(server, '', owner, customer);
    await reconcileAfter(without, {days: 1});
    expect(await shop.poll(payment)).toBe('failed');

    const module = server.env.PAYMENT_GATEWAY!;
    await reconcileAfter(await restart(without, module, owner), {days: 1});
    expect(await shop.balance()).toBe('25.000');
  });
});

describe('once a fast clock is put right', () => {
  test('a payment that was waiting is credited', async () => {
    const {server, provider, ...shop} = await providerShop();
    provider.at((await shop.start('15')).formUrl).status = 'paid';
    provider.before = () => Promise.reject(new Error('down'));
    await reconcileAfter(server, {days: 92});
    provider.before = () => {};
    await reconcileAfter(server, {days: -92});
    expect(await shop.balance()).toBe('25.000');
  });

  test('a form that was opened under it is closed', async () => {
    const {server, provider, ...shop} = await providerShop();
    server.clock.advance({days: 2});
    const checkout = provider.at((await shop.start('15')).formUrl);
    await reconcileAfter(server, {days: -2});
    expect(checkout.status).toBe('void');
  });
});

describe('a gateway in trouble', () => {
  test('while it keeps a poll waiting, the shop still records entries', async () => {
    const {provider, owner, account, ...shop} = await providerShop();
    const payment = await shop.start('15');
    provider.at(payment.formUrl).status = 'paid';
    provider.before = () => owner.record(account, 'charge', '2');
    expect(await shop.poll(payment)).toBe('captured');
    expect(await shop.balance()).toBe('27.000');
  });

  test('one that never answers is timed out, and the payment is credited when it is back', async () => {
    const {server, provider, ...shop} = await providerShop();
    const payment = await shop.start('15');
    provider.at(payment.formUrl).status = 'paid';
    const {settings} = server.runtime;
    const usual = settings.gatewayTimeoutMs;
    settings.gatewayTimeoutMs = 20;
    provider.before = () => new Promise(() => {});
    expect(await shop.poll(payment)).toBe('initiated');
    expect(await shop.tryStart('5')).toBe('502 gateway_unavailable');
    await reconcileAfter(server, {minutes: 30});
    expect(await shop.poll(payment)).toBe('failed');
    expect(await shop.tryStart('5')).toBe('502 gateway_unavailable');

    settings.gatewayTimeoutMs = usual;
    provider.before = () => {};
    await reconcileAfter(server, {minutes: 1});
    expect(await shop.balance()).toBe('25.000');
  });

  test.each([{total: '1.500'}, {currency: 'IQD'}])(
    'a capture of %j in place of KWD 15 is logged and not credited',
    async other => {
      const {server, provider, ...shop} = await providerShop();
      const payment = await shop.start('15');
      Object.assign(provider.at(payment.formUrl), {status: 'paid'}, other);
      expect(await shop.poll(payment)).toBe('initiated');
      expect(await shop.balance()).toBe('40.000');
      expect(server.logged.join()).toContain('another amount');
      await reconcileAfter(server, {days: 8});
      expect(await shop.inView()).toEqual(['pending 15.000']);
    },
  );

  test('its errors and nonsense start no payment, and its key stays out of the log', async () => {
    const {server, tryStart} = await providerShop();
    const gateway = server.runtime.provider!;
    gateway.createCharge = (_request, {secretKey}) => {
      throw new Error(`Bad key ${secretKey}`);
    };
    expect(await tryStart('15')).toBe('502 gateway_unavailable');
    gateway.createCharge = async () => ({
      chargeId: '1',
      formUrl: 'http://cards.example.com/form',
      mode: 'live',
    });
    expect(await tryStart('15')).toBe('502 gateway_unavailable');
    expect(await storedPayments(server)).toEqual([]);
    expect(server.logged.join()).toContain('Bad key [key]');
    expect(server.logged.join()).not.toContain(KEYS.liveSecretKey);
  });

  test.each([
    'export const other = 1;',
    'not JavaScript',
    'export const createGateway = () => ({name: "half", createCharge() {}});',
    'export const createGateway = () => ({name: "sandbox", createCharge() {}, chargeStatus() {}, cancelCharge() {}});',
  ])('the module %j stops start-up', async source => {
    const PAYMENT_GATEWAY = join(await tempDir(), 'provider.mjs');
    await writeFile(PAYMENT_GATEWAY, source);
    await expect(testServer({PAYMENT_GATEWAY})).rejects.toThrow(
      /^PAYMENT_GATEWAY must name a module/,
    );
  });
});
