import {describe, expect, it} from 'vitest';
import {searchPlaces} from './addresses';
import {areasFor} from './areas';
import {doubtAbout, spotAt, surroundingsOf, type Atlas} from './atlas';
import {closestFirst} from './nearby';
import type {Ring} from './outlines';
import {findingFor} from './finding';
import type {Place, PlaceKind} from './places';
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
  place('Kuwait City|مدينة الكويت|Kuwait|الكويت', 29.376, 47.977, 'KW', 'city'),
  place('Baghdad|بغداد', 33.32, 44.39, 'IQ', 'city'),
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
    ['Salmiya, Kuwait', 'Salmiya'],
    ['Kuwait - Salmiya', 'Salmiya'],
    ['salmiya kuwait', 'Salmiya'],
    ['Salmiya block 10', 'Salmiya'],
    ['Salmia Blk10', 'Salmiya'],
    ['Block 10, Street 5, Salmiya', 'Salmiya'],
    ['Salmiya street 5', 'Salmiya'],
    ['Salmiya bl', 'Salmiya'],
    ['Hawalli Governorate, Salmiya', 'Salmiya'],
    ['Qortuba St., Salmiya', 'Salmiya'],
    ['Salmiya Baghdad Street', 'Salmiya'],
    ['السالمية قطعة 10', 'Salmiya'],
    ['السالميه ق١٠ ش٥', 'Salmiya'],
    ['الكويت، السالمية', 'Salmiya'],
    ['شارع قرطبة السالمية', 'Salmiya'],
    ['محافظة حولي - السالمية', 'Salmiya'],
    ['Sabah Al Salem block 2', 'Sabah Al Salem'],
    ['Block 2, Kuwait', 'Kuwait City'],
  ])('puts %j first as %s', (query, name) => {
    expect(searchPlaces(PLACES, query, SHOP)[0]?.en).toBe(name);
  });

  it.each(['', ' ', '.*', 'Zanzibar', 'block 10', 'قطعة ١٠'])(
    'finds nothing for %j',
    query => {
      expect(searchPlaces(PLACES, query, SHOP)).toEqual([]);
    },
  );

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

  it('keeps to the country that an address names', () => {
    for (const address of ['Naeem, Bahrain', 'النعيم مجمع 314 البحرين'])
      expect(searchPlaces(PLACES, address, SHOP)).toEqual([PLACES[7]]);
  });
});

it('completes a short plus code from the town named beside it', () => {
  const manama = {lat: 26.22, lng: 50.58};
  for (const text of [
    '83QG+26 Salmiya, Kuwait',
    '83QG+26، السالمية',
    '83QG+26 Salmiya block 10',
  ]) {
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
      places: [0, 4, 1, 3, 2].map(index => PLACES[index]),
      country: 'KW',
      offTheMap: false,
      atSea: false,
    });
  });

  it('names no place across a border', () => {
    expect(surroundingsOf(atlas, DESERT)).toMatchObject({
      places: [],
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

describe('areasFor', () => {
  const BORDER = {lat: 29.335, lng: 48.043};
  const salmiya = {en: 'Salmiya', ar: 'السالمية'};
  const areaAt = (pin: Point, choice) =>
    areasFor(pin, surroundingsOf(atlas, pin).places, choice ? [choice] : []);

  it('guesses the nearest, and offers its neighbours', () => {
    const {area, offered} = areaAt(BORDER, null);
    expect(area?.en).toBe('Hawalli');
    expect(offered[1]).toEqual(salmiya);
  });

  it('keeps a choice along the border, and drops it in the middle of another area', () => {
    const choice = {...BORDER, area: salmiya};
    expect(areaAt({...BORDER, lat: 29.345}, choice).area).toEqual(salmiya);
    expect(areaAt({...BORDER, lng: 48.021}, choice).area?.en).toBe('Hawalli');
  });

  it('keeps a saved area that the map does not know, until the pin really moves', () => {
    const choice = {...BORDER, area: {en: 'Old Souq', ar: 'السوق القديم'}};
    expect(areaAt(BORDER, choice).area).toEqual(choice.area);
    expect(areaAt(BORDER, choice).offered).toContainEqual(choice.area);
    expect(areaAt(SHOP, choice).area).toEqual(salmiya);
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
    spotAt(
      point,
      {...surroundingsOf(atlas, point), area: null},
      () => 'Asia/Riyadh',
    ).timeZone;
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
