import {
  distanceMetres,
  placeKey,
  type Place,
  type PlaceKind,
} from '@credit-book/core';
import {readFileSync} from 'node:fs';
import * as z from 'zod';
import {MapToolError} from '../settings';
import {geonamesPlaces, kindByPopulation} from './geonames';
import {mainAreas} from './mainAreas';

const placesFile = z.array(
  z.object({
    cc: z.string(),
    en: z.string(),
    ar: z.string(),
    alt: z.array(z.string()).default([]),
    lat: z.number(),
    lng: z.number(),
    kind: z.string().optional(),
    pop: z.number().nullish(),
  }),
);

const NAMESAKE_METRES = 25_000;
/** This close to one of our own areas, another source's place is a part or a misspelling of it. */
const OWN_AREA_METRES = 1200;
const SAME_SPOT_METRES = 400;

/** Gazetteers mark long vowels and throat letters; shop signs do not. */
function everydayLatin(name: string): string {
  return name
    .normalize('NFD')
    .replace(/[\u0300-\u036f]|[‘’`ʿʾ]|\B'|'\B/g, '')
    .replace(/(^|[\s-])[a-z](?=[a-z]{3})/g, start => start.toUpperCase());
}

function readPlacesFile(file: string, countries: string[]): Place[] {
  const rows = placesFile.safeParse(JSON.parse(readFileSync(file, 'utf8')));
  if (!rows.success) {
    throw new MapToolError(`${file}: ${z.prettifyError(rows.error)}`);
  }
  return (
    rows.data
      // A county's point can lie far from its town.
      .filter(row => countries.includes(row.cc) && row.kind !== 'county')
      .filter(row => !/block \d/i.test(row.en))
      .map(({cc, en, ar, alt, lat, lng, kind, pop}) => {
        const lesser: PlaceKind = kind === 'locality' ? 'hamlet' : 'area';
        const size = pop ? kindByPopulation(pop) : lesser;
        return {en, ar, aliases: alt, country: cc, lat, lng, kind: size};
      })
  );
}

const hasArabicName = (place: Place): boolean => place.ar !== place.en;

/** Our own areas, then each other place that is not already there under any spelling. */
export function mergePlaces(own: Place[], others: Place[]): Place[] {
  const keysOf = (place: Place): string[] =>
    [place.ar, place.en, ...place.aliases].map(placeKey);
  const kept = own.map(place => ({place, keys: keysOf(place), isOwn: true}));
  for (const other of others) {
    const keys = keysOf(other);
    const twin = kept.find(({place, keys: known, isOwn}) => {
      if (place.country !== other.country) return false;
      const metres = distanceMetres(place, other);
      return (
        metres < (isOwn ? OWN_AREA_METRES : SAME_SPOT_METRES) ||
        (metres < NAMESAKE_METRES && keys.some(key => known.includes(key)))
      );
    });
    if (!twin) kept.push({place: other, keys, isOwn: false});
    else if (!hasArabicName(twin.place))
      twin.place = {...twin.place, ar: other.ar};
  }
  return kept.map(({place}) => place);
}

export function placeList(countries: string[], file: string | null): Place[] {
  const others = [
    ...geonamesPlaces(countries),
    ...(file ? readPlacesFile(file, countries) : []),
  ];
  return mergePlaces(
    mainAreas(),
    others.map(place => {
      const en = everydayLatin(place.en);
      return {...place, en, ar: hasArabicName(place) ? place.ar : en};
    }),
  );
}
