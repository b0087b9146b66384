import {existsSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {pipeline} from 'node:stream/promises';
import {writeWhole} from '../wholeFile';

export const SECRET_FILE = 'secret';

export function readSecret(dataDir: string): string | undefined {
  const file = join(dataDir, SECRET_FILE);
  return existsSync(file) ? readFileSync(file, 'utf8').trim() : undefined;
}

export async function writeSecret(
  dataDir: string,
  secret: string,
): Promise<string> {
  await writeWhole(join(dataDir, SECRET_FILE), output =>
    pipeline([`${secret}\n`], output()),
  );
  return secret;
}
