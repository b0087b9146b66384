import type {ColumnPlaces, ImportColumn, ImportField} from '../api/imports';
import type {Language} from '../text/numberStyle';
import {foldText} from '../text/search';
import {sideIn} from './amounts';

/** The headings that we write, in the template and in exports. */
// prettier-ignore
export const HEADINGS: Record<ImportField, Record<Language, string>> = {
  name:        {en: 'Name',         ar: 'الاسم'},
  phone:       {en: 'Phone',        ar: 'الهاتف'},
  balance:     {en: 'Balance',      ar: 'عليه'},
  since:       {en: 'Owed since',   ar: 'منذ'},
  creditLimit: {en: 'Credit limit', ar: 'سقف الدين'},
  dueDay:      {en: 'Due day',      ar: 'يوم السداد'},
  privateNote: {en: 'Note',         ar: 'ملاحظة'},
};

/** `net` is a balance that already has any credit taken off. */
type Meaning = ImportColumn | 'net';

/** What shops write, ours included. Of two columns with one meaning, the earlier word wins. */
const WORDS: Record<Meaning, string> = {
  name: `customer name, client name, full name, name, names, first name, account name, customer, customers,
    client, debtor, اسم الزبون, اسم العميل, الاسم الكامل, الاسم, الأسماء, الاسم الأول, اسم الحساب, اسم المدين,
    الزبون, الزبائن, العميل, العملاء, الحريف, nom`,
  lastName: 'last name, surname, family name, اسم العائلة, العائلة, اللقب',
  phone: `mobile, mobile number, mobile no, mobile phone, phone, phone number, phone no, telephone, tel, cell,
    whatsapp, contact, contact number, contact no, customer phone, الهاتف, رقم الهاتف, الجوال, رقم الجوال, الموبايل,
    رقم الموبايل, النقال, رقم النقال, الهاتف النقال, التلفون, رقم التلفون, التليفون, رقم التليفون, واتساب,
    رقم الواتساب, رقم التواصل`,
  net: `remaining, remaining amount, remaining balance, closing balance, current balance, net balance, outstanding,
    outstanding balance, balance due, balance, net, المتبقي, المبلغ المتبقي, الرصيد المتبقي, الباقي, الرصيد الحالي,
    الرصيد النهائي, الرصيد, الصافي, solde`,
  balance: `debit balance, رصيد مدين, owed, owes, owing, amount owed, amount due, total due, debt, total debt, debit, amount, opening balance,
    total, due, عليه, المبلغ عليه, مدين, الدين, الديون, مبلغ الدين, قيمة الدين, إجمالي الدين, المديونية, المستحق,
    المبلغ المستحق, المطلوب, المبلغ, الرصيد الافتتاحي, القيمة, الإجمالي, المجموع, الحساب, montant`,
  fils: 'fils, baisa, millimes, فلس, بيسة, مليم',
  credit: `credit balance, رصيد دائن, in credit, credit, paid, amount paid, له, المبلغ له, دائن, المدفوع,
    المبلغ المدفوع, المسدد, الواصل`,
  side: 'side, dr/cr, عليه/له, له/عليه, مدين/دائن, دائن/مدين, نوع الرصيد',
  since: `owed since, since, owing since, debt date, date, منذ, عليه منذ, من تاريخ, تاريخ الدين, التاريخ`,
  creditLimit: `credit limit, limit, سقف الدين, السقف, حد الدين, الحد, الحد الائتماني, حد الائتمان, الحد الأقصى`,
  dueDay: `due day, pay day, payment day, يوم السداد, يوم الدفع, يوم الاستحقاق`,
  privateNote: `private note, note, notes, remarks, remark, comment, comments, ملاحظة خاصة, ملاحظة, ملاحظات,
    address, العنوان, البيان`,
};

const TOTALS = `total, totals, grand total, subtotal, sum, total owed, total debt, total balance, المجموع,
  المجموع الكلي, المجموع العام, المجموع الفرعي, مجموع الديون, الإجمالي, الإجمالي الكلي, الإجمالي العام, إجمالي الديون, الجملة,
  المجموع النهائي, الإجمالي النهائي, إجمالي الأرصدة, مجموع الأرصدة, إجمالي المبالغ, مجموع المبالغ`;
const TOTAL_OF = /^(?:(?:grand )?total|(?:ال)?(?:مجموع|[إا]جمال[يى]))\s+/i;

const UNIT =
  /\b(?:[kbjtli]\.?d|kwd|bhd|omr|jod|tnd|lyd|iqd)\b|(?:بال)?(?:دينار|ريال)|(?:^|\s)(?:د\.? ?[كبأاتلع]|ر\.? ?ع)\.?$/gi;

/** Without case, articles, punctuation, a currency or anything in brackets. */
const gist = (heading: string): string =>
  foldText(
    heading
      .slice(0, 80)
      .replace(/\(.*\)|\[.*\]/g, '')
      .trim()
      .replace(UNIT, '')
      .replace(/(^|\s)ال/g, '$1')
      .replace(/[_.:*#"]/g, ''),
  );

const gistsOf = (list: string): string[] =>
  list.split(',').map(word => gist(word));

type Known = {meaning: Meaning; rank: number};
let known: Map<string, Known> | undefined;
let totals: Set<string> | undefined;

function wordIn(heading: string): Known | undefined {
  known ??= new Map(
    Object.entries(WORDS).flatMap(([meaning, list]) =>
      gistsOf(list).map((word, rank) => [word, {meaning, rank} as Known]),
    ),
  );
  // A heading may be in both languages.
  const halves = [/[^ -~]/g, /[ -~]/g].map(other =>
    heading.replace(other, ' '),
  );
  for (const part of [heading, ...halves]) {
    const found = known.get(gist(part));
    if (found) return found;
  }
  return undefined;
}

const isMoney = (found: Known | undefined): boolean =>
  ['net', 'balance', 'credit'].includes(found?.meaning ?? '');

/** `Balance (Cr)` is one of a pair of columns. */
function meaningOf(heading: string): Known | undefined {
  const found = wordIn(heading);
  const side = sideIn(/\( ?([^\s/()]+) ?\)/.exec(heading)?.[1] ?? '');
  return side && isMoney(found)
    ? {meaning: side > 0 ? 'balance' : 'credit', rank: -1}
    : found;
}

/** Two lists side by side, or two columns that may each be the debt. */
export function hasRivalHeadings(row: readonly string[]): boolean {
  const found = row.map(meaningOf);
  const ranks = (meaning: Meaning): number[] =>
    found.flatMap(each => (each?.meaning === meaning ? each.rank : []));
  const repeats = (meaning: Meaning): boolean =>
    new Set(ranks(meaning)).size < ranks(meaning).length;
  return (
    repeats('name') ||
    repeats('net') ||
    (ranks('net').length === 0 && ranks('balance').length > 1)
  );
}

/** Its column counts thousandths. */
export const isInFils = (heading: string): boolean =>
  /\b(?:fils|baisas?|millimes?)\b|فلس|بيس[ةه]|مليم/i.test(heading) &&
  !/dinar|ri[y]?al|دينار|ريال/i.test(heading) &&
  heading.search(UNIT) < 0;

/** The columns that a row names, if it is a row of headings. */
export function placesByHeading(row: readonly string[]): ColumnPlaces {
  const best: Partial<Record<Meaning, {place: number; rank: number}>> = {};
  row.forEach((heading, place) => {
    const found = heading && meaningOf(heading);
    if (found && found.rank < (best[found.meaning]?.rank ?? Infinity))
      best[found.meaning] = {place, rank: found.rank};
  });
  const {net, credit, ...rest} = best;
  const chosen = net ? {...rest, balance: net} : {...rest, credit};
  return Object.fromEntries(
    Object.entries(chosen).flatMap(([column, at]) =>
      at ? [[column, at.place]] : [],
    ),
  );
}

export function isTotalLabel(text: string): boolean {
  return (
    (totals ??= new Set(gistsOf(TOTALS))).has(gist(text)) ||
    (startsAsTotal(text) && isMoney(wordIn(text.replace(TOTAL_OF, ''))))
  );
}

/** A customer's name may too. */
export const startsAsTotal = (text: string): boolean => TOTAL_OF.test(text);
