import {toAmount, type CardPayment} from '@credit-book/core';
import type {Runtime} from '../runtime';
import type {PaymentRow} from '../db/schema';
import {isoOf} from '../iso';
import {SANDBOX} from './sandbox/sandbox';

export function paymentView(
  runtime: Runtime,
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
        ? runtime.vault.unseal(formUrl, payment.storeId)
        : null,
    sandbox: payment.gateway === SANDBOX,
    createdAt: isoOf(payment.createdAt),
  };
}
