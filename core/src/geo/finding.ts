import {plainTyping} from '../text/digits';
import {placeNamedIn, searchPlaces} from './addresses';
import {parseLocation, type LocationRefusal} from './parseLocation';
import type {Place} from './places';
import {findPlusCode} from './plusCode';
import type {Point} from './point';

export type Finding =
  | {kind: 'nothing'}
  | {kind: 'point'; point: Point}
  /** Somewhere to look, too wide to be a door. */
  | {kind: 'view'; point: Point}
  | {kind: 'places'; places: Place[]}
  | {kind: 'refused'; reason: Exclude<LocationRefusal, 'empty'>};

/** Reads the picker's one box, which takes a location or the name of an area. */
export function findingFor(
  text: string,
  known: readonly Place[],
  near: Point,
): Finding {
  const typed = plainTyping(text).replace(/،/g, ',');
  // A town named beside a short plus code outranks `near`.
  const town = placeNamedIn(known, findPlusCode(typed)?.rest ?? '', near);
  const parsed = parseLocation(text, town ?? near);
  if (parsed.ok) return {kind: 'point', point: parsed.value};
  if (parsed.reason === 'wide_view') return {kind: 'view', point: parsed.view};
  const {reason} = parsed;
  if (reason === 'empty') return {kind: 'nothing'};
  if (reason !== 'not_a_location') return {kind: 'refused', reason};
  const places = searchPlaces(known, text, near);
  return places.length === 0 && /\d/.test(typed)
    ? {kind: 'refused', reason}
    : {kind: 'places', places};
}
