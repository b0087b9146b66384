import {addDays, laterDay} from '../time/days';
import {wallClock, type WallClock} from '../time/zones';
import {DAY_MINUTES, openSpans, specialOn, type Hours} from './hours';

export type OpenState =
  /** Open, and for the next 24 hours at least. */
  | {kind: 'all_day'}
  /** `until` is in minutes since today's midnight. */
  | {kind: 'open'; until: number; closingSoon: boolean}
  /** `opens` is null when no opening is planned. */
  | {kind: 'closed'; opens: WallClock | null};

const SOON_MINUTES = 60;

export function openState(
  hours: Hours,
  instant: number,
  timeZone: string,
): OpenState {
  const now = wallClock(instant, timeZone);
  const span = openSpans(hours, now.day, 2).find(
    ({opens, closes}) => opens <= now.minutes && now.minutes < closes,
  );
  if (!span) return {kind: 'closed', opens: nextOpening(hours, now)};
  const left = span.closes - now.minutes;
  return left >= DAY_MINUTES
    ? {kind: 'all_day'}
    : {kind: 'open', until: span.closes, closingSoon: left <= SOON_MINUTES};
}

function nextOpening(hours: Hours, now: WallClock): WallClock | null {
  const weekOpens = Object.values(hours.week).some(({length}) => length > 0);
  let {day} = now;
  // A year past 9999 has no `Day`, and starts with a plus.
  while (day >= now.day) {
    const after = day === now.day ? now.minutes : -1;
    const shift = openSpans(hours, day, 1).find(({opens}) => opens > after);
    if (shift) return {day, minutes: shift.opens};

    const special = specialOn(hours, day);
    const last = special?.shifts.length === 0 ? special.to : day;
    const next = addDays(last, 1);
    // The night of its last day may still be to come.
    const coming = hours.special.find(({to}) => to >= last);
    if (weekOpens) day = next;
    else if (coming) day = laterDay(next, coming.from);
    else break;
  }
  return null;
}
