import type {
  CardPayment,
  Entry,
  PaymentStart,
  PaymentState,
  ShopAccount,
} from '@credit-book/core';
import {onTestFinished, vi} from 'vitest';
import type {Person} from '../../testing/client';
import type {Overrides} from '../../server';
import {testServer, type TestServer} from '../../testing/testServer';
import {
  EXAMPLE_MODULE,
  startMockProvider,
  type MockProvider,
} from '../example/mockProvider';
import type {KeyMode} from '../gateway';

export const KEYS = {
  testSecretKey: 'sk_test_corner',
  liveSecretKey: 'sk_live_corner',
};

export interface CardShop extends Awaited<ReturnType<TestServer['shop']>> {
  start(amount: string): Promise<PaymentStart>;
  /** Such as `201` or `409 payments_off`. */
  tryStart(amount: string): Promise<string>;
  poll(payment: PaymentStart): Promise<PaymentState>;
  cancel(payment: PaymentStart): Promise<CardPayment>;
  /** These three never ask the gateway. This gives such as `pending 15.000`, newest first. */
  inView(): Promise<string[]>;
  balance(): Promise<string>;
  cardEntries(): Promise<Entry[]>;
}

/** A customer who owes 40 at a shop that takes cards. */
export async function cardShop(
  server: TestServer,
  payMode: KeyMode = 'live',
): Promise<CardShop> {
  const shop = await server.shop();
  const {owner, customer, account} = shop;
  await owner.call('PUT', '/stores/me/payment', {...KEYS, payMode});
  await owner.record(account, 'charge', '40');
  const accountId = account.id;
  return {
    ...shop,
    start: amount => customer.call('POST', '/payments', {accountId, amount}),
    tryStart: amount =>
      customer.outcome('POST', '/payments', {accountId, amount}),
    poll: async ({paymentId}) =>
      (await customer.get<CardPayment>(`/payments/${paymentId}`)).state,
    cancel: ({paymentId}) =>
      customer.call('POST', `/payments/${paymentId}/cancel`),
    inView: async () =>
      (await customer.list<ShopAccount>('/me/accounts')).flatMap(({payments}) =>
        payments.map(({stage, amount}) => `${stage} ${amount}`),
      ),
    balance: async () => (await owner.account(account)).balance,
    cardEntries: async () =>
      (await owner.list<Entry>(`/accounts/${accountId}/entries`)).filter(
        ({source}) => source === 'card',
      ),
  };
}

export async function reconcileAfter(
  server: TestServer,
  wait: Parameters<TestServer['clock']['advance']>[0],
): Promise<void> {
  server.clock.advance(wait);
  await server.runReconciliation();
}

export function sandboxServer(): Promise<TestServer> {
  return testServer({PAYMENT_GATEWAY: 'sandbox'});
}

/** Starts the mock provider, and gives the settings that load its module by path. */
export async function providerSettings(): Promise<{
  provider: MockProvider;
  env: {PAYMENT_GATEWAY: string};
}> {
  const provider = await startMockProvider();
  vi.stubEnv('EXAMPLE_PROVIDER_URL', provider.url);
  onTestFinished(() => {
    vi.unstubAllEnvs();
    return provider.close();
  });
  return {provider, env: {PAYMENT_GATEWAY: EXAMPLE_MODULE}};
}

export async function providerShop(
  overrides?: Overrides,
): Promise<CardShop & {server: TestServer; provider: MockProvider}> {
  const {provider, env} = await providerSettings();
  const server = await testServer(env, overrides);
  return {server, provider, ...(await cardShop(server))};
}

/** Presses a button of the sandbox's form. */
export async function submitForm(
  {formUrl}: {formUrl: string},
  outcome: string,
): Promise<{status: number; page: string}> {
  const body = new URLSearchParams({outcome});
  const reply = await fetch(formUrl, {method: 'POST', body});
  return {status: reply.status, page: await reply.text()};
}

/** Stops a server and starts it with other settings. These people follow it to its new port. */
export async function restart(
  server: TestServer,
  PAYMENT_GATEWAY: string,
  ...people: Person[]
): Promise<TestServer> {
  await server.close();
  const next = await server.another({PAYMENT_GATEWAY});
  for (const person of people) person.url = next.url;
  return next;
}

export function formAt(
  server: TestServer,
  {formUrl}: PaymentStart,
): {formUrl: string} {
  return {formUrl: server.url + new URL(formUrl).pathname};
}
