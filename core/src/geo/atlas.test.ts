import {describe, expect, it} from 'vitest';
import {doubtAbout, spotAt, surroundingsOf, type Atlas} from './atlas';
import {closestFirst} from './nearby';
import type {Ring} from './outlines';
import {findingFor} from './finding';
import {searchPlaces, type Place, type PlaceKind} from './places';
import type {Point} from './point';
import {indexTiles, tileAt, tileCorner} from './tiles';

function place(
  names: string,
  lat: number,
  lng: number,
  country = 'KW',
  kind: PlaceKind = 'area',
): Place {
  const [en = '', ar = '', ...aliases] = names.split('|');
  return {en, ar, aliases, lat, lng, country, kind};
}

const box = (
  west: number,
  south: number,
  east: number,
  north: number,
): Ring => [
  [west, south],
  [east, south],
  [east, north],
  [west, north],
  [west, south],
];

const SHOP = {lat: 29.3375, lng: 48.0756};
const DESERT = {lat: 29.01, lng: 47.9};
const OVER_THE_BORDER = {lat: 28.99, lng: 47.9};
const SEA = {lat: 29.3375, lng: 48.2};
const PLACES = [
  place('Salmiya|السالمية', 29.335, 48.07),
  place('Hawalli|حولي', 29.335, 48.02),
  place('Sabah Al Salem|صباح السالم', 29.25, 48.06),
  place('Qortuba|قرطبة|Cordoba', 29.31, 47.98),
  place('Salm|سلم', 29.341, 48.079, 'KW', 'hamlet'),
  place('Border post|المنفذ', 28.98, 47.9, 'SA'),
  place('Manama|المنامة', 26.22, 50.58, 'BH', 'city'),
  place('Naeem|النعيم', 26.23, 50.57, 'BH'),
  place('Naeem|النعيم', 29.33, 47.69),
];
const atlas: Atlas = {
  places: PLACES,
  outlines: [
    {country: 'KW', rings: [box(47, 29, 48.1, 30)]},
    {country: 'SA', rings: [box(47, 28, 48.1, 29)]},
  ],
  tiles: {
    base: indexTiles([SHOP, DESERT, SEA].map(point => tileAt(point, 9))),
    streets: indexTiles([tileAt(SHOP, 14)]),
  },
};

describe('searchPlaces', () => {
  it.each([
    ['Salmiya', 'Salmiya'],
    [' salmiyah ', 'Salmiya'],
    ['As Salimiyah', 'Salmiya'],
    ['alsalmiya', 'Salmiya'],
    ['salm', 'Salmiya'],
    ['السالميه', 'Salmiya'],
    ['سالمية', 'Salmiya'],
    ['Hawally', 'Hawalli'],
    ['حولى', 'Hawalli'],
    ['Kurtuba', 'Qortuba'],
    ['cordoba', 'Qortuba'],
    ['sabah al', 'Sabah Al Salem'],
    ['Sabah el-Salim', 'Sabah Al Salem'],
  ])('puts %j first as %s', (query, name) => {
    expect(searchPlaces(PLACES, query, SHOP)[0]?.en).toBe(name);
  });

  it.each(['', ' ', '.*', 'Zanzibar'])('finds nothing for %j', query => {
    expect(searchPlaces(PLACES, query, SHOP)).toEqual([]);
  });

  it('offers names that only sound alike when nothing matches as typed', () => {
    const places = [place('Sabah|صباح', 29, 48), place('Seeb|السيب', 23, 58)];
    expect(searchPlaces(places, 'sabah', SHOP)).toEqual([places[0]]);
    expect(searchPlaces(places, 'sib', SHOP)).toContain(places[1]);
  });

  it('puts the closer of two namesakes first', () => {
    const countries = (near: Point) =>
      searchPlaces(PLACES, 'النعيم', near).map(found => found.country);
    expect(countries(SHOP)).toEqual(['KW', 'BH']);
    expect(countries({lat: 26, lng: 50})).toEqual(['BH', 'KW']);
  });
});

it('completes a short plus code from the town named beside it', () => {
  const manama = {lat: 26.22, lng: 50.58};
  for (const text of ['83QG+26 Salmiya, Kuwait', '83QG+26، السالمية']) {
    expect(findingFor(text, PLACES, manama)).toMatchObject({
      point: {
        lat: expect.closeTo(SHOP.lat, 3),
        lng: expect.closeTo(SHOP.lng, 3),
      },
    });
  }
});

describe('surroundingsOf', () => {
  it('names the known area rather than a slightly closer hamlet', () => {
    expect(surroundingsOf(atlas, SHOP)).toEqual({
      place: PLACES[0],
      country: 'KW',
      offTheMap: false,
      atSea: false,
    });
  });

  it('names no place across a border', () => {
    expect(surroundingsOf(atlas, DESERT)).toMatchObject({
      place: null,
      country: 'KW',
    });
  });

  it('believes a pin just off the coarse shore', () => {
    expect(surroundingsOf(atlas, {lat: 29.3, lng: 48.11})).toMatchObject({
      country: 'KW',
      atSea: false,
    });
  });
});

describe('doubtAbout', () => {
  const doubt = (point: Point, saved: Point | null) =>
    doubtAbout(point, surroundingsOf(atlas, point), saved)?.kind;

  it('asks about the sea, a far move and swapped coordinates', () => {
    expect(doubt(SEA, null)).toBe('at_sea');
    expect(doubt(DESERT, SHOP)).toBe('moved_far');
    expect(doubt({lat: SHOP.lng, lng: SHOP.lat}, null)).toBe('off_the_map');
  });

  it('lets a first pin, a nudge and an unmoved pin pass', () => {
    expect(doubt(SHOP, null)).toBeUndefined();
    expect(doubt({lat: 29.338, lng: 48.076}, SHOP)).toBeUndefined();
    expect(doubt(SEA, SEA)).toBeUndefined();
  });
});

it('takes the zone from the country, and from the grid only abroad', () => {
  const zone = (point: Point) =>
    spotAt(point, surroundingsOf(atlas, point), () => 'Asia/Riyadh').timeZone;
  expect(zone(DESERT)).toBe('Asia/Kuwait');
  expect(zone(OVER_THE_BORDER)).toBe('Asia/Riyadh');
});

it('finds the tile that holds a point', () => {
  const tile = tileAt(SHOP, 14);
  expect(tile).toEqual({z: 14, x: 10379, y: 6794});
  const middle = tileCorner({z: 14, x: tile.x + 0.5, y: tile.y + 0.5});
  expect(tileAt(middle, 14)).toEqual(tile);
});

it('lists what is within 10 km, the closest first', () => {
  const north = (degrees: number) => ({...SHOP, lat: SHOP.lat + degrees});
  const found = closestFirst([north(0.0901), north(0.0899), north(0.01)], SHOP);
  expect(found.map(({metres}) => Math.round(metres))).toEqual([1112, 9996]);
});

it.each([
  [' ', {kind: 'nothing'}],
  ['hawally', {kind: 'places', places: [PLACES[1]]}],
  ['Zanzibar', {kind: 'places', places: []}],
  ['29.3375', {kind: 'refused', reason: 'not_a_location'}],
  ['https://maps.app.goo.gl/x', {kind: 'refused', reason: 'short_link'}],
])('tells a name from a location in %j', (text, finding) => {
  expect(findingFor(text, PLACES, SHOP)).toEqual(finding);
});
