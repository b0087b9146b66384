import type {PickedSpot} from '../geo/atlas';
import {MONDAY_FIRST, SATURDAY_FIRST, type Weekday} from '../hours/hours';
import {currencyAt, HOMELANDS, type Currency} from '../money/currencies';
import type {Amount} from '../money/fils';
import type {CountryCode} from '../text/phone';
import {matchesSearch} from '../text/search';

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

/** The days as a store's own calendar lists them. Of our countries, only Tunisia starts on Monday. */
export function weekOrder(currency: Currency): readonly Weekday[] {
  return currency === 'TND' ? MONDAY_FIRST : SATURDAY_FIRST;
}

/** The country of a saved store's pin, which its zone was taken from. */
export function storeCountry({currency, timeZone}: Region): CountryCode {
  return HOMELANDS[currencyAt(timeZone) ?? currency].country;
}

/** None for a pin outside the countries of our currencies. */
export function currencyAtPin(spot: PickedSpot): Currency | undefined {
  return spot.country ? currencyAt(spot.country) : undefined;
}

/** A pin moved within the store's zone leaves the owner's own choice of currency alone. */
export function regionAfterMove(
  store: Region & {currencyLocked: boolean},
  spot: PickedSpot,
): Region {
  const follows = spot.timeZone !== store.timeZone && !store.currencyLocked;
  return {
    timeZone: spot.timeZone,
    currency: (follows && currencyAtPin(spot)) || store.currency,
  };
}

/** Whether an address already names the area, in either language. */
export function namesArea(
  address: string,
  area: {ar: string; en: string},
): boolean {
  return matchesSearch(address, area.ar) || matchesSearch(address, area.en);
}
