import * as z from 'zod';
import {idField, entryAmount} from './fields';
import {amount, currency, id, instant} from './replyFields';
import {PAYMENT_STATES} from './vocabulary';

export const paymentRequest = z.object({
  accountId: idField,
  amount: entryAmount,
});
export type PaymentRequest = z.input<typeof paymentRequest>;

export const paymentReply = z.object({
  id,
  accountId: id,
  amount,
  currency,
  mode: z.enum(['test', 'live']),
  state: z.enum(PAYMENT_STATES),
  createdAt: instant,
});
export type CardPayment = z.infer<typeof paymentReply>;

export const paymentStartReply = z.object({paymentId: id, formUrl: z.string()});
export type PaymentStart = z.infer<typeof paymentStartReply>;

/** Why a store's key last gave no card form. With `no_form` the provider did not say. */
export const KEY_FAULTS = ['refused', 'wrong_mode', 'no_form'] as const;
export type KeyFault = (typeof KEY_FAULTS)[number];
