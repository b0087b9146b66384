import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {
  DAY_MS,
  type Account,
  type Store,
  type UserChange,
} from '@credit-book/core';
import {onTestFinished} from 'vitest';
import {startServer, type Overrides, type RunningServer} from '../server';
import {readSettings} from '../settings';
import {Client, Person} from './client';
import {createDatabase} from './postgres';

export type Env = Record<string, string>;

export const ON_POSTGRES = Boolean(process.env.TEST_DATABASE_URL);

/** Stands still until it is moved. It starts at noon on 1 March 2027 in Kuwait. */
export class Clock {
  #instant = Date.parse('2027-03-01T09:00:00Z');
  now = (): number => this.#instant;

  set(iso: string): void {
    this.#instant = Date.parse(iso);
  }

  advance({days = 0, minutes = 0, ms = 0}): void {
    this.#instant += days * DAY_MS + minutes * 60_000 + ms;
  }
}

export interface TestServer extends RunningServer {
  env: Env;
  clock: Clock;
  /** The last code sent to each address. */
  codes: Map<string, string>;
  logged: string[];
  nobody: Client;
  person(profile?: UserChange): Promise<Person>;
  /** An owner, their store, and a linked customer with a limit of 100 due on the 10th. */
  shop(): Promise<{
    owner: Person;
    customer: Person;
    store: Store;
    account: Account;
  }>;
  /** Another server on the same book and clock: a restart, or a second process. */
  another(env?: Env): Promise<TestServer>;
}

export async function tempDir(): Promise<string> {
  const dir = await mkdtemp(join(tmpdir(), 'credit-book-'));
  onTestFinished(() => rm(dir, {recursive: true, force: true}));
  return dir;
}

/** The settings of an empty book on the database under test, removed when the test ends. */
export async function freshBook(): Promise<Env> {
  const env = {PORT: '0', DATA_DIR: await tempDir()};
  if (!process.env.TEST_DATABASE_URL) return env;
  const {url, drop} = await createDatabase(process.env.TEST_DATABASE_URL);
  onTestFinished(drop);
  return {
    ...env,
    DATABASE_URL: url,
    SECRET_KEY: 'a secret for tests, and for nothing else',
  };
}

let people = 0;

async function start(
  env: Env,
  clock: Clock,
  overrides: Overrides,
): Promise<TestServer> {
  const codes = new Map<string, string>();
  const logged: string[] = [];
  const server = await startServer(readSettings(env), {
    now: clock.now,
    deliverCode: (email, code) => void codes.set(email, code),
    log: line => logged.push(line),
    reconcile: false,
    ...overrides,
  });
  onTestFinished(server.close);

  async function person(profile?: UserChange): Promise<Person> {
    const signedIn = await server.signIn(`person${++people}@example.com`);
    const someone = new Person(server.url, signedIn);
    if (profile) someone.user = await someone.call('PATCH', '/me', profile);
    return someone;
  }

  return {
    ...server,
    env,
    clock,
    codes,
    logged,
    nobody: new Client(server.url),
    person,
    async shop() {
      const owner = await person();
      const store = await owner.saveStore({
        defaultCreditLimit: '100',
        defaultDueDay: 10,
      });
      const customer = await person({displayName: 'Customer'});
      return {owner, customer, store, account: await owner.link(customer)};
    },
    another: more => start({...env, ...more}, clock, overrides),
  };
}

/** A real server on a fresh book, closed when the test ends. */
export async function testServer(
  env: Env = {},
  overrides: Overrides = {},
): Promise<TestServer> {
  return start({...(await freshBook()), ...env}, new Clock(), overrides);
}
