import {existsSync, statSync} from 'node:fs';
import {dirname, join, sep} from 'node:path';
import {Readable} from 'node:stream';
import {pipeline} from 'node:stream/promises';
import {createGzip} from 'node:zlib';
import type {Queryable} from '../db/database';
import {FORMAT} from '../db/migrate';
import {StartupError} from '../errors';
import type {Settings} from '../settings';
import {writeWhole} from '../wholeFile';
import {lineOf, pageLine, type Counts, type Header} from './backupFile';
import {readBook} from './storage';
import {DATA_TABLES, pagesOf} from './tables';

/** Ids and photos hardly shrink, so more effort would buy little. */
const GZIP_LEVEL = 3;

async function* linesOfBook(
  db: Queryable,
  header: Header,
  counts: Counts,
): AsyncGenerator<string> {
  yield lineOf(header);
  for (const table of DATA_TABLES) {
    counts[table] = 0;
    for await (const rows of pagesOf(db, table)) {
      counts[table] += rows.length;
      yield pageLine({table, rows});
    }
  }
  yield lineOf({counts});
}

function fileAt(target: string, takenAt: string): string {
  const stamp = takenAt.replace(/[-:]|\.\d+/g, '');
  const file = statSync(target, {throwIfNoEntry: false})?.isDirectory()
    ? join(target, `credit-book-${stamp}.jsonl.gz`)
    : target;
  if (existsSync(file)) {
    throw new StartupError(
      `${file} exists, and a backup replaces nothing. Name a new file, or a folder to get a dated one.`,
    );
  }
  const folder = file.endsWith(sep) ? file : dirname(file);
  if (!existsSync(folder))
    throw new StartupError(`There is no folder ${folder}.`);
  return file;
}

/** Writes one moment of the book to a file, which gets its name only once it is whole and on disk. */
export async function backUp(
  settings: Settings,
  target: string,
  signal?: AbortSignal,
): Promise<{file: string; counts: Counts}> {
  const takenAt = new Date().toISOString();
  const file = fileAt(target, takenAt);
  const counts: Counts = {};
  await writeWhole(file, output =>
    readBook(settings, async (db, {check: secretCheck}) => {
      const header: Header = {
        creditBookBackup: 1,
        format: FORMAT,
        secretCheck,
        takenAt,
      };
      await pipeline(
        Readable.from(linesOfBook(db, header, counts), {objectMode: false}),
        createGzip({level: GZIP_LEVEL, chunkSize: 256 * 1024}),
        output(),
        {signal},
      );
    }),
  );
  return {file, counts};
}
