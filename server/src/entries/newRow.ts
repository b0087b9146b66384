import {dayAt} from '../accounts/standing';
import type {StoreAccount} from '../accounts/storeAccount';
import type {EntryRow, Instant} from '../db/schema';

export function timeOfSaving(
  {occurredAt}: {occurredAt?: string},
  now: Instant,
): Instant {
  return occurredAt ? Math.min(now, Date.parse(occurredAt)) : now;
}

/** A plain entry at the account's present revision. */
export function newRow(
  account: StoreAccount,
  given: Pick<
    EntryRow,
    'id' | 'type' | 'kind' | 'amount' | 'createdBy' | 'occurredAt' | 'createdAt'
  >,
): EntryRow {
  return {
    id: given.id,
    accountId: account.id,
    storeId: account.storeId,
    position: account.revision,
    type: given.type,
    kind: given.kind,
    method: null,
    amount: given.amount,
    balanceAfter: 0,
    firstAmount: given.amount,
    note: '',
    photoKey: null,
    paymentId: null,
    createdBy: given.createdBy,
    available: 0,
    overLimit: 0,
    isTest: 0,
    edits: 0,
    reversesId: null,
    reversedKind: null,
    reversedById: null,
    replacesId: null,
    replacedById: null,
    movedIn: 0,
    movedOut: 0,
    question: null,
    askedBy: null,
    openSince: null,
    day: dayAt(account, given.occurredAt),
    dayChosen: 0,
    occurredAt: given.occurredAt,
    createdAt: given.createdAt,
    deletedAt: null,
  };
}
