import {
  DEFAULT_KIND,
  kindOf,
  methodOf,
  signedAmount,
  toFils,
  type Amount,
  type Day,
  type EntryType,
  type Fils,
  type Kinded,
  type PaymentMethod,
  type RecordedKind,
} from '@credit-book/core';
import type {TFunction} from 'i18next';

/** What happened, apart from how much. */
export interface Movement {
  type: EntryType;
  kind: RecordedKind;
  method?: 'cash' | 'bank';
  /** Only if the shop chose one. */
  day?: Day;
}

/** A new entry as it stood in its form. */
export interface HalfMade {
  accountId: string;
  quick?: boolean;
  movement: Movement;
  typed: string;
  note: string;
}

/** Of anything but a reversal or a card payment, which no form changes. */
export function movementOf(
  entry: Kinded & {method?: PaymentMethod | null; day?: Day | null},
): Movement {
  return {
    type: entry.type,
    kind: kindOf(entry) as RecordedKind,
    method: (methodOf(entry) ?? undefined) as Movement['method'],
    day: entry.day ?? undefined,
  };
}

/** The usual movement of a direction, on the same day. */
export function turned(
  {day}: Pick<Movement, 'day'>,
  type: EntryType,
): Movement {
  return movementOf({type, kind: DEFAULT_KIND[type], day});
}

export const TONE = {charge: 'danger', payment: 'success'} as const;
export const FILL = {charge: 'brandDanger', payment: 'brandSuccess'} as const;

export function effectOf({
  type,
  amount,
}: {
  type: EntryType;
  amount: Amount;
}): Fils {
  return signedAmount({type, amount: toFils(amount)});
}

/** A balance in words: owes, in credit or settled. */
export function standingWords(
  balance: Fils,
  t: TFunction,
  money: (fils: Fils) => string,
): string {
  if (balance === 0) return t('owner.entry.settled');
  return t(`owner.entry.${balance > 0 ? 'owes' : 'inCredit'}`, {
    amount: money(balance),
  });
}
