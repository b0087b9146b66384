import {randomBytes} from 'node:crypto';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {parseArgs} from 'node:util';
import {killRounds} from '@credit-book/server/testing/killRounds';
import {startCluster} from '@credit-book/server/testing/postgres';
import * as z from 'zod';

// Kills a server under write load on each database, on books that it makes and removes.

const {values} = parseArgs({options: {kills: {type: 'string', default: '50'}}});
const kills = z.coerce.number().int().positive().parse(values.kills);

async function onSqlite(): ReturnType<typeof killRounds> {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'credit-book-'));
  return killRounds({DATA_DIR}, kills).finally(() =>
    rm(DATA_DIR, {recursive: true}),
  );
}

async function onPostgres(): ReturnType<typeof killRounds> {
  const {url, destroy} = await startCluster();
  const SECRET_KEY = randomBytes(32).toString('hex');
  return killRounds({DATABASE_URL: url, SECRET_KEY}, kills).finally(destroy);
}

console.log(`Killing the server ${kills} times on each database…`);
console.table({SQLite: await onSqlite(), PostgreSQL: await onPostgres()});
console.log('Every entry is there once, and every balance adds up.');
