import type {Book} from '../book';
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
export async function keepSandboxFromRealBook(book: Book): Promise<void> {
  if (
    sandboxServes(book.settings, 'live') &&
    (await book.db.first(anyRealPayment, undefined))
  ) {
    throw new StartupError(
      'PAYMENT_GATEWAY=sandbox clears real balances with no money, so it is refused for a book that has used a provider for live payments.',
    );
  }
}

function sandboxFor(book: Book, mode: KeyMode): PaymentGateway | undefined {
  return sandboxServes(book.settings, mode) ? sandboxGateway(book) : undefined;
}

export function gatewayFor(
  book: Book,
  mode: KeyMode,
): PaymentGateway | undefined {
  return book.provider ?? sandboxFor(book, mode);
}

/** No other gateway is ever asked about a payment, or given its key. */
export function gatewayThatTook(
  book: Book,
  {gateway, mode}: PaymentRow,
): PaymentGateway | undefined {
  if (gateway === SANDBOX) return sandboxFor(book, mode);
  return gateway === book.provider?.name ? book.provider : undefined;
}
