import {daysToRecover} from '../standing/score';
import {PENALTY} from '../standing/standing';
import {addDays, type Day} from '../time/days';
import type {Due, ShopPosition} from './position';

interface Recovery {
  /** When the score is 100 again, if whatever is overdue is paid today. */
  fullOn: Day;
  /** What falls due before then, and would stop the rise if left unpaid. */
  provided: Due | null;
}

export type ScoreOutlook =
  | {trend: 'full'; coming: Due | null}
  | ({trend: 'rising'} & Recovery)
  | ({trend: 'falling' | 'lowest'; overdue: Due} & Recovery);

/** Why the score is what it is, and the way back to 100. */
export function scoreOutlook({
  account,
  overdue,
  coming,
}: ShopPosition): ScoreOutlook {
  const {penalty, asOf} = account;
  if (!overdue && penalty === 0) return {trend: 'full', coming};
  const fullOn = addDays(asOf, daysToRecover(penalty));
  const provided = coming && coming.day < fullOn ? coming : null;
  if (!overdue) return {trend: 'rising', fullOn, provided};
  const trend = penalty >= PENALTY.cap ? 'lowest' : 'falling';
  return {trend, overdue, fullOn, provided};
}
