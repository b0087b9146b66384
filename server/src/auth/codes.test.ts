import type {SignInReply} from '@credit-book/core';
import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {Client} from '../testing/client';
import {testServer, type TestServer} from '../testing/testServer';
import {times} from '../testing/times';

const email = 'someone@example.com';
const ask = (server: TestServer, address = email) =>
  server.nobody.outcome('POST', '/auth/code', {email: address});
const verify = (server: TestServer, code = server.codes.get(email)) =>
  server.nobody.outcome('POST', '/auth/verify', {email, code});
const guess = (server: TestServer) =>
  verify(server, server.codes.get(email) === '123456' ? '654321' : '123456');

describe('codes', () => {
  test('an address and a code are read as people type them, and give the same user each time', async () => {
    const server = await testServer({}, {makeCode: () => '042917'});
    const signIn = async (typed: string) => {
      await ask(server, typed);
      return server.nobody.call<SignInReply>('POST', '/auth/verify', {
        email: typed,
        code: '٠٤٢ ٩١٧',
      });
    };
    const first = await signIn(' SomeOne@Example.com ');
    expect(first.user).toMatchObject({
      email,
      roles: [],
      displayName: '',
      locale: 'system',
    });
    expect(await new Client(server.url, first.accessToken).get('/me')).toEqual(
      first.user,
    );
    expect((await signIn(email)).user).toEqual(first.user);
  });

  test('a code works once, even when raced', async () => {
    const server = await testServer();
    expect(await verify(server, '123456')).toBe('400 wrong_code');
    await ask(server);
    expect(server.codes.get(email)).toMatch(/^\d{6}$/);
    expect((await times(4, () => verify(server))).sort()).toEqual([
      '200',
      ...Array(3).fill('400 wrong_code'),
    ]);
  });

  test.each([
    [{minutes: 10}, 4, '200'],
    [{minutes: 10, ms: 1}, 0, '400 wrong_code'],
    [{}, 5, '400 wrong_code'],
  ])('after %o and %i wrong tries: %s', async (wait, tries, outcome) => {
    const server = await testServer();
    await ask(server);
    await times(tries, () => guess(server));
    server.clock.advance(wait);
    expect(await verify(server)).toBe(outcome);
  });

  test('asking again sends the live code, without making it last longer', async () => {
    const letters = [];
    const server = await testServer(
      {},
      {deliverCode: (_to, ...letter) => void letters.push(letter)},
    );
    await ask(server);
    server.clock.advance({minutes: 7});
    await ask(server);
    const [[code]] = letters;
    expect(letters).toEqual([
      [code, 10],
      [code, 3],
    ]);
    expect(
      JSON.stringify(
        await server.runtime.db.once(db =>
          db.selectFrom('signInCodes').select(['codeHash', 'sealedCode']),
        ),
      ),
    ).not.toContain(code);
    server.clock.advance({minutes: 3, ms: 1});
    expect(await verify(server, code)).toBe('400 wrong_code');
  });

  test('the limit on letters holds across restarts, says how long, and leaves a good code in the inbox', async () => {
    const server = await testServer();
    expect((await times(7, () => ask(server))).sort()).toEqual([
      ...Array(5).fill('204'),
      ...Array(2).fill('429 rate_limited'),
    ]);
    await server.close();
    const restarted = await server.another();
    server.clock.advance({minutes: 4});
    const refused = await restarted.nobody.send('POST', '/auth/code', {email});
    expect([
      refused.headers.get('retry-after'),
      refused.error?.liveCode,
    ]).toEqual(['360', 'short']);
    expect(await verify(restarted, server.codes.get(email))).toBe('200');
    expect(await ask(restarted)).toBe('204');
  });

  test('a refused code says whether a good one is left, and a burnt one is followed by one that cannot burn', async () => {
    const server = await testServer();
    const left = async (code = '000000000000') =>
      (await server.nobody.send('POST', '/auth/verify', {email, code})).error
        ?.liveCode;
    const said = [await left()];
    for (let tries = 0; tries < 5; tries++) {
      await ask(server);
      said.push(await left());
    }
    expect(said).toEqual(['none', ...Array(4).fill('short'), 'none']);
    const burnt = server.codes.get(email);
    expect(await left(burnt)).toBe('none');

    expect(await ask(server)).toBe('204');
    expect(server.codes.get(email)).toMatch(/^\d{12}$/);
    expect(new Set(await times(50, () => left(burnt)))).toEqual(
      new Set(['long']),
    );
    expect([await verify(server), await verify(server)]).toEqual([
      '200',
      '400 wrong_code',
    ]);
  });

  test('whatever a stranger has asked and guessed, the owner gets in by asking once', async () => {
    const server = await testServer();
    const moves = fc.array(
      fc.constantFrom('ask', 'ask', 'guess', 'guess', 'guess', 'wait'),
      {maxLength: 60, size: 'max'},
    );
    await fc.assert(
      fc.asyncProperty(moves, async made => {
        server.clock.advance({days: 2});
        for (const move of made) {
          if (move === 'wait') server.clock.advance({minutes: 4});
          else await (move === 'ask' ? ask : guess)(server);
        }
        await ask(server);
        expect(await verify(server)).toBe('200');
      }),
      {seed: 13, numRuns: 12},
    );
  });

  test('codes sent while the clock ran fast neither work nor count once it is put right', async () => {
    const server = await testServer();
    server.clock.advance({days: 400});
    await times(5, () => ask(server));
    server.clock.advance({days: -400});
    expect([
      await verify(server),
      await ask(server),
      await verify(server),
    ]).toEqual(['400 wrong_code', '204', '200']);
  });

  test('after 30 wrong tries on short codes, an address gets long ones for a day', async () => {
    const server = await testServer();
    for (let round = 0; round < 10; round++) {
      server.clock.advance({minutes: 11});
      await ask(server);
      expect(server.codes.get(email)).toHaveLength(6);
      await times(3, () => guess(server));
    }
    expect([
      await verify(server),
      await ask(server),
      await verify(server),
    ]).toEqual(['400 wrong_code', '204', '200']);
    expect(server.codes.get(email)).toHaveLength(12);
    server.clock.advance({days: 1, minutes: 1});
    await ask(server);
    expect(server.codes.get(email)).toHaveLength(6);
  });

  test('an IP address gets 1,000 letters in 10 minutes, whatever it claims to be', async () => {
    const server = await testServer();
    for (let round = 0; round < 40; round++) {
      expect(
        new Set(
          await times(25, index =>
            ask(server, `n${round}.${index}@example.com`),
          ),
        ),
      ).toEqual(new Set(['204']));
    }
    const claimed = await server.nobody.fetch('/auth/code', {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        'x-forwarded-for': '192.0.2.1',
      },
      body: JSON.stringify({email}),
    });
    expect([claimed.status, claimed.headers.get('retry-after')]).toEqual([
      429,
      '600',
    ]);
    server.clock.advance({minutes: 10});
    expect(await ask(server)).toBe('204');
  }, 60_000);

  test('a code that could not be sent leaves the one before it good', async () => {
    const sent: string[] = [];
    const server = await testServer(
      {},
      {
        deliverCode(address, code) {
          if (sent.length > 0)
            throw new Error(`550 no such mailbox ${address}`);
          sent.push(code);
        },
      },
    );
    expect([await ask(server), await ask(server)]).toEqual([
      '204',
      '503 mail_unavailable',
    ]);
    expect(await verify(server, sent[0])).toBe('200');
    expect(server.logged).toHaveLength(1);
    expect(server.logged[0]).not.toContain(email);
  });
});
