import {existsSync, mkdirSync} from 'node:fs';
import {join} from 'node:path';
import {Database, type Queryable} from '../db/database';
import {StorageError} from '../db/driver';
import {FORMAT, readMeta, requireReadable, type Meta} from '../db/migrate';
import {asOpeningError, BOOK_FILE, openDriver} from '../db/open';
import {readSecret, SECRET_FILE} from '../db/secretFile';
import {StartupError} from '../errors';
import type {Settings} from '../settings';
import {Vault} from '../vault';

// Unlike the server, these commands never make a secret unasked, and only restore makes or migrates a book.

/** Names the book without the password that DATABASE_URL may hold. */
export function placeOf({databaseUrl, dataDir}: Settings): string {
  return databaseUrl ? 'the database of DATABASE_URL' : dataDir;
}

export function givenVault({secretKey, dataDir}: Settings): Vault {
  const file = join(dataDir, SECRET_FILE);
  const secret = secretKey ?? readSecret(dataDir);
  if (secret === undefined) {
    throw new StartupError(
      `The book's secret is missing. Copy the book's "secret" file to ${file}, or set SECRET_KEY to its contents.`,
    );
  }
  return new Vault(secret);
}

export async function withDatabase<Result>(
  settings: Settings,
  work: (db: Database) => Promise<Result>,
): Promise<Result> {
  if (!settings.databaseUrl) {
    mkdirSync(settings.dataDir, {recursive: true, mode: 0o700});
  }
  const driver = await openDriver(settings, 'command').catch(error => {
    throw asOpeningError(error, settings);
  });
  try {
    return await work(new Database(driver, {patience: 'endless'}));
  } finally {
    await driver.close();
  }
}

/** What the book at that place says of itself, if there is one. */
export async function findBook(settings: Settings): Promise<Meta | undefined> {
  if (!settings.databaseUrl && !existsSync(join(settings.dataDir, BOOK_FILE))) {
    return undefined;
  }
  return withDatabase(settings, readMeta).catch(error => {
    // The one statement is at fault only where there is no table for it.
    if (error instanceof StorageError && error.trouble === 'fault') {
      return undefined;
    }
    throw asOpeningError(error, settings);
  });
}

/** Reads the book as it stood at one moment, whether or not servers are writing to it. */
export async function readBook<Result>(
  settings: Settings,
  work: (db: Queryable, vault: Vault) => Promise<Result>,
): Promise<Result> {
  const meta = await findBook(settings);
  if (!meta) {
    throw new StartupError(
      `There is no book in ${placeOf(settings)}. Give this command the server's DATA_DIR, or its DATABASE_URL and SECRET_KEY.`,
    );
  }
  const given = givenVault(settings);
  const vault = given.matching(meta.secretCheck) ?? given;
  requireReadable(meta, vault.check);
  if (meta.format < FORMAT) {
    throw new StartupError(
      `This book is still in format ${meta.format}. Use the release that serves it, or start this release's server, which upgrades it.`,
    );
  }
  return withDatabase(settings, db => db.snapshot(db => work(db, vault)));
}
