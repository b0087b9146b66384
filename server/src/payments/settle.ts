import {randomUUID} from 'node:crypto';
import {toAmount} from '@credit-book/core';
import {lockLedger} from '../accounts/ledger';
import type {Book} from '../book';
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
  book: Book,
  seen: PaymentRow,
  news: News,
): Promise<PaymentRow> {
  // Most polls learn nothing, and write nothing.
  if (advance(seen, news, book.now()) === seen) return seen;

  return book.db.transaction(async tx => {
    const ledger = await lockLedger(book, tx, seen.accountId);
    const before = await tx.first(lockPayment, seen);
    if (!ledger || !before) throw new Refusal('not_found');
    const payment = advance(before, news, book.now());
    if (payment === before || ledger.closedAt !== null) return before;
    await tx.updateAll(
      'payments',
      ['state', 'stage', 'inView', 'askAt', 'secretKey', 'formUrl'],
      [payment],
    );

    if (payment.stage === 'paid') {
      await postEntry(book, tx, {
        id: randomUUID(),
        accountId: payment.accountId,
        type: 'payment',
        amount: toAmount(payment.amount),
        occurredAt: isoOf(paidAt(payment, news, book.now())),
        createdBy: payment.payerId,
        card: {paymentId: payment.id, isTest: payment.mode === 'test'},
      });
    } else {
      book.events.accountChanged(tx, ledger);
    }
    if (payment.stage === 'unconfirmed') {
      book.log.error(
        {paymentId: payment.id, providerChargeId: payment.providerChargeId},
        'A payment had no final answer in 7 days. Look it up at the provider',
      );
    }
    return payment;
  });
}

/** Brings a payment up to date with its gateway and the clock. Safe to run many times at once. */
export async function checkPayment(
  book: Book,
  payment: PaymentRow,
): Promise<PaymentRow> {
  if (payment.askAt === null) return payment;
  const news = await askGateway(book, payment);
  // At every ask, since an order to close can be lost, or come while the card is with the bank.
  const toClose =
    news.answer === 'initiated' && formIsOver(payment, book.now());
  return record(
    book,
    payment,
    toClose ? await closeAndAsk(book, payment) : news,
  );
}

/** Cancels it at the gateway. It stays open if the gateway does not take the order. */
export async function abandonPayment(
  book: Book,
  payment: PaymentRow,
): Promise<PaymentRow> {
  if (payment.askAt === null) return payment;
  return record(book, payment, await closeAndAsk(book, payment));
}
