import {toAmount, type Import} from '@credit-book/core';
import type {Queryable, Transaction} from '../db/database';
import {query} from '../db/query';
import type {ImportRecordRow} from '../db/schema';
import {isoOf} from '../iso';

export const importById = query((db, p: {id: string}) =>
  db.selectFrom('imports').selectAll().where('id', '=', p.id),
);

const newestOf = query((db, p: {storeId: string; limit: number}) =>
  db
    .selectFrom('imports')
    .selectAll()
    .where('storeId', '=', p.storeId)
    .orderBy('serial', 'desc')
    .limit(p.limit),
);

export const unfinishedOf = query((db, p: {storeId: string}) =>
  db
    .selectFrom('imports')
    .select('id')
    .where('storeId', '=', p.storeId)
    .where('state', 'in', ['adding', 'undoing']),
);

const deleteAllOf = query((db, p: {storeId: string}) =>
  db.deleteFrom('imports').where('storeId', '=', p.storeId),
);

export function latestImports(
  db: Queryable,
  storeId: string,
  limit: number,
): Promise<ImportRecordRow[]> {
  return db.all(newestOf, {storeId, limit});
}

/** Two processes may work on one import. They take turns, step by step. */
export async function lockImport(
  tx: Transaction,
  id: string,
): Promise<ImportRecordRow | undefined> {
  await tx.lock(`import:${id}`);
  return tx.first(importById, {id});
}

/** With any customers that they have yet to add. */
export async function forgetImports(
  tx: Transaction,
  storeId: string,
): Promise<void> {
  await tx.run(deleteAllOf, {storeId});
}

export const importView = (row: ImportRecordRow): Import => ({
  ...row,
  total: toAmount(row.total),
  createdAt: isoOf(row.createdAt),
});
