import {rollAccounts} from './accounts/rollover';
import {forgetOldCodes} from './auth/codes';
import {forgetIdleSessions} from './auth/sessions';
import type {Runtime} from './runtime';
import {finishErasures} from './erasure/erasure';
import type {Job} from './jobs';
import {sweepUploads} from './media/media';

/** It is 00:05 in some zone five minutes after each quarter of an hour. */
export const DAILY_JOB_PATTERN = '5,20,35,50 * * * *';

/** Does whatever has fallen due, so it can run at any time and from any process. */
export function dailyJob(runtime: Runtime): Job {
  return async stopping => {
    await rollAccounts(runtime, stopping);
    await sweepUploads(runtime, stopping);
    await forgetOldCodes(runtime);
    await forgetIdleSessions(runtime);
    await finishErasures(runtime, stopping);
  };
}
