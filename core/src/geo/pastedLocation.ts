import {plainTyping} from '../text/digits';
import {parseLocation, type ParsedLocation} from './parseLocation';
import {placeNamedIn, type Place} from './places';
import {findPlusCode} from './plusCode';
import type {Point} from './point';

/** `parseLocation`, where a town named beside a short plus code outranks `near`. */
export function parsePastedLocation(
  text: string,
  places: readonly Place[],
  near: Point,
): ParsedLocation {
  const address = findPlusCode(plainTyping(text).replace(/،/g, ','))?.rest;
  const town = address ? placeNamedIn(places, address, near) : null;
  return parseLocation(text, town ?? near);
}
