import {
  DATE_ORDERS,
  IMPORT_COLUMNS,
  IMPORT_LIMITS,
  type ColumnPlaces,
  type ImportColumn,
  type ImportPreview,
  type ImportQuestion,
  type ImportRow,
  type PreviewOptions,
} from '../api/imports';
import {HOMELANDS} from '../money/currencies';
import {toAmount, toFils} from '../money/fils';
import {findDecimalMark, readAmount} from './amounts';
import {findDateOrder, readDay} from './dates';
import {
  hasRivalHeadings,
  isInFils,
  isTotalLabel,
  startsAsTotal,
} from './headings';
import {
  findHeadings,
  guessPlaces,
  leavesOutAmounts,
  textOf,
  type Cell,
  type Grid,
} from './layout';
import {markDuplicates} from './matches';
import {readRow, type RowCells, type RowRules} from './readRow';

export type ImportingShop = Pick<RowRules, 'currency' | 'today'>;

interface Line {
  line: number;
  row: readonly Cell[];
  cells: RowCells;
}

/** A line drawn across a list, or the fence around a pasted one. */
const RULED = /^[`=*~.:_-]{3,}$/;

const AMOUNTS: ImportColumn[] = ['balance', 'credit', 'creditLimit'];

const widthOf = (row: readonly Cell[]): number =>
  row.reduce<number>((width, cell, at) => (textOf(cell) ? at + 1 : width), 0);

/** Without empty rows, totals, and the headings again at the top of each printed page. */
function customerLines(
  grid: Grid,
  headingRow: number,
  places: ColumnPlaces,
): Line[] {
  const placed = Object.entries(places) as [ImportColumn, number][];
  const headings = grid[headingRow] ?? [];
  const inFils = AMOUNTS.filter(column =>
    isInFils(textOf(headings[places[column] ?? -1])),
  );
  const lines: Line[] = [];
  for (let index = headingRow + 1; index < grid.length; index++) {
    const row = grid[index]!;
    const said = placed.filter(([, at]) => textOf(row[at]));
    if (
      said.every(
        ([, at]) => row[at] === headings[at] || RULED.test(textOf(row[at])),
      )
    )
      continue;
    const cells: RowCells = Object.fromEntries(
      said.map(([column, at]) => [column, row[at]]),
    );
    for (const column of inFils) {
      // Fils are whole, so a separator can only part thousands.
      const count = textOf(cells[column]).replace(/[,٬ ](?=[\d٠-٩]{3})/g, '');
      if (count)
        cells[column] = count.replace(/[\d٠-٩](?=[^\d٠-٩]*$)/, '$& fils');
    }
    const labels = cells.name === undefined ? row : [cells.name];
    const isTotal =
      (cells.name === undefined ||
        (cells.phone ?? cells.dueDay) === undefined) &&
      labels.some(cell => isTotalLabel(textOf(cell)));
    if (!isTotal) lines.push({line: index + 1, row, cells});
    if (lines.length > IMPORT_LIMITS.rows) break;
  }
  return lines;
}

const textsOf = (lines: Line[], ...columns: ImportColumn[]): string[] =>
  lines.flatMap(({cells}) =>
    columns
      .map(column => cells[column])
      .filter(cell => typeof cell === 'string'),
  );

/** How the whole file writes amounts and dates, and a question for each that it leaves open. */
function conventions(
  lines: Line[],
  options: PreviewOptions,
  shop: ImportingShop,
): {rules: RowRules; questions: ImportQuestion[]} {
  const questions: ImportQuestion[] = [];
  const rules: RowRules = {...shop, decimalMark: null, dateOrder: null};

  const amounts = options.decimalMark
    ? {mark: options.decimalMark}
    : findDecimalMark(textsOf(lines, ...AMOUNTS), shop.currency);
  if ('mark' in amounts) rules.decimalMark = amounts.mark;
  else {
    const answers = (['.', ','] as const).flatMap(value => {
      const read = readAmount(amounts.example, value);
      return read.ok ? {value, reading: toAmount(read.value)} : [];
    });
    questions.push({option: 'decimalMark', ...amounts, answers});
  }

  const dates = options.dateOrder
    ? {order: options.dateOrder}
    : findDateOrder(textsOf(lines, 'since'));
  if ('order' in dates) rules.dateOrder = dates.order;
  else {
    const answers = DATE_ORDERS.map(value => ({
      value,
      reading: readDay(dates.example, value)!,
    }));
    questions.push({option: 'dateOrder', ...dates, answers});
  }
  return {rules, questions};
}

/** A comma in a name or an amount moves every cell after it, so the amount is not to be trusted. */
function slipped(read: ImportRow, row: readonly Cell[]): ImportRow {
  return {
    ...read,
    balance: null,
    problems: {...read.problems, balance: 'extra_cells'},
    written: {...read.written, balance: row.join(' | ').slice(0, 300)},
  };
}

/** "Total" with a due day is somebody's name, unless every column was summed. */
function withoutSums(rows: ImportRow[]): ImportRow[] {
  let sum = 0;
  return rows.filter(({name, phone, balance, problems}, above) => {
    const fils = toFils(balance ?? '0');
    const summed = problems.dueDay ?? (above > 1 && sum !== 0 && fils === sum);
    const label = isTotalLabel(name ?? '') || startsAsTotal(name ?? '');
    if (summed && !phone && label) return false;
    sum += fils;
    return true;
  });
}

/** A sheet's customers, or null if there are more than can be brought in at once. */
export function readSheet(
  grid: Grid,
  options: PreviewOptions,
  shop: ImportingShop,
): ImportPreview | null {
  const {headingRow, places: named} = findHeadings(grid);
  const headings = grid[headingRow] ?? [];
  const body = grid.slice(headingRow + 1).filter(row => widthOf(row) > 0);
  const guessed = guessPlaces(body, named, HOMELANDS[shop.currency].country);
  const places = options.columns ?? guessed;
  // "Credit" alone may be what was given on credit, or the limit.
  const inDoubt =
    guessed.name === undefined ||
    Object.keys(guessed).length > Object.keys(named).length ||
    (named.credit !== undefined && named.balance === undefined) ||
    hasRivalHeadings(headings.map(textOf)) ||
    leavesOutAmounts(body, guessed);

  const lines = customerLines(grid, headingRow, places);
  if (lines.length > IMPORT_LIMITS.rows) return null;
  const {rules, questions} = conventions(lines, options, shop);
  const even = lines.some(({row}) => row.length === headings.length);
  const isTooWide = (row: readonly Cell[]): boolean =>
    widthOf(row) > headings.length ||
    // The cell that was pushed out may be an empty one.
    (even &&
      row.length > headings.length &&
      /^[\d٠-٩]{1,3}$/.test(textOf(row[(places.balance ?? -2) + 1])));
  const rows = lines.map(({line, row, cells}) => {
    const read = readRow(line, cells, rules);
    // A lone heading over wider rows is a title.
    return headings.length > 1 && isTooWide(row) ? slipped(read, row) : read;
  });

  const width = body.reduce(
    (widest, row) => Math.max(widest, widthOf(row)),
    widthOf(headings),
  );
  return {
    rows: markDuplicates(withoutSums(rows)),
    needs: [
      ...(inDoubt && !options.columns && body.length > 0
        ? (['columns'] as const)
        : []),
      ...questions.map(({option}) => option),
    ],
    questions,
    columns: Array.from({length: width}, (_, at) => ({
      heading: textOf(headings[at]).slice(0, 80),
      example: textOf(body.find(row => row[at])?.[at]).slice(0, 80),
      readAs: IMPORT_COLUMNS.find(column => places[column] === at) ?? null,
    })),
  };
}
