import type {Runtime} from '../runtime';
import type {PaymentRow} from '../db/schema';
import {KEY_OF_MODE, noteKeyFault} from '../stores/paymentKeys';
import {readSecrets} from '../stores/stores';
import type {News} from './course';
import type {GatewayCall, PaymentGateway} from './gateway';
import {callGateway, statusShape} from './gatewayCalls';
import {gatewayThatTook} from './gateways';
import {SANDBOX} from './sandbox/sandbox';

// What is put to the gateway about a payment that has started.

/** With the payment's own key. If the provider has revoked that, with the one that replaced it. */
async function callAbout<Answer>(
  runtime: Runtime,
  gateway: PaymentGateway,
  {id, storeId, mode, secretKey: own, providerChargeId}: PaymentRow,
  ask: (chargeId: string, call: GatewayCall) => Promise<Answer>,
): Promise<Answer | undefined> {
  if (!own || !providerChargeId) return undefined;
  const callWith = async (secretKey: string) => {
    const called = await callGateway(
      runtime,
      {id, storeId, secretKey},
      async call => {
        // The new key may be another merchant's, whose charge of the same id is not ours.
        if (secretKey !== own) {
          const found = await gateway.chargeStatus(providerChargeId, call);
          if (found.paymentId !== id)
            throw new Error('The shop’s new key does not find this payment');
        }
        return ask(providerChargeId, call);
      },
    );
    if (!called.ok && called.keyRefused)
      await noteKeyFault(runtime, {storeId, mode, secretKey}, 'refused');
    return called;
  };
  let called = await callWith(own);
  if (!called.ok && called.keyRefused) {
    const current = (await readSecrets(runtime.db, storeId))[KEY_OF_MODE[mode]];
    if (current && current !== own) called = await callWith(current);
  }
  return called.ok ? called.answer : undefined;
}

export async function askGateway(
  runtime: Runtime,
  payment: PaymentRow,
): Promise<News> {
  const gateway = gatewayThatTook(runtime, payment);
  // A provider may be set again and prove to have taken money. The sandbox took none.
  if (!gateway) return payment.gateway === SANDBOX ? {answer: 'failed'} : {};

  const status = await callAbout(
    runtime,
    gateway,
    payment,
    async (chargeId, call) =>
      statusShape.parse(await gateway.chargeStatus(chargeId, call)),
  );
  if (
    status?.state === 'captured' &&
    (status.amount !== payment.amount || status.currency !== payment.currency)
  ) {
    runtime.log.error(
      {
        paymentId: payment.id,
        providerChargeId: payment.providerChargeId,
        status,
      },
      'A charge was captured for another amount than was asked, and is not credited',
    );
    // As silence, so that the payment is not given up and paid again.
    return {};
  }
  return {answer: status?.state, capturedAt: status?.capturedAt};
}

/** Closes the form and then asks, since the card may have been quicker. */
export async function closeAndAsk(
  runtime: Runtime,
  payment: PaymentRow,
): Promise<News> {
  const gateway = gatewayThatTook(runtime, payment);
  const closed =
    gateway &&
    (await callAbout(runtime, gateway, payment, async (chargeId, call) => {
      await gateway.cancelCharge(chargeId, call);
      return true;
    }));
  return {...(await askGateway(runtime, payment)), closed};
}
