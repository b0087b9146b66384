import type {Point} from './point';

/** A square of the usual web map grid, with rows counted from the north. */
export interface Tile {
  z: number;
  x: number;
  y: number;
}

/** The rows that exist in each `zoom/column`. */
export type TileIndex = Record<string, number[]>;

/** The deepest level of OpenMapTiles data. Closer views enlarge it. */
export const STREET_TILE_ZOOM = 14;
/** The deepest level of the pictures that iOS draws instead. */
export const RASTER_ZOOM = 16;

export function tileAt({lat, lng}: Point, z: number): Tile {
  const north = Math.asinh(Math.tan((lat * Math.PI) / 180)) / Math.PI;
  return {
    z,
    x: Math.floor(((lng + 180) / 360) * 2 ** z),
    y: Math.floor(((1 - north) / 2) * 2 ** z),
  };
}

/** A tile's north-west corner. Fractions of a column or row lie inside the tile. */
export function tileCorner({z, x, y}: Tile): Point {
  const north = Math.PI * (1 - (2 * y) / 2 ** z);
  return {
    lat: (Math.atan(Math.sinh(north)) * 180) / Math.PI,
    lng: (x / 2 ** z) * 360 - 180,
  };
}

export function indexTiles(tiles: Iterable<Tile>): TileIndex {
  const index: TileIndex = {};
  for (const {z, x, y} of tiles) (index[`${z}/${x}`] ??= []).push(y);
  return index;
}

export function hasTile(index: TileIndex, {z, x, y}: Tile): boolean {
  return index[`${z}/${x}`]?.includes(y) ?? false;
}
