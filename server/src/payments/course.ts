import {DAY_MS, type PaymentState} from '@credit-book/core';
import type {Instant, PaymentRow} from '../db/schema';

// A payment's course in time, with no I/O.

const OPEN_MS = 30 * 60_000;
const ASK_FOR_MS = 7 * DAY_MS;
const ASK_EVERY = {leastMs: 5000, mostMs: 3_600_000, shareOfAge: 1 / 60};

export interface News {
  /** The gateway's answer, if it gave one. */
  answer: PaymentState | undefined;
  /** The payer has left it, and the gateway has been told. */
  abandoned?: boolean;
}

export function outOfTime(payment: PaymentRow, now: Instant): boolean {
  return now - payment.createdAt >= ASK_FOR_MS;
}

/** Less often as it ages, and on the dot at each of its two deadlines. */
export function nextAsk(createdAt: Instant, now: Instant): Instant {
  const {leastMs, mostMs, shareOfAge} = ASK_EVERY;
  const wait = Math.round((now - createdAt) * shareOfAge);
  return Math.min(
    now + Math.min(mostMs, Math.max(leastMs, wait)),
    ...[createdAt + OPEN_MS, createdAt + ASK_FOR_MS].filter(at => at > now),
  );
}

function stateAfter(
  payment: PaymentRow,
  {answer = 'initiated', abandoned}: News,
  now: Instant,
): PaymentState {
  // Money that was taken outranks whatever the payment has been called.
  if (answer === 'captured') return answer;
  if (payment.state !== 'initiated') return payment.state;
  if (answer !== 'initiated') return answer;
  if (now - payment.createdAt >= OPEN_MS) return 'failed';
  return abandoned ? 'cancelled' : 'initiated';
}

/** The same object if nothing changes. Once there is nothing left to ask, the key is forgotten. */
export function advance(
  payment: PaymentRow,
  news: News,
  now: Instant,
): PaymentRow {
  const state = stateAfter(payment, news, now);
  const final =
    (news.answer ?? 'initiated') !== 'initiated' || outOfTime(payment, now);
  const closing = final && payment.askAt !== null;
  if (closing) return {...payment, state, askAt: null, secretKey: null};
  return state === payment.state ? payment : {...payment, state};
}
