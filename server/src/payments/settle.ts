import {randomUUID} from 'node:crypto';
import {toAmount, type PaymentState} from '@credit-book/core';
import {lockLedger} from '../accounts/ledger';
import type {Book} from '../book';
import {query} from '../db/query';
import type {PaymentRow} from '../db/schema';
import {postEntry} from '../entries/post';
import {Refusal} from '../errors';
import {advance, outOfTime, type News} from './course';
import {callGateway, statusShape} from './gatewayCalls';
import {gatewayThatTook} from './gateways';
import {SANDBOX} from './sandbox/sandbox';

// The gateway is asked first, with no transaction open. Its answer is then recorded under locks.

const lockPayment = query((db, p: {id: string}) =>
  db.selectFrom('payments').selectAll().where('id', '=', p.id).forNoKeyUpdate(),
);

async function askGateway(
  book: Book,
  payment: PaymentRow,
): Promise<PaymentState | undefined> {
  const {providerChargeId, secretKey} = payment;
  if (!providerChargeId || !secretKey) return undefined;
  const gateway = gatewayThatTook(book, payment);
  // A provider may be set again and prove to have taken money. The sandbox took none.
  if (!gateway) return payment.gateway === SANDBOX ? 'failed' : undefined;

  const status = await callGateway(book, {...payment, secretKey}, async call =>
    statusShape.parse(await gateway.chargeStatus(providerChargeId, call)),
  );
  if (
    status?.state === 'captured' &&
    (status.amount !== payment.amount || status.currency !== payment.currency)
  ) {
    book.log.error(
      {paymentId: payment.id, providerChargeId, status},
      'A charge was captured for another amount than was asked, and is not credited',
    );
    return undefined;
  }
  return status?.state;
}

/** False if its gateway is there and did not take the order. */
async function tellGatewayToCancel(
  book: Book,
  payment: PaymentRow,
): Promise<boolean> {
  const {providerChargeId, secretKey} = payment;
  const gateway = gatewayThatTook(book, payment);
  if (!gateway || !providerChargeId || !secretKey) return true;
  const told = await callGateway(book, {...payment, secretKey}, async call => {
    await gateway.cancelCharge(providerChargeId, call);
    return true;
  });
  return told ?? false;
}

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
    await tx.updateAll('payments', ['state', 'askAt', 'secretKey'], [payment]);
    if (payment.state === before.state) return payment;

    if (payment.state === 'captured') {
      await postEntry(book, tx, {
        id: randomUUID(),
        accountId: payment.accountId,
        type: 'payment',
        amount: toAmount(payment.amount),
        createdBy: payment.payerId,
        card: {paymentId: payment.id, isTest: payment.mode === 'test'},
      });
    } else {
      book.events.accountChanged(tx, ledger);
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
  // Nobody will ask again, so the form must not stay open.
  const lastTime = outOfTime(payment, book.now());
  if (lastTime) await tellGatewayToCancel(book, payment);
  const answer = await askGateway(book, payment);
  if (lastTime && (answer ?? 'initiated') === 'initiated') {
    book.log.error(
      {paymentId: payment.id, providerChargeId: payment.providerChargeId},
      'A payment had no final answer in 7 days. Look it up at the provider',
    );
  }
  return record(book, payment, {answer});
}

/** Cancels it at the gateway and then asks, since the card may have been quicker. It stays open if the gateway is down. */
export async function abandonPayment(
  book: Book,
  payment: PaymentRow,
): Promise<PaymentRow> {
  if (payment.askAt === null) return payment;
  const abandoned = await tellGatewayToCancel(book, payment);
  const answer = await askGateway(book, payment);
  return record(book, payment, {answer, abandoned});
}
