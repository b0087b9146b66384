import {CODE_MINUTES, DAY_MS, type ErrorBody} from '@credit-book/core';
import type {SignInCodeRow} from '../db/schema';

// What an address's letters, newest first, say about its code.

export const CODE_MS = CODE_MINUTES * 60_000;
const TRIES_PER_SHORT_CODE = 5;
const SHORT_TRIES_PER_DAY = 30;
const LETTERS_PER_LIMIT = 5;

export interface Inbox {
  /** The newest letter, while its code is good. */
  live?: SignInCodeRow;
  /** Someone has been guessing, so a new code is one that cannot be guessed or burnt. */
  needsLong: boolean;
  /** When the next letter may go, if not now. */
  fullUntil?: number;
}

const triesOn = (letters: SignInCodeRow[]): number =>
  letters.reduce((sum, letter) => sum + letter.wrongTries, 0);

export function readInbox(letters: SignInCodeRow[], now: number): Inbox {
  // Either way, so that letters sent while the clock ran fast do not count until it catches up.
  const within = (ms: number, instant: number): boolean =>
    Math.abs(now - instant) <= ms;
  const today = letters.filter(letter => within(DAY_MS, letter.createdAt));
  const carrying = ({codeSerial}: SignInCodeRow): SignInCodeRow[] =>
    today.filter(letter => letter.codeSerial === codeSerial);
  const isBurnt = (letter: SignInCodeRow): boolean =>
    triesOn(carrying(letter)) >= TRIES_PER_SHORT_CODE;
  const triesSpent = triesOn(today) >= SHORT_TRIES_PER_DAY;
  const isGood = (letter: SignInCodeRow): boolean =>
    within(CODE_MS, letter.madeAt) &&
    !carrying(letter).some(({used}) => used) &&
    (letter.isLong === 1 || !(triesSpent || isBurnt(letter)));

  const newest = letters.find(letter => !letter.unsent);
  const live = newest && isGood(newest) ? newest : undefined;
  // Only what a live code or the mail server's refusal makes pointless is held back.
  const counted = live
    ? carrying(live)
    : today.filter(letter => letter.unsent && within(CODE_MS, letter.madeAt));
  const oldest = counted[LETTERS_PER_LIMIT - 1];
  return {
    live,
    needsLong:
      triesSpent ||
      today.some(letter => letter.wrongTries > 0 && isBurnt(letter)),
    fullUntil: oldest && oldest.madeAt + CODE_MS,
  };
}

export function liveCodeOf({live}: Inbox): ErrorBody['error']['liveCode'] {
  if (!live) return 'none';
  return live.isLong ? 'long' : 'short';
}
