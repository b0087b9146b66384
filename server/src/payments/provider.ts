import {pathToFileURL} from 'node:url';
import * as z from 'zod';
import {StartupError} from '../errors';
import type {Settings} from '../settings';
import type {PaymentGateway, ProviderModule} from './gateway';
import {SANDBOX} from './sandbox/sandbox';

const gatewayShape = z.object({
  name: z
    .string()
    .min(1)
    .refine(name => name !== SANDBOX, 'This name is taken'),
  createCharge: z.function(),
  chargeStatus: z.function(),
  cancelCharge: z.function(),
});

/** Throws a `StartupError` unless the file is a provider module. */
export async function loadProvider(
  path: string,
  environment: Record<string, string | undefined>,
): Promise<PaymentGateway> {
  try {
    const provider: ProviderModule = await import(pathToFileURL(path).href);
    const gateway = await provider.createGateway(environment);
    const shape = gatewayShape.safeParse(gateway);
    if (!shape.success) throw new Error(z.prettifyError(shape.error));
    return gateway;
  } catch (error) {
    throw new StartupError(
      `PAYMENT_GATEWAY must name a module whose createGateway() returns a PaymentGateway.\n${String(error)}`,
    );
  }
}

export async function openProvider({
  paymentGateway,
}: Settings): Promise<PaymentGateway | undefined> {
  return paymentGateway && paymentGateway !== SANDBOX
    ? loadProvider(paymentGateway, process.env)
    : undefined;
}
