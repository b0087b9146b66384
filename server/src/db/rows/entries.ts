import type {Day, EntryType, Fils} from '@credit-book/core';
import type {Flag, Instant, Json} from './columns';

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
  /** The credit that the account had left when it arrived. Edits are judged by it too. */
  available: Fils;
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

/** A jump of the server's clock that re-dated a ledger, with what it takes to undo that. */
export interface ClockJumpRow {
  accountId: string;
  /** The account's revision after the jump. Later entries have higher positions. -1 if nothing was re-dated. */
  position: number;
  fromDay: Day;
  toDay: Day;
  formerTimes: Json;
}
