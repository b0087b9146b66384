import {expect, test} from 'vitest';
import {Client} from '../testing/client';
import {testServer} from '../testing/testServer';

// A network's allowance is then 5.
const TIGHT = {RATE_LIMIT_PER_MINUTE: '1'};
const email = 'neighbour@example.com';

async function statuses(count, call) {
  const seen = [];
  for (let index = 0; index < count; index++)
    seen.push((await call(index)).status);
  return seen;
}

test.each([
  ['GET', '/me', () => undefined, 401],
  ['POST', '/auth/refresh', () => ({refreshToken: 'bad'}), 401],
  ['POST', '/auth/sign-out', () => ({refreshToken: 'bad'}), 204],
  ['POST', '/auth/code', () => ({email: 'other@example.com'}), 204],
  [
    'POST',
    '/auth/verify',
    n => ({email: `n${n}@example.com`, code: '000000'}),
    400,
  ],
])(
  'a flood of %s %s is limited, and costs a neighbour nothing',
  async (method, path, body, status) => {
    const server = await testServer(TIGHT);
    const {nobody} = server;
    const {accessToken, refreshToken} = await server.signIn(email);
    server.clock.advance({minutes: 61});
    const flood = n =>
      new Client(server.url, `bad${n}`).send(method, path, body(n));
    expect(await statuses(6, flood)).toEqual([...Array(5).fill(status), 429]);
    expect(Number((await flood(6)).headers.get('retry-after'))).toBeGreaterThan(
      0,
    );

    expect([
      await new Client(server.url, accessToken).outcome('GET', '/me'),
      await nobody.outcome('POST', '/auth/refresh', {refreshToken}),
      await nobody.outcome('POST', '/auth/sign-out', {refreshToken}),
      await nobody.outcome('POST', '/auth/code', {email}),
      await nobody.outcome('POST', '/auth/verify', {
        email,
        code: server.codes.get(email),
      }),
    ]).toEqual(['401 unauthorized', '200', '204', '204', '200']);
  },
);

test.each([
  ['192.0.2.1', n => `192.0.2.1:${5000 + n}`],
  ['2001:db8::1', n => `[2001:db8::${n + 2}]:${5000 + n}`],
  ['unknown', n => `_hidden${n}`],
])(
  'a proxy’s way of writing %s does not make it many clients',
  async (plain, written) => {
    const server = await testServer({
      ...TIGHT,
      TRUST_PROXY: '127.0.0.1',
      SMTP_URL: 'smtp://127.0.0.1',
      MAIL_FROM: 'book@example.com',
    });
    const from = address =>
      server.nobody.fetch('/me', {headers: {'x-forwarded-for': address}});
    await statuses(5, n => from(written(n)));
    expect([
      (await from(plain)).status,
      (await from('192.0.2.2:5000')).status,
    ]).toEqual([429, 401]);
  },
);
