import {DAY_MS, type PaymentStage, type PaymentState} from '@credit-book/core';
import type {Instant, PaymentRow} from '../db/schema';

// A payment's course in time, with no I/O.

const OPEN_MS = 30 * 60_000;
export const ASK_FOR_MS = 7 * DAY_MS;
const ASK_EVERY = {leastMs: 5000, mostMs: 3_600_000, shareOfAge: 1 / 60};
/** Only a clock that was fast leaves the next ask further ahead than this. */
export const FURTHEST_ASK_MS = 2 * ASK_EVERY.mostMs;

export interface News {
  /** The gateway's answer, if it gave one. */
  answer?: PaymentState;
  capturedAt?: Instant;
  /** The gateway has just taken the order to close the form. */
  closed?: boolean;
}

/** Whether nobody should be able to use its form any more. One started under a fast clock is closed too. */
export function formIsOver(payment: PaymentRow, now: Instant): boolean {
  return (
    payment.state !== 'initiated' ||
    Math.abs(now - payment.createdAt) >= OPEN_MS
  );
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

/** The date of its entry. A payer is not made late by the time that the server took to learn of it. */
export function paidAt(
  {createdAt}: PaymentRow,
  news: News,
  now: Instant,
): Instant {
  return Math.min(
    now,
    Math.max(createdAt, news.capturedAt ?? createdAt + OPEN_MS),
  );
}

function stateAfter(
  payment: PaymentRow,
  {answer = 'initiated', closed}: News,
  now: Instant,
): PaymentState {
  // Money that was taken outranks whatever the payment has been called.
  if (answer === 'captured') return answer;
  if (payment.state !== 'initiated') return payment.state;
  if (formIsOver(payment, now)) return 'failed';
  return answer === 'initiated' && closed ? 'cancelled' : answer;
}

function stageAfter(
  payment: PaymentRow,
  state: PaymentState,
  {answer, closed}: News,
  now: Instant,
): PaymentStage {
  if (answer === 'captured') return 'paid';
  if (answer === 'failed') return 'declined';
  if (answer === 'cancelled')
    return state === 'failed' ? 'timed_out' : 'cancelled';
  if (state === 'initiated') return 'open';
  // Silence ends nothing, however long it lasts.
  const givenUp = answer && closed && now - payment.createdAt >= ASK_FOR_MS;
  return givenUp ? 'unconfirmed' : 'pending';
}

/** The same object if nothing changes. Once there is nothing left to ask, the key is forgotten. */
export function advance(
  payment: PaymentRow,
  news: News,
  now: Instant,
): PaymentRow {
  const ended = payment.askAt === null;
  if (ended && news.answer !== 'captured') return payment;
  const state = stateAfter(payment, news, now);
  const stage = stageAfter(payment, state, news, now);
  if (stage === payment.stage) return payment;
  const next: PaymentRow = {...payment, state, stage, formUrl: null, inView: 1};
  return stage === 'pending' ? next : {...next, askAt: null, secretKey: null};
}
