import {
  BASE_TILE_ZOOM,
  boundsAround,
  RASTER_ZOOM,
  STREET_TILE_ZOOM,
  type Atlas,
  type Bounds,
  type Point,
  type Tile,
} from '@credit-book/core';
import {VectorTile} from '@mapbox/vector-tile';
import Pbf from 'pbf';
import {
  ancestorOf,
  boundsOf,
  distinctTiles,
  tilePath,
  tilesOver,
  zoomsFrom,
} from '../tileGrid';

/**
 * iOS stacks three sets: `overview` far out; `ground`, which is enlarged without
 * limit and so has no labels to blur; and `streets` over it where there are some.
 */
export type TileSet = 'overview' | 'ground' | 'streets';

/** Up to 4 × 4 tiles drawn as one picture, which is quicker and keeps labels whole. */
export interface Sheet {
  set: TileSet;
  z: number;
  tiles: Tile[];
}

const SHEET_LEVELS = 2;
const FIRST_ZOOM = 4;
/** From this level on, only built-up tiles are drawn. */
const TOWN_ZOOM = 14;
/** The deepest level names the streets, so it comes before the one above it, which can be enlarged instead. */
const STREET_LEVELS = [
  ...zoomsFrom(BASE_TILE_ZOOM + 1, RASTER_ZOOM - 2),
  RASTER_ZOOM,
  RASTER_ZOOM - 1,
];
const TOWN_STREET = /^(?:minor|tertiary|pedestrian)$/;
const LEAST_CORNERS = 16;
const AREA_METRES = 700;

/** How many street corners each of the deepest raster tiles holds. */
export type Density = Map<string, {tile: Tile; corners: number}>;

function count(density: Density, tile: Tile, corners: number): void {
  const entry = density.get(tilePath(tile)) ?? {tile, corners: 0};
  entry.corners += corners;
  density.set(tilePath(tile), entry);
}

export function streetDensity(
  tiles: Tile[],
  read: (tile: Tile) => Uint8Array,
): Density {
  const density: Density = new Map();
  const parts = 2 ** (RASTER_ZOOM - STREET_TILE_ZOOM);
  for (const tile of tiles) {
    const roads = new VectorTile(new Pbf(read(tile))).layers.transportation;
    for (let index = 0; roads && index < roads.length; index++) {
      const road = roads.feature(index);
      const weight = TOWN_STREET.test(String(road.properties.class)) ? 1 : 0;
      for (const corner of road.loadGeometry().flat()) {
        const x = Math.floor((tile.x + corner.x / roads.extent) * parts);
        const y = Math.floor((tile.y + corner.y / roads.extent) * parts);
        count(density, {z: RASTER_ZOOM, x, y}, weight);
      }
    }
  }
  return density;
}

function sheetsOf(set: TileSet, tiles: Tile[]): Sheet[] {
  const sheets = new Map<string, Sheet>();
  for (const tile of tiles) {
    const cover = ancestorOf(tile, tile.z - SHEET_LEVELS);
    const sheet = sheets.get(tilePath(cover)) ?? {set, z: tile.z, tiles: []};
    sheet.tiles.push(tile);
    sheets.set(tilePath(cover), sheet);
  }
  return [...sheets.values()];
}

/** The busiest tiles of a level come first, so a full pack gives up the quietest streets. */
function streetTilesAt(z: number, density: Density): Tile[] {
  const level: Density = new Map();
  for (const {tile, corners} of density.values())
    count(level, ancestorOf(tile, z), corners);
  return [...level.values()]
    .filter(({corners}) => z < TOWN_ZOOM || corners >= LEAST_CORNERS)
    .sort((a, b) => b.corners - a.corners)
    .map(({tile}) => tile);
}

/** The boxes to draw: around one point, or around each country that has places. */
export function rasterRegions(atlas: Atlas, area: Point | null): Bounds[] {
  if (area) return [boundsAround(area, AREA_METRES)];
  const served = new Set(atlas.places.map(place => place.country));
  return atlas.outlines
    .filter(({country}) => served.has(country))
    .map(({rings}) => boundsOf(rings.flat(), 0.7));
}

/** Every sheet to draw, the most needed first. */
export function planSheets(regions: Bounds[], density: Density): Sheet[] {
  const within = (z: number): Tile[] =>
    distinctTiles(regions.flatMap(region => tilesOver(region, z)));
  return [
    ...sheetsOf(
      'overview',
      zoomsFrom(FIRST_ZOOM, BASE_TILE_ZOOM).flatMap(within),
    ),
    ...sheetsOf('ground', within(BASE_TILE_ZOOM)),
    ...sheetsOf(
      'streets',
      STREET_LEVELS.flatMap(z => streetTilesAt(z, density)),
    ),
  ];
}
