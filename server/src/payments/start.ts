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
import {permit, type Caller} from '../access/permit';
import {
  lockAccount,
  readStoreAccount,
  type StoreAccount,
} from '../accounts/storeAccount';
import type {Runtime} from '../runtime';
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

type NewPayment = Omit<
  PaymentRow,
  'providerChargeId' | 'formUrl' | 'askAt' | 'createdAt'
> & {
  secretKey: string;
};

const isOpen = ({stage}: PaymentRow): boolean => stage === 'open';

function accountToPay(
  caller: Caller,
  found: StoreAccount | undefined,
): StoreAccount {
  const account = permit(caller, found);
  if (account.closedAt !== null) throw new Refusal('payments_off');
  return account;
}

function requirePayable(
  amount: Fils,
  account: StoreAccount,
  unsettled: PaymentRow[],
): void {
  const debt: Debt = {
    balance: toAmount(account.balance),
    payments: unsettled.map(row => ({...row, amount: toAmount(row.amount)})),
  };
  const checked = checkCardAmount(amount, debt);
  if (!checked.ok) throw invalidFields({amount: checked.reason});
}

/** The store's mode and sealed key as they are now. The payment keeps both. */
async function cardTerms(
  runtime: Runtime,
  storeId: string,
): Promise<{mode: KeyMode; secretKey: string; gateway: PaymentGateway}> {
  const {payMode: mode} = await readStore(runtime.db, storeId);
  if (mode === 'none') throw new Refusal('payments_off');
  const secretKey = (await readSecrets(runtime.db, storeId))[KEY_OF_MODE[mode]];
  if (!secretKey) throw new Refusal('payments_off');
  const gateway = gatewayFor(runtime, mode);
  if (!gateway) throw new Refusal('live_unavailable');
  return {mode, secretKey, gateway};
}

async function cancelUnsettled(
  runtime: Runtime,
  accountId: string,
): Promise<void> {
  const unsettled = await unsettledOf(runtime.db, accountId);
  const left = await Promise.all(
    unsettled.map(row => abandonPayment(runtime, row)),
  );
  if (left.some(isOpen)) throw new Refusal('gateway_unavailable');
}

async function createCharge(
  runtime: Runtime,
  gateway: PaymentGateway,
  incoming: NewPayment,
): Promise<Charge> {
  const {id: paymentId, amount, currency, mode} = incoming;
  const returnUrl = runtime.publicUrl() + RETURN_PATH;
  const request = {paymentId, amount, currency, mode, returnUrl};
  const called = await callGateway(runtime, incoming, async call =>
    chargeShape.parse(await gateway.createCharge(request, call)),
  );
  if (!called.ok) {
    await noteKeyFault(
      runtime,
      incoming,
      called.keyRefused ? 'refused' : 'no_form',
    );
    throw new Refusal(
      called.keyRefused ? 'payments_off' : 'gateway_unavailable',
    );
  }
  // A test key entered as live would clear debt with test cards. The other way round, money would be taken and not counted.
  if (called.answer.mode !== mode) {
    await noteKeyFault(runtime, incoming, 'wrong_mode');
    throw new Refusal('payments_off');
  }
  await noteKeyFault(runtime, incoming, null);
  return called.answer;
}

/** Undefined if another payment of the account has opened in the meantime. */
function savePayment(
  runtime: Runtime,
  caller: Caller,
  incoming: NewPayment,
  charge: Charge,
): Promise<PaymentRow | undefined> {
  return runtime.db.transaction(async tx => {
    const found = await lockAccount(runtime, tx, incoming.accountId);
    const account = accountToPay(caller, found);
    const unsettled = await unsettledOf(tx, incoming.accountId);
    if (unsettled.some(isOpen)) return undefined;
    requirePayable(incoming.amount, account, unsettled);
    const now = runtime.now();
    const payment: PaymentRow = {
      ...incoming,
      providerChargeId: charge.chargeId,
      formUrl: runtime.vault.seal(charge.formUrl, incoming.storeId),
      askAt: nextAsk(now, now),
      createdAt: now,
    };
    await dropFailedEndings(tx, incoming.accountId);
    await tx.insertAll('payments', [payment]);
    runtime.events.accountChanged(tx, account);
    return payment;
  });
}

/**
 * The form's address leaves the server only after the payment is committed, so a
 * crash or a refusal on the way leaves at most a charge that nobody can pay.
 */
export async function startPayment(
  runtime: Runtime,
  caller: Caller,
  {accountId, amount}: PaymentRequest,
): Promise<PaymentStart> {
  const account = accountToPay(
    caller,
    await readStoreAccount(runtime.db, accountId),
  );
  const {gateway, mode, secretKey} = await cardTerms(runtime, account.storeId);
  const incoming: NewPayment = {
    id: randomUUID(),
    accountId,
    storeId: account.storeId,
    payerId: caller.userId,
    amount: toFils(amount),
    currency: account.currency,
    mode,
    gateway: gateway.name,
    secretKey,
    state: 'initiated',
    stage: 'open',
    inView: 1,
  };
  // An amount that is wrong whatever becomes of the open payment leaves that alone.
  requirePayable(incoming.amount, account, []);

  await cancelUnsettled(runtime, accountId);
  requirePayable(
    incoming.amount,
    accountToPay(caller, await readStoreAccount(runtime.db, accountId)),
    (await unsettledOf(runtime.db, accountId)).filter(row => !isOpen(row)),
  );
  const charge = await createCharge(runtime, gateway, incoming);
  for (;;) {
    const payment = await savePayment(runtime, caller, incoming, charge);
    if (payment) {
      return {
        ...paymentView(runtime, payment, caller.userId),
        paymentId: payment.id,
        formUrl: charge.formUrl,
      };
    }
    await cancelUnsettled(runtime, accountId);
  }
}
