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
export const SOUNDS_ALIKE = 3;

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

export interface PlaceMatch {
  place: Place;
  /** 0 for the very name, up to `SOUNDS_ALIKE`. */
  loose: number;
}

/** The best matches first, and among equals the closest to `near`. */
export function matchingPlaces(
  places: readonly Place[],
  text: string,
  near: Point,
): PlaceMatch[] {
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

/** The places of exactly this name, the closest to `near` first. */
export function placesCalled(
  places: readonly Place[],
  name: string,
  near: Point,
): Place[] {
  const {key, whole} = spellingOf(name);
  return places
    .filter(place =>
      spellingsOf(place).some(it => it.key === key || it.whole === whole),
    )
    .sort((a, b) => distanceMetres(near, a) - distanceMetres(near, b));
}
