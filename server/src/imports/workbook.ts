import {IMPORT_LIMITS, type Cell, type Grid} from '@credit-book/core';
import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';
import readXlsx from 'read-excel-file/node';
import {Refusal} from '../errors';

export interface Sheet {
  name: string;
  grid: Grid;
}

const ERROR_CELL = /(<c\s[^<>]*\bt=")e"/g;
const UNCOMPUTED_CELL =
  /<c\s(?![^<>]*\bt="str")[^<>]*?\b(r="\w+")[^<>]*><f\b[^<>]*>(?:[^<]*<\/f>)?(?:<v\s*\/>|<v><\/v>)?<\/c>/g;

const FILLED_CELL = /<c r="([A-Z]+)(\d+)"[^<>/]*>/g;
/** Another sheet may be longer than the list. */
const MOST_FILLED_ROWS = 3 * IMPORT_LIMITS.rows;
const MOST_CELLS = 10_000_000;

/** Spares the reader, which would build every cell from the first to the farthest. */
function refuseOversized(xml: string): void {
  let [rows, last, width] = [0, 0, 0];
  for (const [, column = '', row] of xml.matchAll(FILLED_CELL)) {
    if (Number(row) !== last) rows++;
    last = Number(row);
    width = Math.max(
      width,
      [...column].reduce(
        (sum, letter) => sum * 26 + parseInt(letter, 36) - 9,
        0,
      ),
    );
    if (rows > MOST_FILLED_ROWS || last * width > MOST_CELLS)
      throw new Refusal('too_large');
  }
}

/** The reader takes `#REF!`, and a formula that was never computed, for an empty cell, which would be a debt of nothing. */
const showingErrors = (xml: string): string =>
  xml
    .replace(ERROR_CELL, '$1str"')
    .replace(UNCOMPUTED_CELL, '<c $1 t="str"><v>#VALUE!</v></c>');

/** Each part is unpacked into a buffer of the size that it declares, so one that lies gains nothing. */
function boundedCopy(bytes: Uint8Array): Buffer {
  let unpacked = 0;
  const parts = unzipSync(bytes, {
    filter({name, size, originalSize}) {
      if (!/\.(xml|rels)$/.test(name)) return false;
      unpacked += Math.max(size, originalSize);
      if (unpacked > IMPORT_LIMITS.unpackedBytes)
        throw new Refusal('too_large');
      return true;
    },
  });
  for (const [name, part] of Object.entries(parts)) {
    if (!name.includes('worksheets/')) continue;
    const xml = strFromU8(part);
    refuseOversized(xml);
    parts[name] = strToU8(showingErrors(xml));
  }
  return Buffer.from(zipSync(parts, {level: 0}).buffer);
}

function cellOf(value: unknown): Cell {
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '#VALUE!';
  return typeof value === 'number' ? value : String(value ?? '');
}

export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    const sheets = await readXlsx(boundedCopy(bytes));
    return sheets.map(({sheet, data}) => ({
      name: sheet,
      grid: data.map(row => row.slice(0, IMPORT_LIMITS.columns).map(cellOf)),
    }));
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('not_a_sheet');
  }
}
