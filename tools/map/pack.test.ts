import {
  hasStreets,
  nearestLand,
  searchPlaces,
  spotAt,
  surroundingsOf,
  tileAt,
  tileCorner,
  type Atlas,
  type Point,
  type Ring,
} from '@credit-book/core';
import {VectorTile} from '@mapbox/vector-tile';
import {validateStyleMin} from '@maplibre/maplibre-gl-style-spec';
import {spawnSync} from 'node:child_process';
import fs from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {gunzipSync} from 'node:zlib';
import Pbf from 'pbf';
import {afterAll, beforeAll, describe, expect, it} from 'vitest';
import {mainAreas} from './places/mainAreas';
import {planSheets, rasterRegions, streetDensity} from './raster/plan';
import {ROOT} from './settings';
import {tileBytes, writeMbtiles} from './streets/mbtiles';
import {MANAMA, roadTile, SALMIYA} from './testing/tinyTiles';
import {tilePath} from './tileGrid';

const LANDFILL = {lat: 29.2, lng: 48.3};
const CAUSEWAY = {lat: 29.1, lng: 48.3};

const dir = fs.mkdtempSync(path.join(tmpdir(), 'map-test-'));
const android = (file: string) =>
  fs.readFileSync(path.join(dir, 'pack/android/map', file));
const pack = (...flags: string[]) =>
  spawnSync(
    process.execPath,
    ['--import', 'tsx', 'tools/map/pack.ts', '--out', `${dir}/pack`, ...flags],
    {
      cwd: ROOT,
      env: {...process.env, MAP_SOURCES: dir, MAP_COUNTRIES: ''},
      encoding: 'utf8',
    },
  );
let atlas: Atlas;
let said: string;

// Three made-up tiles for Kuwait, and nothing for Bahrain: the rest comes from npm packages.
beforeAll(() => {
  writeMbtiles(path.join(dir, 'kw.mbtiles'), [
    roadTile(SALMIYA),
    roadTile(LANDFILL),
    roadTile(CAUSEWAY, {tags: {brunnel: 'bridge'}}),
  ]);
  const {stdout, stderr, status} = pack();
  expect(status, stderr).toBe(0);
  said = stdout;
  atlas = JSON.parse(android('atlas.json').toString());
}, 300_000);
afterAll(() => fs.rmSync(dir, {recursive: true}), 60_000);

describe('map:pack', {timeout: 60_000}, () => {
  it('names the command for missing streets, and fails without them for a release', () => {
    expect(said).toContain('no streets for BH. Run "npm run map:streets"');
    expect(pack('--require-streets')).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('npm run map:streets'),
    });
  });

  it('gives the browser and Android the same streets', () => {
    const tile = roadTile(SALMIYA);
    const file = `streets/${tilePath(tile)}.pbf`;
    expect(android(file)).toEqual(tileBytes(tile));
    expect(gunzipSync(fs.readFileSync(`${dir}/pack/web/${file}.gzip`))).toEqual(
      tileBytes(tile),
    );
    expect([SALMIYA, MANAMA].map(point => hasStreets(atlas, point))).toEqual([
      true,
      false,
    ]);
  });

  it('puts ground under a street in the sea, but not under a bridge', () => {
    function isDry(point: Point): boolean {
      const street = tileAt(point, 14);
      const onRoad = tileCorner({z: 14, x: street.x + 0.5, y: street.y + 0.5});
      const {z, x, y} = tileAt(onRoad, 9);
      const {land} = new VectorTile(new Pbf(android(`base/${z}/${x}/${y}.pbf`)))
        .layers;
      const rings = Array.from({length: land.length}, (_, index) => {
        const {type, coordinates} = land
          .feature(index)
          .toGeoJSON(x, y, z).geometry;
        return type === 'Polygon' ? coordinates : coordinates.flat();
      }).flat() as Ring[];
      return nearestLand([{country: 'KW', rings}], onRoad)?.metres === 0;
    }
    expect([LANDFILL, CAUSEWAY].map(isDry)).toEqual([true, false]);
  });

  it.each(['light-ar', 'light-en', 'dark-ar', 'dark-en'])(
    'writes a valid %s style that names no host',
    name => {
      const json = android(`styles/${name}.json`).toString();
      expect(validateStyleMin(JSON.parse(json))).toEqual([]);
      expect(new Set(json.match(/\w+:\/\//g))).toEqual(new Set(['asset://']));
    },
  );

  it('has every glyph range, with the joined forms of Arabic letters', () => {
    expect(
      fs.readdirSync(`${dir}/pack/android/map/glyphs/regular`),
    ).toHaveLength(256);
    expect(android('glyphs/regular/65024-65279.pbf').length).toBeGreaterThan(
      20_000,
    );
  });
});

describe('the atlas', () => {
  it.each([
    ['Salmiyah', 'Salmiya'],
    ['السالميه', 'Salmiya'],
    ['hawally', 'Hawalli'],
    ['الكويت', 'Kuwait City'],
    ['jleeb', 'Jleeb Al Shuyoukh'],
    ['al farwaniyah', 'Farwaniya'],
    ['قرطبه', 'Qortuba'],
    ['Gudaibia', 'Gudaibiya'],
    ['المحرق', 'Muharraq'],
    ['صحار', 'Sohar'],
    ['اربد', 'Irbid'],
    ['Sousse', 'Sousse'],
    ['بنغازي', 'Benghazi'],
    ['basra', 'Basrah'],
  ])('finds %s as %s', (query, name) => {
    expect(searchPlaces(atlas.places, query, SALMIYA)[0]?.en).toBe(name);
  });

  it('lists a city once, however many sources have it', () => {
    for (const name of [
      'Kuwait City',
      'Salmiya',
      'Manama',
      'Muscat',
      'Salalah',
    ]) {
      expect(atlas.places.filter(({en}) => en === name)).toHaveLength(1);
    }
  });

  it(
    'has each of our own areas on land, in its country',
    {timeout: 60_000},
    () => {
      const misplaced = mainAreas().filter(area => {
        const land = nearestLand(atlas.outlines, area);
        return land?.country !== area.country || land.metres > 1500;
      });
      expect(misplaced).toEqual([]);
    },
  );

  it.each([
    ['Nuwaiseeb, by the Saudi border', 28.56, 48.39, 'KW', 'Asia/Kuwait'],
    ['Abdali, by the Iraqi border', 30.07, 47.72, 'KW', 'Asia/Kuwait'],
    ['Safwan, across it', 30.115, 47.716, 'IQ', 'Asia/Baghdad'],
    ['Failaka', 29.44, 48.33, 'KW', 'Asia/Kuwait'],
    ['Amwaj', 26.295, 50.666, 'BH', 'Asia/Bahrain'],
    ['Buraimi, beside Al Ain', 24.26, 55.79, 'OM', 'Asia/Muscat'],
    ['Khasab', 26.18, 56.245, 'OM', 'Asia/Muscat'],
    ['Aqaba, beside Eilat', 29.53, 35.005, 'JO', 'Asia/Amman'],
    ['Ben Gardane', 33.14, 11.22, 'TN', 'Africa/Tunis'],
    ['Musaid, by the Egyptian border', 31.585, 25.04, 'LY', 'Africa/Tripoli'],
    ['Khafji', 28.43, 48.49, 'SA', 'from the grid'],
  ])('knows the country and zone of %s', (_, lat, lng, country, timeZone) => {
    const around = surroundingsOf(atlas, {lat, lng});
    expect(around.atSea).toBe(false);
    expect(
      spotAt({lat, lng}, {...around, area: null}, () => 'from the grid'),
    ).toMatchObject({
      country,
      timeZone,
    });
  });
});

it('plans deep iOS tiles only along streets, the busiest first', () => {
  const tiles = [
    roadTile(MANAMA, {corners: 100}),
    roadTile(SALMIYA, {corners: 400}),
    roadTile(LANDFILL, {corners: 400, tags: {class: 'track'}}),
  ];
  const density = streetDensity(tiles, tile =>
    tileBytes(tile as (typeof tiles)[0]),
  );
  const deepest = planSheets(rasterRegions(atlas, SALMIYA), density).filter(
    ({z}) => z === 16,
  );
  // Each road crosses one row of its tile's sixteen.
  expect(
    deepest.map(sheet => sheet.tiles.map(({x, y}) => [x >> 2, y % 4])),
  ).toEqual(
    [SALMIYA, MANAMA].map(point => Array(4).fill([tileAt(point, 14).x, 1])),
  );
});
