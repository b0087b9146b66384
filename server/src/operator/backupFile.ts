import {createReadStream} from 'node:fs';
import {pipeline} from 'node:stream';
import {createGunzip} from 'node:zlib';
import * as z from 'zod';
import {StartupError} from '../errors';

// A backup is gzipped JSON lines: a header, pages of rows, and a last line that counts them.
// It reads the same into either database, and gzip's checksum shows any damage.

/** Names from the file end up in SQL. */
const identifier = z.string().regex(/^[A-Za-z]\w*$/);

const headerLine = z.object({
  creditBookBackup: z.literal(1),
  format: z.int().positive(),
  secretCheck: z.string(),
  takenAt: z.string(),
});
export type Header = z.infer<typeof headerLine>;

const laterLine = z.union([
  z.object({
    table: identifier,
    columns: z.array(identifier),
    rows: z.array(z.custom<unknown[]>(Array.isArray)),
  }),
  z.object({counts: z.record(identifier, z.int())}),
]);

/** Rows in each table. */
export type Counts = Record<string, number>;

export interface Page {
  table: string;
  rows: object[];
}

const NEWLINE = 0x0a;

export const lineOf = (value: object): string => `${JSON.stringify(value)}\n`;

export function pageLine({table, rows}: Page): string {
  return lineOf({
    table,
    columns: Object.keys(rows[0] ?? {}),
    rows: rows.map(row =>
      Object.values(row).map(value =>
        Buffer.isBuffer(value) ? {base64: value.toString('base64')} : value,
      ),
    ),
  });
}

function rowOf(columns: string[], values: unknown[]): object {
  const row: Record<string, unknown> = {};
  columns.forEach((column, index) => {
    const value = values[index];
    row[column] =
      value instanceof Object && 'base64' in value
        ? Buffer.from(String(value.base64), 'base64')
        : value;
  });
  return row;
}

const damaged = (file: string): StartupError =>
  new StartupError(
    `${file} is damaged, cut short, or not a Credit Book backup.`,
  );

async function* linesOf(file: string): AsyncGenerator<Buffer> {
  // An error of either stream reaches the loop through the last one.
  const chunks = pipeline(createReadStream(file), createGunzip(), () => {});
  let parts: Buffer[] = [];
  try {
    for await (let chunk of chunks) {
      for (let end; (end = chunk.indexOf(NEWLINE)) >= 0; parts = []) {
        yield Buffer.concat([...parts, chunk.subarray(0, end)]);
        chunk = chunk.subarray(end + 1);
      }
      parts.push(chunk);
    }
  } catch (error) {
    const {code} = error as NodeJS.ErrnoException;
    throw code?.startsWith('Z_') ? damaged(file) : error;
  }
}

function parse<Line>(file: string, shape: z.ZodType<Line>, line: Buffer): Line {
  try {
    return shape.parse(JSON.parse(line.toString()));
  } catch {
    throw damaged(file);
  }
}

/** Reads the file to its end, so that a damaged one is refused before any book is touched. */
export async function inspectBackup(file: string): Promise<Header> {
  let header: Header | undefined;
  let last: Buffer = Buffer.alloc(0);
  for await (last of linesOf(file)) header ??= parse(file, headerLine, last);
  if (!header || !('counts' in parse(file, laterLine, last))) {
    throw damaged(file);
  }
  return header;
}

/** Hands over each page in turn. Throws at the end unless all the rows were there. */
export async function readPages(
  file: string,
  take: (page: Page) => Promise<void>,
): Promise<Counts> {
  const seen = new Map<string, number>();
  let counts: Counts | undefined;
  let lines = 0;
  for await (const text of linesOf(file)) {
    if (lines++ === 0) continue;
    if (counts) throw damaged(file);
    const line = parse(file, laterLine, text);
    if ('counts' in line) {
      counts = line.counts;
      continue;
    }
    const {table, columns, rows} = line;
    seen.set(table, (seen.get(table) ?? 0) + rows.length);
    await take({table, rows: rows.map(values => rowOf(columns, values))});
  }
  const isShort = ([table, count]: [string, number]): boolean =>
    (seen.get(table) ?? 0) !== count;
  if (!counts || Object.entries(counts).some(isShort)) throw damaged(file);
  return counts;
}
