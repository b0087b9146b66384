import {tileCorner, type Tile} from '@credit-book/core';
import {VectorTile} from '@mapbox/vector-tile';
import type {GeoJSONVT} from '@maplibre/geojson-vt';
import {contours} from 'd3-contour';
import Pbf from 'pbf';
import sharp from 'sharp';
import {tileBytes, type StreetTile} from '../streets/mbtiles';
import {featuresIn} from './baseTiles';
import type {Polygon} from './coastline';

type Line = [number, number][];

/** A street tile is drawn at about 11 m a pixel, with a margin for what spreads past it. */
const SIDE = 192;
const MARGIN = 24;
const CANVAS = SIDE + 2 * MARGIN;
const LAND_EXTENT = 4096;
/** Strokes this wide run together between streets; the blur then pulls the shore back in. */
const STROKE = 16;
const BLUR = 4;
const SOLID = 205;

const GROUNDED_LAYERS = ['transportation', 'building', 'aeroway'];
const AFLOAT = /^(?:ferry|pier|proposed)$|construction$/;

function svgPath(lines: Line[], extent: number): string {
  const pixel = (value: number): string => ((value * SIDE) / extent).toFixed(1);
  return lines
    .map(line => `M${line.map(corner => corner.map(pixel)).join('L')}`)
    .join('');
}

/** Everything in a tile that must stand on dry ground. */
function groundedPath(tile: StreetTile): string {
  const {layers} = new VectorTile(new Pbf(tileBytes(tile)));
  let drawing = '';
  for (const name of GROUNDED_LAYERS) {
    const layer = layers[name];
    for (let index = 0; layer && index < layer.length; index++) {
      const feature = layer.feature(index);
      const {brunnel, class: kind} = feature.properties;
      if (brunnel || AFLOAT.test(String(kind))) continue;
      const lines = feature
        .loadGeometry()
        // One wall marks a building well enough, and is far quicker to draw.
        .map(line => (name === 'building' ? line.slice(0, 2) : line))
        .map((line): Line => line.map(({x, y}) => [x, y]));
      drawing += svgPath(lines, layer.extent);
    }
  }
  return drawing;
}

function landRings(land: GeoJSONVT, tile: Tile): Line[] {
  return featuresIn(land, tile).flatMap(feature =>
    feature.type === 3 ? feature.geometry : [],
  );
}

function fillsTile(ring: Line): boolean {
  const outside = (value: number): boolean => value < 0 || value > LAND_EXTENT;
  return ring.length <= 6 && ring.every(corner => corner.every(outside));
}

/**
 * Ground under a coastal tile's streets. The coastline is coarse and older
 * than many landfills, so without this whole districts would lie in the sea.
 */
export async function reclaimedLand(
  tile: StreetTile,
  land: GeoJSONVT,
): Promise<Polygon[]> {
  const shore = landRings(land, tile);
  if (shore.length === 1 && shore.every(fillsTile)) return [];
  const streets = groundedPath(tile);
  if (streets === '') return [];

  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-MARGIN} ${-MARGIN} ${CANVAS} ${CANVAS}" width="${CANVAS}" height="${CANVAS}">
    <path d="${svgPath(shore, LAND_EXTENT)}"/>
    <path d="${streets}" fill="none" stroke="#000" stroke-width="${STROKE}" stroke-linecap="round" stroke-linejoin="round"/>
  </svg>`;
  const cover = await sharp(Buffer.from(svg))
    .blur({sigma: BLUR, minAmplitude: 0.02})
    .extractChannel('alpha')
    .raw()
    .toBuffer();
  const {coordinates} = contours()
    .size([CANVAS, CANVAS])
    .contour([...cover], SOLID);

  return coordinates.map(polygon =>
    polygon.map(ring =>
      ring.map(([column = 0, row = 0]) => {
        const {lat, lng} = tileCorner({
          z: tile.z,
          x: tile.x + (column - MARGIN) / SIDE,
          y: tile.y + (row - MARGIN) / SIDE,
        });
        return [lng, lat];
      }),
    ),
  );
}
