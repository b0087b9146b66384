import type {Parsed} from '../parsed';
import {plainTyping} from '../text/digits';
import {readCoordinates} from './coordinates';
import {findLink, isShortLink, placeInLink, viewportInLink} from './mapLinks';
import {findPlusCode, placePlusCode} from './plusCode';
import type {Point} from './point';

export type LocationRefusal =
  | 'empty'
  | 'short_link'
  | 'link_without_place'
  | 'code_needs_area'
  | 'out_of_range'
  | 'not_a_location';
export type ParsedLocation = Parsed<Point, LocationRefusal>;

const LONGEST_TEXT = 4000;
const PLAIN_FORMS: [RegExp, string][] = [
  [/٫/g, '.'],
  [/[،٬]/g, ','],
  [/؛/g, ';'],
  [/−/g, '-'],
  [/شمال(?:اً|ًا|ا)?/g, 'N'],
  [/جنوب(?:اً|ًا|ا)?/g, 'S'],
  [/شرق(?:اً|ًا|ا)?/g, 'E'],
  [/غرب(?:اً|ًا|ا)?/g, 'W'],
];

function tidy(text: string): string {
  // Before `plainTyping`, which turns these stand-ins for ° into letters and accents.
  const degrees = text.slice(0, LONGEST_TEXT).replace(/[º˚]/g, '°');
  return PLAIN_FORMS.reduce(
    (result, [form, plain]) => result.replace(form, plain),
    plainTyping(degrees),
  );
}

function checked(point: Point | null, ifNone: LocationRefusal): ParsedLocation {
  if (!point) return {ok: false, reason: ifNone};
  return Math.abs(point.lat) <= 90 && Math.abs(point.lng) <= 180
    ? {ok: true, value: point}
    : {ok: false, reason: 'out_of_range'};
}

/**
 * Reads pasted coordinates, a plus code or a map link, without the network.
 * A short plus code means the matching spot closest to `near`.
 */
export function parseLocation(text: string, near?: Point): ParsedLocation {
  const typed = tidy(text);
  if (typed === '') return {ok: false, reason: 'empty'};

  const link = findLink(typed);
  const stated = link ? placeInLink(link) : readCoordinates(typed);
  if (stated) return checked(stated, 'not_a_location');

  const viewport = link ? viewportInLink(link) : null;
  const plusCode = findPlusCode(link ? `${link} ${typed}` : typed);
  if (plusCode) {
    const point = placePlusCode(plusCode, viewport ?? near);
    return checked(point, 'code_needs_area');
  }
  if (!link) return {ok: false, reason: 'not_a_location'};
  return checked(
    viewport,
    isShortLink(link) ? 'short_link' : 'link_without_place',
  );
}
