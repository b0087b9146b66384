import {randomUUID} from 'node:crypto';
import {
  checkCardAmount,
  toAmount,
  toFils,
  type Debt,
  type Fils,
  type PaymentRequest,
  type PaymentStart,
} from '@credit-book/core';
import {permit, type Caller} from '../access';
import {lockLedger, readLedger, type Ledger} from '../accounts/ledger';
import type {Book} from '../book';
import type {PaymentRow} from '../db/schema';
import {invalidFields, Refusal} from '../errors';
import {KEY_OF_MODE, noteKeyFault} from '../stores/paymentKeys';
import {readSecrets, readStore} from '../stores/stores';
import {nextAsk} from './course';
import type {Charge, KeyMode, PaymentGateway} from './gateway';
import {callGateway, chargeShape} from './gatewayCalls';
import {gatewayFor} from './gateways';
import {dropFailedEndings, unsettledOf} from './inView';
import {abandonPayment} from './settle';
import {paymentView} from './view';

export const RETURN_PATH = '/payments/return';

type Draft = Omit<
  PaymentRow,
  'providerChargeId' | 'formUrl' | 'askAt' | 'createdAt'
> & {
  secretKey: string;
};

const isOpen = ({stage}: PaymentRow): boolean => stage === 'open';

function ledgerToPay(userId: string | null, found: Ledger | undefined): Ledger {
  const ledger = permit('customer', userId, found);
  if (ledger.closedAt !== null) throw new Refusal('payments_off');
  return ledger;
}

function requirePayable(
  amount: Fils,
  ledger: Ledger,
  unsettled: PaymentRow[],
): void {
  const debt: Debt = {
    balance: toAmount(ledger.balance),
    payments: unsettled.map(row => ({...row, amount: toAmount(row.amount)})),
  };
  const checked = checkCardAmount(amount, debt);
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

async function cancelUnsettled(book: Book, accountId: string): Promise<void> {
  const unsettled = await unsettledOf(book.db, accountId);
  const left = await Promise.all(
    unsettled.map(row => abandonPayment(book, row)),
  );
  if (left.some(isOpen)) throw new Refusal('gateway_unavailable');
}

async function createCharge(
  book: Book,
  gateway: PaymentGateway,
  draft: Draft,
): Promise<Charge> {
  const {id: paymentId, amount, currency, mode} = draft;
  const returnUrl = book.publicUrl() + RETURN_PATH;
  const request = {paymentId, amount, currency, mode, returnUrl};
  const called = await callGateway(book, draft, async call =>
    chargeShape.parse(await gateway.createCharge(request, call)),
  );
  if (!called.ok) {
    await noteKeyFault(book, draft, called.keyRefused ? 'refused' : 'no_form');
    throw new Refusal(
      called.keyRefused ? 'payments_off' : 'gateway_unavailable',
    );
  }
  // A test key entered as live would clear debt with test cards. The other way round, money would be taken and not counted.
  if (called.answer.mode !== mode) {
    await noteKeyFault(book, draft, 'wrong_mode');
    throw new Refusal('payments_off');
  }
  await noteKeyFault(book, draft, null);
  return called.answer;
}

/** Undefined if another payment of the account has opened in the meantime. */
function savePayment(
  book: Book,
  draft: Draft,
  charge: Charge,
): Promise<PaymentRow | undefined> {
  return book.db.transaction(async tx => {
    const found = await lockLedger(book, tx, draft.accountId);
    const ledger = ledgerToPay(draft.payerId, found);
    const unsettled = await unsettledOf(tx, draft.accountId);
    if (unsettled.some(isOpen)) return undefined;
    requirePayable(draft.amount, ledger, unsettled);
    const now = book.now();
    const payment: PaymentRow = {
      ...draft,
      providerChargeId: charge.chargeId,
      formUrl: book.vault.seal(charge.formUrl, draft.storeId),
      askAt: nextAsk(now, now),
      createdAt: now,
    };
    await dropFailedEndings(tx, draft.accountId);
    await tx.insertAll('payments', [payment]);
    book.events.accountChanged(tx, ledger);
    return payment;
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
    stage: 'open',
    inView: 1,
  };
  // An amount that is wrong whatever becomes of the open payment leaves that alone.
  requirePayable(draft.amount, ledger, []);

  await cancelUnsettled(book, accountId);
  requirePayable(
    draft.amount,
    ledgerToPay(userId, await readLedger(book.db, accountId)),
    (await unsettledOf(book.db, accountId)).filter(row => !isOpen(row)),
  );
  const charge = await createCharge(book, gateway, draft);
  for (;;) {
    const payment = await savePayment(book, draft, charge);
    if (payment) {
      return {
        ...paymentView(book, payment, userId),
        paymentId: payment.id,
        formUrl: charge.formUrl,
      };
    }
    await cancelUnsettled(book, accountId);
  }
}
