import type {
  AccountStatus,
  Category,
  Currency,
  Day,
  EntryType,
  Fils,
  Locale,
  PayMode,
  PaymentState,
} from '@credit-book/core';

// Rows read the same from both databases: only text, numbers, bytes and null.

/** Milliseconds since 1970. */
export type Instant = number;
export type Flag = 0 | 1;
type Json = string;

export interface UserRow {
  id: string;
  email: string;
  displayName: string;
  phone: string | null;
  roles: Json;
  locale: Locale;
  qrToken: string;
  createdAt: Instant;
}

/** Addresses are kept as keyed hashes: the limits only compare them. */
export interface SignInCodeRow {
  emailHash: string;
  /** Counts up for each address. Only the highest is good. */
  serial: number;
  ipHash: string;
  codeHash: string;
  wrongTries: number;
  used: Flag;
  createdAt: Instant;
}

export interface SessionRow {
  id: string;
  userId: string;
  refreshHash: string;
  /** Still good, in case the reply that replaced it was lost. */
  formerRefreshHash: string | null;
  refreshedAt: Instant;
}

export interface MediaRow {
  key: string;
  uploaderId: string;
  /** When to look whether anything refers to it. Null once something does. */
  sweepAt: Instant | null;
  thumb: Buffer;
  full: Buffer;
}

export interface StoreRow {
  id: string;
  /** Null once closed. */
  ownerId: string | null;
  name: string;
  altName: string | null;
  category: Category;
  phone: string;
  addressText: string;
  area: Json | null;
  hours: string;
  logoKey: string | null;
  lat: number;
  lng: number;
  currency: Currency;
  timeZone: string;
  formerZones: Json;
  defaultCreditLimit: Fils;
  defaultDueDay: number;
  listed: Flag;
  payMode: PayMode;
  /** The last store day that the daily job finished. */
  rolledTo: Day;
  version: number;
  updatedAt: Instant;
  /** When its owner deleted their data. Its ledgers stay at that day. */
  closedAt: Instant | null;
}

/** Keys are sealed by the vault, for this store's id. */
export interface StoreSecretRow {
  storeId: string;
  testSecretKey: string | null;
  liveSecretKey: string | null;
}

export interface AccountRow {
  id: string;
  storeId: string;
  customerUserId: string | null;
  customerDeleted: Flag;
  name: string;
  phone: string | null;
  /** The user whose profile gave the name, for as long as it is unchanged. */
  nameFromUserId: string | null;
  phoneFromUserId: string | null;
  creditLimit: Fils;
  dueDay: number;
  dueTerms: Json;
  status: AccountStatus;
  archivedAt: Instant | null;
  asOf: Day;
  balance: Fils;
  arrears: Json;
  penalty: number;
  tally: Json;
  news: Json;
  revision: number;
  createdAt: Instant;
}

export interface PaymentRow {
  id: string;
  accountId: string;
  storeId: string;
  payerId: string | null;
  amount: Fils;
  currency: Currency;
  mode: 'test' | 'live';
  /** Which gateway took it, in case the setting changes. */
  gateway: string;
  /** The store's key at the start, sealed. Null once the answer is final. */
  secretKey: string | null;
  providerChargeId: string | null;
  state: PaymentState;
  /** When to ask the gateway next. Null once its answer is final. */
  askAt: Instant | null;
  createdAt: Instant;
}

/** The sandbox gateway's own records, here so that any process can answer. */
export interface SandboxChargeRow {
  id: string;
  amount: Fils;
  currency: Currency;
  state: PaymentState;
  createdAt: Instant;
}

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

/** Each table comes after those that it refers to. */
export interface Tables {
  meta: {name: 'format' | 'secretCheck'; value: string};
  users: UserRow;
  signInCodes: SignInCodeRow;
  sessions: SessionRow;
  media: MediaRow;
  stores: StoreRow;
  storeSecrets: StoreSecretRow;
  accounts: AccountRow;
  payments: PaymentRow;
  sandboxCharges: SandboxChargeRow;
  entries: EntryRow;
  entryRevisions: EntryRevisionRow;
}

export const flag = (value: boolean): Flag => (value ? 1 : 0);
