import {randomUUID} from 'node:crypto';
import {batched} from '../batched';
import type {Book} from '../book';
import type {Transaction} from '../db/database';
import {memoized, query} from '../db/query';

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

async function scrubOnce(book: Book, stopping: AbortSignal): Promise<void> {
  const ids = (await book.db.all(awaitingScrub, undefined)).map(({id}) => id);
  if (ids.length > 0 && (await book.db.scrub(stopping))) {
    await book.db.transaction(tx => tx.run(markScrubbed, {ids}));
  }
}

const scrubberOf = memoized((book: Book) =>
  batched(async (askers: AbortSignal[]) => {
    await scrubOnce(book, AbortSignal.any(askers));
    return askers.map(() => undefined);
  }),
);

/** One pass at a time, which serves every deletion whose rows are gone by its start. */
export function scrubFiles(book: Book, stopping: AbortSignal): Promise<void> {
  return scrubberOf(book)(stopping);
}
