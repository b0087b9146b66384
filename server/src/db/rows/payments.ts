import type {Currency, Fils, PaymentState} from '@credit-book/core';
import type {Instant} from './columns';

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
