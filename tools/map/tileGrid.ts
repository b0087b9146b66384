import {tileAt, type Bounds, type Tile} from '@credit-book/core';

export function tilePath({z, x, y}: Tile): string {
  return `${z}/${x}/${y}`;
}

export function ancestorOf(tile: Tile, z: number): Tile {
  const shift = tile.z - z;
  return {z, x: tile.x >> shift, y: tile.y >> shift};
}

export function distinctTiles(tiles: Tile[]): Tile[] {
  return [...new Map(tiles.map(tile => [tilePath(tile), tile])).values()];
}

export function tilesOver(bounds: Bounds, z: number): Tile[] {
  const first = tileAt({lat: bounds.north, lng: bounds.west}, z);
  const last = tileAt({lat: bounds.south, lng: bounds.east}, z);
  const tiles = [];
  for (let x = first.x; x <= last.x; x++) {
    for (let y = first.y; y <= last.y; y++) tiles.push({z, x, y});
  }
  return tiles;
}

export function zoomsFrom(first: number, last: number): number[] {
  return Array.from({length: last - first + 1}, (_, step) => first + step);
}

/** The box around `[lng, lat]` positions, with a margin in degrees. */
export function boundsOf(positions: [number, number][], margin = 0): Bounds {
  const box = {west: 180, east: -180, south: 85, north: -85};
  for (const [lng, lat] of positions) {
    box.west = Math.min(box.west, lng - margin);
    box.east = Math.max(box.east, lng + margin);
    box.south = Math.min(box.south, lat - margin);
    box.north = Math.max(box.north, lat + margin);
  }
  return box;
}

export function overlaps(a: Bounds, b: Bounds): boolean {
  return (
    a.west < b.east && b.west < a.east && a.south < b.north && b.south < a.north
  );
}
