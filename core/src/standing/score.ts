import {PENALTY} from './standing';

export type ScoreBand = 'good' | 'fair' | 'poor';

export function scoreOf(penalty: number): number {
  return 100 - penalty;
}

export function scoreBand(score: number): ScoreBand {
  if (score >= 80) return 'good';
  return score >= 50 ? 'fair' : 'poor';
}

/** Days until the score is 100 again, with nothing past due from today on. */
export function daysToRecover(penalty: number): number {
  return Math.ceil(penalty / PENALTY.fall);
}
