import {readFile, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {expect, onTestFinished, test} from 'vitest';
import {BOOK_FILE, SECRET_FILE} from '../db/open';
import {writeFirstSecret} from '../db/secretFile';
import {backUp} from '../operator/backup';
import {checkBook} from '../operator/check';
import {replaceShortSecret} from '../operator/newSecret';
import {restore} from '../operator/restore';
import {withDatabase} from '../operator/storage';
import {startServer} from '../server';
import {readSettings} from '../settings';
import {runCommand} from '../testing/serverProcess';
import {
  Clock,
  freshBook,
  tempDir,
  testServer,
  type Env,
} from '../testing/testServer';
import {Vault} from '../vault';
import {fillSample, personAt, SAMPLE_KEYS} from './testing/sampleBook';

const PAYMENT_GATEWAY = 'sandbox';

async function folderWith(secret: string): Promise<Env> {
  const DATA_DIR = await tempDir();
  await writeFile(join(DATA_DIR, SECRET_FILE), secret);
  return {DATA_DIR, DATABASE_URL: '', SECRET_KEY: '', PAYMENT_GATEWAY};
}

const secretOf = async ({DATA_DIR}: Env) =>
  (await readFile(join(DATA_DIR!, SECRET_FILE), 'utf8')).trim();

/** A SQLite book with payment keys and an open payment, which no setting can make any more. */
async function bookMadeWith(secretKey: string) {
  const env = await folderWith(secretKey);
  const server = await startServer(
    {...readSettings({...env, PORT: '0'}), secretKey},
    {now: new Clock().now, deliverCode() {}, log: false, reconcile: false},
  );
  onTestFinished(server.close);
  const sample = await fillSample(server);
  await server.close();
  return {env, ...sample};
}

const sealedKeys = (env: Env) =>
  withDatabase(readSettings(env), async db => {
    const stores = await db.once(book =>
      book.selectFrom('storeSecrets').selectAll(),
    );
    const open = await db.once(book =>
      book
        .selectFrom('payments')
        .selectAll()
        .where('secretKey', 'is not', null),
    );
    return [
      ...stores.flatMap(row => [row.testSecretKey!, row.liveSecretKey!]),
      ...open.map(row => row.secretKey!),
    ];
  });

async function expectSealedWith(secret: string, env: Env, storeId: string) {
  const {testSecretKey, liveSecretKey} = SAMPLE_KEYS;
  expect(
    (await sealedKeys(env)).map(key => new Vault(secret).unseal(key, storeId)),
  ).toEqual([testSecretKey, liveSecretKey, liveSecretKey]);
  expect((await checkBook(readSettings(env), () => {})).faults).toBe(0);
}

test('the slower of two first starts keeps the secret of the other', async () => {
  const env = await folderWith('');
  await testServer(env);
  const secret = await secretOf(env);
  // It too had found no secret and no book.
  await writeFirstSecret(env.DATA_DIR!);
  expect(await secretOf(env)).toBe(secret);
});

test('an empty secret with no book yet is replaced, and a short one is refused', async () => {
  const env = await folderWith('');
  await testServer(env);
  expect(await secretOf(env)).toHaveLength(43);
  await expect(testServer(await folderWith('short'))).rejects.toThrow(
    'fewer than 32',
  );
});

test.each(['', 'كلمة short'])(
  'a book made with the secret "%s" is refused until it has a real one, and loses nothing',
  async short => {
    const {env, store, account, owner, payment} = await bookMadeWith(short);
    const settings = readSettings(env);
    await expect(testServer(env)).rejects.toThrow('credit-book new-secret');
    const before = await backUp(settings, await tempDir());
    const exposed = await sealedKeys(env);

    expect(await runCommand(['new-secret'], env)).toMatchObject({code: 0});
    const SECRET_KEY = await secretOf(env);
    const between = await backUp(settings, await tempDir());
    const server = await testServer(env);
    await expectSealedWith(SECRET_KEY, env, store.id);
    owner.url = server.url;
    expect(await owner.outcome('GET', '/me')).toBe('401 unauthorized');
    const customer = await personAt(server, 'customer');
    expect((await customer.account(account)).balance).toBe('25.000');
    expect(
      await customer.outcome('GET', `/payments/${payment.paymentId}`),
    ).toBe('200');
    const after = await backUp(settings, await tempDir());
    await server.close();
    const bytes = await readFile(join(env.DATA_DIR!, BOOK_FILE));
    expect(exposed.filter(key => bytes.includes(key))).toEqual([]);

    for (const {file} of [before, between, after]) {
      const copy = {...(await freshBook()), SECRET_KEY, PAYMENT_GATEWAY};
      await restore(readSettings(copy), file);
      await testServer(copy);
      await expectSealedWith(SECRET_KEY, copy, store.id);
    }
    await expect(
      restore(readSettings(await folderWith(short)), after.file),
    ).rejects.toThrow('another secret');
  },
);

test('a real secret is never replaced, nor a damaged copy of one', async () => {
  const real = 'a real secret, of more than enough characters';
  const {env} = await bookMadeWith(real);
  const replace = () => replaceShortSecret(readSettings(env));
  await expect(replace()).rejects.toThrow('long enough');
  expect(await secretOf(env)).toBe(real);

  await writeFile(join(env.DATA_DIR!, SECRET_FILE), '');
  await expect(testServer(env)).rejects.toThrow('put its copy back');
  await expect(replace()).rejects.toThrow('another secret');
  expect(await secretOf(env)).toBe('');
});
