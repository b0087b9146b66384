import {readdir, readFile} from 'node:fs/promises';
import {join} from 'node:path';
import {expect, test} from 'vitest';
import {BOOK_FILE} from '../db/open';
import {clockAt, runCommand} from '../testing/serverProcess';
import {
  freshBook,
  ON_POSTGRES,
  tempDir,
  testServer,
} from '../testing/testServer';
import {fillSample} from './testing/sampleBook';

const ending = (code: number, words: string | RegExp) => ({
  code,
  output: expect.stringMatching(words),
});

test('help succeeds; a wrong command line gets it too, and does nothing', async () => {
  const env = {DATA_DIR: await tempDir()};
  const wrong = [
    ['bakup'],
    ['backup'],
    ['backup', '--out'],
    ['check', 'now'],
    ['check', '--keep-sessions'],
    ['restore', '--keep-sessions'],
  ];
  expect(await runCommand(['backup', '--help'], env)).toEqual(
    ending(0, '^Usage'),
  );
  for (const words of wrong) {
    expect(await runCommand(words, env)).toEqual(
      ending(2, /^Not understood[^]+Usage/),
    );
  }
  expect(await readdir(env.DATA_DIR)).toEqual([]);
});

test('backup, restore and check run beside the server, and say how they ended', async () => {
  const SECRET_KEY = 'the secret of the book that is backed up';
  const server = await testServer({SECRET_KEY, PAYMENT_GATEWAY: 'sandbox'});
  const {owner} = await fillSample(server);
  const file = join(await tempDir(), 'book.gz');
  const copy = {...(await freshBook()), SECRET_KEY};

  expect(await runCommand(['restore', file], copy)).toEqual(
    ending(1, /^credit-book restore failed.\n.*no such file.*\n$/),
  );
  // Settings that only the server needs are not looked at.
  expect(
    await runCommand(['backup', file], {...server.env, HOST: '0.0.0.0'}),
  ).toEqual(ending(0, 'entries: 12, photos: 2'));
  expect(await runCommand(['restore', file], copy)).toEqual(
    ending(0, '^Restored.*\nEvery device must sign in again'),
  );
  const moved = {...(await freshBook()), SECRET_KEY};
  expect(
    (await runCommand(['restore', '--keep-sessions', file], moved)).code,
  ).toBe(0);
  owner.url = (await testServer(moved)).url;
  expect(await owner.outcome('GET', '/me')).toBe('200');
  expect(
    await runCommand(['check'], {...copy, ...clockAt('2026-11-29T09:00:00Z')}),
  ).toEqual(ending(1, 'ahead of today, 2026-11-29'));
  const today = clockAt('2027-03-01T10:00:00Z');
  expect(await runCommand(['check'], {...copy, ...today})).toEqual(
    ending(0, '^The book adds up'),
  );
  await server.runtime.db.transaction(tx =>
    tx.once(db => db.updateTable('accounts').set({balance: 1})),
  );
  expect(await runCommand(['check'], {...server.env, ...today})).toEqual(
    ending(1, /^(Account .*\n){2}The book is wrong.*faults: 2/),
  );
});

test.runIf(!ON_POSTGRES)(
  'every command refuses a newer format, and leaves its file byte for byte',
  async () => {
    const server = await testServer();
    await server.shop();
    await server.runtime.db.transaction(tx =>
      tx.once(db =>
        db.updateTable('meta').set({value: '99'}).where('name', '=', 'format'),
      ),
    );
    await server.close();
    const file = join(server.env.DATA_DIR!, BOOK_FILE);
    const before = await readFile(file);
    for (const words of [['serve'], ['check'], ['backup', await tempDir()]]) {
      expect(await runCommand(words, server.env)).toEqual(
        ending(1, /format 99.*newer release/),
      );
    }
    expect((await readFile(file)).equals(before)).toBe(true);
  },
);
