import {randomUUID} from 'node:crypto';
import type {ReadStream} from 'node:fs';
import {open, unlink, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

export interface Spooled {
  bytes: number;
  /** Frees the file when it ends or is destroyed. */
  stream: ReadStream;
}

/**
 * Takes everything at the disk's pace, so that a slow reader holds nothing of the database's.
 * The file has no name by the time it is written, so not even a crash leaves it behind.
 */
export async function spool(
  chunks: AsyncIterable<string | Uint8Array>,
  signal: AbortSignal,
): Promise<Spooled> {
  const path = join(tmpdir(), `credit-book-export-${randomUUID()}`);
  const file = await open(path, 'wx+', 0o600);
  try {
    await unlink(path);
    await writeFile(file, chunks, {signal});
    return {
      bytes: (await file.stat()).size,
      stream: file.createReadStream({start: 0}),
    };
  } catch (error) {
    await file.close();
    throw error;
  }
}
