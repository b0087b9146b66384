import {OpenLocationCode} from 'open-location-code';
import type {Point} from './point';

// Its published types call the methods static; they are on the instance.
const plusCodes = new OpenLocationCode() as typeof OpenLocationCode;

const DIGIT = '[23456789CFGHJMPQRVWX]';
const PLUS_CODE = new RegExp(
  `(?:^|[\\s,/=])((?:${DIGIT}{2}){2,4}\\+${DIGIT}{2,7})(?![a-z0-9])`,
  'i',
);

export interface PlusCode {
  code: string;
  /** The words around the code, which usually name its town. */
  rest: string;
}

export function findPlusCode(text: string): PlusCode | null {
  const [whole, code] = PLUS_CODE.exec(text) ?? [];
  if (!whole || !code) return null;
  return plusCodes.isFull(code) || plusCodes.isShort(code)
    ? {code, rest: text.replace(whole, ',')}
    : null;
}

/** Null for a short code with nothing `near` to complete it from. */
export function placePlusCode({code}: PlusCode, near?: Point): Point | null {
  const full = plusCodes.isFull(code)
    ? code
    : near && plusCodes.recoverNearest(code, near.lat, near.lng);
  if (!full) return null;
  const cell = plusCodes.decode(full);
  return {lat: cell.latitudeCenter, lng: cell.longitudeCenter};
}
