import {convert} from 'geo-coordinates-parser';
import type {Point} from './point';

const axis = (sides: string, mark: string): string =>
  `([${sides}])? ?([+-]?\\d+(?:${mark}\\d+)?) ?°? ?([${sides}])?`;
const pair = (mark: string, separator: string): RegExp =>
  new RegExp(`^${axis('NS', mark)}(?:${separator})${axis('EW', mark)}$`, 'i');

/** A decimal comma is only believed when something else parts the two numbers. */
const DECIMAL_PAIRS = [pair('\\.', ' ?[,;/] ?| '), pair(',', ' ?[;/] ?|,? ')];
/** As GPS units write it, with no mark after the minutes: `N 29° 20.250`. */
const BARE_MINUTES = /(° ?[0-5]?\d[.,]\d+)(?![\d'′’"″”°])/g;
const HAS_MINUTES = /°\s*\d+(?:[.,]\d+)?\s*['′’]/;

function signed(degrees = '', side = ''): number {
  const value = Number(degrees.replace(',', '.'));
  return /[SW]/i.test(side) ? -Math.abs(value) : value;
}

/** Read here because the library takes `29.33N 48.07E` for degrees and minutes. */
function readDecimalDegrees(text: string): Point | null {
  for (const pattern of DECIMAL_PAIRS) {
    const [found, north, lat, south, east, lng, west] =
      pattern.exec(text) ?? [];
    // Two whole numbers are more likely a block and a street.
    if (found && /[.,]/.test(`${lat}${lng}`)) {
      return {lat: signed(lat, north ?? south), lng: signed(lng, east ?? west)};
    }
  }
  return null;
}

function readDegreesAndMinutes(text: string): Point | null {
  if (!HAS_MINUTES.test(text)) return null;
  try {
    const {decimalLatitude, decimalLongitude} = convert(text, 7);
    return {lat: decimalLatitude, lng: decimalLongitude};
  } catch {
    return null;
  }
}

function bareOf(text: string): string {
  return text
    .replace(/\b(?:lat(?:itude)?|l(?:ng|on|ong|ongitude))\b\s*[:=]?/gi, '')
    .replace(/[()[\]]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Latitude, then longitude, in any usual notation. The range is not checked. */
export function readCoordinates(text: string): Point | null {
  const bare = bareOf(text);
  return (
    readDecimalDegrees(bare) ??
    readDegreesAndMinutes(bare.replace(BARE_MINUTES, "$1'"))
  );
}

const PRECISE = '\\d{1,3}\\.\\d{3,}°?';
const ANGLE = `(?:${PRECISE}|\\d{1,3} ?° ?\\d[\\d.'′’"″” ]*)`;
/** A lone N or W may be part of an address, so sides count only when both are given. */
const AMONG_WORDS = [
  `\\b[NS] ?${ANGLE}[,; ]*[EW] ?${ANGLE}`,
  `${ANGLE} ?[NS][,; ]*${ANGLE} ?[EW]\\b`,
  `-?${PRECISE}(?: ?[,;] ?| )-?${PRECISE}`,
].map(source => new RegExp(`(?:^|[^\\d.])(${source})`, 'g'));

/** Coordinates alone, or the one precise pair among other words. */
export function findCoordinates(text: string): Point | null {
  const bare = bareOf(text);
  const alone = readDecimalDegrees(bare);
  if (alone) return alone;
  for (const pattern of AMONG_WORDS) {
    const [first, second] = bare.matchAll(pattern);
    if (first) return second ? null : readCoordinates(first[1] ?? '');
  }
  return readCoordinates(text);
}
