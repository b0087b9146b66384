import * as z from 'zod';
import {
  amountField,
  dueDayField,
  idField,
  nameField,
  localPhone,
  versionField,
} from './fields';
import {pageQuery} from './paging';
import {amount, currency, day, id, instant} from './replyFields';
import {ACCOUNT_STATUSES} from './vocabulary';

export const accountRequest = z.object({
  id: idField.optional(),
  name: nameField,
  phone: localPhone.nullish(),
  creditLimit: amountField,
  dueDay: dueDayField,
});
export type AccountRequest = z.input<typeof accountRequest>;

export const accountChange = accountRequest
  .omit({id: true})
  .extend({status: z.enum(ACCOUNT_STATUSES), ifCurrent: versionField})
  .partial();
export type AccountChange = z.input<typeof accountChange>;

/**
 * After `confirm_link`, send again with that `accountId` and `confirm: true` for
 * "yes, it is them", or with `confirm: false` and no account for "someone else".
 */
export const linkRequest = z.object({
  /** Whatever was scanned. */
  qrToken: z.string().min(1, 'required'),
  accountId: idField.optional(),
  confirm: z.boolean().optional(),
});
export type LinkRequest = z.input<typeof linkRequest>;

export const accountsQuery = pageQuery.extend({
  status: z.enum(ACCOUNT_STATUSES).default('active'),
});

export const accountReply = z.object({
  id,
  storeId: id,
  customerUserId: id.nullable(),
  customerDeleted: z.boolean(),
  name: z.string(),
  phone: z.string().nullable(),
  currency,
  creditLimit: amount,
  dueDay: z.int(),
  /** The store's date that the figures hold for. */
  asOf: day,
  balance: amount,
  available: amount,
  pastDue: amount,
  /** `pastDue` by the date that each part fell due, oldest first. */
  arrears: z.array(z.object({since: day, amount})),
  penalty: z.int(),
  score: z.int(),
  nextDueDate: day,
  /** The sum of the write-offs that are neither deleted nor reversed. */
  writtenOff: amount,
  openQuestions: z.int(),
  status: z.enum(ACCOUNT_STATUSES),
  /** Rises with every entry, edit and change of settings, so the newer of two copies is known. */
  revision: z.int(),
  createdAt: instant,
});
export type Account = z.infer<typeof accountReply>;
