import {closeSync, fstatSync, openSync, readSync, writeSync} from 'node:fs';

// The layouts are those of https://www.sqlite.org/fileformat2.html, sections 1.6 and 4.1.

const LOG_HEADER = 32;
const FRAME_HEADER = 24;

/** The length of a b-tree page's header, by its first byte. */
const TREE_HEADERS: Record<number, number> = {2: 12, 5: 12, 10: 8, 13: 8};

/**
 * Without `auto_vacuum`, every other page begins with a page number, whose first byte
 * is 0 or 1 in a file of fewer pages than this.
 */
export const MOST_PAGES = 2 ** 25;

/** The pages that a write-ahead log holds. */
export function pagesInLog(path: string, pageSize: number): number[] {
  const log = openSync(path, 'r');
  try {
    const pages: number[] = [];
    const number = Buffer.alloc(4);
    const frame = FRAME_HEADER + pageSize;
    const {size} = fstatSync(log);
    for (let at = LOG_HEADER; at + frame <= size; at += frame) {
      readSync(log, number, 0, number.length, at);
      pages.push(number.readUInt32BE());
    }
    return pages;
  } finally {
    closeSync(log);
  }
}

/**
 * Zeroes the gap between a b-tree page's cell pointers and its cells. SQLite never reads
 * that gap, so neither a reader nor a power cut can tell. Returns whether it held anything.
 */
export function wipeGap(file: number, number: number, page: Buffer): boolean {
  // The first page holds the file's header and names of tables, and no row.
  if (number <= 1) return false;
  const offset = (number - 1) * page.length;
  if (readSync(file, page, 0, page.length, offset) < page.length) return false;
  const header = TREE_HEADERS[page.readUInt8(0)];
  if (!header) return false;
  const start = header + 2 * page.readUInt16BE(3);
  const gap = page.subarray(start, page.readUInt16BE(5) || 65536);
  if (gap.every(byte => byte === 0)) return false;
  writeSync(file, gap.fill(0), 0, gap.length, offset + start);
  return true;
}
