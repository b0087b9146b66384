import {HEADINGS, IMPORT_FIELDS, type Language} from '@credit-book/core';

const BLANK_ROWS = 300;
/** So that a spreadsheet keeps a phone's leading zero, and shows all three decimals. */
const BLANK_CELLS: Record<string, object> = {
  phone: {type: String, format: '@'},
  balance: {type: Number, format: '0.000'},
  creditLimit: {type: Number, format: '0.000'},
};

/** Headings only, since an example row would end up in somebody's book. */
export async function template(language: Language): Promise<Buffer> {
  const {default: writeXlsx} = await import('write-excel-file/node');
  const headings = IMPORT_FIELDS.map(field => ({
    value: HEADINGS[field][language],
    fontWeight: 'bold' as const,
  }));
  const blank = IMPORT_FIELDS.map(field => BLANK_CELLS[field] ?? null);
  return writeXlsx([headings, ...Array(BLANK_ROWS).fill(blank)], {
    columns: IMPORT_FIELDS.map(field => ({width: field === 'name' ? 28 : 16})),
    rightToLeft: language === 'ar',
    stickyRowsCount: 1,
  }).toBuffer();
}
