import type {PickedSpot} from '../geo/atlas';
import {distanceMetres, type Point} from '../geo/point';
import {MONDAY_FIRST, SATURDAY_FIRST, type Weekday} from '../hours/hours';
import {currencyAt, type Currency} from '../money/currencies';
import {MAX_FILS, toFils, type Amount, type Fils} from '../money/fils';
import {foldText, searchFor} from '../text/search';

interface Region {
  currency: Currency;
  timeZone: string;
}

/** A first credit limit of about the same worth everywhere. */
export const PROPOSED_LIMITS: Record<Currency, Amount> = {
  KWD: '50.000',
  BHD: '50.000',
  OMR: '50.000',
  JOD: '100.000',
  TND: '400.000',
  LYD: '700.000',
  IQD: '200000.000',
};

/** A limit of about the same worth in another currency, to three figures. It is a proposal, never an exchange rate. */
export function limitIn(to: Currency, limit: Fils, from: Currency): Fils {
  const ratio = toFils(PROPOSED_LIMITS[to]) / toFils(PROPOSED_LIMITS[from]);
  if (ratio === 1) return limit;
  return Math.min(MAX_FILS, Math.round(Number((limit * ratio).toPrecision(3))));
}

/** The days as a store's own calendar lists them. Of our countries, only Tunisia starts on Monday. */
export function weekOrder(currency: Currency): readonly Weekday[] {
  return currency === 'TND' ? MONDAY_FIRST : SATURDAY_FIRST;
}

/** None for a pin outside the countries of our currencies. */
export function currencyAtPin(spot: PickedSpot): Currency | undefined {
  return spot.country ? currencyAt(spot.country) : undefined;
}

type Placed = Point & {country: string | null};

/** Further than this, an address no longer holds. */
export const LONG_MOVE_METRES = 1000;

function sameCountry(one: Placed, other: Placed): boolean {
  return (
    distanceMetres(one, other) < LONG_MOVE_METRES ||
    (one.country !== null && one.country === other.country)
  );
}

/** The zone and currency that were chosen for an earlier pin stay within its country. */
export function regionAfterMove(
  shown: Region & Placed,
  saved: Region & Placed & {currencyLocked: boolean},
  spot: PickedSpot,
): Region {
  const kept = [shown, saved].find(pin => sameCountry(pin, spot));
  if (kept) return {timeZone: kept.timeZone, currency: kept.currency};
  return {
    timeZone: spot.timeZone,
    currency: (!saved.currencyLocked && currencyAtPin(spot)) || saved.currency,
  };
}

type Area = {ar: string; en: string};

/** The address with one area's name in place of another's, in the language that it was written in. */
export function withAreaReplaced(
  address: string,
  old: Area,
  area: Area,
): string {
  for (const language of ['ar', 'en'] as const) {
    const at = address.toLowerCase().indexOf(old[language].toLowerCase());
    if (at >= 0)
      return (
        address.slice(0, at) +
        area[language] +
        address.slice(at + old[language].length)
      );
  }
  return address;
}

/** Whether an address already names the area, in either language. */
export function namesArea(address: string, area: Area): boolean {
  return [area.ar, area.en].some(name => searchFor(name)(foldText(address)));
}
