import {existsSync, readFileSync} from 'node:fs';
import {link, rename} from 'node:fs/promises';
import {join} from 'node:path';
import {pipeline} from 'node:stream/promises';
import {randomSecret} from '../vault';
import {writeWhole} from '../wholeFile';

export const SECRET_FILE = 'secret';

export function readSecret(dataDir: string): string | undefined {
  const file = join(dataDir, SECRET_FILE);
  return existsSync(file) ? readFileSync(file, 'utf8').trim() : undefined;
}

export function writeSecret(
  dataDir: string,
  secret: string,
  giveName = rename,
): Promise<void> {
  return writeWhole(
    join(dataDir, SECRET_FILE),
    output => pipeline([`${secret}\n`], output()),
    giveName,
  );
}

/** Of two servers that start at once, the second must not replace the secret that the first has begun to use. */
export async function writeFirstSecret(dataDir: string): Promise<void> {
  await writeSecret(dataDir, randomSecret(), link).catch(error => {
    if (error.code !== 'EEXIST') throw error;
  });
}
