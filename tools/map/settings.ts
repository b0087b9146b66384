import {existsSync} from 'node:fs';
import path from 'node:path';
import {fileURLToPath} from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const PACK_DIR = path.join(ROOT, 'app/map-pack');
export const DOWNLOAD_DIR = path.join(ROOT, 'map-sources');

/** A mistake that the person at the terminal can fix, shown without a stack. */
export class MapToolError extends Error {}

export interface MapSources {
  /** ISO codes of the countries wanted at street level. */
  countries: string[];
  /** The MBTiles files of those that have one. */
  streetFiles: string[];
  placesFile: string | null;
}

export function chosenCountries(env: NodeJS.ProcessEnv): string[] {
  const codes = (env.MAP_COUNTRIES || 'kw,bh')
    .toUpperCase()
    .trim()
    .split(/[\s,]+/);
  if (!codes.every(code => /^[A-Z]{2}$/.test(code))) {
    throw new MapToolError(
      'MAP_COUNTRIES must list two-letter country codes, such as kw,bh,om.',
    );
  }
  return [...new Set(codes)].sort();
}

export function streetFileOf(dir: string, country: string): string {
  return path.join(dir, `${country.toLowerCase()}.mbtiles`);
}

export function findSources(env: NodeJS.ProcessEnv): MapSources {
  const countries = chosenCountries(env);
  if (env.MAP_SOURCES && !existsSync(path.resolve(ROOT, env.MAP_SOURCES))) {
    throw new MapToolError(`MAP_SOURCES: ${env.MAP_SOURCES} does not exist.`);
  }
  const dir = (
    env.MAP_SOURCES ? [env.MAP_SOURCES] : [DOWNLOAD_DIR, '../shared/map']
  )
    .map(candidate => path.resolve(ROOT, candidate))
    .find(existsSync);
  if (!dir) return {countries, streetFiles: [], placesFile: null};
  const placesFile = path.join(dir, 'places.json');
  return {
    countries,
    streetFiles: countries
      .map(country => streetFileOf(dir, country))
      .filter(existsSync),
    placesFile: existsSync(placesFile) ? placesFile : null,
  };
}
