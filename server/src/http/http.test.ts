import {mkdir, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {brotliCompressSync} from 'node:zlib';
import type {ErrorBody} from '@credit-book/core';
import {expect, onTestFinished, test, vi} from 'vitest';
import {StorageError} from '../db/driver';
import {startServer} from '../server';
import {readSettings} from '../settings';
import {Client, entryFor} from '../testing/client';
import {freshBook, tempDir, testServer} from '../testing/testServer';

test('every reply, failures too, has the server’s time and the security headers', async () => {
  const {nobody} = await testServer();
  for (const [path, status] of [
    ['/health', 200],
    ['/me', 401],
    ['/nowhere', 404],
  ] as const) {
    const reply = await nobody.send('GET', path);
    expect(reply.status).toBe(status);
    expect(Object.fromEntries(reply.headers)).toMatchObject({
      date: 'Mon, 01 Mar 2027 09:00:00 GMT',
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
      'content-security-policy': expect.stringContaining("default-src 'self'"),
    });
  }
});

test('a malformed request gets a 4xx in the usual shape', async () => {
  const person = await (await testServer()).person();
  async function patch(
    body: string,
    type = 'application/json',
  ): Promise<string> {
    const response = await person.fetch('/me', {
      method: 'PATCH',
      body,
      headers: {'content-type': type},
    });
    const {error} = (await response.json()) as Partial<ErrorBody>;
    return `${response.status} ${error?.code}`;
  }
  for (const body of ['{', '[]', '"text"', '{"__proto__": {"a": 1}}']) {
    expect(await patch(body)).toBe('400 invalid_request');
  }
  expect(await patch('locale=ar', 'application/x-www-form-urlencoded')).toBe(
    '400 invalid_request',
  );
  expect(await patch(JSON.stringify({displayName: 'x'.repeat(70_000)}))).toBe(
    '413 too_large',
  );
  expect([await patch(''), await patch('', 'text/plain')]).toEqual([
    '200 undefined',
    '200 undefined',
  ]);
  expect(await person.outcome('GET', '/accounts/%E0%A4%A')).toBe(
    '400 invalid_request',
  );
  expect((await person.send('GET', '/accounts/7')).error?.fields).toEqual({
    id: 'invalid',
  });
});

test('the rate limit counts each user apart', async () => {
  const server = await testServer({RATE_LIMIT_PER_MINUTE: '2'});
  const [busy, quiet] = [await server.person(), await server.person()];
  await busy.get('/me');
  await busy.get('/me/accounts');
  const refused = await busy.send('GET', '/me');
  expect([refused.status, refused.error?.code]).toEqual([429, 'rate_limited']);
  expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
  expect([
    await quiet.outcome('GET', '/me'),
    await busy.outcome('GET', '/health'),
  ]).toEqual(['200', '200']);
});

test('a storage failure is a 503, is logged without the request, and passes', async () => {
  const server = await testServer();
  const {owner, account} = await server.shop();
  await server.runtime.jobs.stop();
  const full = Object.assign(new Error('disk is full'), {
    detail: 'a private note',
  });
  vi.spyOn(server.runtime.db, 'transaction').mockRejectedValueOnce(
    new StorageError('outage', full),
  );

  const charge = entryFor(account, 'charge', '5', {note: 'a private note'});
  expect(await owner.outcome('POST', '/entries', charge)).toBe(
    '503 unavailable',
  );
  expect(await owner.outcome('POST', '/entries', charge)).toBe('201');
  const log = server.logged.join('');
  expect(log).toContain('disk is full');
  for (const secret of ['private', owner.accessToken!])
    expect(log).not.toContain(secret);
});

test('closing answers the requests under way first', async () => {
  let closed: Promise<void> | undefined;
  const server = await testServer(
    {},
    {
      async deliverCode() {
        closed = server.close();
        await expect
          .poll(
            () =>
              server.nobody.outcome('GET', '/health').catch(() => 'refused'),
            {timeout: 5000},
          )
          .toBe('refused');
      },
    },
  );
  expect(
    await server.nobody.outcome('POST', '/auth/code', {
      email: 'someone@example.com',
    }),
  ).toBe('204');
  await closed;
});

test('the browser build and its map are served with the right caching', async () => {
  const dir = await tempDir();
  const files = {
    'app/index.html': '<html></html>',
    'app/assets/main-1a2b.js': 'plain',
    'app/assets/main-1a2b.js.br': brotliCompressSync('packed'),
    'map/tiles/0.bin': 'tile',
    'private.txt': 'private',
  };
  for (const [path, content] of Object.entries(files)) {
    await mkdir(join(dir, path, '..'), {recursive: true});
    await writeFile(join(dir, path), content);
  }
  const settings = readSettings({
    ...(await freshBook()),
    RATE_LIMIT_PER_MINUTE: '1',
  });
  const server = await startServer(
    {...settings, mapDir: join(dir, 'map')},
    {appDir: join(dir, 'app'), log: false},
  );
  onTestFinished(server.close);
  const browser = new Client(server.url);
  async function load(path: string, headers = {}): Promise<unknown[]> {
    const response = await browser.fetch(path, {headers});
    return [
      response.status,
      await response.text(),
      response.headers.get('cache-control'),
    ];
  }

  expect((await browser.fetch('/')).url).toBe(`${server.url}/app/`);
  expect(await load('/app')).toEqual([200, '<html></html>', 'no-cache']);
  const forGood = 'public, max-age=31536000, immutable';
  expect(
    await load('/app/assets/main-1a2b.js', {'accept-encoding': 'br'}),
  ).toEqual([200, 'packed', forGood]);
  expect(
    await load('/app/assets/main-1a2b.js', {'accept-encoding': 'gzip'}),
  ).toEqual([200, 'plain', forGood]);
  expect(await load('/app/map/tiles/0.bin')).toEqual([200, 'tile', 'no-cache']);
  const etag = (await browser.fetch('/app/map/tiles/0.bin')).headers.get(
    'etag',
  );
  expect(
    (
      await load('/app/map/tiles/0.bin', {
        'if-none-match': etag,
        'cache-control': 'max-age=0',
      })
    )[0],
  ).toBe(304);
  for (const missing of [
    '/app/map/tiles/1.bin',
    '/app/assets/gone.js',
    '/app/..%2fprivate.txt',
  ]) {
    expect(await load(missing)).toEqual([
      404,
      expect.stringContaining('not_found'),
      'no-store',
    ]);
  }
});

test('the OpenAPI document describes requests, replies and who needs a token', async () => {
  const {nobody} = await testServer();
  const json = (schema: object) => ({content: {'application/json': {schema}}});
  expect(await nobody.get('/openapi.json')).toMatchObject({
    openapi: '3.1.0',
    paths: {
      '/auth/code': {post: {security: []}},
      '/entries': {
        post: {
          security: [{bearer: []}],
          requestBody: json({required: ['id', 'accountId', 'type', 'amount']}),
          responses: {
            201: json({required: ['entry', 'account']}),
            default: json({required: ['error']}),
          },
        },
      },
      '/accounts/{id}/entries': {get: {}},
      '/media': {post: {}},
    },
  });
});
