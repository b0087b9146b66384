import {readdirSync, readFileSync, rmSync} from 'node:fs';
import {join} from 'node:path';
import {describe, expect, onTestFinished, test} from 'vitest';
import {BOOK_FILE} from '../db/open';
import {backUp} from '../operator/backup';
import {restore} from '../operator/restore';
import {readSettings} from '../settings';
import {Client, entryFor} from '../testing/client';
import {freePort} from '../testing/postgres';
import {FROM_SOURCE, launch} from '../testing/serverProcess';
import {
  freshBook,
  ON_POSTGRES,
  tempDir,
  testServer,
  type Env,
} from '../testing/testServer';
import {smallDisk} from './testing/smallDisk';

const SECRET_KEY = 'the secret of a book on a small disk';

async function serverLoggingTo(log: string, env: Env) {
  const PORT = String(await freePort());
  const child = launch(
    ['sh', '-c', 'exec "$@" >> "$0" 2>&1', log, ...FROM_SOURCE],
    {...env, PORT},
  );
  onTestFinished(async () => void (await child.stop('SIGKILL')));
  const nobody = new Client(`http://127.0.0.1:${PORT}`);
  const health = () => nobody.outcome('GET', '/health');
  await expect.poll(health, {timeout: 30_000}).toBe('200');
  return {...child, nobody, health};
}

test.runIf(process.platform === 'linux')(
  'a log that takes no line stops nothing',
  async () => {
    // Nothing listens there, so each request for a code fails and is logged.
    const server = await serverLoggingTo('/dev/full', {
      ...(await freshBook()),
      SMTP_URL: `smtp://127.0.0.1:${await freePort()}`,
      MAIL_FROM: 'book@example.com',
    });
    for (const name of ['a', 'b', 'c']) {
      const email = `${name}@example.com`;
      expect(await server.nobody.outcome('POST', '/auth/code', {email})).toBe(
        '503 mail_unavailable',
      );
    }
    expect((await server.stop()).code).toBe(0);
  },
);

describe.runIf(!ON_POSTGRES)('SQLite on a disk that is really full', () => {
  test('a first start leaves no secret, and the next makes a real one', async context => {
    const disk = smallDisk(context);
    const DATA_DIR = join(disk.path, 'data');
    disk.fill();
    await expect(testServer({DATA_DIR})).rejects.toThrow('no space left');
    expect(readdirSync(DATA_DIR)).toEqual([]);
    disk.free();
    await testServer({DATA_DIR});
    expect(readFileSync(join(DATA_DIR, 'secret'), 'utf8')).toHaveLength(44);
  });

  test('with the log on it too, reads and backups go on, and all recovers with room', async context => {
    const disk = smallDisk(context);
    const first = await testServer({DATA_DIR: disk.path}, {now: Date.now});
    const {owner, account} = await first.shop();
    await first.close();
    const log = join(disk.path, 'log');
    const server = await serverLoggingTo(log, first.env);
    owner.url = server.nobody.url;
    await owner.record(account, 'charge', '1');

    disk.fill();
    expect(await server.health()).toBe('503 unavailable');
    const charge = entryFor(account, 'charge', '2');
    for (let tries = 0; tries < 20; tries++) {
      expect(await owner.outcome('POST', '/entries', charge)).toBe(
        '503 unavailable',
      );
    }
    // As an hour later: the access token is refused, and refreshed.
    owner.accessToken = 'expired';
    expect((await owner.account(account)).balance).toBe('1.000');
    const {counts} = await backUp(readSettings(first.env), await tempDir());
    expect(counts.entries).toBe(1);

    disk.free();
    expect(await server.health()).toBe('200');
    expect(await owner.outcome('POST', '/entries', charge)).toBe('201');
    await server.nobody.call('POST', '/auth/code', {email: 'new@example.com'});
    expect(readFileSync(log, 'utf8')).toContain('code for new@example.com');
  });

  test('a stopped server starts again and serves reads', async context => {
    const disk = smallDisk(context);
    const server = await testServer({DATA_DIR: disk.path});
    const {owner, account} = await server.shop();
    await owner.record(account, 'charge', '1');
    await server.close();
    disk.fill();
    owner.url = (await server.another()).url;
    expect((await owner.account(account)).balance).toBe('1.000');
  });

  test('the book’s one file is enough for a backup to another disk', async context => {
    const disk = smallDisk(context);
    const server = await testServer({DATA_DIR: disk.path, SECRET_KEY});
    const {owner, account} = await server.shop();
    await owner.record(account, 'charge', '1');
    await server.close();
    for (const end of ['-shm', '-wal']) {
      rmSync(join(disk.path, BOOK_FILE + end), {force: true});
    }
    disk.fill();
    const {file} = await backUp(readSettings(server.env), await tempDir());
    const copy = readSettings({DATA_DIR: await tempDir(), SECRET_KEY});
    expect((await restore(copy, file)).counts.entries).toBe(1);
  });
});
