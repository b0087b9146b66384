import {addDays, type Day} from '../time/days';
import {
  DAY_MINUTES,
  dayRuns,
  isAllDay,
  MONDAY_FIRST,
  movedBy,
  opensAtNight,
  openSpans,
  passesMidnight,
  SATURDAY_FIRST,
  shiftsOn,
  weekdayOf,
  weekOf,
  type Hours,
  type Shifts,
  type SpecialHours,
  type Week,
  type Weekday,
} from './hours';
import {OSM_COMMENTS, OSM_DAYS, OSM_MONTHS, OSM_NIGHT} from './osmWords';

/** In OpenStreetMap's opening_hours syntax. */
export function writeHours(hours: Hours): string {
  const neverCloses = MONDAY_FIRST.every(day => isAllDay(hours.week[day]));
  if (neverCloses && hours.special.length === 0) return '24/7';
  return [
    weekRules(hours.week),
    ...hours.special.map(specialRule),
    ...seamRules(hours),
  ].join('; ');
}

const byDay = (shifts: Shifts): Shifts =>
  shifts.filter(shift => !opensAtNight(shift));
const byNight = (shifts: Shifts): Shifts =>
  movedBy(-1, shifts.filter(opensAtNight));

function weekRules(week: Week): string {
  const days = dayRules(weekOf(day => byDay(week[day])));
  const nights = dayRules(
    weekOf(day => byNight(week[((day + 6) % 7) as Weekday])),
  );
  // After ";" a rule would cut off the night that runs into its days; after "," it adds to it.
  const overnight = MONDAY_FIRST.some(day => passesMidnight(week[day]));
  const rules = [...days, ...nights.map(rule => rule + OSM_NIGHT)];
  return rules.join(overnight ? ', ' : '; ') || 'off';
}

function dayRules(week: Week): string[] {
  const daysByTimes = new Map<string, string[]>();
  for (const {first, last, days, shifts} of dayRuns(week, SATURDAY_FIRST)) {
    if (shifts.length === 0) continue;
    if (days.length === 7) return [`Mo-Su ${times(shifts)}`];
    const span = [...new Set([first, last])].map(day => OSM_DAYS[day]);
    const known = daysByTimes.get(times(shifts)) ?? [];
    daysByTimes.set(times(shifts), [...known, span.join('-')]);
  }
  return [...daysByTimes].map(([open, days]) => `${days.join(',')} ${open}`);
}

function specialRule({from, to, shifts, occasion}: SpecialHours): string {
  // With a comment and no "open", the syntax takes the state to be unknown.
  const comment = occasion
    ? `${shifts.length ? ' open' : ''} "${OSM_COMMENTS[occasion]}"`
    : '';
  const rule = `${dates(from, to)} ${times(byDay(shifts))}${comment}`;
  const night = byNight(shifts);
  return night.length === 0
    ? rule
    : `${rule}, ${dates(addDays(from, 1), addDays(to, 1))} ${times(night)}${OSM_NIGHT}`;
}

/**
 * A dated rule replaces calendar days, so it would cut the night before it and
 * keep the usual night after it. Each such day is spelled out, midnight to midnight.
 */
function seamRules(hours: Hours): string[] {
  const seams = new Set(
    hours.special.flatMap(({from, to}) => [from, addDays(to, 1)]),
  );
  return [...seams]
    .filter(day => {
      const eve = addDays(day, -1);
      return (
        passesMidnight(shiftsOn(hours, eve)) ||
        passesMidnight(hours.week[weekdayOf(eve)])
      );
    })
    .map(day => {
      const spans = openSpans(hours, day, 1).map(({opens, closes}) => ({
        opens,
        closes: Math.min(closes, DAY_MINUTES),
      }));
      return `${date(day)} ${times(spans)}`;
    });
}

function times(shifts: Shifts): string {
  const spans = shifts.map(({opens, closes}) => {
    // A whole day from 08:00 is 08:00-32:00, since 08:00-08:00 has two readings.
    const wraps = closes > DAY_MINUTES && closes - opens < DAY_MINUTES;
    return `${clock(opens)}-${clock(wraps ? closes - DAY_MINUTES : closes)}`;
  });
  return spans.join(',') || 'off';
}

function clock(minutes: number): string {
  return [Math.floor(minutes / 60), minutes % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}

function dates(from: Day, to: Day): string {
  return from === to ? date(from) : `${date(from)}-${date(to)}`;
}

function date(day: Day): string {
  const month = OSM_MONTHS[Number(day.slice(5, 7)) - 1];
  return `${day.slice(0, 4)} ${month} ${day.slice(8)}`;
}
