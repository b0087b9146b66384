import {currencyAt, HOMELANDS} from '../money/currencies';
import {placesAround, type AreaName} from './areas';
import {nearestLand, type Outline} from './outlines';
import type {Place} from './places';
import {distanceMetres, type Point} from './point';
import {hasTile, STREET_TILE_ZOOM, tileAt, type TileIndex} from './tiles';

/** What the map pack knows, for questions that need no drawing. */
export interface Atlas {
  places: Place[];
  outlines: Outline[];
  tiles: {base: TileIndex; streets: TileIndex};
}

/** The deepest level of the land and sea tiles. */
export const BASE_TILE_ZOOM = 9;

export interface Surroundings {
  /** The nearest, the likeliest first. */
  places: Place[];
  country: string | null;
  /** Beyond the edge of the pack, where nothing can be checked. */
  offTheMap: boolean;
  atSea: boolean;
}

/** A confirmed pin, with what a store's profile takes from it. */
export interface PickedSpot extends Point {
  area: AreaName | null;
  /** ISO 3166-1 alpha-2. */
  country: string | null;
  timeZone: string;
}

export type PinDoubt =
  | {kind: 'at_sea'}
  | {kind: 'off_the_map'}
  | {kind: 'moved_far'; metres: number};

/** Outlines are coarse and miss reclaimed land, so a pin just off the shore is believed. */
const SHORE_METRES = 1500;
const COASTAL_WATERS_METRES = 25_000;
const FAR_MOVE_METRES = 1000;

/** For when the pack cannot be read. */
export const UNKNOWN_SURROUNDINGS: Surroundings = {
  places: [],
  country: null,
  offTheMap: false,
  atSea: false,
};

export function hasStreets(atlas: Atlas, point: Point): boolean {
  return hasTile(atlas.tiles.streets, tileAt(point, STREET_TILE_ZOOM));
}

export function surroundingsOf(atlas: Atlas, point: Point): Surroundings {
  if (!hasTile(atlas.tiles.base, tileAt(point, BASE_TILE_ZOOM))) {
    return {...UNKNOWN_SURROUNDINGS, offTheMap: true};
  }
  const land = nearestLand(atlas.outlines, point);
  const country =
    land && land.metres < COASTAL_WATERS_METRES ? land.country : null;
  const places = placesAround(
    atlas.places.filter(candidate => candidate.country === country),
    point,
  );
  const fromLand = Math.min(
    land?.metres ?? Infinity,
    places[0] ? distanceMetres(places[0], point) : Infinity,
  );
  return {
    places,
    country,
    offTheMap: false,
    atSea: fromLand > SHORE_METRES,
  };
}

/** Why the owner should look again before a pin is kept, if at all. */
export function doubtAbout(
  point: Point,
  around: Surroundings,
  saved: Point | null,
): PinDoubt | null {
  const metres = saved ? distanceMetres(saved, point) : Infinity;
  if (metres < 1) return null;
  if (around.atSea) return {kind: 'at_sea'};
  if (around.offTheMap) return {kind: 'off_the_map'};
  return saved && metres > FAR_MOVE_METRES ? {kind: 'moved_far', metres} : null;
}

/**
 * `zoneAt` is a coarse grid that errs near borders, so it is asked only
 * outside our own countries, each of which has a single zone.
 */
export function spotAt(
  point: Point,
  {area, country}: Pick<PickedSpot, 'area' | 'country'>,
  zoneAt: (point: Point) => string,
): PickedSpot {
  const currency = country ? currencyAt(country) : undefined;
  return {
    // Seven decimals are a centimetre.
    lat: Number(point.lat.toFixed(7)),
    lng: Number(point.lng.toFixed(7)),
    area,
    country,
    timeZone: currency ? HOMELANDS[currency].timeZone : zoneAt(point),
  };
}
