import {randomUUID} from 'node:crypto';
import type {Amount, Currency} from '@credit-book/core';
import {afterAll, beforeAll, describe, expect, test} from 'vitest';
import type {Charge, GatewayCall, PaymentGateway} from '../gateway';
import {chargeShape, statusShape} from '../gatewayCalls';

/** A gateway, and the means to play its cardholder and to read its provider's own records. */
export interface GatewayRig {
  gateway: PaymentGateway;
  testKey: string;
  currency: Currency;
  /** Fills in the form with a good card or a declined one. If the form is closed, does nothing. */
  submitCard(charge: Charge, card: 'good' | 'declined'): Promise<void>;
  /** The amount as the cardholder or the provider's dashboard sees it, such as "12.345". Not through the module. */
  shownAmount(charge: Charge): Promise<Amount>;
  /** For a real provider: a key that it refuses, and a new instance of the module, as after a restart. */
  provider?: {wrongKey: string; reload(): Promise<PaymentGateway>};
  close(): Promise<void>;
}

/** What the server relies on in every gateway. */
export function gatewayContract(
  title: string,
  openRig: () => Promise<GatewayRig>,
): void {
  describe(`${title} keeps the gateway contract`, () => {
    let rig: GatewayRig;
    beforeAll(async () => {
      rig = await openRig();
    });
    afterAll(() => rig.close());

    const call = (other?: Partial<GatewayCall>): GatewayCall => ({
      secretKey: rig.testKey,
      signal: new AbortController().signal,
      ...other,
    });
    const create = (
      {amount = 15_000, mode = 'test' as Charge['mode']} = {},
      other?: Partial<GatewayCall>,
    ): Promise<Charge> =>
      rig.gateway.createCharge(
        {
          paymentId: randomUUID(),
          amount,
          currency: rig.currency,
          mode,
          returnUrl: 'https://book.example.com/payments/return',
        },
        call(other),
      );
    const statusOf = async ({chargeId}: Charge, gateway = rig.gateway) =>
      statusShape.parse(await gateway.chargeStatus(chargeId, call()));
    const stateOf = async (charge: Charge) => (await statusOf(charge)).state;
    const cancel = ({chargeId}: Charge) =>
      rig.gateway.cancelCharge(chargeId, call());

    test('a new charge has a form of its own, and has taken nothing', async () => {
      const first = chargeShape.parse(await create());
      const second = chargeShape.parse(await create());
      expect(first.mode).toBe('test');
      expect(second.chargeId).not.toBe(first.chargeId);
      expect(second.formUrl).not.toBe(first.formUrl);
      expect(await stateOf(first)).toBe('initiated');
    });

    test.each([
      [12_345, '12.345'],
      [100, '0.100'],
      [1005, '1.005'],
    ])('%i thousandths are charged as %s', async (amount, shown) => {
      const charge = await create({amount});
      expect(await rig.shownAmount(charge)).toBe(shown);
      await rig.submitCard(charge, 'good');
      expect(await statusOf(charge)).toMatchObject({
        state: 'captured',
        amount,
        currency: rig.currency,
      });
    });

    test('a time of capture, if one is given, is in milliseconds since 1970', async () => {
      const charge = await create();
      await rig.submitCard(charge, 'good');
      const {capturedAt = Date.now()} = await rig.gateway.chargeStatus(
        charge.chargeId,
        call(),
      );
      expect(Math.abs(capturedAt - Date.now())).toBeLessThan(600_000);
    });

    test('asking changes nothing, and paying one charge pays no other', async () => {
      const [paid, other] = [await create(), await create()];
      await rig.submitCard(paid, 'good');
      expect(
        await Promise.all([paid, paid, other, other].map(stateOf)),
      ).toEqual(['captured', 'captured', 'initiated', 'initiated']);
    });

    test('a charge that is called failed cannot be paid afterwards', async () => {
      const charge = await create();
      await rig.submitCard(charge, 'declined');
      const declined = await stateOf(charge);
      await rig.submitCard(charge, 'good');
      // A form that lets the cardholder try another card has not failed yet.
      expect([
        ['failed', 'failed'],
        ['initiated', 'captured'],
      ]).toContainEqual([declined, await stateOf(charge)]);
    });

    test('a cancelled charge cannot be paid, and may be cancelled again', async () => {
      const charge = await create();
      await cancel(charge);
      await cancel(charge);
      await rig.submitCard(charge, 'good');
      expect(await stateOf(charge)).toBe('cancelled');
    });

    test('cancelling a captured charge leaves it captured', async () => {
      const charge = await create();
      await rig.submitCard(charge, 'good');
      await cancel(charge);
      expect(await stateOf(charge)).toBe('captured');
    });

    test('an unknown charge is an error, not a state', async () => {
      await expect(
        rig.gateway.chargeStatus('unknown', call()),
      ).rejects.toThrow();
    });

    test('a provider tells a test key from a live one, and refuses a wrong one', async ({
      skip,
    }) => {
      const {wrongKey: secretKey} = rig.provider ?? skip();
      const passedOff = await create({mode: 'live'}).catch(() => undefined);
      expect(passedOff?.mode).not.toBe('live');

      await expect(create({}, {secretKey})).rejects.toThrow();
      const {chargeId} = await create();
      await expect(
        rig.gateway.chargeStatus(chargeId, call({secretKey})),
      ).rejects.toThrow();
    });

    test('a provider’s call ends when its signal aborts', async ({skip}) => {
      if (!rig.provider) skip();
      const {chargeId} = await create();
      await expect(
        rig.gateway.chargeStatus(chargeId, call({signal: AbortSignal.abort()})),
      ).rejects.toThrow();
    });

    test('a provider’s charge is known after a restart', async ({skip}) => {
      const {reload} = rig.provider ?? skip();
      const charge = await create();
      await rig.submitCard(charge, 'good');
      const restarted = await reload();
      expect(restarted.name).toBe(rig.gateway.name);
      expect((await statusOf(charge, restarted)).state).toBe('captured');
    });
  });
}
