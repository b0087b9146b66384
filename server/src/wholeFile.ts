import {createWriteStream} from 'node:fs';
import {open, rename, rm} from 'node:fs/promises';
import {dirname} from 'node:path';
import type {Writable} from 'node:stream';
import {randomToken} from './vault';

/** Makes a new name in it outlast a power cut. Windows cannot sync a folder. */
async function syncFolder(folder: string): Promise<void> {
  if (process.platform === 'win32') return;
  const handle = await open(folder, 'r');
  await handle.sync().finally(() => handle.close());
}

/** Writes a file for its owner only, which gets its name from `giveName` once it is whole and on disk. */
export async function writeWhole(
  file: string,
  fill: (output: () => Writable) => Promise<void>,
  giveName = rename,
): Promise<void> {
  const partial = `${file}.${randomToken(6)}.partial`;
  try {
    await fill(() =>
      createWriteStream(partial, {flags: 'wx', mode: 0o600, flush: true}),
    );
    await giveName(partial, file);
  } finally {
    await rm(partial, {force: true});
  }
  await syncFolder(dirname(file));
}
