import * as z from 'zod';
import {ENTRY_TYPES} from '../standing/standing';
import {accountReply} from './accounts';
import {
  dayField,
  idField,
  mediaKeyField,
  noteField,
  entryAmount,
  versionField,
} from './fields';
import {pageQuery} from './paging';
import {amount, day, id, instant} from './replyFields';

export const entryRequest = z.object({
  id: idField,
  accountId: idField,
  type: z.enum(ENTRY_TYPES),
  amount: entryAmount,
  note: noteField.nullish(),
  photoKey: mediaKeyField.nullish(),
  occurredAt: z.iso.datetime({offset: true}).optional(),
  overLimitConfirmed: z.boolean().optional(),
});
export type EntryRequest = z.input<typeof entryRequest>;

export const entryChange = entryRequest
  .pick({amount: true, note: true, photoKey: true, overLimitConfirmed: true})
  .partial()
  .extend({
    /** The revision of the entry's account. */
    ifCurrent: versionField,
  });
export type EntryChange = z.input<typeof entryChange>;

export const historyFilter = z.object({
  type: z.enum(ENTRY_TYPES).optional(),
  from: dayField.optional(),
  to: dayField.optional(),
});
export type HistoryFilter = z.input<typeof historyFilter>;

export const historyQuery = pageQuery.extend(historyFilter.shape);

export const entryReply = z.object({
  id,
  accountId: id,
  storeId: id,
  type: z.enum(ENTRY_TYPES),
  amount,
  note: z.string(),
  photoKey: z.string().nullable(),
  source: z.enum(['manual', 'card']),
  paymentId: id.nullable(),
  /** Null once that user has deleted their data. */
  createdBy: id.nullable(),
  overLimit: z.boolean(),
  isTest: z.boolean(),
  edited: z.boolean(),
  /** True only in the answer to a delete, or to a retry of a deleted entry. */
  deleted: z.boolean(),
  /** The store's date at `occurredAt`. */
  day,
  occurredAt: instant,
  createdAt: instant,
});
export type Entry = z.infer<typeof entryReply>;

export const postingReply = z.object({
  entry: entryReply,
  account: accountReply,
});
export type Posting = z.infer<typeof postingReply>;

export const historyEntryReply = entryReply.extend({
  customerName: z.string(),
  customerDeleted: z.boolean(),
});
export type HistoryEntry = z.infer<typeof historyEntryReply>;

export const entryDetailReply = historyEntryReply.extend({
  /** Earlier values, newest first, each with the time that it was replaced. */
  revisions: z.array(z.object({amount, note: z.string(), replacedAt: instant})),
});
export type EntryDetail = z.infer<typeof entryDetailReply>;
