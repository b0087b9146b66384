import type {Locale} from '@credit-book/core';
import type {Flag, Instant, Json} from './columns';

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
