import {toAmount} from '@credit-book/core';
import {stringify, type Options} from 'csv-stringify/sync';
import type {Cell, ColumnType, Sheet} from './sheet';

const OPTIONS: Options = {
  record_delimiter: 'windows',
  escape_formulas: true,
  // Some spreadsheets also split at these, and the rest of a note could start a formula.
  quoted_match: /[;\t\r\n]/,
  // Only amounts stay numbers this far, so that a minus sign is not taken for a formula.
  cast: {number: toAmount},
};

/** Text that looks escaped already. With one more apostrophe, taking one off gives any text back. */
const LOOKS_ESCAPED = /^'+[=+\-@\t\r＝＋－＠]/;

function field(type: ColumnType, cell: Cell): Cell {
  if (cell === null || type === 'amount') return cell;
  const text = String(cell);
  // Excel would make a number of `+97330000001`, or of bare digits, and round it.
  if (type === 'phone') return text.replace(/^\+(\d+)(\d{8})$/, '00$1-$2');
  return LOOKS_ESCAPED.test(text) ? `'${text}` : text;
}

export async function* csvOf({columns, pages}: Sheet): AsyncIterable<string> {
  // Without the byte order mark, Excel does not read Arabic as UTF-8.
  yield stringify([columns.map(({heading}) => heading)], {
    ...OPTIONS,
    bom: true,
  });
  for await (const rows of pages) {
    yield stringify(
      rows.map(row =>
        columns.map(({type}, at) => field(type, row[at] ?? null)),
      ),
      OPTIONS,
    );
  }
}
