import {randomUUID} from 'node:crypto';
import {DAY_MS, type SignInReply, type Tokens} from '@credit-book/core';
import type {Caller} from '../access';
import {batchedLookup} from '../batched';
import type {Book} from '../book';
import type {Transaction} from '../db/database';
import {query} from '../db/query';
import type {SessionRow} from '../db/schema';
import {Refusal} from '../errors';
import {findOrCreateUser, userView} from '../users/users';
import {randomToken, sameDigest} from '../vault';

const ACCESS_MS = 3_600_000;
/** A device that stays away for this long signs in again. */
const IDLE_MS = 365 * DAY_MS;

const callersOf = query((db, p: {ids: string[]}, {oneOf}) =>
  db
    .selectFrom('sessions')
    .leftJoin('stores', 'stores.ownerId', 'sessions.userId')
    .select(['sessions.id as sessionId', 'userId', 'stores.id as storeId'])
    .where(oneOf('sessions.id', p.ids)),
);

const lockBy = (column: 'refreshHash' | 'formerRefreshHash') =>
  query((db, p: {hash: string}) =>
    db
      .selectFrom('sessions')
      .selectAll()
      .where(column, '=', p.hash)
      .forUpdate(),
  );
const lockByCurrent = lockBy('refreshHash');
const lockByFormer = lockBy('formerRefreshHash');

const deleteSession = query((db, p: {id: string}) =>
  db.deleteFrom('sessions').where('id', '=', p.id),
);

const deleteIdle = query((db, p: {before: number}) =>
  db.deleteFrom('sessions').where('refreshedAt', '<', p.before),
);

/** In this order, a refresh that waited for its twin finds the token that it replaced. */
async function lockSession(
  tx: Transaction,
  hash: string,
): Promise<SessionRow | undefined> {
  return (
    (await tx.first(lockByCurrent, {hash})) ?? tx.first(lockByFormer, {hash})
  );
}

function accessToken(book: Book, sessionId: string): string {
  const claim = `${sessionId}.${book.now() + ACCESS_MS}`;
  return `${claim}.${book.vault.digest('access', claim)}`;
}

/** Asks the database every time, so that a sign-out anywhere holds at once. Callers share the query. */
export function sessionFinder(
  book: Book,
): (sessionId: string) => Promise<Caller | undefined> {
  return batchedLookup(
    ids => book.db.all(callersOf, {ids}),
    caller => caller.sessionId,
  );
}

export function callerFinder(
  book: Book,
): (accessToken: string) => Promise<Caller | undefined> | undefined {
  const findSession = sessionFinder(book);
  return token => {
    const cut = token.lastIndexOf('.');
    const claim = token.slice(0, cut);
    const [sessionId = '', expiry] = claim.split('.');
    const good =
      sameDigest(token.slice(cut + 1), book.vault.digest('access', claim)) &&
      book.now() < Number(expiry);
    return good ? findSession(sessionId) : undefined;
  };
}

/** Signs a device in as the holder of an address, who becomes a user if new. */
export async function openSession(
  book: Book,
  tx: Transaction,
  email: string,
): Promise<SignInReply> {
  const user = await findOrCreateUser(book, tx, email);
  const id = randomUUID();
  const refreshToken = randomToken(32);
  await tx.insertAll('sessions', [
    {
      id,
      userId: user.id,
      refreshHash: book.vault.digest('refresh', refreshToken),
      formerRefreshHash: null,
      refreshedAt: book.now(),
    },
  ]);
  return {
    accessToken: accessToken(book, id),
    refreshToken,
    user: userView(user),
  };
}

/**
 * A token always has the same successor and stays good until that one is used, so
 * a lost reply or two refreshes at once sign nobody out.
 */
export function refreshSession(book: Book, token: string): Promise<Tokens> {
  const hash = book.vault.digest('refresh', token);
  const refreshToken = book.vault.digest('successor', token);
  return book.db.transaction(async tx => {
    const session = await lockSession(tx, hash);
    if (!session || book.now() - session.refreshedAt > IDLE_MS) {
      throw new Refusal('unauthorized');
    }
    await tx.updateAll(
      'sessions',
      ['refreshHash', 'formerRefreshHash', 'refreshedAt'],
      [
        {
          ...session,
          refreshHash: book.vault.digest('refresh', refreshToken),
          formerRefreshHash: hash,
          refreshedAt: book.now(),
        },
      ],
    );
    return {accessToken: accessToken(book, session.id), refreshToken};
  });
}

export function endSession(
  book: Book,
  {sessionId, userId}: Pick<Caller, 'sessionId' | 'userId'>,
): Promise<void> {
  return book.db.transaction(async tx => {
    await tx.run(deleteSession, {id: sessionId});
    book.events.endStreams(tx, userId, sessionId);
  });
}

/** For a device whose access token may have run out. An unknown token changes nothing. */
export async function endSessionOf(
  book: Book,
  refreshToken: string,
): Promise<void> {
  const hash = book.vault.digest('refresh', refreshToken);
  const session = await book.db.transaction(tx => lockSession(tx, hash));
  if (session) {
    await endSession(book, {sessionId: session.id, userId: session.userId});
  }
}

export async function forgetIdleSessions(book: Book): Promise<void> {
  await book.db.transaction(tx =>
    tx.run(deleteIdle, {before: book.now() - IDLE_MS}),
  );
}
