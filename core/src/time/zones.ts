import {laterDay, type Day} from './days';

export interface WallClock {
  day: Day;
  /** Since midnight. */
  minutes: number;
}

/** Every zone's offset, and every change of it, falls on a quarter of an hour. */
const QUARTER_MS = 900_000;
const zones = new Map<
  string,
  {format: Intl.DateTimeFormat; quarter: number; start: WallClock}
>();

function readClock(format: Intl.DateTimeFormat, instant: number): WallClock {
  const part: Record<string, string> = {};
  for (const {type, value} of format.formatToParts(instant)) part[type] = value;
  return {
    day: `${part.year}-${part.month}-${part.day}`,
    minutes: (Number(part.hour) % 24) * 60 + Number(part.minute),
  };
}

function formatIn(timeZone: string): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    hour12: false,
  });
}

/** What a calendar and a clock in that zone show at an instant (ms since 1970). */
export function wallClock(instant: number, timeZone: string): WallClock {
  const quarter = Math.floor(instant / QUARTER_MS) * QUARTER_MS;
  let known = zones.get(timeZone);
  if (known?.quarter !== quarter) {
    const format = known?.format ?? formatIn(timeZone);
    known = {format, quarter, start: readClock(format, quarter)};
    zones.set(timeZone, known);
  }
  const minutes =
    known.start.minutes + Math.floor((instant - quarter) / 60_000);
  return {day: known.start.day, minutes};
}

export function dayIn(instant: number, timeZone: string): Day {
  return wallClock(instant, timeZone).day;
}

export function isTimeZone(name: string): boolean {
  try {
    formatIn(name);
    return /^[A-Z]/.test(name);
  } catch {
    return false;
  }
}

/** A zone that a store has left, and when. */
export interface FormerZone {
  timeZone: string;
  until: number;
}

/**
 * A store's date at an instant. A change of zone applies forward only, and a
 * move west never takes the date back. `formerZones` come oldest first.
 */
export function storeDay(
  instant: number,
  timeZone: string,
  formerZones: readonly FormerZone[],
): Day {
  let reached = '';
  for (const former of formerZones) {
    const day = dayIn(Math.min(instant, former.until), former.timeZone);
    reached = laterDay(reached, day);
    if (instant < former.until) return reached;
  }
  return laterDay(reached, dayIn(instant, timeZone));
}
