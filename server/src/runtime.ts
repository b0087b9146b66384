import type {FastifyBaseLogger} from 'fastify';
import type {Database} from './db/database';
import type {EventHub} from './events/hub';
import type {Jobs} from './jobs';
import type {PaymentGateway} from './payments/gateway';
import type {Settings} from './settings';
import type {Vault} from './vault';

/** What every part of a running server shares. */
export interface Runtime {
  settings: Settings;
  db: Database;
  vault: Vault;
  events: EventHub;
  jobs: Jobs;
  /** The operator's card provider, if a module is set. */
  provider: PaymentGateway | undefined;
  log: FastifyBaseLogger;
  /** The one clock, in whole milliseconds since 1970. */
  now(): number;
  /** Where users reach this server. Known once it listens. */
  publicUrl(): string;
}
