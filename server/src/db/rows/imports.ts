import type {Day, Fils, Import} from '@credit-book/core';
import type {Json} from '../json';
import type {Instant} from './columns';

export interface ImportRecordRow {
  id: string;
  storeId: string;
  /** Counts a store's imports from 1. */
  serial: number;
  /** Of its rows, to tell a repeat from another list under the same id. */
  digest: string;
  state: Import['state'];
  created: number;
  skipped: number;
  added: number;
  total: Fils;
  createdAt: Instant;
}

/** A row that has been checked. What is null takes the store's default. */
export interface NewCustomer {
  name: string;
  phone: string | null;
  balance: Fils;
  since: Day | null;
  creditLimit: Fils | null;
  dueDay: number | null;
  privateNote: string;
}

/** Customers who are accepted and not yet in the book. */
export interface ImportPartRow {
  importId: string;
  part: number;
  customers: Json<NewCustomer[]>;
}

export interface ImportedAccountRow {
  accountId: string;
  importId: string;
  openingId: string | null;
}
