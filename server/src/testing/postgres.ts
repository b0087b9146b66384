import {execFile} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {existsSync, readdirSync} from 'node:fs';
import {chown, mkdtemp, rm, writeFile} from 'node:fs/promises';
import {createServer, type AddressInfo} from 'node:net';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {promisify} from 'node:util';
import pg from 'pg';

const run = promisify(execFile);
const DEBIAN_VERSIONS = '/usr/lib/postgresql';

export interface Cluster {
  /** Of its `postgres` database, as its superuser. */
  url: string;
  /** `immediate` is a crash. */
  stop(mode?: 'fast' | 'immediate'): Promise<void>;
  start(): Promise<void>;
  /** Stops it and deletes its files. */
  destroy(): Promise<void>;
}

/** Debian keeps PostgreSQL's programs off the PATH. */
function program(name: string): string {
  const versions = existsSync(DEBIAN_VERSIONS)
    ? readdirSync(DEBIAN_VERSIONS)
    : [];
  const paths = versions
    .sort((one, other) => Number(other) - Number(one))
    .map(version => join(DEBIAN_VERSIONS, version, 'bin', name));
  return paths.find(existsSync) ?? name;
}

/** PostgreSQL refuses to run as root. */
async function clusterUser(): Promise<{uid: number; gid: number} | undefined> {
  if (process.getuid?.() !== 0) return undefined;
  const idOf = async (kind: string) =>
    Number((await run('id', [kind, 'postgres'])).stdout);
  return {uid: await idOf('-u'), gid: await idOf('-g')};
}

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const {port} = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** A throw-away cluster on loopback, from the installed programs. `fsync` is on unless `settings` say otherwise. */
export async function startCluster(
  settings: Record<string, string> = {},
): Promise<Cluster> {
  const home = await mkdtemp(join(tmpdir(), 'credit-book-pg-'));
  const user = await clusterUser();
  if (user) await chown(home, user.uid, user.gid);
  const call = async (name: string, ...args: string[]): Promise<void> => {
    await run(program(name), ['-D', join(home, 'data'), ...args], {
      ...user,
      cwd: home,
    });
  };
  const password = randomBytes(16).toString('hex');
  await writeFile(join(home, 'password'), password);
  try {
    await call(
      'initdb',
      '--username=postgres',
      '--pwfile=password',
      '--auth=password',
      '--encoding=UTF8',
      '--locale=C',
      '--no-sync',
    );
  } catch (error) {
    await rm(home, {recursive: true});
    throw new Error(
      'Could not make a cluster. Install PostgreSQL, or set TEST_DATABASE_URL.',
      {cause: error},
    );
  }

  const port = await freePort();
  const options = Object.entries({
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: '',
    ...settings,
  })
    .map(([name, value]) => `-c ${name}=${value}`)
    .join(' ');
  let running = false;
  const cluster: Cluster = {
    url: `postgres://postgres:${password}@127.0.0.1:${port}/postgres`,
    async start() {
      await call('pg_ctl', 'start', '--wait', '--log=log', '-o', options);
      running = true;
    },
    async stop(mode = 'fast') {
      await call('pg_ctl', 'stop', '--wait', `--mode=${mode}`);
      running = false;
    },
    async destroy() {
      if (running) await cluster.stop('immediate');
      await rm(home, {recursive: true, force: true});
    },
  };
  await cluster.start();
  return cluster;
}

export async function runSql(
  url: string,
  text: string,
): Promise<Record<string, unknown>[]> {
  const client = new pg.Client(url);
  await client.connect();
  try {
    return (await client.query(text)).rows;
  } finally {
    await client.end();
  }
}

/** A new, empty database beside the one at `adminUrl`. */
export async function createDatabase(
  adminUrl: string,
): Promise<{url: string; drop(): Promise<void>}> {
  const name = `book_${randomBytes(8).toString('hex')}`;
  await runSql(adminUrl, `create database ${name}`);
  const url = new URL(adminUrl);
  url.pathname = name;
  return {
    url: url.href,
    async drop() {
      await runSql(adminUrl, `drop database ${name} with (force)`);
    },
  };
}
