import {NEARBY_KM} from '../api/vocabulary';
import {distanceMetres, type Point} from './point';

/** What lies within 10 km of `origin`, the closest first. */
export function closestFirst<Item extends Point>(
  items: readonly Item[],
  origin: Point,
): {item: Item; metres: number}[] {
  return items
    .map(item => ({item, metres: distanceMetres(origin, item)}))
    .filter(({metres}) => metres <= NEARBY_KM * 1000)
    .sort((a, b) => a.metres - b.metres);
}
