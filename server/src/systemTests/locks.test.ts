import {setTimeout as pause} from 'node:timers/promises';
import {sql} from 'kysely';
import pg from 'pg';
import {describe, expect, onTestFinished, test} from 'vitest';
import type {Queryable} from '../db/database';
import {withDatabase} from '../operator/storage';
import {readSettings} from '../settings';
import {entryFor} from '../testing/client';
import {runSql} from '../testing/postgres';
import {serverProcess} from '../testing/serverProcess';
import {ON_POSTGRES, testServer, type Env} from '../testing/testServer';

const SOON = {timeout: 30_000, interval: 10};

/** As an operator's own session would, with no time limit. */
async function hold(env: Env, statement: string) {
  const client = new pg.Client(env.DATABASE_URL);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query(`begin; ${statement}`);
  return () => client.query('rollback');
}

const sessions = async (env: Env, condition: string) =>
  (
    await runSql(
      env.DATABASE_URL!,
      `select from pg_stat_activity where datname = current_database() and application_name = 'credit-book' and ${condition}`,
    )
  ).length;

const limitsOf = (db: Queryable) =>
  db.once(book =>
    book.selectNoFrom([
      sql`current_setting('statement_timeout')`.as('statement'),
      sql`current_setting('lock_timeout')`.as('lock'),
    ]),
  );

describe.runIf(ON_POSTGRES)('PostgreSQL', () => {
  test('other shops go on while many requests wait for one ledger', async () => {
    const server = await testServer();
    const [a, b] = [await server.shop(), await server.shop()];
    const {entry} = await a.owner.record(a.account, 'charge', '1');
    const release = await hold(
      server.env,
      `select from accounts where id = '${a.account.id}' for update`,
    );
    let answered = 0;
    const waiting = Array.from({length: 12}, () => [
      a.owner.outcome('POST', '/entries', entryFor(a.account, 'charge', '1')),
      a.owner.outcome('PATCH', `/entries/${entry.id}`, {amount: '2'}),
    ])
      .flat()
      .map(outcome => outcome.finally(() => answered++));

    for (let round = 0; round < 5; round++) {
      await b.owner.record(b.account, 'charge', '1');
    }
    expect((await b.owner.account(b.account)).balance).toBe('5.000');
    expect(answered).toBe(0);
    await release();
    expect(new Set(await Promise.all(waiting))).toEqual(
      new Set(['200', '201']),
    );
    expect((await a.owner.account(a.account)).balance).toBe('14.000');
  });

  test('a lock that stays gives 503, and the log names the statement', async () => {
    const server = await testServer();
    const {owner, account} = await server.shop();
    const release = await hold(server.env, 'select from accounts for update');
    const charge = entryFor(account, 'charge', '1');
    expect(await owner.outcome('POST', '/entries', charge)).toBe(
      '503 unavailable',
    );
    expect(server.logged.at(-1)).toMatch(
      /lock timeout: select .*accounts.*POST \/entries/,
    );
    expect(server.logged.join()).not.toContain(account.id);
    expect(await server.nobody.outcome('GET', '/health')).toBe('200');
    await release();
    expect(await owner.outcome('POST', '/entries', charge)).toBe('201');
  });

  test('a process stopped in the middle of an entry loses its locks, and the retry counts once', async () => {
    const server = await testServer({}, {now: Date.now});
    const [a, b] = [await server.shop(), await server.shop()];
    const stalled = await serverProcess(server.env);
    onTestFinished(async () => void (await stalled.stop('SIGKILL')));
    await runSql(
      server.env.DATABASE_URL!,
      `create function linger() returns trigger language plpgsql as $$ begin perform pg_sleep(1); return new; end $$;
       create trigger linger before insert on entries for each row when (new.amount = 7000) execute function linger()`,
    );
    const charge = entryFor(a.account, 'charge', '7');
    a.owner.url = stalled.url;
    const first = a.owner.outcome('POST', '/entries', charge);
    await expect
      .poll(() => sessions(server.env, `wait_event = 'PgSleep'`), SOON)
      .toBe(1);
    process.kill(stalled.pid, 'SIGSTOP');

    a.owner.url = server.url;
    const retry = a.owner.outcome('POST', '/entries', charge);
    await expect
      .poll(() => server.logged.join(), SOON)
      .toContain('lock timeout');
    await b.owner.record(b.account, 'charge', '1');
    expect((await a.owner.account(a.account)).balance).toBe('0.000');
    expect(await retry).toBe('201');

    process.kill(stalled.pid, 'SIGCONT');
    expect(await first).toBe('200');
    await stalled.printed(/idle-in-transaction timeout/);
    expect((await a.owner.account(a.account)).balance).toBe('7.000');
  });

  test('requests have time limits, and snapshots, upgrades and commands have none', async () => {
    const {runtime, env} = await testServer();
    const unhurried = async (db: Queryable) => {
      await pause(5500);
      return limitsOf(db);
    };
    const none = [{statement: '0', lock: '0'}];
    expect(
      await Promise.all([
        runtime.db.snapshot(unhurried),
        runtime.db.transaction(unhurried, 'endless'),
        withDatabase(readSettings(env), db => db.transaction(unhurried)),
      ]),
    ).toEqual([none, none, none]);
    expect(await limitsOf(runtime.db)).toEqual([
      {statement: '30s', lock: '7s'},
    ]);
  });
});
