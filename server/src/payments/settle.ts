import {randomUUID} from 'node:crypto';
import {toAmount} from '@credit-book/core';
import {lockAccount} from '../accounts/storeAccount';
import type {Runtime} from '../runtime';
import {query} from '../db/query';
import type {PaymentRow} from '../db/schema';
import {postEntry} from '../entries/post';
import {Refusal} from '../errors';
import {isoOf} from '../iso';
import {askGateway, closeAndAsk} from './ask';
import {advance, formIsOver, paidAt, type News} from './course';

// The gateway is asked first, with no transaction open. Its answer is then recorded under locks.

const lockPayment = query((db, p: {id: string}) =>
  db.selectFrom('payments').selectAll().where('id', '=', p.id).forNoKeyUpdate(),
);

async function record(
  runtime: Runtime,
  seen: PaymentRow,
  news: News,
): Promise<PaymentRow> {
  // Most polls learn nothing, and write nothing.
  if (advance(seen, news, runtime.now()) === seen) return seen;

  return runtime.db.transaction(async tx => {
    const account = await lockAccount(runtime, tx, seen.accountId);
    const before = await tx.first(lockPayment, seen);
    if (!account || !before) throw new Refusal('not_found');
    const payment = advance(before, news, runtime.now());
    if (payment === before || account.closedAt !== null) return before;
    await tx.updateAll(
      'payments',
      ['state', 'stage', 'inView', 'askAt', 'secretKey', 'formUrl'],
      [payment],
    );

    if (payment.stage === 'paid') {
      await postEntry(runtime, tx, {
        id: randomUUID(),
        accountId: payment.accountId,
        type: 'payment',
        amount: toAmount(payment.amount),
        occurredAt: isoOf(paidAt(payment, news, runtime.now())),
        createdBy: payment.payerId,
        card: {paymentId: payment.id, isTest: payment.mode === 'test'},
      });
    } else {
      runtime.events.accountChanged(tx, account);
    }
    if (payment.stage === 'unconfirmed') {
      runtime.log.error(
        {paymentId: payment.id, providerChargeId: payment.providerChargeId},
        'A payment had no final answer in 7 days. Look it up at the provider',
      );
    }
    return payment;
  });
}

/** Brings a payment up to date with its gateway and the clock. Safe to run many times at once. */
export async function checkPayment(
  runtime: Runtime,
  payment: PaymentRow,
): Promise<PaymentRow> {
  if (payment.askAt === null) return payment;
  const news = await askGateway(runtime, payment);
  // At every ask, since an order to close can be lost, or come while the card is with the bank.
  const toClose =
    news.answer === 'initiated' && formIsOver(payment, runtime.now());
  return record(
    runtime,
    payment,
    toClose ? await closeAndAsk(runtime, payment) : news,
  );
}

/** Cancels it at the gateway. It stays open if the gateway does not take the order. */
export async function abandonPayment(
  runtime: Runtime,
  payment: PaymentRow,
): Promise<PaymentRow> {
  if (payment.askAt === null) return payment;
  return record(runtime, payment, await closeAndAsk(runtime, payment));
}
