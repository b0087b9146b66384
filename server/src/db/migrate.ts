import {StartupError} from '../errors';
import type {Vault} from '../vault';
import type {Database, Queryable, Transaction} from './database';
import {createFormat1} from './format1';
import {upgradeToFormat2} from './format2';
import {reseal} from './reseal';

export type Migration = (tx: Transaction) => Promise<void>;

/** The nth takes a book to format n. A released one never changes. */
export const MIGRATIONS: readonly Migration[] = [
  createFormat1,
  upgradeToFormat2,
];

export const FORMAT = MIGRATIONS.length;

/** What a book says of itself. One that is yet to be made is in format 0. */
export interface Meta {
  format: number;
  secretCheck?: string;
}

export async function readMeta(db: Queryable): Promise<Meta> {
  const rows = await db.once(book => book.selectFrom('meta').selectAll());
  const meta = new Map(rows.map(({name, value}) => [name, value]));
  return {
    format: Number(meta.get('format') ?? 0),
    secretCheck: meta.get('secretCheck'),
  };
}

export function requireReadable(
  meta: Meta,
  secretCheck: string,
  newest = FORMAT,
): void {
  if (!(meta.format <= newest)) {
    throw new StartupError(
      `This book is in format ${meta.format}, and this release reads up to format ${newest}. Run a newer release. The book was not changed.`,
    );
  }
  if (meta.format > 0 && meta.secretCheck !== secretCheck) {
    throw new StartupError(
      'This book was made with another secret. Set SECRET_KEY to that secret, or put its "secret" file back in DATA_DIR.',
    );
  }
}

/** Keeps other processes from making or upgrading the book until the transaction ends. */
async function lockMeta(tx: Transaction): Promise<Meta> {
  await tx.lock('migrate');
  await tx.once(({schema}) =>
    schema
      .createTable('meta')
      .ifNotExists()
      .addColumn('name', 'text', column => column.primaryKey())
      .addColumn('value', 'text', column => column.notNull()),
  );
  return readMeta(tx);
}

export async function migrateWithin(
  tx: Transaction,
  secretCheck: string,
  migrations: readonly Migration[] = MIGRATIONS,
): Promise<void> {
  const meta = await lockMeta(tx);
  requireReadable(meta, secretCheck, migrations.length);
  if (meta.format === migrations.length) return;

  for (const migration of migrations.slice(meta.format)) await migration(tx);
  await tx.once(book => book.deleteFrom('meta'));
  await tx.insertAll('meta', [
    {name: 'format', value: String(migrations.length)},
    {name: 'secretCheck', value: secretCheck},
  ]);
}

/** Brings a book to the newest format and to this secret in one transaction, or leaves it untouched. */
export function migrate(
  db: Database,
  vault: Vault,
  migrations: readonly Migration[] = MIGRATIONS,
): Promise<void> {
  return db.transaction(async tx => {
    const madeWith = vault.matching((await lockMeta(tx)).secretCheck) ?? vault;
    await migrateWithin(tx, madeWith.check, migrations);
    if (madeWith !== vault) await reseal(tx, madeWith, vault);
  }, 'endless');
}
