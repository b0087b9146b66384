import {
  distanceMetres,
  nearestLand,
  tileCorner,
  type Tile,
} from '@credit-book/core';
import {boundsOfLand, outlineOf, type CountryLand} from '../base/coastline';
import {ancestorOf, tilePath, tilesOver, zoomsFrom} from '../tileGrid';

/** Countries are cut along tiles of about 9 km. */
const CELL_ZOOM = 12;
/** Takes in reclaimed islands and causeways that the outline lacks. */
const OFFSHORE_METRES = 4000;

/** A test of whether a tile shows any of a country. */
export function countryCut(land: CountryLand): (tile: Tile) => boolean {
  const outline = [outlineOf(land, 0.005)];
  const cells = tilesOver(boundsOfLand(land, 0.1), CELL_ZOOM).filter(cell => {
    const middle = tileCorner({...cell, x: cell.x + 0.5, y: cell.y + 0.5});
    const reach = distanceMetres(middle, tileCorner(cell)) + OFFSHORE_METRES;
    return (nearestLand(outline, middle)?.metres ?? Infinity) < reach;
  });
  const wanted = new Set(
    cells.flatMap(cell =>
      zoomsFrom(0, CELL_ZOOM).map(z => tilePath(ancestorOf(cell, z))),
    ),
  );
  return tile =>
    wanted.has(tilePath(ancestorOf(tile, Math.min(tile.z, CELL_ZOOM))));
}
