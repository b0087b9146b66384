import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';
import {chromium} from 'playwright-core';

/**
 * The browser for tests and map rendering: CHROMIUM_PATH, one on the PATH, or Playwright's own.
 * @param {...string} preferred Programs to look for first.
 * @returns {string | undefined}
 */
export function findChromium(...preferred) {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const onPath = [...preferred, 'chromium', 'google-chrome'].flatMap(name =>
    folders.map(folder => join(folder, name)),
  );
  return (
    process.env.CHROMIUM_PATH ??
    [...onPath, chromium.executablePath()].find(existsSync)
  );
}
