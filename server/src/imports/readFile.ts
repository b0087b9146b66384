import {
  findHeadings,
  HOMELANDS,
  readSheet,
  type Grid,
  type ImportingShop,
  type ImportPreview,
  type ImportQuestion,
  type PreviewOptions,
} from '@credit-book/core';
import {invalidFields, Refusal} from '../errors';
import {readTextFile} from './textFile';
import {readWorkbook, type Sheet} from './workbook';

export interface FileToRead {
  bytes: Uint8Array;
  options: PreviewOptions;
  shop: ImportingShop;
}

const ZIP_START = [0x50, 0x4b, 3, 4];

/** Sheets with a column of names come before those that merely hold something. */
function chooseSheet(
  sheets: Sheet[],
  chosen: string | undefined,
): {grid: Grid; questions: ImportQuestion[]} {
  if (chosen !== undefined) {
    const sheet = sheets.find(({name}) => name === chosen);
    if (!sheet) throw invalidFields({sheet: 'invalid'});
    return {grid: sheet.grid, questions: []};
  }
  const filled = sheets.filter(({grid}) => grid.length > 0);
  const lists = filled.filter(
    ({grid}) => findHeadings(grid).places.name !== undefined,
  );
  const likely = lists.length > 0 ? lists : filled;
  const answers = likely.map(({name}) => ({value: name, reading: name}));
  return {
    grid: likely[0]?.grid ?? [],
    questions:
      likely.length > 1 ? [{option: 'sheet', example: '', answers}] : [],
  };
}

/** Slow for a large file, so a server calls it through `FileReader`. */
export async function readFile({
  bytes,
  options,
  shop,
}: FileToRead): Promise<ImportPreview> {
  const {grid, questions} = ZIP_START.every((byte, at) => bytes[at] === byte)
    ? chooseSheet(await readWorkbook(bytes), options.sheet)
    : readTextFile(bytes, options.encoding, HOMELANDS[shop.currency].country);
  const preview = readSheet(grid, options, shop);
  if (!preview) throw new Refusal('too_large');
  return {
    ...preview,
    needs: [...questions.map(({option}) => option), ...preview.needs],
    questions: [...questions, ...preview.questions],
  };
}
