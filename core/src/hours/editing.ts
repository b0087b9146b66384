import {addDays, type Day} from '../time/days';
import {
  ALL_DAY,
  byDate,
  DAY_MINUTES,
  inOrder,
  MONDAY_FIRST,
  movedBy,
  sameShifts,
  shiftBetween,
  shareDates,
  weekOf,
  type Hours,
  type Shift,
  type Shifts,
  type SpecialHours,
  type Week,
  type Weekday,
} from './hours';
import {readHours} from './readHours';

/** Together these keep the written text inside the API's 2,000 characters. */
export const MOST_SHIFTS = 3;
export const MOST_SPECIAL = 6;

const HOUR = 60;
const FRIDAY = 4;

const shift = (opens: number, closes: number): Shift => ({
  opens: opens * HOUR,
  closes: closes * HOUR,
});

export const USUAL_DAY: Shifts = [shift(8, 23)];
export const RAMADAN_DAY: Shifts = [shift(10, 17), shift(20, 26)];

export const WEEK_PRESETS = {
  daily: weekOf(() => USUAL_DAY),
  late: weekOf(() => [shift(6, 25)]),
  split: weekOf(() => [shift(8, 13), shift(16, 22)]),
  friday: weekOf(day => (day === FRIDAY ? [shift(13, 23)] : USUAL_DAY)),
  always: weekOf(() => ALL_DAY),
} as const satisfies Record<string, Week>;
export type WeekPreset = keyof typeof WEEK_PRESETS;
export const WEEK_PRESET_NAMES = Object.keys(WEEK_PRESETS) as WeekPreset[];

/** Without the special dates that are over. Yesterday's stay, since their night may still be running. */
export function editableHours(text: string, today: Day): Hours | null {
  const hours = readHours(text);
  const yesterday = addDays(today, -1);
  return (
    hours && {
      ...hours,
      special: hours.special.filter(({to}) => to >= yesterday),
    }
  );
}

export function presetOf(week: Week): WeekPreset | undefined {
  return WEEK_PRESET_NAMES.find(name =>
    MONDAY_FIRST.every(day => sameShifts(week[day], WEEK_PRESETS[name][day])),
  );
}

export function withDays(
  week: Week,
  days: readonly Weekday[],
  shifts: Shifts,
): Week {
  return weekOf(day => (days.includes(day) ? shifts : week[day]));
}

/** One more shift: an afternoon break where the day runs through it, else an evening, else a break in the last shift. */
export function withAnotherShift(shifts: Shifts): Shifts {
  const ordered = inOrder(shifts);
  const last = ordered[ordered.length - 1];
  if (!last) return USUAL_DAY;
  const earlier = ordered.slice(0, -1);
  const splitBy = (rest: Shift): Shifts => [
    ...earlier,
    {opens: last.opens, closes: rest.opens},
    {opens: rest.closes, closes: last.closes},
  ];

  const afternoon = shift(13, 16);
  if (last.opens < afternoon.opens && last.closes > afternoon.closes)
    return splitBy(afternoon);

  const opens = Math.max(afternoon.closes, last.closes + HOUR);
  const middle = Math.floor(
    (last.opens + Math.min(last.closes, DAY_MINUTES)) / 2 / HOUR,
  );
  const rest = shift(middle, middle + 1);
  const splits =
    last.opens < rest.opens && rest.closes < Math.min(last.closes, DAY_MINUTES);
  return opens > 21 * HOUR && splits
    ? splitBy(rest)
    : [
        ...ordered,
        {opens: opens % DAY_MINUTES, closes: (opens % DAY_MINUTES) + 3 * HOUR},
      ];
}

/** A shift that opens before this, and is over by noon, can be the end of a night. */
const DAWN = 4 * HOUR;

/** Reads a day's lines as the owner means them: small hours listed after a later shift are that night's. */
export function withNightsPlaced(lines: Shifts): Shifts {
  const byClock = lines.map(({opens, closes}) =>
    shiftBetween(opens % DAY_MINUTES, closes % DAY_MINUTES),
  );
  return byClock.flatMap((line, index) =>
    line.opens < DAWN &&
    line.closes <= 12 * HOUR &&
    byClock.slice(0, index).some(({opens}) => opens >= DAWN)
      ? movedBy(1, [line])
      : [line],
  );
}

export function shiftsOverlap(shifts: Shifts): boolean {
  return inOrder(shifts).some(
    ({opens}, index, all) => opens < (all[index - 1]?.closes ?? 0),
  );
}

export function datesClash(special: SpecialHours, hours: Hours): boolean {
  return hours.special.some(
    other => other !== special && shareDates(other, special),
  );
}

/** Whether hours being edited can be saved as they stand. */
export function hoursAreSound(hours: Hours): boolean {
  return (
    MONDAY_FIRST.every(day => !shiftsOverlap(hours.week[day])) &&
    hours.special.every(
      special => !shiftsOverlap(special.shifts) && !datesClash(special, hours),
    )
  );
}

/** An editor leaves lines where the owner put them. This sorts them. */
export function tidyHours({week, special}: Hours): Hours {
  return {
    week: weekOf(day => inOrder(week[day])),
    special: byDate(special).map(one => ({
      ...one,
      shifts: inOrder(one.shifts),
    })),
  };
}
