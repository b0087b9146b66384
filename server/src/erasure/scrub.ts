import {randomUUID} from 'node:crypto';
import {batched} from '../batched';
import type {Runtime} from '../runtime';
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

async function scrubOnce(
  runtime: Runtime,
  stopping: AbortSignal,
): Promise<void> {
  const ids = (await runtime.db.all(awaitingScrub, undefined)).map(
    ({id}) => id,
  );
  if (ids.length > 0 && (await runtime.db.scrub(stopping))) {
    await runtime.db.transaction(tx => tx.run(markScrubbed, {ids}));
  }
}

const scrubberOf = memoized((runtime: Runtime) =>
  batched(async (askers: AbortSignal[]) => {
    await scrubOnce(runtime, AbortSignal.any(askers));
    return askers.map(() => undefined);
  }),
);

/** One pass at a time, which serves every deletion whose rows are gone by its start. */
export function scrubFiles(
  runtime: Runtime,
  stopping: AbortSignal,
): Promise<void> {
  return scrubberOf(runtime)(stopping);
}
