import {decode, expand} from 'pluscodes';
import type {Point} from './point';

const DIGIT = '[23456789CFGHJMPQRVWX]';
const PLUS_CODE = new RegExp(
  `(?:^|[\\s,/=])((?:${DIGIT}{2}){2,4}\\+${DIGIT}{2})(${DIGIT}{0,5})(?![a-z0-9])`,
  'i',
);
const FULL_LENGTH = '7HXC83QG+26'.length;

export interface PlusCode {
  /** Up to two digits after the plus. */
  code: string;
  /** Further digits, kept apart because the library miscounts them in a short code. */
  refinement: string;
  /** The words around the code, which usually name its town. */
  rest: string;
}

export function findPlusCode(text: string): PlusCode | null {
  const [whole, code, refinement = ''] = PLUS_CODE.exec(text) ?? [];
  if (!whole || !code) return null;
  return {
    code: code.toUpperCase(),
    refinement: refinement.toUpperCase(),
    rest: text.replace(whole, ','),
  };
}

/** Null for a short code with nothing `near` to complete it from. */
export function placePlusCode(
  {code, refinement}: PlusCode,
  near?: Point,
): Point | null {
  const full =
    code.length === FULL_LENGTH
      ? code
      : near && expand(code, {latitude: near.lat, longitude: near.lng});
  const cell = full ? decode(full + refinement) : null;
  return cell && {lat: cell.latitude, lng: cell.longitude};
}
