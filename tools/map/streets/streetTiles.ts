import {STREET_TILE_ZOOM} from '@credit-book/core';
import {tilePath} from '../tileGrid';
import {readMbtiles, type StreetTile} from './mbtiles';

/** Further out than this the base map is enough. */
export const FIRST_STREET_ZOOM = 8;

/** The tiles of several countries as one set. Of two on a border, the fuller stays. */
export function readStreetTiles(files: string[]): StreetTile[] {
  const tiles = new Map<string, StreetTile>();
  for (const file of files) {
    for (const tile of readMbtiles(file)) {
      if (tile.z < FIRST_STREET_ZOOM || tile.z > STREET_TILE_ZOOM) continue;
      const rival = tiles.get(tilePath(tile));
      if (!rival || rival.gzipped.length < tile.gzipped.length) {
        tiles.set(tilePath(tile), tile);
      }
    }
  }
  return [...tiles.values()];
}
