import {existsSync} from 'node:fs';
import {createRequire} from 'node:module';
import path from 'node:path';

/** A data file inside an installed package, which its `exports` may not list. */
export function packageFile(name: string, file: string): string {
  const found = (createRequire(import.meta.url).resolve.paths(name) ?? [])
    .map(dir => path.join(dir, name, file))
    .find(existsSync);
  if (!found) throw new Error(`${name} has no ${file}. Run npm ci.`);
  return found;
}

/** Joins and orders Arabic letters for MapLibre GL JS. */
export const RTL_PLUGIN = packageFile(
  '@mapbox/mapbox-gl-rtl-text',
  'dist/mapbox-gl-rtl-text.js',
);
