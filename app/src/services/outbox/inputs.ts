import {
  DEFAULT_KIND,
  KINDS,
  type Day,
  type Entry,
  type EntryType,
  type RecordedKind,
} from '@credit-book/core';
import type {LocalPhoto} from '../device/pictures/types';
import type {CustomerItem, EntryPayload, Photo} from './format';

export interface EntryInput {
  id: string;
  accountId: string;
  type: EntryType;
  /** By default a purchase or a payment, as `type` says. */
  kind?: RecordedKind;
  method?: EntryPayload['method'];
  day?: Day | null;
  amount: string;
  note: string;
  photo: LocalPhoto | null;
  /** Without `photo`: one that the server already has. */
  photoKey?: string | null;
  occurredAt: string;
  overLimitConfirmed: boolean;
}

/** What is left out stays as it is. */
export type Amendment = Partial<
  Omit<EntryInput, 'id' | 'occurredAt' | 'photoKey'>
>;

export interface CorrectionInput {
  id: string;
  entry: Pick<
    Entry,
    'id' | 'accountId' | 'type' | 'kind' | 'method' | 'amount' | 'day'
  >;
  /** A deletion that arrives too late becomes a reversal. */
  how: 'delete' | 'reverse';
  note?: string;
  occurredAt: string;
  /** Without a `day`, it takes that of `entry`. */
  replacement?: EntryInput | null;
}

export type CustomerChange = Partial<
  Omit<CustomerItem['payload'], 'accountId' | 'occurredAt' | 'existingId'>
>;

export interface CustomerInput extends CustomerChange {
  id: string;
  name: string;
  creditLimit: string;
  dueDay: number;
  occurredAt: string;
  opening?: Pick<EntryInput, 'id' | 'type' | 'amount' | 'day'> | null;
}

/** A kind that does not fit the direction, or a method that does not fit the kind, gives way to the default. */
export function movementOf({
  type,
  kind: given,
  method,
  amount,
}: Pick<CorrectionInput['entry'], 'type' | 'amount'> &
  Partial<Pick<Entry, 'kind' | 'method'>>): Pick<
  EntryPayload,
  'type' | 'kind' | 'method' | 'amount'
> {
  const fits =
    given && given !== 'reversal' && (KINDS[given].type ?? type) === type;
  const kind = fits ? given : DEFAULT_KIND[type];
  const paidBy = method === 'bank' ? 'bank' : 'cash';
  return {type, kind, method: KINDS[kind].collects ? paidBy : null, amount};
}

export function payloadOf(
  entry: Omit<EntryInput, 'id' | 'photo'>,
  photo: Photo,
): EntryPayload {
  const {accountId, note, occurredAt, overLimitConfirmed, photoKey} = entry;
  return {
    accountId,
    ...movementOf(entry),
    day: entry.day ?? null,
    note,
    occurredAt,
    overLimitConfirmed,
    photo: photo ?? (photoKey ? {ref: null, key: photoKey} : null),
  };
}

/** Like a spread, but what is undefined stays as it was. */
export function changed<Values extends object>(
  values: Values,
  change: NoInfer<Partial<Values>>,
): Values {
  const given = Object.entries(change).filter(
    ([, value]) => value !== undefined,
  );
  return {...values, ...Object.fromEntries(given)};
}
