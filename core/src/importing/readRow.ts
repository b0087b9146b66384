import type * as z from 'zod';
import {privateNoteField} from '../api/accounts';
import {nameField, typedDueDay} from '../api/fields';
import type {
  DateOrder,
  ImportColumn,
  ImportField,
  ImportRow,
  RowProblem,
} from '../api/imports';
import {dayRefusal} from '../entries/rules';
import {HOMELANDS, type Currency} from '../money/currencies';
import {FILS_IN_UNIT, MAX_FILS, toAmount, type Fils} from '../money/fils';
import type {Parsed} from '../parsed';
import {plainTyping} from '../text/digits';
import type {DecimalMark} from '../text/numberStyle';
import {parsePhone} from '../text/phone';
import type {Day} from '../time/days';
import {readAmount, repeatsMark, sideIn} from './amounts';
import {readDay} from './dates';
import {textOf, type Cell} from './layout';

export type RowCells = Partial<Record<ImportColumn, Cell>>;

export interface RowRules {
  currency: Currency;
  today: Day;
  /** Null while nobody has said. */
  decimalMark: DecimalMark | null;
  dateOrder: DateOrder | null;
}

type Reading<Value> = Parsed<Value, RowProblem>;

const NOT_KNOWN = /^(?:n\/?a|null)$/i;

const good = <Value>(value: Value): Reading<Value> => ({ok: true, value});
const bad = (reason: RowProblem): Reading<never> => ({ok: false, reason});

function byField<Value>(field: z.ZodType<Value>, text: string): Reading<Value> {
  const {data, error} = field.safeParse(text);
  return error ? bad(error.issues[0]!.message as RowProblem) : good(data);
}

function name(text: string): Reading<string> {
  if (/\?\?|\ufffd/.test(text)) return bad('text_lost');
  return /^#[A-Z/0]+[!?]?$/.test(text)
    ? bad('invalid')
    : byField(nameField, text);
}

function phone(text: string, {currency}: RowRules): Reading<string> {
  const plain = plainTyping(text);
  if (/^\d([.,]\d+)?e\+?\d+$/i.test(plain)) return bad('digits_lost');
  // A spreadsheet may have formatted it as a number.
  const digits = plain.replace(/^(\d{7,})[.,]0+$/, '$1').replace(/[,'’٬]/g, '');
  const local = parsePhone(digits, HOMELANDS[currency].country);
  // It drops a leading + or 00 too. No local number is this long.
  return local.ok || !/^[1-9]\d{10,}$/.test(digits)
    ? local
    : parsePhone(`+${digits}`);
}

function fils(cell: Cell | undefined, rules: RowRules): Reading<Fils> {
  if (typeof cell !== 'number') {
    const [text, mark] = [textOf(cell), rules.decimalMark];
    if (mark && repeatsMark(text, mark)) return bad('ambiguous');
    return text ? readAmount(text, mark) : good(0);
  }
  if (Math.abs(cell) > MAX_FILS) return bad('too_large');
  // A formula can leave a speck, such as 1e-13 for nothing.
  return readAmount(cell.toFixed(Math.abs(cell) < 1e6 ? 8 : 5), '.');
}

/** Paper books keep whole dinars in one column and their fils in the next. */
function withFils(cells: RowCells, rules: RowRules): Reading<Fils> {
  const whole = fils(cells.balance, rules);
  const part = plainTyping(textOf(cells.fils));
  if (!whole.ok || !part) return whole;
  if (!/^\d{1,3}$/.test(part) || whole.value % FILS_IN_UNIT !== 0)
    return bad('not_an_amount');
  return good(whole.value + (whole.value < 0 ? -1 : 1) * Number(part));
}

function balance(cells: RowCells, rules: RowRules): Reading<string> {
  const [owed, credit] = [withFils(cells, rules), fils(cells.credit, rules)];
  if (!owed.ok) return owed;
  if (!credit.ok) return credit;
  const net = owed.value - Math.abs(credit.value);
  const side = textOf(cells.side);
  if (!side || net === 0) return good(toAmount(net));
  return sideIn(side) < 0 || (sideIn(side) > 0 && net > 0)
    ? good(toAmount(Math.abs(net) * sideIn(side)))
    : bad('not_an_amount');
}

function limit(cell: Cell | undefined, rules: RowRules): Reading<string> {
  const read = fils(cell, rules);
  if (!read.ok) return read;
  return read.value < 0 ? bad('negative') : good(toAmount(read.value));
}

export function readSince(
  text: string,
  {dateOrder, today}: Pick<RowRules, 'dateOrder' | 'today'>,
): Reading<Day> {
  const [dmy, mdy] = [readDay(text, 'dmy'), readDay(text, 'mdy')];
  if (!dateOrder && dmy && mdy && dmy !== mdy) return bad('ambiguous');
  const day = dateOrder === 'mdy' ? (mdy ?? dmy) : (dmy ?? mdy);
  if (!day) return bad('not_a_date');
  const refusal = dayRefusal(day, today);
  return refusal ? bad(refusal) : good(day);
}

/** One customer, from a file's cells or from a contact. */
export function readRow(
  line: number,
  cells: RowCells,
  rules: RowRules,
): ImportRow {
  const problems: ImportRow['problems'] = {};
  const written: NonNullable<ImportRow['written']> = {};
  const joined = (between: string, ...columns: ImportColumn[]): string =>
    columns
      .map(column => textOf(cells[column]))
      .filter(Boolean)
      .join(between);
  function read<Value>(
    field: ImportField,
    reader: (text: string, rules: RowRules) => Reading<Value>,
    text = textOf(cells[field]),
  ): Value | null {
    if (!text && field !== 'name') return null;
    // A debt that is not known is not a debt of nothing.
    if (NOT_KNOWN.test(text) && field !== 'name' && field !== 'balance')
      return null;
    const reading = reader(text, rules);
    if (reading.ok) return reading.value;
    problems[field] = reading.reason;
    written[field] = text.slice(0, 300);
    return null;
  }
  const owed =
    joined(' ', 'balance', 'fils') && joined(' ', 'balance', 'fils', 'side');
  const credit = joined(' ', 'credit');

  const row: ImportRow = {
    line,
    name: read('name', name, joined(' ', 'name', 'lastName')),
    phone: read('phone', phone),
    balance: read(
      'balance',
      () => balance(cells, rules),
      credit ? `${owed} -${credit}`.trim() : owed,
    ),
    since: read('since', readSince),
    creditLimit: read('creditLimit', () => limit(cells.creditLimit, rules)),
    dueDay: read('dueDay', text =>
      byField(typedDueDay, text.replace(/[.,]0+$/, '')),
    ),
    privateNote: read('privateNote', text => byField(privateNoteField, text)),
    existingId: null,
    problems,
  };
  return Object.keys(problems).length > 0 ? {...row, written} : row;
}
