import {randomUUID} from 'node:crypto';
import type {Book} from '../book';
import type {Transaction} from '../db/database';
import {query} from '../db/query';

const awaitingScrub = query(db =>
  db
    .selectFrom('erasures')
    .select('id')
    .where('scrubbed', '=', 0)
    .where('userId', 'is', null),
);

const markScrubbed = query((db, p: {ids: string[]}, {oneOf}) =>
  db.updateTable('erasures').set({scrubbed: 1}).where(oneOf('id', p.ids)),
);

/** What this transaction removes is to leave the database's files too, by the next daily job. */
export async function scrubLater(tx: Transaction): Promise<void> {
  tx.shred();
  await tx.insertAll('erasures', [
    {id: randomUUID(), userId: null, storeId: null, scrubbed: 0},
  ]);
}

/** One pass over the database's files serves every deletion whose rows are gone. */
export async function scrubFiles(
  book: Book,
  stopping: AbortSignal,
): Promise<void> {
  const ids = (await book.db.all(awaitingScrub, undefined)).map(({id}) => id);
  if (ids.length > 0 && (await book.db.scrub(stopping))) {
    await book.db.transaction(tx => tx.run(markScrubbed, {ids}));
  }
}
