import {addDays, type Day} from '../time/days';
import {
  ALL_DAY,
  byDate,
  DAY_MINUTES,
  inOrder,
  MONDAY_FIRST,
  movedBy,
  OCCASIONS,
  shareDates,
  shiftBetween,
  weekOf,
  type Hours,
  type Shift,
  type Shifts,
  type SpecialHours,
  type Week,
} from './hours';
import {OSM_COMMENTS, OSM_DAYS, OSM_MONTHS, OSM_NIGHT} from './osmWords';
import {writeHours} from './writeHours';

// The opening_hours package reads the whole syntax but outweighs the app, so it
// only checks this reader, which takes weekdays, clock times and full dates.

const DAY = `(?:${OSM_DAYS.join('|')})`;
const DAYS = `${DAY}(?:-${DAY})?`;
const DATE = `\\d{4} (?:${OSM_MONTHS.join('|')}) \\d\\d?`;
const WEEK_RULE = new RegExp(`^(?:(${DAYS}(?:,${DAYS})*) )?(\\S+)$`);
const DATED_RULE = new RegExp(
  `^(${DATE})(?:-(${DATE}))? (\\S+)(?:(?: open)? "(.*)")?$`,
);
const DATED_NIGHT = new RegExp(`,${DATE}(?:-${DATE})? (\\S+)${OSM_NIGHT}$`);
const ADDED_RULE = new RegExp(`([\\d"]),(?=${DAY})`, 'g');
const SPAN = /^(\d\d?):([0-5]\d)-(\d\d?):([0-5]\d)$/;

/** Null for empty text, and for text that says more than `Hours` can hold. */
export function readHours(text: string): Hours | null {
  const rules = text
    .replace(/\s+/g, ' ')
    .replace(/ ?([,;-]) ?/g, '$1')
    .trim()
    .split(';')
    .filter(Boolean);
  const dated = rules.filter(rule => /^\d{4} /.test(rule));
  const week = readWeek(rules.slice(0, rules.length - dated.length));
  const special = dated.map(readSpecial);
  if (!week || !special.every(one => one !== null)) return null;

  // Our own text may end in rules that only spell out a night: see `writeHours`.
  const clash = special.findIndex((one, index) =>
    special.slice(0, index).some(other => shareDates(one, other)),
  );
  const apart = clash < 0 ? special.length : clash;
  for (let count = 1; count <= apart && count < special.length; count++) {
    const hours = {week, special: special.slice(0, count)};
    if (writeHours(hours) === text) return hours;
  }
  if (clash >= 0) return null;
  const hours = {week, special: byDate(special)};
  // The mark of a night means what we take it to only in our own text.
  return text.includes(OSM_NIGHT) && writeHours(hours) !== text ? null : hours;
}

function readWeek(rules: string[]): Week | null {
  let week = weekOf(() => []);
  for (const rule of rules) {
    const parts = rule.replace(ADDED_RULE, '$1;').split(';');
    for (const [index, part] of parts.entries()) {
      const night = part.endsWith(OSM_NIGHT) ? 1 : 0;
      const [, days = 'Mo-Su', times = ''] =
        WEEK_RULE.exec(part.replace(OSM_NIGHT, '')) ?? [];
      const shifts = readShifts(times);
      if (!shifts) return null;
      const adds = index > 0 && shifts.length > 0;
      const before = week;
      week = weekOf(day => {
        if (!includesDay(days, day + night)) return before[day];
        return adds
          ? inOrder([...before[day], ...movedBy(night, shifts)])
          : shifts;
      });
    }
  }
  return rules.length > 0 ? week : null;
}

function includesDay(days: string, day: number): boolean {
  const {length} = MONDAY_FIRST;
  return days.split(',').some(range => {
    const [first = 0, last = first] = range
      .split('-')
      .map(name => OSM_DAYS.indexOf(name));
    return (day - first + length) % length <= (last - first + length) % length;
  });
}

function readSpecial(rule: string): SpecialHours | null {
  const [, first = '', last = first, times = '', comment] =
    DATED_RULE.exec(rule.replace(DATED_NIGHT, '')) ?? [];
  const byDay = readShifts(times);
  const byNight = readShifts(DATED_NIGHT.exec(rule)?.[1] ?? 'off');
  const shifts = byDay && byNight && [...byDay, ...movedBy(1, byNight)];
  const [from, to] = [first, last].map(readDate);
  const occasion =
    comment === undefined
      ? null
      : OCCASIONS.find(known => OSM_COMMENTS[known] === comment);
  return shifts && from && to && from <= to && occasion !== undefined
    ? {from, to, shifts, occasion}
    : null;
}

function readDate(text: string): Day | null {
  const [year = '', name = '', date = ''] = text.split(' ');
  const month = String(OSM_MONTHS.indexOf(name) + 1).padStart(2, '0');
  const day = `${year}-${month}-${date.padStart(2, '0')}`;
  return !Number.isNaN(Date.parse(day)) && addDays(day, 0) === day ? day : null;
}

function readShifts(times: string): Shifts | null {
  if (times === 'off' || times === 'closed') return [];
  if (times === '24/7') return ALL_DAY;
  const shifts = times.split(',').map(readShift);
  return shifts.every(shift => shift !== null) ? inOrder(shifts) : null;
}

function readShift(span: string): Shift | null {
  const match = SPAN.exec(span);
  if (!match) return null;
  const opens = Number(match[1]) * 60 + Number(match[2]);
  const closes = Number(match[3]) * 60 + Number(match[4]);
  return opens < DAY_MINUTES && closes - opens <= DAY_MINUTES
    ? shiftBetween(opens, closes)
    : null;
}
