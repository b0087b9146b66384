import type {Page} from '@credit-book/core';
import type * as z from 'zod';
import {invalidFields} from '../errors';

// A cursor is the sort key of a page's last row, so a late page costs what the first does.

export function readCursor<Key>(
  key: z.ZodType<Key>,
  cursor: string | undefined,
): Key | undefined {
  if (!cursor) return undefined;
  try {
    return key.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalidFields({cursor: 'invalid'});
  }
}

/** `rows` were read with room for one more than `limit`, which tells whether a page follows. */
export function pageFrom<Row, Item>(
  rows: readonly Row[],
  limit: number,
  view: (row: Row) => Item,
  keyOf: (row: Row) => (string | number)[],
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(row => view(row)),
    nextCursor: last
      ? Buffer.from(JSON.stringify(keyOf(last))).toString('base64url')
      : null,
  };
}
