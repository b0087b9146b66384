import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';
import {chromium} from 'playwright-core';

/**
 * The browser for tests and map rendering: CHROMIUM_PATH, one on the PATH, or Playwright's own.
 * @returns {string | undefined}
 */
export function findChromium() {
  const onPath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap(dir => ['chromium', 'google-chrome'].map(name => join(dir, name)));
  return (
    process.env.CHROMIUM_PATH ??
    [...onPath, chromium.executablePath()].find(existsSync)
  );
}
