import {ENTRY_TYPES, type Account} from '@credit-book/core';
import * as z from 'zod';

// What is stored outlives upgrades, so it borrows no schema from the API. See docs/outbox.md.

const item = z.object({
  /** Also the entry's id on the server. */
  id: z.string(),
  kind: z.literal('entry'),
  payload: z.object({
    accountId: z.string(),
    type: z.enum(ENTRY_TYPES),
    amount: z.string(),
    note: z.string(),
    occurredAt: z.string(),
    overLimitConfirmed: z.boolean(),
    /** `ref` names the copy on this device, and `key` its upload. */
    photo: z.object({ref: z.string(), key: z.string().nullable()}).nullable(),
  }),
  /** `in_doubt` from just before a request leaves until the server answers it for certain. */
  state: z.enum(['queued', 'in_doubt', 'parked']),
  tries: z.int(),
  lastError: z.string().nullable(),
});

const figures = z.object({
  revision: z.int(),
  asOf: z.string(),
  balance: z.string(),
  available: z.string(),
  pastDue: z.string(),
  arrears: z.array(z.object({since: z.string(), amount: z.string()})),
  penalty: z.int(),
  score: z.int(),
  nextDueDate: z.string(),
});

const contents = z.object({
  format: z.literal(1),
  /** In the order of saving. */
  items: z.array(item),
  /** By account: figures that hold every entry sent from here, and none of `items`. */
  bases: z.record(z.string(), z.object({figures, notedAt: z.number()})),
});

export type OutboxItem = z.infer<typeof item>;
export type Figures = z.infer<typeof figures>;
export type Contents = z.infer<typeof contents>;

export const EMPTY: Contents = {format: 1, items: [], bases: {}};

/** Throws on anything else, such as a later version's outbox, so that it is never written over. */
export function readContents(stored: unknown): Contents {
  return stored === null ? EMPTY : contents.parse(stored);
}

/** Leaves out the name and phone, since the outbox stays on the device after sign-out. */
export function figuresOf(account: Account): Figures {
  return figures.parse(account);
}
