import {toAmount, type CardPayment} from '@credit-book/core';
import type {Book} from '../book';
import type {PaymentRow} from '../db/schema';
import {isoOf} from '../iso';
import {SANDBOX} from './sandbox/sandbox';

export function paymentView(
  book: Book,
  payment: PaymentRow,
  readerId: string,
): CardPayment {
  const {id, accountId, currency, mode, state, stage, formUrl} = payment;
  return {
    id,
    accountId,
    amount: toAmount(payment.amount),
    currency,
    mode,
    state,
    stage,
    formUrl:
      formUrl && payment.payerId === readerId
        ? book.vault.unseal(formUrl, payment.storeId)
        : null,
    sandbox: payment.gateway === SANDBOX,
    createdAt: isoOf(payment.createdAt),
  };
}
