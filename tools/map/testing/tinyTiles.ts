import {tileAt, type Point} from '@credit-book/core';
import {fromGeojsonVt} from '@maplibre/vt-pbf';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {onTestFinished} from 'vitest';
import {streetTile, type StreetTile} from '../streets/mbtiles';

export const SALMIYA = {lat: 29.3375, lng: 48.0756};
export const MANAMA = {lat: 26.228, lng: 50.58};
export const DOHA = {lat: 25.285, lng: 51.53};

export function scratchDir(): string {
  const dir = mkdtempSync(path.join(tmpdir(), 'map-test-'));
  onTestFinished(() => rmSync(dir, {recursive: true, force: true}));
  return dir;
}

/** A made-up tile with one road across its middle. */
export function roadTile(
  point: Point,
  {z = 14, tags = {}, corners = 2} = {},
): StreetTile {
  const road = Array.from({length: corners}, (_, step): [number, number] => [
    Math.round((step * 4095) / (corners - 1)),
    2040,
  ]);
  const bytes = fromGeojsonVt({
    transportation: {
      features: [{type: 2, tags: {class: 'minor', ...tags}, geometry: [road]}],
    },
  });
  return streetTile(tileAt(point, z), Buffer.from(bytes));
}
