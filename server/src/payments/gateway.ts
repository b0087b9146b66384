import type {Currency, Fils, PaymentState} from '@credit-book/core';

export type KeyMode = 'test' | 'live';

/** Given with every call. */
export interface GatewayCall {
  /** The store's own key, as it was when the payment started, or its successor once that is refused. */
  secretKey: string;
  /** Aborts when the server stops waiting. */
  signal: AbortSignal;
}

export interface ChargeRequest {
  /** Ours, and never sent twice: fit for a reference or an idempotency key. */
  paymentId: string;
  /** Whole thousandths: 12.345 is 12345. */
  amount: Fils;
  currency: Currency;
  /** What the owner says that the key is for. */
  mode: KeyMode;
  /** Where the form may go when it ends. Nothing that is sent there is read. */
  returnUrl: string;
}

export interface Charge {
  chargeId: string;
  /** The hosted card form. */
  formUrl: string;
  /** What the provider says that the key is for. */
  mode: KeyMode;
}

export interface ChargeStatus {
  /** `initiated` for as long as money may still be taken. The others are final. */
  state: PaymentState;
  /** As the provider has them. */
  amount: Fils;
  currency: Currency;
  /** When the money was taken, in milliseconds since 1970, if the provider says. */
  capturedAt?: number;
  /** Of its request, as the provider has it. Without it, only the key that made the charge is trusted. */
  paymentId?: string;
}

/**
 * A card payment provider. A call that has no sure answer rejects; it never guesses a state.
 * If the provider refuses the key, the error's `code` is `key_refused`.
 */
export interface PaymentGateway {
  /** Stored with each payment, so it must never change. */
  name: string;
  /** Takes no money by itself. */
  createCharge(request: ChargeRequest, call: GatewayCall): Promise<Charge>;
  chargeStatus(chargeId: string, call: GatewayCall): Promise<ChargeStatus>;
  /** Closes the form. A charge that has ended stays as it is: this is never a refund. */
  cancelCharge(chargeId: string, call: GatewayCall): Promise<void>;
}

/** What the file named by PAYMENT_GATEWAY exports. */
export interface ProviderModule {
  createGateway(
    environment: Record<string, string | undefined>,
  ): PaymentGateway | Promise<PaymentGateway>;
}
