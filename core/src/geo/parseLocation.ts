import type {Parsed} from '../parsed';
import {plainTyping} from '../text/digits';
import {findCoordinates} from './coordinates';
import {
  findLinks,
  isShortLink,
  placeInLink,
  showsWideView,
  viewportInLink,
} from './mapLinks';
import {findPlusCode, placePlusCode} from './plusCode';
import type {Point} from './point';

export type LocationRefusal =
  | 'empty'
  | 'short_link'
  | 'link_without_place'
  | 'code_needs_area'
  | 'out_of_range'
  | 'not_a_location';
export type ParsedLocation =
  | Parsed<Point, LocationRefusal>
  | {ok: false; reason: 'wide_view'; view: Point};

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

  const {links, words} = findLinks(typed);
  const stated = links.map(placeInLink).find(Boolean) ?? findCoordinates(words);
  if (stated) return checked(stated, 'not_a_location');

  const viewing = links.find(viewportInLink) ?? '';
  const viewport = viewportInLink(viewing);
  const plusCode = findPlusCode([...links, words].join(' '));
  if (plusCode) {
    const point = placePlusCode(plusCode, viewport ?? near);
    return checked(point, 'code_needs_area');
  }
  if (links.length === 0) return {ok: false, reason: 'not_a_location'};
  const view = checked(
    viewport,
    links.some(isShortLink) ? 'short_link' : 'link_without_place',
  );
  return view.ok && showsWideView(viewing)
    ? {ok: false, reason: 'wide_view', view: view.value}
    : view;
}
