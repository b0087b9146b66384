import {distanceMetres, type Point} from './point';
import type {Place} from './places';

/** The name under which customers see a shop. */
export interface AreaName {
  ar: string;
  en: string;
}

/** An area that the owner named, and where the pin was at the time. */
export interface AreaChoice extends Point {
  area: AreaName;
}

const NEAR_METRES = 20_000;
const MOST_OFFERED = 5;
/** A choice outlives a nudge of the pin, and a longer move while its area is about as close as any. */
const NUDGE_METRES = 300;
const ABOUT_AS_CLOSE = 1.5;

export function isSameArea(a: AreaName, b: AreaName): boolean {
  return a.ar === b.ar && a.en === b.en;
}

/** The places by which a local might describe a point, the likeliest first. */
export function placesAround(places: readonly Place[], point: Point): Place[] {
  return places
    .map(place => ({
      place,
      metres: distanceMetres(point, place) * (place.kind === 'hamlet' ? 2 : 1),
    }))
    .filter(({metres}) => metres < NEAR_METRES)
    .sort((a, b) => a.metres - b.metres)
    .slice(0, MOST_OFFERED * 4)
    .map(({place}) => place)
    .filter(
      (place, rank, all) =>
        rank === all.findIndex(it => it.ar === place.ar || it.en === place.en),
    )
    .slice(0, MOST_OFFERED);
}

function fits(
  choice: AreaChoice,
  pin: Point,
  around: readonly Place[],
): boolean {
  if (distanceMetres(choice, pin) <= NUDGE_METRES) return true;
  const known = around.find(place => isSameArea(place, choice.area));
  if (!known || !around[0]) return false;
  return (
    distanceMetres(known, pin) <=
    distanceMetres(around[0], pin) * ABOUT_AS_CLOSE
  );
}

/**
 * We know the areas' middles and not their borders, so the nearest is only a
 * guess. The first of the owner's own choices that fits the pin wins over it.
 */
export function areasFor(
  pin: Point,
  around: readonly Place[],
  choices: readonly AreaChoice[],
): {area: AreaName | null; offered: AreaName[]} {
  const known = around.map(({ar, en}) => ({ar, en}));
  const chosen = choices
    .filter(choice => fits(choice, pin, around))
    .map(({area}) => area);
  const unknown = chosen.find(area => !known.some(it => isSameArea(it, area)));
  return {
    area: chosen[0] ?? known[0] ?? null,
    offered: unknown ? [unknown, ...known] : known,
  };
}
