import {currencyAt, type Currency} from '../money/currencies';
import type {Point} from './point';

const CAPITALS: Record<Currency, Point> = {
  KWD: {lat: 29.31, lng: 48.0},
  BHD: {lat: 26.19, lng: 50.56},
  OMR: {lat: 23.59, lng: 58.41},
  JOD: {lat: 31.96, lng: 35.91},
  TND: {lat: 36.81, lng: 10.18},
  LYD: {lat: 32.87, lng: 13.19},
  IQD: {lat: 33.32, lng: 44.39},
};

/** Where a map opens when nothing better is known. Never a location to save. */
export function homeCentre(device: {
  timeZone: string;
  region?: string | undefined;
}): Point {
  // Many phones in the Gulf are set to English (US), so the zone says more than the region.
  return CAPITALS[
    currencyAt(device.timeZone) ?? currencyAt(device.region ?? '') ?? 'KWD'
  ];
}
