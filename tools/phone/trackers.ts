import {readFileSync, readdirSync} from 'node:fs';
import path from 'node:path';
import type {Platform} from './paths';

const TRACKER =
  /ml-?kit|analytics|measurement|telemetry|play-services-(vision|code-scanner|ads)/i;
const BUILD_FILE: Record<Platform, RegExp> = {
  android: /\.(gradle|gradle\.kts|versions\.toml)$/,
  ios: /\.podspec$|^Podfile$|^Package\.swift$/,
};
const COMMENT = /(^|\s)(\/\/|#(?!\{)).*/;
const NOT_SOURCE = /^(node_modules|build|Pods|example|map-pack|\..*)$/;

function buildFilesIn(folder: string, platform: Platform): string[] {
  return readdirSync(folder, {withFileTypes: true}).flatMap(entry => {
    const file = path.join(folder, entry.name);
    if (entry.isDirectory())
      return NOT_SOURCE.test(entry.name) ? [] : buildFilesIn(file, platform);
    return BUILD_FILE[platform].test(entry.name) ? [file] : [];
  });
}

/** The lines of these packages' build files that bring in ML Kit or analytics. */
export function trackersIn(platform: Platform, roots: string[]): string[] {
  return roots
    .flatMap(root => buildFilesIn(root, platform))
    .flatMap(file =>
      readFileSync(file, 'utf8')
        .split('\n')
        .filter(line => TRACKER.test(line.replace(COMMENT, '')))
        .map(line => `${file}: ${line.trim()}`),
    );
}
