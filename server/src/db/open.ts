import {existsSync, mkdirSync, rmSync, statSync} from 'node:fs';
import {join} from 'node:path';
import type {FastifyBaseLogger} from 'fastify';
import {StartupError} from '../errors';
import type {Settings} from '../settings';
import {SECRET_LEAST, Vault} from '../vault';
import {Database} from './database';
import {StorageError, type Driver} from './driver';
import {migrate} from './migrate';
import {readSecret, SECRET_FILE, writeFirstSecret} from './secretFile';

export const BOOK_FILE = 'book.sqlite';
export {SECRET_FILE};

async function secretIn(dataDir: string): Promise<string> {
  const file = join(dataDir, SECRET_FILE);
  const book = join(dataDir, BOOK_FILE);
  // A first start that failed may have left either file empty.
  if (!(existsSync(book) && statSync(book).size > 0)) {
    if (readSecret(dataDir) === '') rmSync(file);
    if (!existsSync(file)) await writeFirstSecret(dataDir);
  }
  const secret = readSecret(dataDir);
  if (secret === undefined) {
    throw new StartupError(
      `The book's secret is missing. Put ${file} back, or set SECRET_KEY to its contents.`,
    );
  }
  if (secret.length < SECRET_LEAST) {
    throw new StartupError(
      `${file} has fewer than ${SECRET_LEAST} characters, so it protects nothing. If the file was damaged, put its copy back. Otherwise run "credit-book new-secret", which keeps the book and its backups usable.`,
    );
  }
  return secret;
}

export async function openDriver(
  {databaseUrl, dataDir}: Settings,
  user: 'server' | 'command' = 'server',
): Promise<Driver> {
  if (databaseUrl)
    return (await import('./postgres')).openPostgres(databaseUrl);
  const {openSqlite, openSqliteAnyhow} = await import('./sqlite');
  const file = join(dataDir, BOOK_FILE);
  return user === 'server' ? openSqlite(file) : openSqliteAnyhow(file);
}

/** Words a failure of the storage for the operator. Any other error is returned as it is. */
export function asOpeningError(error: unknown, settings: Settings): unknown {
  const unusable =
    error instanceof StorageError ||
    (error instanceof Error && 'code' in error);
  if (!unusable) return error;
  const setting = settings.databaseUrl ? 'DATABASE_URL' : 'DATA_DIR';
  return new StartupError(
    `${setting}: the book cannot be opened (${error.message}).`,
  );
}

/** Opens the book that the settings name, creating or migrating it as needed. */
export async function openDatabase(
  settings: Settings,
  log?: FastifyBaseLogger,
): Promise<{db: Database; vault: Vault}> {
  let db: Database | undefined;
  try {
    if (!settings.databaseUrl) {
      mkdirSync(settings.dataDir, {recursive: true, mode: 0o700});
    }
    const vault = new Vault(
      settings.secretKey ?? (await secretIn(settings.dataDir)),
    );
    db = new Database(await openDriver(settings), {
      onDelay: err =>
        log?.warn({err}, 'A transaction timed out, and is tried again'),
    });
    await migrate(db, vault);
    return {db, vault};
  } catch (error) {
    await db?.close();
    throw asOpeningError(error, settings);
  }
}
