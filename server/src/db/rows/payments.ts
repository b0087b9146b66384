import type {
  Currency,
  Fils,
  PaymentStage,
  PaymentState,
} from '@credit-book/core';
import type {Flag, Instant} from './columns';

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
  /** Sealed. Null unless the form is open. */
  formUrl: string | null;
  state: PaymentState;
  stage: PaymentStage;
  /** Until it has ended and its payer has seen how. */
  inView: Flag;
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
