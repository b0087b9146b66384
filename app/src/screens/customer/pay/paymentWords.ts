import {
  mayGoThrough,
  type Currency,
  type PaymentStage,
  type ShopAccount,
  type ShopPayment,
} from '@credit-book/core';
import type {TFunction} from 'i18next';
import type {IconName} from '@/components/Icon';
import type {Format} from '@/i18n/format';
import type {Tone} from '@/theme/palette';

export const STAGE_LOOKS = {
  open: {icon: 'hourglass-top', tone: 'accent'},
  pending: {icon: 'hourglass-top', tone: 'warning'},
  paid: {icon: 'check-circle', tone: 'success'},
  declined: {icon: 'credit-card-off', tone: 'danger'},
  timed_out: {icon: 'timer-off', tone: 'warning'},
  cancelled: {icon: 'block', tone: 'neutral'},
  unconfirmed: {icon: 'help-outline', tone: 'warning'},
} as const satisfies Record<PaymentStage, {icon: IconName; tone: Tone}>;

export function paymentLine(
  {stage, mode, amount}: ShopPayment,
  currency: Currency,
  t: TFunction,
  format: Format,
): string {
  return t(`pay.line.${stage}`, {
    payment: t(`pay.kind.${mode}`, {amount: format.money(amount, currency)}),
  });
}

/** One line for a shop's row. Money that may still be taken comes first. */
export function paymentFact(
  shop: ShopAccount,
  t: TFunction,
  format: Format,
): {icon: IconName; tone: Tone; text: string} | null {
  const {payments} = shop;
  const payment = payments.find(mayGoThrough) ?? payments[0];
  if (!payment) return null;
  return {
    ...STAGE_LOOKS[payment.stage],
    text: paymentLine(payment, shop.currency, t, format),
  };
}
