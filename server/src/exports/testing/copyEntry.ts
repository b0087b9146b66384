import {randomUUID} from 'node:crypto';
import type {Database} from '../../db/database';
import {entriesByIds} from '../../entries/lists';

const BATCH = 2000;

/** Makes a long ledger quickly. The account's figures do not follow. */
export async function copyEntry(
  db: Database,
  id: string,
  count: number,
): Promise<void> {
  const entry = (await db.first(entriesByIds, {ids: [id]}))!;
  for (let made = 0; made < count; made += BATCH) {
    const copies = Array.from(
      {length: Math.min(BATCH, count - made)},
      (_, n) => ({
        ...entry,
        id: randomUUID(),
        position: entry.position + 1 + made + n,
      }),
    );
    await db.transaction(tx => tx.insertAll('entries', copies));
  }
}
