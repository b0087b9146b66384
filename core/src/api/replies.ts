import * as z from 'zod';
import {CURRENCIES} from '../money/currencies';
import {ENTRY_TYPES} from '../standing/standing';
import {
  ACCOUNT_STATUSES,
  CATEGORIES,
  LOCALES,
  NEWS_KINDS,
  PAY_MODES,
  PAYMENT_STATES,
  ROLES,
} from './vocabulary';

const id = z.guid();
const instant = z.iso.datetime();
const day = z.iso.date();
const amount = z.string().regex(/^-?\d+\.\d{3}$/);
const currency = z.enum(CURRENCIES);

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item>(item: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({items: z.array(item), nextCursor: z.string().nullable()});
}

export const userReply = z.object({
  id,
  email: z.string(),
  /** Empty until the user gives one. */
  displayName: z.string(),
  phone: z.string().nullable(),
  roles: z.array(z.enum(ROLES)),
  locale: z.enum(LOCALES),
  qrToken: z.string(),
  createdAt: instant,
});
export type User = z.infer<typeof userReply>;

export const tokensReply = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
});
export type Tokens = z.infer<typeof tokensReply>;

export const signInReply = tokensReply.extend({user: userReply});
export type SignInReply = z.infer<typeof signInReply>;

export const publicStoreReply = z.object({
  id,
  name: z.string(),
  altName: z.string().nullable(),
  category: z.enum(CATEGORIES),
  phone: z.string(),
  addressText: z.string(),
  area: z.object({ar: z.string(), en: z.string()}).nullable(),
  hours: z.string(),
  logoKey: z.string().nullable(),
  lat: z.number(),
  lng: z.number(),
  currency,
  timeZone: z.string(),
});
export type PublicStore = z.infer<typeof publicStoreReply>;

export const storeReply = publicStoreReply.extend({
  ownerId: id,
  defaultCreditLimit: amount,
  defaultDueDay: z.int(),
  listed: z.boolean(),
  currencyLocked: z.boolean(),
  payMode: z.enum(PAY_MODES),
  hasTestKeys: z.boolean(),
  hasLiveKeys: z.boolean(),
  /** Whether this server has a gateway for live payments. */
  liveAvailable: z.boolean(),
  version: z.int(),
  updatedAt: instant,
});
export type Store = z.infer<typeof storeReply>;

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
  status: z.enum(ACCOUNT_STATUSES),
  /** Rises with every entry, edit and change of settings, so the newer of two copies is known. */
  revision: z.int(),
  createdAt: instant,
});
export type Account = z.infer<typeof accountReply>;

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

export const paymentReply = z.object({
  id,
  accountId: id,
  amount,
  currency,
  mode: z.enum(['test', 'live']),
  state: z.enum(PAYMENT_STATES),
  createdAt: instant,
});
export type CardPayment = z.infer<typeof paymentReply>;

export const paymentStartReply = z.object({paymentId: id, formUrl: z.string()});
export type PaymentStart = z.infer<typeof paymentStartReply>;

/** One row of a customer's list. */
export const shopAccountReply = accountReply.extend({
  /** A closed store has its currency and zone; the rest is blank. */
  store: publicStoreReply.extend({
    payMode: z.enum(PAY_MODES),
    closed: z.boolean(),
  }),
  /** The newest entry that counts in the balance. */
  lastEntry: entryReply.nullable(),
  news: z.array(z.enum(NEWS_KINDS)),
  openPayment: z.object({id, amount}).nullable(),
});
export type ShopAccount = z.infer<typeof shopAccountReply>;

export const mediaReply = z.object({key: z.string()});

/** The data of one server-sent event. Without `accountId`, the store's profile changed. */
export interface BookEvent {
  storeId: string;
  accountId?: string;
}
