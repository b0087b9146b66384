import {randomUUID} from 'node:crypto';
import {fileURLToPath} from 'node:url';
import Fastify, {type FastifyRequest} from 'fastify';

export const EXAMPLE_MODULE = fileURLToPath(
  new URL('exampleProvider.ts', import.meta.url),
);

export interface Checkout {
  id: string;
  url: string;
  key: string;
  livemode: boolean;
  /** A card that is `authorising` is with the bank, and can no longer be voided. */
  status: 'open' | 'authorising' | 'paid' | 'declined' | 'void';
  reference: string;
  total: string;
  currency: string;
  returnUrl: string;
  paidAt?: string;
}

export interface MockProvider {
  url: string;
  /** Where its forms' addresses point. It serves none. */
  formsAt: string;
  checkouts: Checkout[];
  /** The checkout behind a form. A test plays the cardholder by setting its status. */
  at(formUrl: string): Checkout;
  /** Keys that it no longer takes. */
  revoked: string[];
  /** Every request so far, such as `POST /checkouts`. */
  requests: string[];
  /** Runs before each answer. It may hold the request, or throw for a 500. */
  before(request: FastifyRequest): unknown;
  close(): Promise<void>;
}

/** A made-up card provider on loopback. Its keys start with `sk_test_` or `sk_live_`,
 * and those that differ only after a dot belong to one merchant. */
export async function startMockProvider(): Promise<MockProvider> {
  const app = Fastify({forceCloseConnections: true});
  const keyOf = (request: FastifyRequest): string =>
    request.headers.authorization?.replace('Bearer ', '') ?? '';
  const merchantOf = (key: string): string | undefined => key.split('.')[0];
  const find = (matches: (checkout: Checkout) => boolean): Checkout => {
    const found = provider.checkouts.find(matches);
    if (found) return found;
    throw Object.assign(new Error('No such checkout'), {statusCode: 404});
  };
  const own = (request: FastifyRequest<{Params: {id: string}}>): Checkout =>
    find(
      ({id, key}) =>
        id === request.params.id &&
        merchantOf(key) === merchantOf(keyOf(request)),
    );

  app.addHook('onRequest', async (request, reply) => {
    provider.requests.push(`${request.method} ${request.routeOptions.url}`);
    await provider.before(request);
    const key = keyOf(request);
    if (!/^sk_(test|live)_/.test(key) || provider.revoked.includes(key))
      await reply.code(401).send();
  });
  app.post<{Body: Checkout}>('/checkouts', async request => {
    const id = randomUUID();
    const checkout: Checkout = {
      ...request.body,
      id,
      url: `${provider.formsAt}/${id}`,
      key: keyOf(request),
      livemode: keyOf(request).startsWith('sk_live_'),
      status: 'open',
    };
    provider.checkouts.push(checkout);
    return checkout;
  });
  app.get('/checkouts/:id', own);
  app.post<{Params: {id: string}}>('/checkouts/:id/void', async request => {
    const checkout = own(request);
    if (checkout.status === 'open') checkout.status = 'void';
    return checkout;
  });

  const url = await app.listen({host: '127.0.0.1', port: 0});
  const provider: MockProvider = {
    url,
    formsAt: `${url}/form`,
    checkouts: [],
    at: formUrl => find(checkout => checkout.url === formUrl),
    revoked: [],
    requests: [],
    before() {},
    close: () => app.close(),
  };
  return provider;
}
