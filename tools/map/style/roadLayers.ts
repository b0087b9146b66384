import type {
  LayerSpecification,
  LineLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import {byZoom, classIn} from './expressions';
import type {Palette} from './palette';

interface Road {
  classes: [string, ...string[]];
  minzoom: number;
  /** Pixels, by zoom. */
  width: Record<number, number>;
  isHighway?: true;
}

/** The smallest first, which is the order of drawing. */
const ROADS: Road[] = [
  {
    classes: ['service', 'track', 'pedestrian', 'pier'],
    minzoom: 14,
    width: {14: 0.5, 16: 3, 19: 18},
  },
  {classes: ['minor'], minzoom: 12, width: {12: 0.2, 14: 2, 16: 9, 19: 44}},
  {
    classes: ['secondary', 'tertiary'],
    minzoom: 10,
    width: {10: 0.4, 14: 3.5, 16: 11, 19: 52},
  },
  {classes: ['primary'], minzoom: 8, width: {8: 0.4, 14: 4.5, 16: 13, 19: 58}},
  {
    classes: ['motorway', 'trunk'],
    minzoom: 8,
    width: {8: 0.8, 14: 4.5, 16: 13, 19: 58},
    isHighway: true,
  },
];

function line(
  road: Road,
  part: string,
  colour: string,
): LineLayerSpecification {
  const edge = (zoom: string): number =>
    part === 'edge' ? (Number(zoom) < 14 ? 0.7 : 1.6) : 0;
  const widths = Object.entries(road.width).map(([zoom, width]) => [
    zoom,
    width + edge(zoom),
  ]);
  return {
    id: `${road.classes[0]}-${part}`,
    type: 'line',
    source: 'streets',
    'source-layer': 'transportation',
    minzoom: road.minzoom,
    filter: classIn(...road.classes),
    layout: {'line-cap': 'round', 'line-join': 'round'},
    paint: {
      'line-color': colour,
      'line-width': byZoom(Object.fromEntries(widths)),
    },
  };
}

export function roads(palette: Palette): LayerSpecification[] {
  return [
    ...ROADS.map(road =>
      line(
        road,
        'edge',
        road.isHighway ? palette.highwayEdge : palette.streetEdge,
      ),
    ),
    ...ROADS.map(road =>
      line(road, 'surface', road.isHighway ? palette.highway : palette.street),
    ),
  ];
}
