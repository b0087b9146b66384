import type {Language, PlaceKind} from '@credit-book/core';
import type {
  ExpressionSpecification,
  LayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import {byZoom, classIn} from './expressions';
import type {Palette} from './palette';

/** `both` is for raster tiles, which are drawn once for everyone. */
export type LabelLanguage = Language | 'both';

/** Old tiles have only `name:latin`, which despite its name holds the local name. */
function streetName(language: LabelLanguage): ExpressionSpecification {
  return language === 'en'
    ? ['coalesce', ['get', 'name:en'], ['get', 'name:latin'], ['get', 'name']]
    : ['coalesce', ['get', 'name:ar'], ['get', 'name'], ['get', 'name:latin']];
}

function placeName(language: LabelLanguage): ExpressionSpecification {
  if (language !== 'both') return ['get', language];
  return [
    'case',
    ['==', ['get', 'ar'], ['get', 'en']],
    ['get', 'en'],
    ['concat', ['get', 'ar'], '\n', ['get', 'en']],
  ];
}

type Label = Omit<SymbolLayerSpecification, 'type' | 'paint'>;

function label(
  layer: Label,
  colour: string,
  palette: Palette,
): LayerSpecification {
  return {
    ...layer,
    type: 'symbol',
    // The font's tall ascender would hang the text below its anchor.
    layout: {
      'text-font': ['regular'],
      'text-offset': [0, -0.4],
      ...layer.layout,
    },
    paint: {
      'text-color': colour,
      'text-halo-color': palette.halo,
      'text-halo-width': 1.3,
    },
  };
}

const LANDMARKS = classIn(
  'place_of_worship',
  'school',
  'college',
  'hospital',
  'mall',
  'park',
  'fuel',
  'police',
  'post',
  'stadium',
);

/** Where labels collide, the later layer wins. */
export function streetLabels(
  palette: Palette,
  language: LabelLanguage,
): LayerSpecification[] {
  const name = streetName(language);
  const road = (
    id: string,
    minzoom: number,
    ...classes: string[]
  ): LayerSpecification =>
    label(
      {
        id,
        source: 'streets',
        'source-layer': 'transportation_name',
        minzoom,
        filter: classIn(...classes),
        layout: {
          'symbol-placement': 'line',
          'symbol-spacing': 320,
          'text-field': name,
          'text-size': byZoom({13: 11, 18: 14}, 1),
          'text-max-angle': 25,
        },
      },
      palette.streetName,
      palette,
    );
  const houseNumbers: Label = {
    id: 'house-number',
    source: 'streets',
    'source-layer': 'housenumber',
    minzoom: 17.5,
    layout: {'text-field': ['get', 'housenumber'], 'text-size': 11},
  };
  const landmarks: Label = {
    id: 'landmark',
    source: 'streets',
    'source-layer': 'poi',
    minzoom: 15.5,
    filter: LANDMARKS,
    layout: {
      'text-field': name,
      'text-size': 11.5,
      'text-max-width': 8,
      'text-padding': 12,
    },
  };
  return [
    label(houseNumbers, palette.houseNumber, palette),
    label(landmarks, palette.landmarkName, palette),
    road('lane-name', 16.5, 'service', 'pedestrian'),
    road('street-name', 14.8, 'minor'),
    road('avenue-name', 13.5, 'secondary', 'tertiary'),
    road('highway-name', 12.5, 'motorway', 'trunk', 'primary'),
  ];
}

const PLACE_LABELS: [
  PlaceKind,
  minzoom: number,
  size: Record<number, number>,
][] = [
  ['hamlet', 11, {11: 11, 15: 13}],
  ['area', 9.6, {10: 11, 15: 14}],
  ['town', 7, {7: 11, 15: 16}],
  ['city', 0, {4: 12, 12: 17}],
];

export function placeLabels(
  palette: Palette,
  language: LabelLanguage,
): LayerSpecification[] {
  return PLACE_LABELS.map(([kind, minzoom, size]) =>
    label(
      {
        id: `${kind}-name`,
        source: 'base',
        'source-layer': 'place',
        minzoom,
        maxzoom: 16,
        filter: ['==', ['get', 'kind'], kind],
        layout: {
          'text-field': placeName(language),
          'text-font': [kind === 'hamlet' ? 'regular' : 'bold'],
          'text-size': byZoom(size, 1),
          'text-max-width': 8,
          'text-padding': 6,
        },
      },
      kind === 'city' || kind === 'town' ? palette.placeName : palette.areaName,
      palette,
    ),
  );
}
