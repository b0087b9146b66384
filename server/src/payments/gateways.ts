import type {Runtime} from '../runtime';
import {query} from '../db/query';
import type {PaymentRow} from '../db/schema';
import {StartupError} from '../errors';
import type {KeyMode, PaymentGateway} from './gateway';
import {SANDBOX, sandboxGateway, sandboxServes} from './sandbox/sandbox';

// Which gateway serves what, under this process's settings.

const anyRealPayment = query(db =>
  db
    .selectFrom('payments')
    .select('id')
    .where('mode', '=', 'live')
    .where('gateway', '<>', SANDBOX)
    .limit(1),
);

/** A book that has seen real money is no place for the sandbox to serve Live, even on loopback. */
export async function keepSandboxFromRealBook(runtime: Runtime): Promise<void> {
  if (
    sandboxServes(runtime.settings, 'live') &&
    (await runtime.db.first(anyRealPayment, undefined))
  ) {
    throw new StartupError(
      'PAYMENT_GATEWAY=sandbox clears real balances with no money, so it is refused for a book that has used a provider for live payments.',
    );
  }
}

function sandboxFor(
  runtime: Runtime,
  mode: KeyMode,
): PaymentGateway | undefined {
  return sandboxServes(runtime.settings, mode)
    ? sandboxGateway(runtime)
    : undefined;
}

export function gatewayFor(
  runtime: Runtime,
  mode: KeyMode,
): PaymentGateway | undefined {
  return runtime.provider ?? sandboxFor(runtime, mode);
}

/** No other gateway is ever asked about a payment, or given its key. */
export function gatewayThatTook(
  runtime: Runtime,
  {gateway, mode}: PaymentRow,
): PaymentGateway | undefined {
  if (gateway === SANDBOX) return sandboxFor(runtime, mode);
  return gateway === runtime.provider?.name ? runtime.provider : undefined;
}
