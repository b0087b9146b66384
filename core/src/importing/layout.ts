import type {ColumnPlaces} from '../api/imports';
import {plainTyping} from '../text/digits';
import {parsePhone, type CountryCode} from '../text/phone';
import {isSide, readAmount} from './amounts';
import {readDay} from './dates';
import {isTotalLabel, placesByHeading} from './headings';

/** A workbook's numbers have no separators to doubt. Its dates come as `YYYY-MM-DD`. */
export type Cell = string | number;
export type Grid = readonly (readonly Cell[])[];

/** How far down the headings may be, and how many rows a guess looks at. */
export const TOP_ROWS = 50;

/** Longer than any field takes, so what is cut is refused all the same. */
const LONGEST_CELL = 5000;

const NOTHING = /^(?:[-–—_/]*|none|لا ?يوجد|بدون)$/i;

/** Dashes and the like are nothing. */
export function textOf(cell: Cell | undefined): string {
  // A spreadsheet shows 15 digits. The rest is the noise of binary fractions.
  if (typeof cell === 'number') return String(Number(cell.toPrecision(15)));
  const text = (cell ?? '').trim().slice(0, LONGEST_CELL);
  return NOTHING.test(plainTyping(text)) ? '' : text;
}

export interface Layout {
  /** -1 if there are no headings. */
  headingRow: number;
  places: ColumnPlaces;
}

/** The first of the top rows that names the most columns. */
export function findHeadings(grid: Grid): Layout {
  let best: Layout = {headingRow: -1, places: {}};
  let most = 0;
  grid.slice(0, TOP_ROWS).forEach((row, headingRow) => {
    const cells = row.map(textOf);
    const places = placesByHeading(cells);
    const count = Object.keys(places).length;
    const hasFigure = cells.some(cell => /^[-+\d]/.test(plainTyping(cell)));
    const enough = count > 1 || (places.name !== undefined && !hasFigure);
    if (enough && count > most) [best, most] = [{headingRow, places}, count];
  });
  return best;
}

/** Adds the columns that no heading names, by what most of their cells look like. */
export function guessPlaces(
  body: Grid,
  named: ColumnPlaces,
  country: CountryCode,
): ColumnPlaces {
  const places = {...named};
  const complete = named.name !== undefined && named.balance !== undefined;
  const top = body.slice(0, TOP_ROWS);
  const width = Math.max(0, ...top.map(row => row.length));
  for (let place = 0; place < width; place++) {
    const cells = top.map(row => textOf(row[place])).filter(Boolean);
    if (cells.length === 0 || Object.values(named).includes(place)) continue;
    const mostly = (test: (cell: string) => unknown): boolean =>
      cells.filter(test).length * 2 > cells.length;
    const numbersRows = cells.every(
      (cell, index) => plainTyping(cell) === String(index + 1),
    );
    if (numbersRows && (place === 0 || cells.length > 2)) continue;
    if (mostly(cell => parsePhone(cell, country).ok)) places.phone ??= place;
    else if (mostly(isSide)) places.side ??= place;
    // Under "Amount", a second row of headings may part dinars from fils.
    else if ('fils' in placesByHeading(cells.slice(0, 1)))
      places.fils ??= place;
    else if (complete) continue;
    else if (mostly(cell => readAmount(cell, '.').ok)) places.balance ??= place;
    else if (mostly(cell => readDay(cell, 'dmy') ?? readDay(cell, 'mdy')))
      places.since ??= place;
    else places.name ??= place;
  }
  return places;
}

/** Whether a column that is not read has figures just where the balance has none. */
export function leavesOutAmounts(body: Grid, places: ColumnPlaces): boolean {
  const figure = (cell: Cell | undefined): boolean =>
    /[1-9١-٩]/.test(textOf(cell)) && readAmount(textOf(cell), '.').ok;
  const read = new Set(Object.values(places));
  const [instead, beside] = [new Set<number>(), new Set<number>()];
  for (const row of body) {
    const name = textOf(row[places.name ?? -1]);
    if (!name || isTotalLabel(name)) continue;
    const owes = [places.balance, places.fils, places.credit].some(at =>
      figure(row[at ?? -1]),
    );
    const seen = owes ? beside : instead;
    row.forEach((cell, at) => {
      if (!read.has(at) && !beside.has(at) && figure(cell)) seen.add(at);
    });
  }
  return (
    body.some(row => figure(row[places.balance ?? -1])) &&
    [...instead].some(at => !beside.has(at))
  );
}

/** Parts a line of a message, such as `Abu Khaled 50000001 12.500`, into name, phone and amount. */
export function splitLine(line: string, country: CountryCode): string[] {
  const words = line
    .replace(/:|\s[-–=]\s/g, ' ')
    .trim()
    .split(/\s+/);
  function take(test: (text: string) => boolean, last: boolean): string {
    for (let from = 1; from < Math.min(words.length, 20); from++) {
      for (let to = Math.min(words.length, from + 4); to > from; to--) {
        const text = words.slice(from, to).join(' ');
        if ((!last || to === words.length) && test(text))
          return words.splice(from, to - from).join(' ');
      }
    }
    return '';
  }
  const phone = take(
    text => !/[.,]/.test(text) && parsePhone(text, country).ok,
    false,
  );
  // Two figures side by side are a flat's number and an amount.
  const amount = take(
    text => !/\d \d/.test(plainTyping(text)) && readAmount(text, '.').ok,
    true,
  );
  return [words.join(' '), phone, amount];
}
