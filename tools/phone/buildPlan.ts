import * as z from 'zod';
import {PLATFORMS} from './paths';

const argumentsSchema = z.tuple([
  z.enum(PLATFORMS),
  z.enum(['debug', 'release']),
]);
const secureAddress = z.url({protocol: /^https$/});

/** Checks a phone build's settings, and returns the flags of its map pack. Throws what is wrong. */
export function planBuild(args: string[], env: NodeJS.ProcessEnv): string[] {
  const parsed = argumentsSchema.safeParse(args);
  if (!parsed.success)
    throw new Error(
      'Usage: npm run phone:prepare -- android|ios debug|release',
    );
  const [platform, mode] = parsed.data;
  const flags = platform === 'ios' ? ['--ios'] : [];

  if (mode === 'debug') {
    const area = env.CREDIT_BOOK_MAP_AREA;
    return platform === 'ios' && area ? [...flags, '--ios-area', area] : flags;
  }
  // Babel writes the text in as it stands, so stray spaces are not forgiven.
  const server = env.CREDIT_BOOK_SERVER;
  if (!secureAddress.safeParse(server).success || /\s/.test(server ?? '')) {
    throw new Error(
      "A release needs CREDIT_BOOK_SERVER, your server's https:// address.",
    );
  }
  return [...flags, '--require-streets'];
}
