import {convert} from 'geo-coordinates-parser';
import type {Point} from './point';

const axis = (sides: string, mark: string): string =>
  `([${sides}])? ?([+-]?\\d+(?:${mark}\\d+)?) ?°? ?([${sides}])?`;
const pair = (mark: string, separator: string): RegExp =>
  new RegExp(`^${axis('NS', mark)}(?:${separator})${axis('EW', mark)}$`, 'i');

/** A decimal comma is only believed when something else parts the two numbers. */
const DECIMAL_PAIRS = [pair('\\.', ' ?[,;/] ?| '), pair(',', ' ?[;/] ?|,? ')];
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

/** Latitude, then longitude, in any usual notation. The range is not checked. */
export function readCoordinates(text: string): Point | null {
  const bare = text
    .replace(/\b(?:lat(?:itude)?|l(?:ng|on|ong|ongitude))\b\s*[:=]?/gi, '')
    .replace(/[()[\]]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
  return readDecimalDegrees(bare) ?? readDegreesAndMinutes(bare);
}
