import rateLimit, {normalizeIP} from '@fastify/rate-limit';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import helmet from 'helmet';
import type {Book} from '../book';
import {Refusal} from '../errors';

/** Carriers put many people behind one address. */
const USERS_PER_ADDRESS = 5;

/** The client's IPv4 address or IPv6 network. */
export function networkOf(request: FastifyRequest): string {
  return normalizeIP(request.ip, 64);
}

/** Defaults, which a route overrides by setting the same header. */
export function setHeaders(app: FastifyInstance, book: Book): void {
  const {tls, trustProxy} = book.settings;
  const secure = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // The map joins Arabic letters in WebAssembly.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        // react-native-web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        // A provider's hosted card form.
        frameSrc: ["'self'", 'https:'],
        frameAncestors: ["'self'"],
        formAction: ["'self'"],
        baseUri: ["'none'"],
        objectSrc: ["'none'"],
      },
    },
    strictTransportSecurity:
      tls || trustProxy ? {includeSubDomains: false} : false,
  });
  app.addHook('onRequest', (request, {raw}, done) => {
    raw.setHeader('date', new Date(book.now()).toUTCString());
    raw.setHeader('cache-control', 'no-store');
    secure(request.raw, raw, () => done());
  });
}

/** Counts in this process, by user, or by address where there is no user. */
export async function limitRate(
  app: FastifyInstance,
  book: Book,
): Promise<void> {
  const perUser = book.settings.rateLimitPerMinute;
  if (perUser === 0) return;
  await app.register(rateLimit, {
    timeWindow: 60_000,
    cache: 100_000,
    max: request => (request.caller ? perUser : perUser * USERS_PER_ADDRESS),
    keyGenerator: request => request.caller?.userId ?? networkOf(request),
    errorResponseBuilder: () => new Refusal('rate_limited'),
  });
}
