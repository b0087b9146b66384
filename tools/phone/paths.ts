import path from 'node:path';
import {fileURLToPath} from 'node:url';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

export const rootDir: string = fileURLToPath(new URL('../..', import.meta.url));

export const inApp = (...parts: string[]): string =>
  path.join(rootDir, 'app', ...parts);

export const inPackages = (...parts: string[]): string =>
  path.join(rootDir, 'node_modules', ...parts);
