import {toAmount, type Entry} from '@credit-book/core';
import type {EntryRow} from '../db/schema';
import {isoOf} from '../iso';

/** What every row on a ledger's page has in common. */
type Shared = Pick<EntryRow, 'accountId' | 'storeId' | 'deletedAt'>;

export function entryView(row: EntryRow): Entry {
  return entryViewWith(row, row);
}

export function entryViewWith(
  shared: Shared,
  row: Omit<EntryRow, keyof Shared | 'firstAmount' | 'available'>,
): Entry {
  return {
    id: row.id,
    accountId: shared.accountId,
    storeId: shared.storeId,
    type: row.type,
    amount: toAmount(row.amount),
    note: row.note,
    photoKey: row.photoKey,
    source: row.paymentId ? 'card' : 'manual',
    paymentId: row.paymentId,
    createdBy: row.createdBy,
    overLimit: row.overLimit === 1,
    isTest: row.isTest === 1,
    edited: row.edits > 0,
    deleted: shared.deletedAt !== null,
    day: row.day,
    occurredAt: isoOf(row.occurredAt),
    createdAt: isoOf(row.createdAt),
  };
}
