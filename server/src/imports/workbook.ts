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

/** The reader takes `#REF!`, and a formula that was never computed, for an empty cell, which would be a debt of nothing. */
const showingErrors = (xml: Uint8Array): Uint8Array<ArrayBuffer> =>
  strToU8(
    strFromU8(xml)
      .replace(ERROR_CELL, '$1str"')
      .replace(UNCOMPUTED_CELL, '<c $1 t="str"><v>#VALUE!</v></c>'),
  );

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
  for (const [name, xml] of Object.entries(parts)) {
    if (name.includes('worksheets/')) parts[name] = showingErrors(xml);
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
