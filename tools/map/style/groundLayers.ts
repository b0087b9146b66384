import type {
  ExpressionSpecification,
  FillLayerSpecification,
  LayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import {byZoom, classIn} from './expressions';
import type {Palette} from './palette';

/** The background is land, so that a place beyond the pack does not look like sea. */
export function landAndSea(palette: Palette): LayerSpecification[] {
  const fill = (layer: string, colour: string): FillLayerSpecification => ({
    id: layer,
    type: 'fill',
    source: 'base',
    'source-layer': layer,
    paint: {'fill-color': colour},
  });
  return [
    {
      id: 'beyond',
      type: 'background',
      paint: {'background-color': palette.land},
    },
    fill('sea', palette.water),
    fill('land', palette.land),
  ];
}

export function landUse(palette: Palette): LayerSpecification[] {
  const area = (
    id: string,
    layer: string,
    colour: string,
    filter: ExpressionSpecification,
  ): FillLayerSpecification => ({
    id,
    type: 'fill',
    source: 'streets',
    'source-layer': layer,
    minzoom: 11,
    filter,
    paint: {'fill-color': colour},
  });
  const civic = classIn('school', 'college', 'university', 'hospital');
  const sport = classIn('pitch', 'playground', 'stadium', 'cemetery', 'zoo');
  return [
    area('industry', 'landuse', palette.industry, classIn('industrial')),
    area('civic', 'landuse', palette.civic, civic),
    area('sand', 'landcover', palette.sand, classIn('sand')),
    area('green', 'landcover', palette.green, classIn('grass', 'wood')),
    area('sport', 'landuse', palette.green, sport),
    {
      ...area('water', 'water', palette.water, [
        '!=',
        ['get', 'brunnel'],
        'tunnel',
      ]),
      minzoom: 0,
    },
    {
      id: 'runway',
      type: 'line',
      source: 'streets',
      'source-layer': 'aeroway',
      filter: classIn('runway'),
      paint: {
        'line-color': palette.runway,
        'line-width': byZoom({11: 2, 17: 80}, 2),
      },
    },
    {
      id: 'building',
      type: 'fill',
      source: 'streets',
      'source-layer': 'building',
      minzoom: 14,
      paint: {
        'fill-color': palette.building,
        'fill-outline-color': palette.buildingEdge,
        'fill-opacity': byZoom({14: 0, 15: 1}, 1),
      },
    },
  ];
}
