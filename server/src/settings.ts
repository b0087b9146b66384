import {existsSync, readFileSync} from 'node:fs';
import {isIP} from 'node:net';
import {resolve} from 'node:path';
import {createSecureContext} from 'node:tls';
import {fileURLToPath} from 'node:url';
import * as z from 'zod';
import {StartupError} from './errors';
import {SECRET_LEAST} from './vault';

export interface Settings {
  host: string;
  port: number;
  /** Without a trailing slash. If unset, the address that the server listens on. */
  publicUrl?: string;
  dataDir: string;
  databaseUrl?: string;
  secretKey?: string;
  mail?: {smtpUrl: string; from: string};
  tls?: {cert: string; key: string};
  /** The addresses and ranges whose X-Forwarded-For is believed. */
  trustProxy?: string[];
  /** `sandbox`, or a provider module's absolute path. */
  paymentGateway?: string;
  /** How long a gateway may take to answer. */
  gatewayTimeoutMs: number;
  rateLimitPerMinute: number;
  /** The browser build and its map pack. Either may be missing. */
  appDir: string;
  mapDir: string;
}

export function isLoopback(host: string): boolean {
  return (
    ['localhost', '::1', '[::1]'].includes(host.toLowerCase()) ||
    (isIP(host) === 4 && host.startsWith('127.'))
  );
}

const wholeNumber = (most: number, message: string) =>
  z
    .string()
    .refine(text => /^\d+$/.test(text) && Number(text) <= most, message)
    .transform(Number);

const address = (shape: RegExp, example: string) =>
  z
    .string()
    .refine(
      text => URL.canParse(text) && shape.test(new URL(text).href),
      `must be an address such as ${example}`,
    );

const pemFile = z
  .string()
  .transform((path, context) => {
    try {
      return readFileSync(path, 'utf8');
    } catch {
      context.addIssue('must name a PEM file that this user can read');
      return z.NEVER;
    }
  })
  .refine(pem => pem !== '', 'names an empty file');

const proxyAddress = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.literal('loopback'),
]);

const proxies = z.string().transform((text, context) => {
  if (text === 'false' || text === '0') return undefined;
  if (text === 'true' || text === '1') return ['loopback', 'uniquelocal'];
  const list = text.split(',').map(part => part.trim());
  if (list.every(part => proxyAddress.safeParse(part).success)) return list;
  context.addIssue(
    'must be "true" for a proxy on this machine or its private network, or the proxies’ addresses with commas between',
  );
  return z.NEVER;
});

const environment = z.object({
  HOST: z
    .string()
    .refine(
      host => isIP(host) !== 0 || z.regexes.hostname.test(host),
      'must be a host name or an IP address',
    )
    .default('127.0.0.1'),
  PORT: wholeNumber(65_535, 'must be a number from 0 to 65535').default(3000),
  // Paths are added to its end, and it is handed to every payer.
  PUBLIC_URL: address(
    /^https?:[^?#@]+$/,
    'https://book.example.com',
  ).optional(),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .string()
    .regex(
      /^postgres(ql)?:\/\//,
      'must be an address such as postgres://user:password@host/database',
    )
    .optional(),
  SECRET_KEY: z
    .string()
    .min(SECRET_LEAST, `must have at least ${SECRET_LEAST} characters`)
    .optional(),
  SMTP_URL: address(
    /^smtps?:\/\/[^/?#]/,
    'smtps://user:password@host',
  ).optional(),
  MAIL_FROM: z.string().regex(/\S@\S/, 'must be an e-mail address').optional(),
  TLS_CERT: pemFile.optional(),
  TLS_KEY: pemFile.optional(),
  TRUST_PROXY: proxies.optional(),
  PAYMENT_GATEWAY: z
    .string()
    .transform(name => (name === 'sandbox' ? name : resolve(name)))
    .refine(
      name => name === 'sandbox' || existsSync(name),
      'must be "sandbox" or the path of a provider module',
    )
    .optional(),
  RATE_LIMIT_PER_MINUTE: wholeNumber(
    1e9,
    'must be a whole number, or 0 for no limit',
  ).default(1200),
});
type Environment = z.output<typeof environment>;

/** What is wrong with settings that are each right by themselves. */
function* conflicts(env: Environment): Generator<string> {
  const pairs = [
    ['SECRET_KEY', 'DATABASE_URL'],
    ['MAIL_FROM', 'SMTP_URL'],
    ['TLS_KEY', 'TLS_CERT'],
    ['TLS_CERT', 'TLS_KEY'],
  ] as const;
  for (const [needed, by] of pairs) {
    if (env[by] && !env[needed]) yield `${needed} must be set with ${by}.`;
  }
  if (env.TLS_CERT && env.TLS_KEY) {
    try {
      createSecureContext({cert: env.TLS_CERT, key: env.TLS_KEY});
    } catch {
      yield 'TLS_CERT and TLS_KEY must be a PEM certificate and its own key.';
    }
  }

  const publicUrl = env.PUBLIC_URL ? new URL(env.PUBLIC_URL) : undefined;
  const publicAddress = publicUrl && !isLoopback(publicUrl.hostname);
  if (isLoopback(env.HOST) && !publicAddress && !env.TRUST_PROXY) return;
  const beyond = 'to serve beyond loopback';
  if (!env.TLS_CERT && !env.TRUST_PROXY) {
    yield `TLS_CERT and TLS_KEY, or TRUST_PROXY behind a proxy that provides TLS, must be set ${beyond}.`;
  }
  if (!env.SMTP_URL) yield `SMTP_URL and MAIL_FROM must be set ${beyond}.`;
  if (publicAddress && publicUrl.protocol !== 'https:') {
    yield `PUBLIC_URL must start with https:// ${beyond}.`;
  }
  if (env.PAYMENT_GATEWAY === 'sandbox') {
    yield 'PAYMENT_GATEWAY=sandbox clears real balances with no money, so it is refused beyond loopback.';
  }
}

const besideServer = (path: string): string =>
  fileURLToPath(new URL(`../../${path}`, import.meta.url));

/** Throws a `StartupError` that names every wrong setting. An empty one counts as unset. */
export function readSettings(
  variables: Record<string, string | undefined>,
): Settings {
  const parsed = environment.safeParse(
    Object.fromEntries(
      Object.entries(variables).map(([name, value]) => [
        name,
        value?.trim() || undefined,
      ]),
    ),
  );
  const problems = parsed.success
    ? [...conflicts(parsed.data)]
    : parsed.error.issues.map(
        ({path, message}) => `${String(path[0])} ${message}.`,
      );
  if (!parsed.success || problems.length > 0) {
    throw new StartupError(problems.join('\n'));
  }

  const env = parsed.data;
  return {
    host: env.HOST,
    port: env.PORT,
    publicUrl: env.PUBLIC_URL?.replace(/\/+$/, ''),
    dataDir: resolve(env.DATA_DIR),
    databaseUrl: env.DATABASE_URL,
    secretKey: env.SECRET_KEY,
    mail:
      env.SMTP_URL && env.MAIL_FROM
        ? {smtpUrl: env.SMTP_URL, from: env.MAIL_FROM}
        : undefined,
    tls:
      env.TLS_CERT && env.TLS_KEY
        ? {cert: env.TLS_CERT, key: env.TLS_KEY}
        : undefined,
    trustProxy: env.TRUST_PROXY,
    paymentGateway: env.PAYMENT_GATEWAY,
    gatewayTimeoutMs: 8000,
    rateLimitPerMinute: env.RATE_LIMIT_PER_MINUTE,
    appDir: besideServer('app/dist'),
    mapDir: besideServer('app/map-pack/web'),
  };
}
