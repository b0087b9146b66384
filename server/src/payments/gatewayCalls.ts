import {CURRENCIES, PAYMENT_STATES} from '@credit-book/core';
import * as z from 'zod';
import type {Runtime} from '../runtime';
import {isLoopback} from '../settings';
import type {Charge, ChargeStatus, GatewayCall} from './gateway';

// A provider module is someone else's code: it may hang, throw anything or answer nonsense.

function isSecure(address: string): boolean {
  if (!URL.canParse(address)) return false;
  const {protocol, hostname} = new URL(address);
  return (
    protocol === 'https:' || (protocol === 'http:' && isLoopback(hostname))
  );
}

export const chargeShape: z.ZodType<Charge> = z.object({
  chargeId: z.string().min(1).max(500),
  formUrl: z.string().refine(isSecure, 'Must start with https://'),
  mode: z.enum(['test', 'live']),
});

export const statusShape: z.ZodType<ChargeStatus> = z.object({
  state: z.enum(PAYMENT_STATES),
  amount: z.int(),
  currency: z.enum(CURRENCIES),
  // A time that cannot be read must not keep money from being credited.
  capturedAt: z.int().optional().catch(undefined),
});

const keyRefusal = z.object({code: z.literal('key_refused')});

export type Called<Answer> =
  {ok: true; answer: Answer} | {ok: false; keyRefused: boolean};

/** Logs why, if no answer comes in time. Never call it in a transaction. */
export async function callGateway<Answer>(
  runtime: Runtime,
  payment: {id: string; storeId: string; secretKey: string},
  ask: (call: GatewayCall) => Promise<Answer>,
): Promise<Called<Answer>> {
  const secretKey = runtime.vault.unseal(payment.secretKey, payment.storeId);
  const patience = new AbortController();
  let timer: NodeJS.Timeout | undefined;
  const tooSlow = new Promise<never>((_, reject) => {
    timer = setTimeout(() => {
      reject(new Error('No answer in time'));
      patience.abort();
    }, runtime.settings.gatewayTimeoutMs);
  });
  try {
    const answer = await Promise.race([
      ask({secretKey, signal: patience.signal}),
      tooSlow,
    ]);
    return {ok: true, answer};
  } catch (error) {
    // An HTTP client's error can hold the whole request, so only its words are logged.
    const reason = String(error).replaceAll(secretKey, '[key]');
    runtime.log.warn({paymentId: payment.id, reason}, 'A gateway call failed');
    return {ok: false, keyRefused: keyRefusal.safeParse(error).success};
  } finally {
    clearTimeout(timer);
  }
}
