import {toAmount, type Entry} from '@credit-book/core';
import type {EntryRow} from '../db/schema';
import {isoOf} from '../iso';

export function entryView(row: Omit<EntryRow, 'firstAmount'>): Entry {
  return {
    id: row.id,
    accountId: row.accountId,
    storeId: row.storeId,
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
    deleted: row.deletedAt !== null,
    day: row.day,
    occurredAt: isoOf(row.occurredAt),
    createdAt: isoOf(row.createdAt),
  };
}
