import {distanceMetres, type Point} from './point';

export const NEARBY_METRES = 10_000;

/** What lies within 10 km of `origin`, the closest first. */
export function closestFirst<Item extends Point>(
  items: readonly Item[],
  origin: Point,
): {item: Item; metres: number}[] {
  return items
    .map(item => ({item, metres: distanceMetres(origin, item)}))
    .filter(({metres}) => metres <= NEARBY_METRES)
    .sort((a, b) => a.metres - b.metres);
}
