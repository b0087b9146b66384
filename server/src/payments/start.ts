import {randomUUID} from 'node:crypto';
import {
  checkCardAmount,
  toFils,
  type Fils,
  type PaymentRequest,
  type PaymentStart,
} from '@credit-book/core';
import {sql} from 'kysely';
import {permit, type Caller} from '../access';
import {lockLedger, readLedger, type Ledger} from '../accounts/ledger';
import type {Book} from '../book';
import {query} from '../db/query';
import type {PaymentRow} from '../db/schema';
import {invalidFields, Refusal} from '../errors';
import {KEY_OF_MODE} from '../stores/paymentKeys';
import {readSecrets, readStore} from '../stores/stores';
import {nextAsk} from './course';
import type {Charge, KeyMode, PaymentGateway} from './gateway';
import {callGateway, chargeShape} from './gatewayCalls';
import {gatewayFor} from './gateways';
import {abandonPayment} from './settle';

export const RETURN_PATH = '/payments/return';

type Draft = Omit<PaymentRow, 'providerChargeId' | 'askAt' | 'createdAt'> & {
  secretKey: string;
};

const openPaymentOf = query((db, p: {accountId: string}) =>
  db
    .selectFrom('payments')
    .selectAll()
    .where('accountId', '=', p.accountId)
    .where('state', '=', sql.lit('initiated' as const)),
);

function ledgerToPay(userId: string | null, found: Ledger | undefined): Ledger {
  const ledger = permit('customer', userId, found);
  if (ledger.closedAt !== null) throw new Refusal('payments_off');
  return ledger;
}

function requirePayable(amount: Fils, ledger: Ledger): void {
  const checked = checkCardAmount(amount, ledger.balance);
  if (!checked.ok) throw invalidFields({amount: checked.reason});
}

/** The store's mode and sealed key as they are now. The payment keeps both. */
async function cardTerms(
  book: Book,
  storeId: string,
): Promise<{mode: KeyMode; secretKey: string; gateway: PaymentGateway}> {
  const {payMode: mode} = await readStore(book.db, storeId);
  if (mode === 'none') throw new Refusal('payments_off');
  const secretKey = (await readSecrets(book.db, storeId))[KEY_OF_MODE[mode]];
  if (!secretKey) throw new Refusal('payments_off');
  const gateway = gatewayFor(book, mode);
  if (!gateway) throw new Refusal('live_unavailable');
  return {mode, secretKey, gateway};
}

async function cancelOpenPayment(book: Book, accountId: string): Promise<void> {
  const open = await book.db.first(openPaymentOf, {accountId});
  if (open && (await abandonPayment(book, open)).state === 'initiated') {
    throw new Refusal('gateway_unavailable');
  }
}

async function createCharge(
  book: Book,
  gateway: PaymentGateway,
  draft: Draft,
): Promise<Charge> {
  const {id: paymentId, amount, currency, mode} = draft;
  const returnUrl = book.publicUrl() + RETURN_PATH;
  const request = {paymentId, amount, currency, mode, returnUrl};
  const charge = await callGateway(book, draft, async call =>
    chargeShape.parse(await gateway.createCharge(request, call)),
  );
  if (!charge) throw new Refusal('gateway_unavailable');
  // A test key entered as live would clear debt with test cards. The other way round, money would be taken and not counted.
  if (charge.mode !== mode) {
    book.log.warn(
      {storeId: draft.storeId},
      `A store's ${mode} key is a ${charge.mode} key`,
    );
    throw new Refusal('payments_off');
  }
  return charge;
}

/** False if another payment of the account has opened in the meantime. */
function savePayment(
  book: Book,
  draft: Draft,
  charge: Charge,
): Promise<boolean> {
  return book.db.transaction(async tx => {
    const found = await lockLedger(book, tx, draft.accountId);
    const ledger = ledgerToPay(draft.payerId, found);
    requirePayable(draft.amount, ledger);
    if (await tx.first(openPaymentOf, draft)) return false;
    const now = book.now();
    await tx.insertAll('payments', [
      {
        ...draft,
        providerChargeId: charge.chargeId,
        askAt: nextAsk(now, now),
        createdAt: now,
      },
    ]);
    book.events.accountChanged(tx, ledger);
    return true;
  });
}

/**
 * The form's address leaves the server only after the payment is committed, so a
 * crash or a refusal on the way leaves at most a charge that nobody can pay.
 */
export async function startPayment(
  book: Book,
  {userId}: Caller,
  {accountId, amount}: PaymentRequest,
): Promise<PaymentStart> {
  const ledger = ledgerToPay(userId, await readLedger(book.db, accountId));
  const {gateway, mode, secretKey} = await cardTerms(book, ledger.storeId);
  const draft: Draft = {
    id: randomUUID(),
    accountId,
    storeId: ledger.storeId,
    payerId: userId,
    amount: toFils(amount),
    currency: ledger.currency,
    mode,
    gateway: gateway.name,
    secretKey,
    state: 'initiated',
  };
  requirePayable(draft.amount, ledger);

  await cancelOpenPayment(book, accountId);
  const charge = await createCharge(book, gateway, draft);
  while (!(await savePayment(book, draft, charge))) {
    await cancelOpenPayment(book, accountId);
  }
  return {paymentId: draft.id, formUrl: charge.formUrl};
}
