import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import type {ShopAccount} from '@credit-book/core';
import {describe, expect, test} from 'vitest';
import {startServer} from '../../server';
import {readSettings} from '../../settings';
import {testServer} from '../../testing/testServer';
import {
  cardShop,
  formAt,
  KEYS,
  providerSettings,
  providerShop,
  restart,
  sandboxServer,
  submitForm,
} from '../testing/cardShop';
import {gatewayContract} from '../testing/gatewayContract';
import {sandboxGateway} from './sandbox';

gatewayContract('the sandbox', async () => {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'credit-book-'));
  const server = await startServer(readSettings({PORT: '0', DATA_DIR}));
  return {
    gateway: sandboxGateway(server.runtime),
    testKey: 'any key',
    currency: 'KWD',
    async submitCard(charge, card) {
      await submitForm(charge, card === 'good' ? 'captured' : 'failed');
    },
    shownAmount: async ({formUrl}) =>
      /KWD ([\d.]+)/.exec(await (await fetch(formUrl)).text())?.[1] ?? '',
    async close() {
      await server.close();
      await rm(DATA_DIR, {recursive: true});
    },
  };
});

describe('the sandbox’s form', () => {
  test('offers three outcomes in both languages, and asks for no card', async () => {
    const shop = await cardShop(await sandboxServer());
    const page = await (await fetch((await shop.start('15')).formUrl)).text();
    for (const words of [
      'Approve',
      'Decline',
      'Cancel',
      'قبول',
      'رفض',
      'إلغاء',
    ])
      expect(page).toContain(words);
    expect(page).toContain('KWD 15.000');
    expect(page).not.toMatch(/<input|<script/);
  });

  test('follows the reader’s language, digits and theme, also once it has ended', async () => {
    const shop = await cardShop(await sandboxServer());
    const {formUrl} = await shop.start('15');
    const read = async (query: string) =>
      (await fetch(`${formUrl}?${query}`)).text();
    const arabic = await read('language=ar&digits=arabic&theme=dark');
    expect(arabic).toContain('<html lang="ar" dir="rtl" class="dark">');
    expect(arabic).toContain('١٥٫٠٠٠ دينار كويتي');
    expect(arabic).not.toContain('Approve');
    expect(await read('language=ar&digits=western&decimalMark=,')).toContain(
      '15,000',
    );
    const {page} = await submitForm(
      {formUrl: `${formUrl}?language=en`},
      'failed',
    );
    expect(page).toContain('Declined');
    expect(page).not.toMatch(/\p{Script=Arabic}/u);
    expect((await fetch(`${formUrl}?theme="><b>`)).status).toBe(400);
  });

  test('cannot be reached from the payment’s id or with a changed address', async () => {
    const shop = await cardShop(await sandboxServer());
    const payment = await shop.start('15');
    const {formUrl, paymentId} = payment;
    expect(formUrl).not.toContain(paymentId);
    for (const wrong of [
      formUrl.slice(0, -1),
      formUrl.replace('live_', 'test_'),
    ]) {
      expect((await submitForm({formUrl: wrong}, 'captured')).status).toBe(404);
    }
    expect((await submitForm(payment, 'paid')).status).toBe(400);
    expect(await shop.poll(payment)).toBe('initiated');
  });

  test('keeps its first outcome', async () => {
    const shop = await cardShop(await sandboxServer());
    const payment = await shop.start('15');
    await submitForm(payment, 'failed');
    expect((await submitForm(payment, 'captured')).page).toContain('Declined');
    expect(await shop.poll(payment)).toBe('failed');
  });

  test('outlives a restart, and any process serves it', async () => {
    const first = await sandboxServer();
    const shop = await cardShop(first);
    const payment = await shop.start('15');
    const second = await restart(first, 'sandbox', shop.owner, shop.customer);
    await submitForm(formAt(await second.another(), payment), 'captured');
    expect(await shop.poll(payment)).toBe('captured');
    expect(await shop.balance()).toBe('25.000');
  });
});

describe('the sandbox never clears real debt', () => {
  test('by default it serves Test only, which touches no figure', async () => {
    const server = await testServer();
    const {owner, customer, account, ...shop} = await cardShop(server, 'test');
    expect(
      await owner.outcome('PUT', '/stores/me/payment', {payMode: 'live'}),
    ).toBe('409 live_unavailable');

    server.clock.set('2027-03-12T12:00:00+03:00');
    const before = await owner.account(account);
    const payment = await shop.start('40');
    await submitForm(payment, 'captured');
    expect(await customer.get(`/payments/${payment.paymentId}`)).toMatchObject({
      state: 'captured',
      mode: 'test',
    });
    expect(await shop.cardEntries()).toMatchObject([{isTest: true}]);
    expect(await owner.account(account)).toEqual({
      ...before,
      pastDue: '40.000',
      revision: before.revision + 1,
      stamp: expect.any(Number),
      lastEntryAt: '2027-03-12T09:00:00.000Z',
    });

    // An entry of an earlier day replays the whole ledger.
    const replayed = await owner.record(account, 'payment', '1', {
      occurredAt: '2027-03-02T12:00:00+03:00',
    });
    expect(replayed.account.balance).toBe('39.000');
  });

  test('a test payment stays a test after the shop goes live', async () => {
    const shop = await cardShop(await sandboxServer(), 'test');
    const payment = await shop.start('15');
    await shop.owner.call('PUT', '/stores/me/payment', {payMode: 'live'});
    await submitForm(payment, 'captured');
    expect(await shop.poll(payment)).toBe('captured');
    expect(await shop.balance()).toBe('40.000');
  });

  test('a book made with the sandbox live takes no live payment under default settings', async () => {
    const first = await sandboxServer();
    const shop = await cardShop(first);
    const payment = await shop.start('15');
    const server = await restart(first, '', shop.owner, shop.customer);

    const submitted = await submitForm(formAt(server, payment), 'captured');
    expect(submitted.status).toBe(404);
    expect(await shop.poll(payment)).toBe('failed');
    expect(await shop.tryStart('15')).toBe('409 live_unavailable');
    expect(await shop.customer.list<ShopAccount>('/me/accounts')).toMatchObject(
      [{balance: '40.000', store: {payMode: 'none'}}],
    );
  });

  test.each(['default', 'provider'])(
    'an approval from before a restart with %s settings is not credited',
    async settings => {
      const {provider, env} = await providerSettings();
      const first = await sandboxServer();
      const shop = await cardShop(first);
      const payment = await shop.start('15');
      await submitForm(payment, 'captured');
      const gateway = settings === 'provider' ? env.PAYMENT_GATEWAY : '';
      await restart(first, gateway, shop.owner, shop.customer);
      expect(await shop.poll(payment)).toBe('failed');
      expect(await shop.balance()).toBe('40.000');
      expect(provider.requests).toEqual([]);
    },
  );

  test('a book that has used a provider refuses to start with the sandbox live', async () => {
    const {server, start} = await providerShop();
    await start('15');
    await expect(restart(server, 'sandbox')).rejects.toThrow(
      /PAYMENT_GATEWAY=sandbox .* has used a provider/,
    );
  });

  test('with a provider, Test goes to the provider too', async () => {
    const {owner, provider, start} = await providerShop();
    await owner.call('PUT', '/stores/me/payment', {payMode: 'test'});
    const {formUrl} = await start('15');
    expect(provider.at(formUrl).key).toBe(KEYS.testSecretKey);
  });
});
