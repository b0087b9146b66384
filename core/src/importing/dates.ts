import {DATE_ORDERS, type DateOrder} from '../api/imports';
import {plainTyping} from '../text/digits';
import {addDays, type Day} from '../time/days';

const MONTHS = [
  'jan[a-z]*|يناير|كانون الثاني|جانفي',
  'feb[a-z]*|فبراير|شباط|فيفري',
  'mar[a-z]*|مارس|[آا]ذار',
  'apr[a-z]*|[أإا]بريل|نيسان|[أا]فريل',
  'may|مايو|[أا]يار|ماي',
  'june?|يوني[وه]|حزيران|جوان',
  'july?|يولي[وه]|تموز|جويلية',
  'aug[a-z]*|[أا]غسطس|[آا]ب|[أا]وت',
  'sep[a-z]*|سبتمبر|[أا]يلول',
  'oct[a-z]*|[أا]كتوبر|تشرين ال[أا]ول',
  'nov[a-z]*|نوفمبر|تشرين الثاني',
  'dec[a-z]*|ديسمبر|كانون ال[أا]ول',
].map(
  names => new RegExp(`(?:^|[\\s\\d,/.-])(?:${names})(?:$|[\\s\\d,/.-])`, 'i'),
);

const LONGEST_DATE = 100;
const TIME = /[T\s,]+\d{1,2}:\d\d.*$/;
/** A spreadsheet counts days from here. */
const SERIAL_START = '1899-12-30';

function dayOf(year = '', month = '', date = ''): Day | null {
  const day = [
    year.length === 2 ? `20${year}` : year,
    month.padStart(2, '0'),
    date.padStart(2, '0'),
  ].join('-');
  if (!/^\d{4}-\d\d-\d\d$/.test(day)) return null;
  return !Number.isNaN(Date.parse(day)) && addDays(day, 0) === day ? day : null;
}

/** `order` matters only where both the day and the month are numbers before the year. */
export function readDay(written: string, order: DateOrder): Day | null {
  if (written.length > LONGEST_DATE) return null;
  const text = plainTyping(written).replace(TIME, '');
  if (/^[3-6]\d{4}(\.\d+)?$/.test(text))
    return addDays(SERIAL_START, Math.floor(Number(text)));
  const parts = /^\d{8}$/.test(text)
    ? [text.slice(0, 4), text.slice(4, 6), text.slice(6)]
    : (text.match(/\d+/g) ?? []);
  const [first = '', second, third] = parts;
  if (parts.length === 2) {
    const month = String(MONTHS.findIndex(name => name.test(text)) + 1);
    return first.length === 4
      ? dayOf(first, month, second)
      : dayOf(second, month, first);
  }
  if (parts.length !== 3) return null;
  if (first.length === 4) return dayOf(first, second, third);
  return order === 'dmy'
    ? dayOf(third, second, first)
    : dayOf(third, first, second);
}

/** The order that a file's dates show, or else one of them that needs the question. */
export function findDateOrder(
  dates: readonly string[],
): {order: DateOrder} | {example: string} {
  const shown = new Set<DateOrder>();
  let example: string | undefined;
  for (const date of new Set(dates)) {
    const [dmy, mdy] = DATE_ORDERS.map(order => readDay(date, order));
    if (dmy === mdy) continue;
    if (dmy && mdy) example ??= date;
    else shown.add(dmy ? 'dmy' : 'mdy');
  }
  if (example && shown.size !== 1) return {example};
  return {order: shown.has('mdy') && !shown.has('dmy') ? 'mdy' : 'dmy'};
}
