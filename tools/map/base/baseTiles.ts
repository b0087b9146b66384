import {
  BASE_TILE_ZOOM,
  STREET_TILE_ZOOM,
  type Place,
  type PlaceKind,
  type Tile,
} from '@credit-book/core';
import {GeoJSONVT} from '@maplibre/geojson-vt';
import {fromGeojsonVt} from '@maplibre/vt-pbf';
import type {Polygon} from './coastline';

type TileLayer = Parameters<typeof fromGeojsonVt>[0][string];

/** Twice the usual grid, since the deepest tiles are enlarged down to street level. */
const EXTENT = 8192;
const FIRST_ZOOM: Record<PlaceKind, number> = {
  city: 0,
  town: 7,
  area: BASE_TILE_ZOOM,
  hamlet: BASE_TILE_ZOOM,
};
const [LOW, HIGH] = [-64, EXTENT + 64];
const SEA: TileLayer = {
  features: [
    {
      type: 3,
      tags: {},
      geometry: [
        [
          [LOW, LOW],
          [HIGH, LOW],
          [HIGH, HIGH],
          [LOW, HIGH],
          [LOW, LOW],
        ],
      ],
    },
  ],
};

function collection(
  features: Omit<GeoJSON.Feature, 'type'>[],
): GeoJSON.GeoJSON {
  return {
    type: 'FeatureCollection',
    features: features.map(feature => ({type: 'Feature', ...feature})),
  };
}

export function featuresIn(
  index: GeoJSONVT,
  {z, x, y}: Tile,
): TileLayer['features'] {
  // The library's type also allows the flat form that it keeps internally.
  return (index.getTile(z, x, y)?.features ?? []) as TileLayer['features'];
}

function landFeatures(polygons: Polygon[]): GeoJSON.GeoJSON {
  return collection(
    polygons.map(coordinates => ({
      properties: {},
      geometry: {type: 'Polygon', coordinates},
    })),
  );
}

/** The land cut to the street tiles' own grid. */
export function landAtStreetZoom(polygons: Polygon[]): GeoJSONVT {
  return new GeoJSONVT(landFeatures(polygons), {
    maxZoom: STREET_TILE_ZOOM,
    indexMaxZoom: 0,
    buffer: 512,
  });
}

/** Makes vector tiles with the layers `sea`, `land` and `place`. */
export function baseTileMaker(
  polygons: Polygon[],
  places: Place[],
): (tile: Tile) => Uint8Array {
  // One level more than is written, because the last level is left unsimplified.
  const options = {
    maxZoom: BASE_TILE_ZOOM + 1,
    indexMaxZoom: 0,
    extent: EXTENT,
  };
  const land = new GeoJSONVT(landFeatures(polygons), {
    ...options,
    tolerance: 1,
  });
  const labels = new GeoJSONVT(
    collection(
      places.map(({ar, en, kind, lat, lng}) => ({
        properties: {ar, en, kind},
        geometry: {type: 'Point', coordinates: [lng, lat]},
      })),
    ),
    {...options, buffer: 1024},
  );
  return tile => {
    const named = featuresIn(labels, tile).filter(
      ({tags}) => tile.z >= FIRST_ZOOM[tags?.kind as PlaceKind],
    );
    const layers = {
      sea: SEA,
      land: {features: featuresIn(land, tile)},
      place: {features: named},
    };
    return fromGeojsonVt(layers, {version: 2, extent: EXTENT});
  };
}
