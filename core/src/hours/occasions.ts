import {addDays, daysBetween, type Day} from '../time/days';
import {RAMADAN_DAY} from './editing';
import type {Occasion, SpecialHours} from './hours';

// The tabular Islamic calendar, since Hermes cannot be relied on for another.
// The moon's sighting may move a date by a day, so the owner can change it.

const YEAR_1448_BEGINS: Day = '2026-06-17';
const MEAN_YEAR = 354 + 11 / 30;

/** Days after the Islamic New Year. */
const PLACE_IN_YEAR: Record<Occasion, {first: number; last: number}> = {
  ramadan: {first: 236, last: 264},
  fitr: {first: 265, last: 267},
  adha: {first: 334, last: 337},
};

const daysBefore = (year: number): number =>
  (year - 1) * 354 + Math.floor((3 + 11 * year) / 30);

/** A proposal for the occasion that is under way or comes next: evenings in Ramadan, closed for an Eid. */
export function proposeSpecial(occasion: Occasion, today: Day): SpecialHours {
  const {first, last} = PLACE_IN_YEAR[occasion];
  const shifts = occasion === 'ramadan' ? RAMADAN_DAY : [];
  const since = Math.floor(daysBetween(YEAR_1448_BEGINS, today) / MEAN_YEAR);
  for (let year = 1447 + since; ; year++) {
    const begins = addDays(
      YEAR_1448_BEGINS,
      daysBefore(year) - daysBefore(1448),
    );
    const to = addDays(begins, last);
    if (to >= today)
      return {from: addDays(begins, first), to, shifts, occasion};
  }
}
