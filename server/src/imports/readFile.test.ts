import {IMPORT_LIMITS} from '@credit-book/core';
import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';
import {expect, test} from 'vitest';
import writeXlsx from 'write-excel-file/node';
import {picture} from '../testing/images';
import {readFile} from './readFile';

const read = (file, options = {}, currency = 'KWD') =>
  readFile({
    bytes: Buffer.from(file),
    options,
    shop: {currency, today: '2027-01-06'},
  });

const brief = ({rows}) => rows.map(row => [row.name, row.phone, row.balance]);

function windows1256(text) {
  const letters = new TextDecoder('windows-1256').decode(
    Uint8Array.from({length: 256}, (_, byte) => byte),
  );
  return Buffer.from([...text].map(letter => letters.indexOf(letter)));
}

const workbook = (...sheets) =>
  writeXlsx(
    sheets.map((data, n) => ({data, sheet: `Sheet ${n + 1}`})),
    {},
  ).toBuffer();

const ARABIC = `حسابات البقالة;;;;
;;;;
م;اسم العميل;الجوال;المبلغ (د.ك);التاريخ
1;سالم الشمري;6000 0001;7,25;21/10/2026
2;أم ناصر;96560000002;0,500;03/11/2026
;;;;
3;Joy, flat 2;;(4,000);
4;305;0096560000004;1.100,000;
;الإجمالي;;1.103,750;`;

const CUSTOMERS = [
  ['سالم الشمري', '+96560000001', '7.250'],
  ['أم ناصر', '+96560000002', '0.500'],
  ['Joy, flat 2', null, '-4.000'],
  ['305', '+96560000004', '1100.000'],
];

test.each([
  ['UTF-8', Buffer.from(ARABIC)],
  ['Windows-1256', windows1256(ARABIC.replaceAll('\n', '\r\n'))],
  [
    'UTF-16 with tabs',
    Buffer.from(`\ufeff${ARABIC.replaceAll(';', '\t')}`, 'utf16le'),
  ],
])('a shop’s own list in %s', async (_, bytes) => {
  const preview = await read(bytes);
  expect(preview.needs).toEqual([]);
  expect(brief(preview)).toEqual(CUSTOMERS);
  expect(preview.rows[1]).toMatchObject({
    line: 5,
    since: '2026-11-03',
    problems: {},
  });
});

test('a workbook with owed and in-credit columns, numbers and dates', async () => {
  const preview = await read(
    await workbook(
      [['Remember the milk']],
      [
        ['الدفتر'],
        ['م', 'الاسم', 'الهاتف', 'عليه', 'له', 'منذ'],
        [
          1,
          'سالم الشمري',
          60000001,
          7.250000000000001,
          null,
          {value: new Date('2026-10-21'), format: 'dd/mm/yyyy'},
        ],
        [2, 'أم ناصر', 96560000002, '0.500'],
        [3, 'Joy, flat 2', null, null, 4],
        [4, 305, 60000004, 1100],
      ],
    ),
  );
  expect(preview.needs).toEqual([]);
  expect(brief(preview)).toEqual(CUSTOMERS);
  expect(preview.rows[0]).toMatchObject({line: 3, since: '2026-10-21'});
});

test.each([
  '<c r="B2" t="e"><f>A9</f><v>#REF!</v></c>',
  '<c r="B2"><f>1+1</f></c>',
])('a broken formula is not a debt of nothing: %s', async cell => {
  const parts = unzipSync(
    await workbook([
      ['name', 'owed'],
      ['Ali', 5],
    ]),
  );
  const sheet = 'xl/worksheets/sheet1.xml';
  parts[sheet] = strToU8(
    strFromU8(parts[sheet]).replace(/<c r="B2".*?<\/c>/, cell),
  );
  expect((await read(zipSync(parts))).rows[0].problems).toEqual({
    balance: 'not_an_amount',
  });
});

test.each([
  ['balance', '١٢٫٥', '12.500'],
  ['balance', 'KD 1,250.750', '1250.750'],
  ['balance', '1 250', '1250.000'],
  ['balance', '3.500-', '-3.500'],
  ['balance', '5 له', '-5.000'],
  ['balance', "'-3.000", '-3.000'],
  ['balance', '-', null],
  ['phone', '971501234567', '+971501234567'],
  ['phone', '60000001.0', '+96560000001'],
  ['since', '5 Dec 2026', '2026-12-05'],
  ['since', '٢٠ نوفمبر ٢٠٢٦', '2026-11-20'],
  ['since', '11/20/26 0:00', '2026-11-20'],
  ['since', '46346', '2026-11-20'],
])('%s written as %s', async (field, written, value) => {
  const {rows} = await read(`name;${field}\n'=1+1;${written}`);
  expect(rows).toMatchObject([{name: '=1+1', [field]: value}]);
  expect(rows[0].problems).toEqual({});
});

test.each([
  ['Ali,9.655E+10,1,', {phone: 'digits_lost'}],
  ['Ali,,1.2345,', {balance: 'too_many_decimals'}],
  ['Ali,n/a,n/a,', {balance: 'not_an_amount'}],
  ['Ali,,$5,', {balance: 'not_an_amount'}],
  ['???? ??,,1,', {name: 'text_lost'}],
  [',,1,', {name: 'required'}],
  ['Ali,,1,31/02/2026', {since: 'not_a_date'}],
  ['Ali,,1,2027-01-07', {since: 'future_day'}],
  ['first,6000 0001,2,', {name: 'duplicate'}],
  ['Ali,,12,,5', {balance: 'extra_cells'}],
])('the row %s has a problem', async (row, problems) => {
  const {rows} = await read(
    `name,phone,balance,since\nFirst,60000001,1,\n${row}`,
  );
  expect(rows.map(each => each.problems)).toEqual([{}, problems]);
});

test('ruled lines and a stray control character make no customer', async () => {
  const preview = await read('```\nname,owed\n=====,=====\nAl\0i,5\n```');
  expect(brief(preview)).toEqual([['Ali', null, '5.000']]);
});

test('a customer called Total has terms, and a total has none', async () => {
  const preview = await read('name,owed,due day\nTotal,5,10\nTotal,5,');
  expect(preview.rows).toMatchObject([{line: 2}]);
  const summed = await read('name,owed,due day\nAli,5,1\nMona,2,1\nTotal,7,2');
  expect(summed.rows).toMatchObject([{name: 'Ali'}, {name: 'Mona'}]);
});

test('a Jordanian phone that lost its zero', async () => {
  const {rows} = await read('name,phone\nAli,790000001', {}, 'JOD');
  expect(rows[0].phone).toBe('+962790000001');
});

test.each([
  ['KWD', ['12,500', '3,250'], null],
  ['KWD', ['12,500', '7.5'], null],
  ['IQD', ['25.000'], null],
  ['KWD', ['12.500', '3.250'], '12.500'],
  ['KWD', ['12,500', '0,750'], '12.500'],
  ['KWD', ['12,500', '1,000.250'], '12500.000'],
  ['TND', ['12,500'], '12.500'],
  ['IQD', ['25,000', '1,250,000'], '25000.000'],
])('in %s, the first of %j is %s', async (currency, amounts, first) => {
  const file = ['name;owed', ...amounts.map((amount, n) => `C${n};${amount}`)];
  const {rows, needs} = await read(file.join('\n'), {}, currency);
  expect(rows[0].balance).toBe(first);
  expect(needs).toEqual(first ? [] : ['decimalMark']);
});

test('each question shows what its answers give', async () => {
  const file = 'name;owed;date\nAli;12,500;03/04/2026';
  const {questions} = await read(file);
  expect(questions.map(({answers}) => answers.map(a => a.reading))).toEqual([
    ['12500.000', '12.500'],
    ['2026-04-03', '2026-03-04'],
  ]);
  expect(await read(file, {decimalMark: ',', dateOrder: 'mdy'})).toMatchObject({
    needs: [],
    rows: [{balance: '12.500', since: '2026-03-04'}],
  });
});

test('a sheet, an encoding or the columns may need saying', async () => {
  const two = await workbook([['name'], ['Ali']], [['name'], ['Mona']]);
  expect((await read(two)).needs).toEqual(['sheet']);
  expect((await read(two, {sheet: 'Sheet 2'})).rows[0].name).toBe('Mona');

  const latin = windows1256(
    'name,balance\nJohn from the bakery,1\nThe man in the corner,2\nعلي,3',
  );
  expect((await read(latin)).questions).toMatchObject([
    {option: 'encoding', answers: [{reading: 'علي'}, {reading: 'Úáí'}]},
  ]);

  const odd = 'name,flat,tab\nAli,7,12.5';
  expect((await read(odd)).needs).toEqual(['columns']);
  expect(brief(await read(odd, {columns: {name: 0, balance: 2}}))).toEqual([
    ['Ali', null, '12.500'],
  ]);
});

test('what remains wins over what was owed and paid', async () => {
  const preview = await read('الاسم,المبلغ,المدفوع,المتبقي\nعلي,10,4,6');
  expect(brief(preview)).toEqual([['علي', null, '6.000']]);
});

test.each([
  'سالم الشمري 6000 0001 7.250\nأم ناصر: ٦٠٠٠٠٠٠٢ - ٠٫٥ د.ك',
  'سالم الشمري 60000001 7,25\nأم ناصر 60000002 0,500',
  'سالم الشمري\t60000001\t7.25\nأم ناصر\t60000002\t0.5',
])('pasted rows without headings: %j', async text => {
  const preview = await read(text);
  expect(brief(preview)).toEqual(CUSTOMERS.slice(0, 2));
  expect(preview.needs).toEqual(['columns']);
});

test('what is no list, or too large, is refused', async () => {
  const oldExcel = Buffer.from('d0cf11e0a1b11ae10000000000000000', 'hex');
  const document = zipSync({'word/document.xml': strToU8('<a/>')});
  for (const file of [
    oldExcel,
    '%PDF-1.7\n',
    await picture(),
    document,
    'name,owed\n"Ali,1\nMona,2',
  ])
    await expect(read(file)).rejects.toMatchObject({code: 'not_a_sheet'});

  const swollen = zipSync(
    {'xl/a.xml': new Uint8Array(IMPORT_LIMITS.unpackedBytes + 1)},
    {level: 1},
  );
  const sparse = zipSync({
    'xl/worksheets/sheet1.xml': strToU8('<c r="XFD9999"><v>1</v></c>'),
  });
  for (const file of [
    swollen,
    sparse,
    `name\n${'Ali\n'.repeat(IMPORT_LIMITS.rows + 1)}`,
  ])
    await expect(read(file)).rejects.toMatchObject({code: 'too_large'});
}, 30_000);
