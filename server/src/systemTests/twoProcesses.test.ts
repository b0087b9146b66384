import type {Entry} from '@credit-book/core';
import {
  afterAll,
  beforeAll,
  describe,
  expect,
  onTestFinished,
  test,
} from 'vitest';
import {checkBook} from '../operator/check';
import {readSettings} from '../settings';
import {Client, entryFor, type Person} from '../testing/client';
import {createDatabase, runSql} from '../testing/postgres';
import {
  clockAt,
  serverProcess,
  type ServerProcess,
} from '../testing/serverProcess';
import {ON_POSTGRES, testServer, type Env} from '../testing/testServer';

type Pair = [ServerProcess, ServerProcess];

const startPair = (env: Env): Promise<Pair> =>
  Promise.all([serverProcess(env), serverProcess(env)]);
const stopPair = async (pair: Pair): Promise<void> =>
  void (await Promise.all(pair.map(server => server.stop())));

function tally(outcomes: string[]): Record<string, number> {
  const counts: Record<string, number> = {};
  for (const outcome of outcomes) counts[outcome] = (counts[outcome] ?? 0) + 1;
  return counts;
}

describe.runIf(ON_POSTGRES)('two processes on one PostgreSQL', () => {
  let database: Awaited<ReturnType<typeof createDatabase>>;
  let pair: Pair;
  let owner: Person;

  /** Sends `times` requests at once, to each process in turn. */
  const race = async (
    times: number,
    send: (client: Client) => Promise<string>,
  ) =>
    tally(
      await Promise.all(
        Array.from({length: times}, (_, index) =>
          send(new Client(pair[index % 2]!.url, owner.accessToken)),
        ),
      ),
    );

  beforeAll(async () => {
    database = await createDatabase(process.env.TEST_DATABASE_URL!);
    pair = await startPair({
      DATABASE_URL: database.url,
      SECRET_KEY: 'one secret that both processes are given',
    });
    owner = await pair[0].signIn('owner@example.com');
    await owner.saveStore();
  });
  afterAll(async () => {
    await stopPair(pair);
    await database.drop();
  });

  test('an entry that races itself is posted once', async () => {
    const account = await owner.addAccount();
    const charges = Array.from({length: 40}, () =>
      entryFor(account, 'charge', '1.25'),
    );
    const outcomes = await Promise.all(
      charges.map(charge =>
        race(4, client => client.outcome('POST', '/entries', charge)),
      ),
    );
    expect(outcomes).toEqual(charges.map(() => ({201: 1, 200: 3})));
    expect(
      await owner.list<Entry>(`/accounts/${account.id}/entries`),
    ).toHaveLength(40);
    expect((await owner.account(account)).balance).toBe('50.000');
  });

  test('racing charges cannot pass the limit together', async () => {
    const account = await owner.addAccount({creditLimit: '100'});
    expect(
      await race(30, client =>
        client.outcome('POST', '/entries', entryFor(account, 'charge', '10')),
      ),
    ).toEqual({
      201: 10,
      '409 over_limit': 20,
    });
    expect((await owner.account(account)).balance).toBe('100.000');
  });

  test('an address has 5 codes and a code 5 tries, between both', async () => {
    expect(
      await race(12, client =>
        client.outcome('POST', '/auth/code', {email: 'eager@example.com'}),
      ),
    ).toEqual({
      204: 5,
      '429 rate_limited': 7,
    });

    const email = 'clumsy@example.com';
    await pair[0].nobody.call('POST', '/auth/code', {email});
    const code = await pair[0].printed(/clumsy@example.com: (\d{6})\n/);
    const wrong = code === '000000' ? '000001' : '000000';
    await race(5, client =>
      client.outcome('POST', '/auth/verify', {email, code: wrong}),
    );
    expect(
      await race(2, client =>
        client.outcome('POST', '/auth/verify', {email, code}),
      ),
    ).toEqual({'400 wrong_code': 2});
  });

  test('events cross both ways, and a sign-out at one holds at the other', async () => {
    const customer = await pair[1].signIn('customer@example.com');
    const account = await owner.link(customer);
    const other = await owner.addAccount();
    const [atFirst, atSecond] = [await owner.events(), await customer.events()];

    await new Client(pair[1].url, owner.accessToken).record(
      other,
      'charge',
      '1',
    );
    expect(await atFirst.next()).toMatchObject({accountId: other.id});
    await owner.record(account, 'charge', '1');
    expect(await atSecond.next()).toMatchObject({accountId: account.id});

    await pair[0].nobody.call('POST', '/auth/sign-out', {
      refreshToken: customer.refreshToken,
    });
    expect(await customer.outcome('GET', '/me')).toBe('401 unauthorized');
    while (await atSecond.next());
    await atFirst.close();
  });

  test('both run the daily job at once, and each missed day counts once', async () => {
    const before = await testServer({RATE_LIMIT_PER_MINUTE: '0'});
    const shopkeeper = await before.person();
    await shopkeeper.saveStore();
    await Promise.all(
      Array.from({length: 300}, async () =>
        shopkeeper.record(
          await shopkeeper.addAccount({dueDay: 10}),
          'charge',
          '50',
        ),
      ),
    );
    await before.close();

    const after = await startPair({
      ...before.env,
      ...clockAt('2027-03-14T09:00:00Z'),
    });
    onTestFinished(() => stopPair(after));
    const read = (text: string) => runSql(before.env.DATABASE_URL!, text);
    await expect
      .poll(() => read('select distinct "asOf" from accounts'), {
        timeout: 30_000,
      })
      .toEqual([{asOf: '2027-03-14'}]);
    await stopPair(after);

    expect(
      await read(
        'select "asOf", penalty, count(*)::int from accounts group by 1, 2',
      ),
    ).toEqual([{asOf: '2027-03-14', penalty: 8, count: 300}]);
    expect(await checkBook(readSettings(before.env), () => {})).toMatchObject({
      accounts: 300,
      faults: 0,
    });
    for (const {ended} of after)
      expect((await ended).output).not.toContain('failed');
  });
});
