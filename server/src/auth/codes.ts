import {randomInt} from 'node:crypto';
import {DAY_MS, type SignInReply} from '@credit-book/core';
import type {Book} from '../book';
import type {Transaction} from '../db/database';
import {query} from '../db/query';
import type {SignInCodeRow} from '../db/schema';
import {Refusal} from '../errors';
import {sameDigest} from '../vault';
import {openSession} from './sessions';

const MINUTE_MS = 60_000;
export const CODE_MINUTES = 10;
const TRIES_PER_CODE = 5;
const WRONG_TRIES_PER_DAY = 30;
const PER_ADDRESS = {codes: 5, ms: 15 * MINUTE_MS};
const PER_IP = {codes: 300, ms: 60 * MINUTE_MS};

export interface CodePost {
  makeCode(): string;
  deliverCode(email: string, code: string): void | Promise<void>;
}

export function randomCode(): string {
  return String(randomInt(1_000_000)).padStart(6, '0');
}

/** Either way, so that codes sent while the clock ran fast do not count until it catches up. */
const ageOf = (code: SignInCodeRow, now: number): number =>
  Math.abs(now - code.createdAt);

const codesOf = query((db, p: {emailHash: string}) =>
  db
    .selectFrom('signInCodes')
    .selectAll()
    .where('emailHash', '=', p.emailHash)
    .orderBy('serial', 'desc'),
);

const countFromIp = query(
  (db, p: {ipHash: string; since: number; until: number}) =>
    db
      .selectFrom('signInCodes')
      .select(eb => eb.fn.countAll<number>().as('count'))
      .where('ipHash', '=', p.ipHash)
      .where('createdAt', '>', p.since)
      .where('createdAt', '<', p.until),
);

const saveTry = query((db, p: SignInCodeRow) =>
  db
    .updateTable('signInCodes')
    .set({wrongTries: p.wrongTries, used: p.used})
    .where('emailHash', '=', p.emailHash)
    .where('serial', '=', p.serial),
);

const deleteUntried = query((db, p: SignInCodeRow) =>
  db
    .deleteFrom('signInCodes')
    .where('emailHash', '=', p.emailHash)
    .where('serial', '=', p.serial)
    .where('wrongTries', '=', 0),
);

const deleteOld = query((db, p: {before: number}) =>
  db.deleteFrom('signInCodes').where('createdAt', '<', p.before),
);

/** An address's codes, newest first, unless it has had too many wrong tries. */
async function lockCodes(
  book: Book,
  tx: Transaction,
  emailHash: string,
): Promise<SignInCodeRow[]> {
  await tx.lock(emailHash);
  const codes = await tx.all(codesOf, {emailHash});
  const wrongTries = codes
    .filter(code => ageOf(code, book.now()) < DAY_MS)
    .reduce((sum, code) => sum + code.wrongTries, 0);
  if (wrongTries >= WRONG_TRIES_PER_DAY) throw new Refusal('rate_limited');
  return codes;
}

export async function sendCode(
  book: Book,
  post: CodePost,
  email: string,
  ip: string,
): Promise<void> {
  const code = post.makeCode();
  const emailHash = book.vault.digest('email', email);
  const ipHash = book.vault.digest('ip', ip);
  const row = await book.db.transaction(async tx => {
    const now = book.now();
    const earlier = await lockCodes(book, tx, emailHash);
    await tx.lock(ipHash);
    const fromIp = await tx.first(countFromIp, {
      ipHash,
      since: now - PER_IP.ms,
      until: now + PER_IP.ms,
    });
    const recent = earlier.filter(sent => ageOf(sent, now) < PER_ADDRESS.ms);
    if (
      recent.length >= PER_ADDRESS.codes ||
      (fromIp?.count ?? 0) >= PER_IP.codes
    ) {
      throw new Refusal('rate_limited');
    }
    const fresh: SignInCodeRow = {
      emailHash,
      serial: (earlier[0]?.serial ?? 0) + 1,
      ipHash,
      codeHash: book.vault.digest('code', `${email}:${code}`),
      wrongTries: 0,
      used: 0,
      createdAt: now,
    };
    await tx.insertAll('signInCodes', [fresh]);
    return fresh;
  });

  try {
    await post.deliverCode(email, code);
  } catch (error) {
    // A mail server's message can quote the address, so only its codes are logged.
    const {code: reason, responseCode} = error as Record<string, unknown>;
    book.log.error({reason, responseCode}, 'A sign-in code was not sent');
    // A code that never went neither replaces the one before nor counts.
    await book.db.transaction(tx => tx.run(deleteUntried, row));
    throw new Refusal('mail_unavailable');
  }
}

export async function verifyCode(
  book: Book,
  email: string,
  code: string,
): Promise<SignInReply> {
  const emailHash = book.vault.digest('email', email);
  const codeHash = book.vault.digest('code', `${email}:${code}`);
  // A wrong try has to commit, so it is refused outside the transaction.
  const signedIn = await book.db.transaction(async tx => {
    const [latest] = await lockCodes(book, tx, emailHash);
    if (
      !latest ||
      latest.used ||
      latest.wrongTries >= TRIES_PER_CODE ||
      ageOf(latest, book.now()) > CODE_MINUTES * MINUTE_MS
    ) {
      return null;
    }
    if (!sameDigest(codeHash, latest.codeHash)) {
      await tx.run(saveTry, {...latest, wrongTries: latest.wrongTries + 1});
      return null;
    }
    await tx.run(saveTry, {...latest, used: 1});
    return openSession(book, tx, email);
  });
  if (!signedIn) throw new Refusal('wrong_code');
  return signedIn;
}

export async function forgetOldCodes(book: Book): Promise<void> {
  await book.db.transaction(tx =>
    tx.run(deleteOld, {before: book.now() - DAY_MS}),
  );
}
