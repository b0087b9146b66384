import {DAY_MS} from '@credit-book/core';
import type {Instant} from './db/schema';

const numbers = (count: number, digits: number): string[] =>
  Array.from({length: count}, (_, n) => String(n).padStart(digits, '0'));

const SIXTY = numbers(60, 2);
const MINUTES = SIXTY.slice(0, 24).flatMap(hour =>
  SIXTY.map(minute => `${hour}:${minute}:`),
);
const FRACTIONS = numbers(1000, 3).map(digits => `.${digits}Z`);

/** One for each day of the book's life. */
const dates = new Map<number, string>();

/** As `toISOString`, which would add 15% to the CPU time of a ledger page. */
export function isoOf(instant: Instant): string {
  const day = Math.floor(instant / DAY_MS);
  let date = dates.get(day);
  if (!date) {
    date = new Date(instant).toISOString().replace(/T.*/, 'T');
    dates.set(day, date);
  }
  const ms = instant - day * DAY_MS;
  const seconds = Math.floor(ms / 1000);
  return `${date}${MINUTES[Math.floor(seconds / 60)]}${SIXTY[seconds % 60]}${FRACTIONS[ms % 1000]}`;
}
