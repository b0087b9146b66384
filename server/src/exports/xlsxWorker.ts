import {parentPort} from 'node:worker_threads';
import writeExcelFile, {type Cell as XlsxCell} from 'write-excel-file/node';
import type {Cell, ColumnType, Sheet} from './sheet';

type Layout = Omit<Sheet, 'pages'>;

/** Pages of rows, and the layout last. */
export type WorkbookPart = {rows: Cell[][]} | {layout: Layout};

/**
 * The library looks texts up in a plain object, so `constructor` would corrupt the file.
 * It drops the NUL when it writes.
 */
const safe = (text: string): string => (text in {} ? `${text}\0` : text);

const LINE_POINTS = 17;

/** A row does not always grow by itself, and would hide all but a note's last line. */
const roomFor = (lines: number): {wrap: boolean; height: number} => ({
  wrap: lines > 1,
  height: Math.min(lines, 20) * LINE_POINTS,
});

const CELLS: Record<
  ColumnType,
  (cell: string | number, side: 'left' | 'right') => XlsxCell
> = {
  // The format keeps it text when someone edits the cell, too.
  text: (cell, align) => ({
    value: safe(String(cell)),
    ...roomFor(String(cell).split('\n').length),
    format: '@',
    align,
    indent: 1,
  }),
  phone: cell => ({value: String(cell), format: '@', align: 'center'}),
  amount: fils => ({
    value: Number(fils) / 1000,
    format: '#,##0.000',
    align: 'right',
    indent: 1,
  }),
  count: cell => ({value: Number(cell), align: 'center'}),
  day: day => ({value: new Date(day), format: 'yyyy-mm-dd', align: 'center'}),
  moment: cell => ({
    value: new Date(`${String(cell).replace(' ', 'T')}Z`),
    format: 'yyyy-mm-dd hh:mm',
    align: 'center',
  }),
};

function workbook(
  {name, rightToLeft, columns}: Layout,
  rows: Cell[][],
): Promise<Buffer> {
  const side = rightToLeft ? 'right' : 'left';
  const sides: Partial<Record<ColumnType, 'left' | 'right'>> = {
    text: side,
    amount: 'right',
  };
  const headings = columns.map(({heading, type}): XlsxCell => ({
    value: heading,
    ...roomFor(1),
    fontWeight: 'bold',
    textColor: '#ffffff',
    backgroundColor: '#1976d2',
    align: sides[type] ?? 'center',
    indent: sides[type] && 1,
  }));
  const body = rows.map(row =>
    columns.map(({type}, at) => {
      const cell = row[at] ?? '';
      return cell === '' ? null : CELLS[type](cell, side);
    }),
  );
  return writeExcelFile(
    [headings, ...body],
    {
      sheet: name,
      rightToLeft,
      columns: columns.map(({width}) => ({width})),
      stickyRowsCount: 1,
      orientation: 'landscape',
    },
    {fontFamily: 'Arial', fontSize: 11},
  ).toBuffer();
}

const pages: Cell[][][] = [];
parentPort!.on('message', async (part: WorkbookPart) => {
  if ('rows' in part) pages.push(part.rows);
  else parentPort!.postMessage(await workbook(part.layout, pages.flat()));
});
