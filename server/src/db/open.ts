import {existsSync, mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {StartupError} from '../errors';
import type {Settings} from '../settings';
import {randomToken, Vault} from '../vault';
import {Database} from './database';
import {StorageError, type Driver} from './driver';
import {migrate} from './migrate';

export const BOOK_FILE = 'book.sqlite';
export const SECRET_FILE = 'secret';

function secretIn(dataDir: string): string {
  const file = join(dataDir, SECRET_FILE);
  if (!existsSync(file)) {
    if (existsSync(join(dataDir, BOOK_FILE))) {
      throw new StartupError(
        `The book's secret is missing. Put ${file} back, or set SECRET_KEY to its contents.`,
      );
    }
    writeFileSync(file, `${randomToken(32)}\n`, {mode: 0o600, flush: true});
  }
  return readFileSync(file, 'utf8').trim();
}

export async function openDriver({
  databaseUrl,
  dataDir,
}: Settings): Promise<Driver> {
  return databaseUrl
    ? (await import('./postgres')).openPostgres(databaseUrl)
    : (await import('./sqlite')).openSqlite(join(dataDir, BOOK_FILE));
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
): Promise<{db: Database; vault: Vault}> {
  let db: Database | undefined;
  try {
    if (!settings.databaseUrl) {
      mkdirSync(settings.dataDir, {recursive: true, mode: 0o700});
    }
    const vault = new Vault(settings.secretKey ?? secretIn(settings.dataDir));
    db = new Database(await openDriver(settings));
    await migrate(db, vault.check);
    return {db, vault};
  } catch (error) {
    await db?.close();
    throw asOpeningError(error, settings);
  }
}
