import type {Day, EntryType, Fils} from '@credit-book/core';
import type {Flag, Instant} from './columns';

export interface EntryRow {
  id: string;
  accountId: string;
  storeId: string;
  /** The account's revision when it arrived. It orders entries of one instant. */
  position: number;
  type: EntryType;
  amount: Fils;
  /** Before any edit: what a retry of this id must carry. */
  firstAmount: Fils;
  note: string;
  photoKey: string | null;
  /** Set on card entries only. */
  paymentId: string | null;
  createdBy: string | null;
  overLimit: Flag;
  isTest: Flag;
  edits: number;
  day: Day;
  occurredAt: Instant;
  createdAt: Instant;
  deletedAt: Instant | null;
}

/** An entry's values before its `edit`th edit. */
export interface EntryRevisionRow {
  entryId: string;
  edit: number;
  amount: Fils;
  note: string;
  photoKey: string | null;
  replacedAt: Instant;
}
