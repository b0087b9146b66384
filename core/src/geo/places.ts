import {foldText} from '../text/search';
import {distanceMetres, type Point} from './point';

export type PlaceKind = 'city' | 'town' | 'area' | 'hamlet';

export interface Place extends Point {
  ar: string;
  en: string;
  /** Other spellings, in either language. */
  aliases: string[];
  /** ISO 3166-1 alpha-2. */
  country: string;
  kind: PlaceKind;
}

const ARTICLE = /(^|[\s-])(?:ال|(?:al|el|a[dnrstz]|ash|ath|adh)[\s-])/gi;
const SOUNDS_ALIKE = 3;
const NEAR_METRES = 20_000;

/** A name as it is compared: folded, and without "al-" in either script. */
export function placeKey(name: string): string {
  return foldText(name.replace(/[\u064b-\u0652]/g, '').replace(ARTICLE, '$1'));
}

/** The consonants, which are all that Salmiya, Salmiyah and Salimiyya agree on. */
function skeleton(key: string): string {
  return key
    .replace(/([aeiou])h$/, '$1')
    .replace(/[qgc]/g, 'k')
    .replace(/[dt]h/g, 'd')
    .replace(/^[aeiou]/, '_')
    .replace(/[aeiouyw]/g, '')
    .replace(/(.)\1+/g, '$1');
}

interface Spelling {
  key: string;
  /** With its article, for a query that stops inside one or joins it on. */
  whole: string;
  skeleton: string;
}

function spellingOf(name: string): Spelling {
  const key = placeKey(name);
  return {key, whole: foldText(name), skeleton: skeleton(key)};
}

const spellings = new WeakMap<Place, Spelling[]>();

function spellingsOf(place: Place): Spelling[] {
  const known =
    spellings.get(place) ??
    [place.ar, place.en, ...place.aliases].map(spellingOf);
  spellings.set(place, known);
  return known;
}

/** 0 for the very name, more for a looser match, Infinity for none. */
function looseness(name: Spelling, query: Spelling): number {
  const keys = [query.key, query.whole.replace(/^(?:al|el)(?=...)/, '')];
  if (keys.includes(name.key) || name.whole === query.whole) return 0;
  if (name.whole.startsWith(query.whole)) return 1;
  if (query.key === '') return Infinity;
  if (keys.some(key => name.key.startsWith(key))) return 1;
  if (query.key.length > 2 && name.key.includes(query.key)) return 2;
  const alike = query.skeleton.length > 1 && name.skeleton === query.skeleton;
  return alike ? SOUNDS_ALIKE : Infinity;
}

function matching(
  places: readonly Place[],
  text: string,
  near: Point,
): {place: Place; loose: number}[] {
  const query = spellingOf(text.trim());
  if (query.whole === '') return [];
  return places
    .map(place => ({
      place,
      loose: Math.min(...spellingsOf(place).map(it => looseness(it, query))),
    }))
    .filter(({loose}) => loose < Infinity)
    .map(match => ({
      ...match,
      // A known area that nearly matches is likelier than a hamlet that does.
      order: match.loose + (match.place.kind === 'hamlet' ? 3.5 : 0),
      metres: distanceMetres(near, match.place),
    }))
    .sort((a, b) => a.order - b.order || a.metres - b.metres);
}

/** The best matches first, and among equals the closest to `near`. */
export function searchPlaces(
  places: readonly Place[],
  query: string,
  near: Point,
): Place[] {
  const matches = matching(places, query, near);
  // Names that only sound alike are noise once a known area matches as typed.
  const isSure = matches.some(
    ({place, loose}) => loose < 2 && place.kind !== 'hamlet',
  );
  return matches
    .filter(({loose}) => !isSure || loose < SOUNDS_ALIKE)
    .map(({place}) => place);
}

/** The first place that an address such as "Block 2, Salmiya, Kuwait" names in full. */
export function placeNamedIn(
  places: readonly Place[],
  address: string,
  near: Point,
): Place | null {
  for (const part of address.split(/[,،]/)) {
    const match = matching(places, part, near).find(({loose}) => loose === 0);
    if (match) return match.place;
  }
  return null;
}

/** The place by which a local would describe a point, if any is near. */
export function nearestPlace(
  places: readonly Place[],
  point: Point,
): Place | null {
  let best: Place | null = null;
  let least = NEAR_METRES;
  for (const place of places) {
    const metres =
      distanceMetres(point, place) * (place.kind === 'hamlet' ? 2 : 1);
    if (metres < least) [best, least] = [place, metres];
  }
  return best;
}
