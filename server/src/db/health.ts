import {sql} from 'kysely';
import {batched} from '../batched';
import {Refusal} from '../errors';
import {randomToken} from '../vault';
import type {Database, Transaction} from './database';
import {query} from './query';

/** More than an entry writes, since a full disk often still takes a page or two. */
const BALLAST_BYTES = 128 * 1024;
const BALLAST = sql<never>`'ballast'`;

const probe = query(db => db.selectFrom('meta').select('name'));

async function writeBallast(tx: Transaction): Promise<void> {
  const value = randomToken(BALLAST_BYTES);
  await tx.once(db => db.insertInto('meta').values({name: BALLAST, value}));
  await tx.once(db => db.deleteFrom('meta').where('name', '=', BALLAST));
}

/**
 * Returns a check that throws unless the book can be read and written. It tries a write
 * only after one has failed, so it costs a healthy book nothing, and sees a recovery
 * even when a load balancer sends no other request.
 */
export function healthCheck(db: Database): () => Promise<void> {
  let outagesOver = 0;
  return batched<void, void>(async callers => {
    await db.all(probe, undefined);
    if (!db.hasRoom()) {
      throw new Refusal('unavailable', {message: 'The disk is full.'});
    }
    const {outages} = db;
    if (outages > outagesOver) await db.transaction(writeBallast);
    outagesOver = outages;
    return callers;
  });
}
