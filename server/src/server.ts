import type {SignInReply} from '@credit-book/core';
import type {FastifyInstance} from 'fastify';
import {guardRoutes} from './access/guard';
import {randomCode, type CodePost} from './auth/codes';
import {codeDelivery} from './auth/mail';
import {openSession} from './auth/sessions';
import type {Runtime} from './runtime';
import {DAILY_JOB_PATTERN, dailyJob} from './dailyJob';
import {openDatabase} from './db/open';
import {EventHub} from './events/hub';
import type {Api} from './http/api';
import {createApp, drainer, listen, type LogTarget} from './http/app';
import {limitRate} from './http/limits';
import {setHeaders} from './http/protection';
import {webAppRoutes} from './http/webApp';
import {finishImports} from './imports/steps';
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
  runtime: Runtime;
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
  const runtime: Runtime = {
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

  const drain = drainer(app, settings, () => runtime.events.endAll());
  let closing: Promise<void> | undefined;
  async function close(): Promise<void> {
    await Promise.all([runtime.jobs.stop(), drain()]);
    await runtime.events.close();
    await db.close();
  }

  const routes = listRoutes(app);
  try {
    await keepSandboxFromRealBook(runtime);
    await runtime.events.connect(db, app.log);
    // Before anyone can read a book that a crash left with half of a list.
    await finishImports(runtime);
    setHeaders(app, runtime);
    guardRoutes(app, runtime);
    webAppRoutes(app, runtime.settings);
    await app.register(async (api: Api) => {
      await limitRate(api, runtime);
      await apiRoutes(api, runtime, {makeCode, deliverCode});
    });
    url = await listen(app, settings);
  } catch (error) {
    await close();
    throw error;
  }
  runtime.jobs.repeat('The daily job', DAILY_JOB_PATTERN, dailyJob(runtime));
  if (reconcile) {
    runtime.jobs.repeat(
      'Reconciliation',
      RECONCILE_PATTERN,
      reconcilePayments(runtime),
    );
  }

  return {
    url,
    runtime,
    routes,
    runDailyJob: () => runtime.jobs.run(dailyJob(runtime)),
    runReconciliation: () => runtime.jobs.run(reconcilePayments(runtime)),
    signIn: email => db.transaction(tx => openSession(runtime, tx, email)),
    close: () => (closing ??= close()),
  };
}
