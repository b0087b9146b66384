import {BASE_TILE_ZOOM, STREET_TILE_ZOOM} from '@credit-book/core';
import type {
  SourceSpecification,
  StyleSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import {FIRST_STREET_ZOOM} from '../streets/streetTiles';
import {landAndSea, landUse} from './groundLayers';
import {placeLabels, streetLabels, type LabelLanguage} from './labelLayers';
import {PALETTES, type MapTheme} from './palette';
import {roads} from './roadLayers';

export const THEMES: MapTheme[] = ['light', 'dark'];

export interface StyleChoice {
  /** Where the renderer finds the pack, such as `asset://map`. */
  root: string;
  theme: MapTheme;
  language: LabelLanguage;
}

/** The one style of all three platforms. */
export function mapStyle({
  root,
  theme,
  language,
}: StyleChoice): StyleSpecification {
  const palette = PALETTES[theme];
  const source = (
    name: string,
    minzoom: number,
    maxzoom: number,
  ): SourceSpecification => ({
    type: 'vector',
    tiles: [`${root}/${name}/{z}/{x}/{y}.pbf`],
    minzoom,
    maxzoom,
  });
  return {
    version: 8,
    glyphs: `${root}/glyphs/{fontstack}/{range}.pbf`,
    sources: {
      base: source('base', 0, BASE_TILE_ZOOM),
      streets: source('streets', FIRST_STREET_ZOOM, STREET_TILE_ZOOM),
    },
    layers: [
      ...landAndSea(palette),
      ...landUse(palette),
      ...roads(palette),
      ...streetLabels(palette, language),
      ...placeLabels(palette, language),
    ],
  };
}
