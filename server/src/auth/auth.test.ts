import type {SignInReply, Tokens} from '@credit-book/core';
import fc from 'fast-check';
import {describe, expect, test, vi} from 'vitest';
import {StorageError} from '../db/driver';
import {Client} from '../testing/client';
import {testServer, type TestServer} from '../testing/testServer';

const email = 'someone@example.com';
const ask = (server: TestServer, address = email) =>
  server.nobody.outcome('POST', '/auth/code', {email: address});
const verify = (server: TestServer, code = server.codes.get(email)) =>
  server.nobody.outcome('POST', '/auth/verify', {email, code});
const guess = (server: TestServer) =>
  verify(server, server.codes.get(email) === '123456' ? '654321' : '123456');
const times = <Result>(
  count: number,
  call: (index: number) => Promise<Result>,
) => Promise.all(Array.from({length: count}, (_, index) => call(index)));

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

describe('sessions', () => {
  const refresh = (
    server: TestServer,
    {refreshToken}: Pick<Tokens, 'refreshToken'>,
  ) => server.nobody.send<Tokens>('POST', '/auth/refresh', {refreshToken});
  const me = (server: TestServer, {accessToken}: Partial<Tokens>) =>
    new Client(server.url, accessToken).outcome('GET', '/me');

  test('a missing, altered or hour-old token gets 401', async () => {
    const server = await testServer();
    const tokens = await server.signIn(email);
    const [session, expiry, signature] = tokens.accessToken.split('.');
    for (const accessToken of [
      undefined,
      'x',
      '..',
      `${session}.9${expiry}.${signature}`,
      tokens.refreshToken,
    ]) {
      expect(await me(server, {accessToken})).toBe('401 unauthorized');
    }
    server.clock.advance({minutes: 60});
    expect(await me(server, tokens)).toBe('401 unauthorized');
    expect(await me(server, (await refresh(server, tokens)).body)).toBe('200');
  });

  test('lost replies and racing refreshes sign nobody out; a token ends when its successor is used', async () => {
    const server = await testServer();
    const first = await server.signIn(email);
    const replies = await times(5, () => refresh(server, first));
    server.clock.advance({days: 30});
    const second = (await refresh(server, first)).body;
    expect(second.refreshToken).not.toBe(first.refreshToken);
    expect(replies.map(({body}) => body.refreshToken)).toEqual(
      Array(5).fill(second.refreshToken),
    );

    const third = (await refresh(server, second)).body;
    expect((await refresh(server, first)).status).toBe(401);
    expect(await me(server, third)).toBe('200');
    const stored = JSON.stringify(
      await server.runtime.db.once(db => db.selectFrom('sessions').selectAll()),
    );
    for (const {refreshToken} of [second, third])
      expect(stored).not.toContain(refreshToken);
  });

  test('while the book cannot be written, a device refreshes and goes on reading', async () => {
    const server = await testServer();
    let tokens: Tokens = await server.signIn(email);
    await server.runtime.jobs.stop();
    const writes = vi
      .spyOn(server.runtime.db, 'transaction')
      .mockRejectedValue(new StorageError('outage', new Error('disk is full')));
    for (let hours = 0; hours < 3; hours++) {
      server.clock.advance({minutes: 61});
      tokens = (await refresh(server, tokens)).body;
      expect(await me(server, tokens)).toBe('200');
    }
    expect((await refresh(server, {refreshToken: 'x'})).status).toBe(401);
    writes.mockRestore();
    const next = (await refresh(server, tokens)).body;
    expect(next.refreshToken).not.toBe(tokens.refreshToken);
    expect(await me(server, next)).toBe('200');
  });

  test('a new device is told the side last used, and never sent to set-up from the customer’s', async () => {
    const server = await testServer();
    const person = await server.person({roles: ['owner']});
    const sideAfter = async change => {
      await person.call('PATCH', '/me', change);
      return (await server.signIn(person.user.email)).side;
    };
    expect(await sideAfter({})).toBe('owner');
    expect(await sideAfter({roles: ['owner', 'customer'], side: 'owner'})).toBe(
      'customer',
    );
    await person.saveStore();
    expect(await sideAfter({})).toBe('owner');
    expect(await sideAfter({side: 'customer'})).toBe('customer');
  });

  test('signing out ends that device’s access at once, and no other’s', async () => {
    const server = await testServer();
    const [phone, counter] = [
      await server.signIn(email),
      await server.signIn(email),
    ];
    const signOut = () =>
      server.nobody.outcome('POST', '/auth/sign-out', {
        refreshToken: phone.refreshToken,
      });
    expect([await signOut(), await signOut()]).toEqual(['204', '204']);
    expect([await me(server, phone), await me(server, counter)]).toEqual([
      '401 unauthorized',
      '200',
    ]);
    expect((await refresh(server, phone)).status).toBe(401);
  });

  test('without a body, signing out ends the session of the access token', async () => {
    const server = await testServer();
    const [phone, counter] = [
      await server.signIn(email),
      await server.signIn(email),
    ];
    const signOut = (accessToken?: string) =>
      new Client(server.url, accessToken).outcome('POST', '/auth/sign-out');
    expect([await signOut(), await signOut(phone.accessToken)]).toEqual([
      '401 unauthorized',
      '204',
    ]);
    expect([await me(server, phone), await me(server, counter)]).toEqual([
      '401 unauthorized',
      '200',
    ]);
    expect((await refresh(server, phone)).status).toBe(401);
  });

  test('a device that stays away for over a year signs in again', async () => {
    const server = await testServer();
    const tokens = await server.signIn(email);
    server.clock.advance({days: 366});
    expect((await refresh(server, tokens)).status).toBe(401);
  });
});

test('a profile changes field by field, and never its address or code', async () => {
  const person = await (
    await testServer()
  ).person({
    displayName: 'Name',
    phone: '+965 5000 0001',
    roles: ['owner', 'owner'],
  });
  const changed = await person.call('PATCH', '/me', {
    locale: 'ar',
    email,
    qrToken: 'mine',
  });
  expect(changed).toEqual({
    ...person.user,
    locale: 'ar',
    phone: '+96550000001',
    roles: ['owner'],
  });
  expect(await person.call('PATCH', '/me', {phone: ''})).toMatchObject({
    phone: null,
  });
  expect(
    (await person.send('PATCH', '/me', {roles: ['admin']})).error?.fields,
  ).toEqual({roles: 'invalid'});
});

test('a new user’s profile can be sent back as it came, but a name once given cannot be blanked', async () => {
  const person = await (await testServer()).person();
  const changed = {...person.user, locale: 'ar'};
  expect(await person.call('PATCH', '/me', changed)).toEqual(changed);

  await person.call('PATCH', '/me', {displayName: 'Name'});
  for (const [displayName, why] of [
    ['', 'required'],
    [' ', 'required'],
    ['x'.repeat(81), 'too_long'],
  ]) {
    expect(
      (await person.send('PATCH', '/me', {displayName})).error?.fields,
    ).toEqual({displayName: why});
  }
});
