import {
  findHeadings,
  IMPORT_LIMITS,
  splitLine,
  TOP_ROWS,
  type CountryCode,
  type Grid,
  type ImportQuestion,
} from '@credit-book/core';
import chardet from 'chardet';
import Papa from 'papaparse';
import {invalidFields, Refusal} from '../errors';

const SEPARATORS = ['\t', ';', ',', '|', '؛', '،'];
/** What Windows saves in Arabic, and in English or French. */
const WINDOWS_ENCODINGS = ['windows-1256', 'windows-1252'];
/** Room for an empty line after every row. */
const MOST_LINES = 3 * IMPORT_LIMITS.rows;

/** The start of a photo or an old workbook, which is full of control characters, or of a document. */
const NOT_A_LIST = /(?:[\0-\x08][^\0-\x08]*){4}|^\s*(?:%PDF|<[?!a-z]|\{\\rtf)/i;

function decode(bytes: Uint8Array, encoding: string): string {
  try {
    return new TextDecoder(encoding).decode(bytes);
  } catch {
    throw invalidFields({encoding: 'invalid'});
  }
}

/** A few Arabic names among Latin ones look like accented letters, so only the owner can say. */
function encodingQuestion(bytes: Uint8Array): ImportQuestion {
  const first = bytes.findIndex(byte => byte > 0x7f);
  const piece = bytes.subarray(Math.max(0, first - 12), first + 24);
  const answers = WINDOWS_ENCODINGS.map(value => ({
    value,
    reading: decode(piece, value)
      .split(/[\r\n,;\t"]/)
      .find(cell => /[^ -~]/.test(cell))!,
  }));
  return {option: 'encoding', example: '', answers};
}

const parse = (text: string, delimiter: string, preview: number) =>
  Papa.parse<string[]>(text, {delimiter, newline: '\n', preview});

/** The one under which most headings are known, or else the first that parts most lines. */
function separatorOf(text: string): string | undefined {
  const tried = SEPARATORS.map(separator => {
    const top = parse(text.slice(0, 100_000), separator, TOP_ROWS).data;
    const lines = top.filter(row => row.join('').trim());
    // The comma of `Ali 12,500` is part of the amount.
    const parted = lines.filter(
      ([first = '', ...rest]) =>
        rest.length > 0 &&
        !(
          /[,،]/.test(separator) &&
          /\s-?[\d٠-٩]+$/.test(first) &&
          /^[\d٠-٩]{1,3}\D*$/.test(rest.join())
        ),
    );
    return {
      separator,
      headings: Object.keys(findHeadings(top).places).length,
      partsMost: parted.length * 2 > lines.length,
    };
  });
  const most = Math.max(...tried.map(({headings}) => headings));
  return tried.find(({headings, partsMost}) =>
    most > 1 ? headings === most : partsMost,
  )?.separator;
}

/** A spreadsheet saves every row that was ever formatted, as separators alone. */
function withoutEmptyEnd(text: string): string {
  let last = text.length - 1;
  while (last >= 0 && '\n\t ,;'.includes(text[last]!)) last--;
  const end = text.indexOf('\n', last);
  return end < 0 ? text : text.slice(0, end);
}

/** Without the wrapping that keeps a spreadsheet from computing it. */
const unwrapped = (cell: string): string =>
  cell
    .trim()
    .replace(/^="(.*)"$/, '$1')
    .replace(/^'(?='*[=+\-@\t\r＝＋－＠])/, '');

function gridOf(text: string, country: CountryCode): Grid {
  const separator = separatorOf(text);
  const {data, errors} = parse(text, separator ?? '\t', MOST_LINES + 1);
  if (data.length > MOST_LINES) throw new Refusal('too_large');
  // From there on, the rest of the file would be read as one cell.
  const open = errors.find(
    ({code, row = 0}) =>
      code === 'MissingQuotes' || data[row]?.some(cell => cell.includes('\n')),
  );
  if (open) {
    throw new Refusal('not_a_sheet', {
      message: `A quotation mark in row ${(open.row ?? 0) + 1} is never closed. Remove it, or save the list as XLSX.`,
    });
  }
  if (separator)
    return data.map(row => row.slice(0, IMPORT_LIMITS.columns).map(unwrapped));
  // Under a lone heading, each line is a name, whatever figures it ends in.
  return findHeadings(data).headingRow >= 0
    ? data.map(row => row.map(unwrapped))
    : data.map(([line = '']) => splitLine(line.slice(0, 500), country));
}

/** A CSV file, or rows that were pasted. */
export function readTextFile(
  bytes: Uint8Array,
  chosenEncoding: string | undefined,
  country: CountryCode,
): {grid: Grid; questions: ImportQuestion[]} {
  const encoding = chosenEncoding ?? chardet.detect(bytes) ?? '';
  const sure =
    chosenEncoding || /^(ASCII|UTF-8|UTF-16.E|windows-1256)$/.test(encoding);
  const text = decode(bytes, sure ? encoding : WINDOWS_ENCODINGS[0]!);
  if (NOT_A_LIST.test(text.slice(0, 2000))) throw new Refusal('not_a_sheet');
  return {
    grid: gridOf(withoutEmptyEnd(text.replace(/\r\n?/g, '\n')), country),
    questions: sure || !/[^\s -~]/.test(text) ? [] : [encodingQuestion(bytes)],
  };
}
