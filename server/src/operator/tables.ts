import {sql} from 'kysely';
import type {Reader} from '../db/database';
import type {Tables} from '../db/schema';

export type DataTable = Exclude<keyof Tables, 'meta'>;

/** Each table's primary key. A table comes after those that it refers to. */
const KEYS: {[Table in DataTable]: (keyof Tables[Table] & string)[]} = {
  users: ['id'],
  signInCodes: ['emailHash', 'serial'],
  sessions: ['id'],
  media: ['key'],
  stores: ['id'],
  storeSecrets: ['storeId'],
  accounts: ['id'],
  payments: ['id'],
  sandboxCharges: ['id'],
  entries: ['id'],
  entryRevisions: ['entryId', 'edit'],
};

export const DATA_TABLES = Object.keys(KEYS) as DataTable[];

const ROWS_AT_ONCE = 500;
const IMAGES_AT_ONCE = 4;

/** A whole table in the order of its key. Every page costs the same, and few rows are held at once. */
export async function* pagesOf<Table extends DataTable>(
  reader: Reader,
  table: Table,
): AsyncGenerator<Tables[Table][]> {
  const size = table === 'media' ? IMAGES_AT_ONCE : ROWS_AT_ONCE;
  const names: (keyof Tables[Table] & string)[] = KEYS[table];
  const key = sql.join(names.map(name => sql.ref(name)));
  let rest = sql``;
  for (;;) {
    const page = sql<
      Tables[Table]
    >`select * from ${sql.table(table)} ${rest} order by ${key} limit ${sql.lit(size)}`;
    const rows = await reader.once(db => ({compile: () => page.compile(db)}));
    if (rows.length > 0) yield rows;
    const last = rows[size - 1];
    if (!last) return;
    rest = sql`where (${key}) > (${sql.join(names.map(name => last[name]))})`;
  }
}
