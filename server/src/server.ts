import type {SignInReply} from '@credit-book/core';
import type {FastifyInstance} from 'fastify';
import {requireSignIn} from './access';
import {randomCode, type CodePost} from './auth/codes';
import {codeDelivery} from './auth/mail';
import {openSession} from './auth/sessions';
import type {Book} from './book';
import {DAILY_JOB_PATTERN, dailyJob} from './dailyJob';
import {openDatabase} from './db/open';
import {EventHub} from './events/hub';
import type {Api} from './http/api';
import {createApp, drainer, listen, type LogTarget} from './http/app';
import {limitRate} from './http/limits';
import {setHeaders} from './http/protection';
import {webAppRoutes} from './http/webApp';
import {Jobs} from './jobs';
import {keepSandboxFromRealBook} from './payments/gateways';
import {openProvider} from './payments/provider';
import {RECONCILE_PATTERN, reconcilePayments} from './payments/reconcile';
import {apiRoutes} from './routes';
import type {Settings} from './settings';

/** For tests, the demo and the benchmark. No setting reaches these. */
export interface Overrides extends Partial<CodePost> {
  now?: () => number;
  log?: LogTarget;
  appDir?: string;
  /** False leaves payments to polls and `runReconciliation`, with no statement run in the background. */
  reconcile?: boolean;
}

export interface RunningServer {
  /** Where it listens, without a trailing slash. */
  url: string;
  book: Book;
  /** Every route but HEAD, such as `GET /accounts/:id`. */
  routes: readonly string[];
  runDailyJob(): Promise<void>;
  runReconciliation(): Promise<void>;
  /** Signs in without a code, and outside the limits on codes. */
  signIn(email: string): Promise<SignInReply>;
  /** Finishes what is under way, then lets go of the port and the book. */
  close(): Promise<void>;
}

function listRoutes(app: FastifyInstance): string[] {
  const routes: string[] = [];
  app.addHook('onRoute', ({method, url}) => {
    for (const each of [method].flat()) {
      if (each !== 'HEAD') routes.push(`${each} ${url}`);
    }
  });
  return routes;
}

export async function startServer(
  settings: Settings,
  overrides: Overrides = {},
): Promise<RunningServer> {
  const {
    now = () => Date.now(),
    makeCode = randomCode,
    deliverCode = codeDelivery(settings),
    appDir = settings.appDir,
    reconcile = true,
  } = overrides;
  const app = createApp(settings, overrides.log ?? true);
  const provider = await openProvider(settings);
  const {db, vault} = await openDatabase(settings, app.log);
  let url = '';
  const book: Book = {
    settings: {...settings, appDir},
    db,
    vault,
    events: new EventHub(),
    jobs: new Jobs(app.log),
    provider,
    log: app.log,
    now: () => Math.floor(now()),
    publicUrl: () => settings.publicUrl ?? url,
  };

  const drain = drainer(app, settings, () => book.events.endAll());
  let closing: Promise<void> | undefined;
  async function close(): Promise<void> {
    await Promise.all([book.jobs.stop(), drain()]);
    await book.events.close();
    await db.close();
  }

  const routes = listRoutes(app);
  try {
    await keepSandboxFromRealBook(book);
    await book.events.connect(db, app.log);
    setHeaders(app, book);
    requireSignIn(app, book);
    webAppRoutes(app, book.settings);
    await app.register(async (api: Api) => {
      await limitRate(api, book);
      await apiRoutes(api, book, {makeCode, deliverCode});
    });
    url = await listen(app, settings);
  } catch (error) {
    await close();
    throw error;
  }
  book.jobs.repeat('The daily job', DAILY_JOB_PATTERN, dailyJob(book));
  if (reconcile) {
    book.jobs.repeat(
      'Reconciliation',
      RECONCILE_PATTERN,
      reconcilePayments(book),
    );
  }

  return {
    url,
    book,
    routes,
    runDailyJob: () => book.jobs.run(dailyJob(book)),
    runReconciliation: () => book.jobs.run(reconcilePayments(book)),
    signIn: email => db.transaction(tx => openSession(book, tx, email)),
    close: () => (closing ??= close()),
  };
}
