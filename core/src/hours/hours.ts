import {ascending} from '../ascending';
import {addDays, type Day} from '../time/days';

export const DAY_MINUTES = 1440;

/**
 * In minutes since its day's first midnight. A night belongs to the day before it, so a
 * shift that runs past midnight closes after 1440, and one in the small hours opens after it too.
 */
export interface Shift {
  opens: number;
  closes: number;
}

/** A day's shifts, earliest first. A closed day has none. */
export type Shifts = readonly Shift[];

/** 0 is Monday, as in OpenStreetMap. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;
export type Week = Readonly<Record<Weekday, Shifts>>;

export const OCCASIONS = ['ramadan', 'fitr', 'adha'] as const;
export type Occasion = (typeof OCCASIONS)[number];

/** What replaces the week on each day between two dates, both included. */
export interface SpecialHours {
  from: Day;
  to: Day;
  shifts: Shifts;
  occasion: Occasion | null;
}

export interface Hours {
  week: Week;
  /** Earliest first. They never share a date. */
  special: readonly SpecialHours[];
}

export const ALL_DAY: Shifts = [{opens: 0, closes: DAY_MINUTES}];
export const SATURDAY_FIRST: readonly Weekday[] = [5, 6, 0, 1, 2, 3, 4];
export const MONDAY_FIRST: readonly Weekday[] = [0, 1, 2, 3, 4, 5, 6];

export function weekOf(shiftsOf: (weekday: Weekday) => Shifts): Week {
  return Object.fromEntries(
    MONDAY_FIRST.map(weekday => [weekday, shiftsOf(weekday)]),
  ) as Week;
}

export function weekdayOf(day: Day): Weekday {
  return ((new Date(day).getUTCDay() + 6) % 7) as Weekday;
}

/** From two clock times. A closing time that is not after the opening is on the next day. */
export function shiftBetween(opens: number, closes: number): Shift {
  const length = (closes - opens + DAY_MINUTES) % DAY_MINUTES;
  return {opens, closes: opens + (length || DAY_MINUTES)};
}

export function inOrder(shifts: Shifts): Shifts {
  return [...shifts].sort((a, b) => a.opens - b.opens);
}

export function sameShifts(one: Shifts, other: Shifts): boolean {
  return (
    one.length === other.length &&
    one.every(
      ({opens, closes}, index) =>
        opens === other[index]?.opens && closes === other[index].closes,
    )
  );
}

export function isAllDay(shifts: Shifts): boolean {
  return sameShifts(shifts, ALL_DAY);
}

export function passesMidnight(shifts: Shifts): boolean {
  return shifts.some(({closes}) => closes > DAY_MINUTES);
}

export function opensAtNight({opens}: Shift): boolean {
  return opens >= DAY_MINUTES;
}

/** The same times, counted from so many days earlier. */
export function movedBy(days: number, shifts: Shifts): Shifts {
  const minutes = days * DAY_MINUTES;
  return shifts.map(({opens, closes}) => ({
    opens: opens + minutes,
    closes: closes + minutes,
  }));
}

/** Neighbouring days of `order` that keep the same hours. */
export function dayRuns(
  week: Week,
  order: readonly Weekday[],
): {first: Weekday; last: Weekday; days: Weekday[]; shifts: Shifts}[] {
  const runs: ReturnType<typeof dayRuns> = [];
  for (const day of order) {
    const run = runs[runs.length - 1];
    if (run && sameShifts(run.shifts, week[day])) {
      run.last = day;
      run.days.push(day);
    } else {
      runs.push({first: day, last: day, days: [day], shifts: week[day]});
    }
  }
  return runs;
}

export function specialOn(hours: Hours, day: Day): SpecialHours | undefined {
  return hours.special.find(({from, to}) => from <= day && day <= to);
}

export function shiftsOn(hours: Hours, day: Day): Shifts {
  return specialOn(hours, day)?.shifts ?? hours.week[weekdayOf(day)];
}

/**
 * When the door is open over `count` days from `first`, in minutes since that
 * midnight. It includes the end of the night before, and joins shifts that touch.
 */
export function openSpans(hours: Hours, first: Day, count: number): Shifts {
  const shifts: Shift[] = [];
  for (let offset = -1; offset < count; offset++)
    shifts.push(...movedBy(offset, shiftsOn(hours, addDays(first, offset))));
  const spans: Shift[] = [];
  for (const {opens, closes} of inOrder(shifts)) {
    if (closes <= 0 || opens >= count * DAY_MINUTES) continue;
    const last = spans[spans.length - 1];
    if (last && opens <= last.closes)
      last.closes = Math.max(last.closes, closes);
    else spans.push({opens: Math.max(0, opens), closes});
  }
  return spans;
}

export function shareDates(
  one: Pick<SpecialHours, 'from' | 'to'>,
  other: Pick<SpecialHours, 'from' | 'to'>,
): boolean {
  return one.from <= other.to && other.from <= one.to;
}

export function byDate(special: readonly SpecialHours[]): SpecialHours[] {
  return [...special].sort((a, b) => ascending(a.from, b.from));
}
