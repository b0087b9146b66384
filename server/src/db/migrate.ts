import {StartupError} from '../errors';
import type {Database, Transaction} from './database';
import {createFormat1} from './format1';

export type Migration = (tx: Transaction) => Promise<void>;

/** The nth takes a book to format n. A released one never changes. */
const MIGRATIONS: readonly Migration[] = [createFormat1];

export const FORMAT = MIGRATIONS.length;

/** Brings a book to the newest format in one transaction, or leaves it untouched. */
export function migrate(
  db: Database,
  secretCheck: string,
  migrations: readonly Migration[] = MIGRATIONS,
): Promise<void> {
  return db.transaction(async tx => {
    await tx.lock('migrate');
    await tx.once(({schema}) =>
      schema
        .createTable('meta')
        .ifNotExists()
        .addColumn('name', 'text', column => column.primaryKey())
        .addColumn('value', 'text', column => column.notNull()),
    );
    const rows = await tx.once(book => book.selectFrom('meta').selectAll());
    const meta = new Map(rows.map(({name, value}) => [name, value]));
    const format = Number(meta.get('format') ?? 0);
    if (!(format <= migrations.length)) {
      throw new StartupError(
        `This book is in format ${meta.get('format')}, and this release reads up to format ${migrations.length}. Run a newer release. The book was not changed.`,
      );
    }
    if (format > 0 && meta.get('secretCheck') !== secretCheck) {
      throw new StartupError(
        'This book was made with another secret. Set SECRET_KEY to that secret, or put its "secret" file back in DATA_DIR.',
      );
    }
    if (format === migrations.length) return;

    for (const migration of migrations.slice(format)) await migration(tx);
    await tx.once(book => book.deleteFrom('meta'));
    await tx.insertAll('meta', [
      {name: 'format', value: String(migrations.length)},
      {name: 'secretCheck', value: secretCheck},
    ]);
  });
}
