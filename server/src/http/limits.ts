import {isIP} from 'node:net';
import rateLimit, {normalizeIP} from '@fastify/rate-limit';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import {bearerOf} from '../access/guard';
import {claimOf} from '../auth/sessions';
import type {Runtime} from '../runtime';
import {Refusal} from '../errors';

// Each process counts for itself, a minute at a time.

/** Carriers put many people behind one address. */
const USERS_PER_NETWORK = 5;
const COUNTING = {timeWindow: 60_000, cache: 100_000};

/** The client's IPv4 address or IPv6 network, without the port that some proxies add. */
export function networkOf({ip, socket}: FastifyRequest): string {
  const address = isIP(ip) ? ip : ip.replace(/^\[|\]?:\d+$|\]$/g, '');
  return normalizeIP(isIP(address) ? address : `${socket.remoteAddress}`, 64);
}

/** Counts a request under a key of the caller's choice, and refuses it past a network's allowance. */
export type Counter = (request: FastifyRequest, key: string) => Promise<void>;

export function counter(app: FastifyInstance, runtime: Runtime): Counter {
  const max = runtime.settings.rateLimitPerMinute * USERS_PER_NETWORK;
  if (max === 0) return async () => {};
  const keys = new WeakMap<FastifyRequest, string>();
  const count = app.createRateLimit({
    ...COUNTING,
    max,
    keyGenerator: request => keys.get(request)!,
  });
  return async (request, key) => {
    keys.set(request, key);
    const counted = await count(request);
    if (!counted.isAllowed && counted.isExceeded) {
      throw new Refusal('rate_limited', {retryAfter: counted.ttlInSeconds});
    }
  };
}

/**
 * Counts by user, or by network and route where there is no user. Bad tokens have
 * a count of their own, so that a flood of them costs the neighbours nothing.
 */
export async function limitRate(
  app: FastifyInstance,
  runtime: Runtime,
): Promise<void> {
  const perUser = runtime.settings.rateLimitPerMinute;
  if (perUser === 0) return;
  await app.register(rateLimit, {
    ...COUNTING,
    max: request => (request.caller ? perUser : perUser * USERS_PER_NETWORK),
    keyGenerator: request =>
      request.caller?.userId ??
      `${networkOf(request)} ${request.routeOptions.url}`,
    errorResponseBuilder: () => new Refusal('rate_limited'),
  });

  const countBadToken = counter(app, runtime);
  app.setErrorHandler(async (error, request) => {
    if (error instanceof Refusal && error.code === 'unauthorized') {
      // A token that we signed has only run out, and its device needs the 401 to refresh.
      const sessionId = claimOf(runtime, bearerOf(request))?.sessionId;
      await countBadToken(request, sessionId ?? networkOf(request));
    }
    throw error;
  });
}
