import {
  BASE_TILE_ZOOM,
  HOMELANDS,
  indexTiles,
  STREET_TILE_ZOOM,
  type Atlas,
  type Bounds,
} from '@credit-book/core';
import {readFileSync} from 'node:fs';
import {gzipSync} from 'node:zlib';
import pMap from 'p-map';
import {baseTileMaker, landAtStreetZoom} from './base/baseTiles';
import {
  boundsOfLand,
  landWithin,
  outlineOf,
  readWorld,
  type CountryLand,
} from './base/coastline';
import {glyphFiles} from './base/glyphs';
import {reclaimedLand} from './base/reclaimedLand';
import {megabytes, type Report} from './command';
import {RTL_PLUGIN} from './packageFile';
import {PackWriter, writeInto} from './packWriter';
import {placeList} from './places/placeList';
import type {MapSources} from './settings';
import {tileBytes} from './streets/mbtiles';
import {readStreetTiles} from './streets/streetTiles';
import {mapStyle, THEMES} from './style/mapStyle';
import {distinctTiles, tilePath, tilesOver, zoomsFrom} from './tileGrid';

const HOME_COUNTRIES: string[] = Object.values(HOMELANDS).map(
  home => home.country,
);
/** From Tunisia to Oman, with the neighbours between. */
const HOME_REGION: Bounds = {west: 5, east: 62, south: 14, north: 40};
const MOST_BYTES = 20e6;
/** An APK holds 65,535 files, the app's own among them. */
const MOST_FILES = 60_000;
const AT_ONCE = {concurrency: 8};
/** Degrees: about 50 m for the countries served, 1 km for their neighbours. */
const [FINE, ROUGH] = [0.0005, 0.01];

function regionsFor(world: CountryLand[], countries: string[]): Bounds[] {
  const abroad = world.filter(
    ({country}) =>
      countries.includes(country) && !HOME_COUNTRIES.includes(country),
  );
  return [HOME_REGION, ...abroad.map(land => boundsOfLand(land, 1))];
}

async function writeStyles(pack: PackWriter): Promise<void> {
  for (const theme of THEMES) {
    for (const language of ['ar', 'en'] as const) {
      const file = `styles/${theme}-${language}.json`;
      const json = (root: string): string =>
        JSON.stringify(mapStyle({root, theme, language}));
      await pack.web(file, gzipSync(json('pack://map')));
      await pack.android(file, json('asset://map'));
    }
  }
}

/** Fills `web/` and `android/` inside `dir`. */
export async function buildVectorPack(
  dir: string,
  sources: MapSources,
  report: Report,
): Promise<void> {
  const pack = new PackWriter(dir);
  const countries = [...new Set([...HOME_COUNTRIES, ...sources.countries])];

  const streets = readStreetTiles(sources.streetFiles);
  report(`1/5 streets: ${streets.length} tiles`);
  await pMap(
    streets,
    tile =>
      pack.both(`streets/${tilePath(tile)}.pbf`, tileBytes(tile), tile.gzipped),
    AT_ONCE,
  );

  report('2/5 coastline');
  const world = await readWorld();
  const regions = regionsFor(world, countries);
  const lands = landWithin(world, regions);
  const polygons = lands.flatMap(land => land.polygons);
  const coast = landAtStreetZoom(polygons);
  const reclaimed = await pMap(
    streets.filter(tile => tile.z === STREET_TILE_ZOOM),
    tile => reclaimedLand(tile, coast),
    AT_ONCE,
  );

  const places = placeList(countries, sources.placesFile);
  report(`3/5 base map: ${places.length} places`);
  const baseTile = baseTileMaker([...polygons, ...reclaimed.flat()], places);
  const base = distinctTiles(
    zoomsFrom(0, BASE_TILE_ZOOM).flatMap(z =>
      regions.flatMap(region => tilesOver(region, z)),
    ),
  );
  await pMap(
    base,
    tile => pack.both(`base/${tilePath(tile)}.pbf`, baseTile(tile)),
    AT_ONCE,
  );

  report('4/5 glyphs');
  await pMap(await glyphFiles(), file => pack.both(...file), AT_ONCE);

  report('5/5 styles and atlas');
  await writeStyles(pack);
  const served = lands.filter(land => countries.includes(land.country));
  const atlas: Atlas = {
    places,
    // The finer outlines come first, and so win where borders overlap.
    outlines: [
      ...served.map(land => outlineOf(land, FINE)),
      ...lands
        .filter(land => !served.includes(land))
        .map(land => outlineOf(land, ROUGH)),
    ],
    tiles: {base: indexTiles(base), streets: indexTiles(streets)},
  };
  await pack.both('atlas.json', JSON.stringify(atlas));
  await writeInto(dir, 'web/rtl-text.js', readFileSync(RTL_PLUGIN));

  report(`built, ${megabytes(pack.compressedBytes)} compressed`);
  if (pack.compressedBytes > MOST_BYTES || pack.androidFiles > MOST_FILES) {
    report(
      `${pack.androidFiles} files. For Android, choose MAP_COUNTRIES that stay under ${megabytes(MOST_BYTES)} and ${MOST_FILES} files`,
    );
  }
}
