import type {Point} from './point';

/** A closed line of `[lng, lat]`, as in GeoJSON. */
export type Ring = [number, number][];

export interface Outline {
  /** ISO 3166-1 alpha-2. */
  country: string;
  /** The mainland and each island. */
  rings: Ring[];
}

const METRES_PER_DEGREE = 111_195;

/** 0 inside the ring. Measured on a flat plane, which is right for short distances. */
function metresToRing(ring: Ring, {lat, lng}: Point): number {
  const shrink = Math.cos((lat * Math.PI) / 180);
  let inside = false;
  let least = Infinity;
  let [ax, ay] = [NaN, NaN];
  for (const corner of ring) {
    const [bx, by] = [(corner[0] - lng) * shrink, corner[1] - lat];
    const [dx, dy] = [bx - ax, by - ay];
    if (ay > 0 !== by > 0 && ax - (ay * dx) / dy > 0) inside = !inside;
    const along = -(ax * dx + ay * dy) / (dx * dx + dy * dy);
    const share = Math.max(0, Math.min(1, along));
    const squared = (ax + share * dx) ** 2 + (ay + share * dy) ** 2;
    if (squared < least) least = squared;
    [ax, ay] = [bx, by];
  }
  return inside ? 0 : Math.sqrt(least) * METRES_PER_DEGREE;
}

/** The country that holds a point, or else the one whose shore is closest. */
export function nearestLand(
  outlines: readonly Outline[],
  point: Point,
): {country: string; metres: number} | null {
  let best = null;
  for (const {country, rings} of outlines) {
    for (const ring of rings) {
      const metres = metresToRing(ring, point);
      if (metres === 0) return {country, metres};
      if (!best || metres < best.metres) best = {country, metres};
    }
  }
  return best;
}
