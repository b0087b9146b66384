import type {FastifyInstance, FastifyRequest} from 'fastify';
import {callerFinder} from './auth/sessions';
import type {Runtime} from './runtime';
import {Refusal} from './errors';

// Who may do what. Whatever a caller may not see is "not found".

export interface Caller {
  sessionId: string;
  userId: string;
  /** The store that they own. */
  storeId: string | null;
}

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The route needs no token. */
    public?: boolean;
  }
  interface FastifyRequest {
    /** Set on every route that is not public. */
    caller: Caller;
  }
}

/** The access token that a request carries, or an empty one. */
export function bearerOf({headers}: FastifyRequest): string {
  return /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1] ?? '';
}

/** Finds whose access token a request carries, or refuses it. */
export function callerReader(
  runtime: Runtime,
): (request: FastifyRequest) => Promise<Caller> {
  const findCaller = callerFinder(runtime);
  return async request => {
    const caller = await findCaller(bearerOf(request));
    if (!caller) throw new Refusal('unauthorized');
    return caller;
  };
}

/** Every route needs a live session unless it says that it is public. */
export function requireSignIn(app: FastifyInstance, runtime: Runtime): void {
  const readCaller = callerReader(runtime);
  app.decorateRequest('caller');
  app.addHook('onRequest', async request => {
    if (request.is404 || request.routeOptions.config.public) return;
    request.caller = await readCaller(request);
  });
}

export function ownStoreId(caller: Caller): string {
  if (!caller.storeId) throw new Refusal('no_store');
  return caller.storeId;
}

/** The two people whom a ledger concerns. */
export interface Parties {
  ownerId: string | null;
  customerUserId: string | null;
}

export type Side = 'owner' | 'customer' | 'either';

function isParty(side: Side, userId: string | null, account: Parties): boolean {
  return (
    userId !== null &&
    ((side !== 'customer' && account.ownerId === userId) ||
      (side !== 'owner' && account.customerUserId === userId))
  );
}

/** Hands back a ledger, or a part of one, to a user on that side of it. */
export function permit<Found extends Parties>(
  side: Side,
  userId: string | null,
  found: Found | undefined,
): Found {
  if (found && isParty(side, userId, found)) return found;
  throw new Refusal('not_found');
}

/** An image is for its uploader, for the customers whose entries show it, and for all if it is a logo. */
export function maySeeImage(
  userId: string,
  image: {uploaderId: string; isLogo: boolean; shownIn: readonly Parties[]},
): boolean {
  return (
    image.isLogo ||
    image.uploaderId === userId ||
    image.shownIn.some(account => isParty('either', userId, account))
  );
}
