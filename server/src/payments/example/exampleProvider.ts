import {
  CURRENCIES,
  toAmount,
  toFils,
  type PaymentState,
} from '@credit-book/core';
import * as z from 'zod';
import type {GatewayCall, PaymentGateway} from '../gateway';

// A provider module to copy. Its provider is made up: see mockProvider.ts.

const checkout = z.object({
  id: z.string(),
  url: z.string(),
  reference: z.string(),
  livemode: z.boolean(),
  status: z.enum(['open', 'authorising', 'paid', 'declined', 'void']),
  total: z.string(),
  currency: z.enum(CURRENCIES),
  paidAt: z.string().optional(),
});
type Checkout = z.infer<typeof checkout>;

const STATES: Record<Checkout['status'], PaymentState> = {
  open: 'initiated',
  authorising: 'initiated',
  paid: 'captured',
  declined: 'failed',
  void: 'cancelled',
};

export function createGateway({
  EXAMPLE_PROVIDER_URL: address,
}: Record<string, string | undefined>): PaymentGateway {
  if (!address) throw new Error('EXAMPLE_PROVIDER_URL must be set.');

  async function send(
    path: string,
    {secretKey, signal}: GatewayCall,
    body?: object,
  ): Promise<Checkout> {
    const reply = await fetch(`${address}/checkouts${path}`, {
      method: body ? 'POST' : 'GET',
      headers: {
        authorization: `Bearer ${secretKey}`,
        'content-type': 'application/json',
      },
      body: JSON.stringify(body),
      signal,
    });
    if (reply.status === 401) {
      throw Object.assign(new Error('The provider refused the key'), {
        code: 'key_refused',
      });
    }
    if (!reply.ok) throw new Error(`The provider answered ${reply.status}`);
    return checkout.parse(await reply.json());
  }

  return {
    name: 'example',
    async createCharge({paymentId, amount, currency, returnUrl}, call) {
      const {id, url, livemode} = await send('', call, {
        reference: paymentId,
        total: toAmount(amount),
        currency,
        returnUrl,
      });
      return {chargeId: id, formUrl: url, mode: livemode ? 'live' : 'test'};
    },
    async chargeStatus(chargeId, call) {
      const {status, total, currency, paidAt, reference} = await send(
        `/${chargeId}`,
        call,
      );
      return {
        state: STATES[status],
        amount: toFils(total),
        currency,
        capturedAt: paidAt ? Date.parse(paidAt) : undefined,
        paymentId: reference,
      };
    },
    async cancelCharge(chargeId, call) {
      await send(`/${chargeId}/void`, call, {});
    },
  };
}
