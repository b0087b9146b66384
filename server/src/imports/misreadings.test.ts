import {expect, test} from 'vitest';
import writeXlsx from 'write-excel-file/node';
import {readFile} from './readFile';

const read = (file, options = {}, currency = 'KWD') =>
  readFile({
    bytes: Buffer.from(file),
    options,
    shop: {currency, today: '2027-01-06'},
  });

const balances = ({rows}) =>
  rows.map(row => row.problems.balance ?? row.balance);

test.each([
  'الاسم;المبلغ (فلس)\nعلي;12,500\nسالم;(3000)',
  'Name,Balance (fils)\nAli,12500\nSam,3000 Cr',
  'Name,Amount (KD),Fils\nAli,12,500\nSam,-3,',
  'الاسم,فلس,المبلغ\nعلي,٥٠٠,١٢\nسالم,0,-3',
  'Name,Balance (KD.fils)\nAli,12.500\nSam,-3',
  'الاسم,الرصيد (له),الرصيد (عليه)\nعلي,,12.500\nسالم,3,',
  'Name,Balance (Dr),Balance (Cr)\nAli,12.500,\nSam,,3',
  'الاسم,رصيد مدين,رصيد دائن\nعلي,12.500,\nسالم,,3',
  'الاسم,المبلغ\nعلي,12.5\nسالم,-3\nإجمالي المبلغ,9',
  'Name,Amount\nAli,12.5\nSam,-3\nTotal outstanding,9',
  'Name,Amount\nAli,12.5\nSam,-3\nTotal for May,9.5',
  'Name,Amount\nAli,12.5\nTotal Garage,-3',
])('read without a question: %j', async file => {
  const preview = await read(file);
  expect(preview.needs).toEqual([]);
  expect(balances(preview)).toEqual(['12.500', '-3.000']);
});

test.each([
  'Name,Balance,In credit\nAli,12.500,\nSam,,3',
  'الاسم,عليه,له عندنا\nعلي,12.500,0\nسالم,0,3',
  'Name,Opening balance,Debit,Credit\nAli,10,5,2',
  'الاسم,المبلغ,,الاسم,المبلغ\nعلي,1,,سالم,2',
])('money is not left out without a question: %j', async file => {
  expect((await read(file)).needs).toEqual(['columns']);
});

test('dinars and fils in two columns are one amount', async () => {
  const rows = 'علي,12,500\nسالم,,50\nنور,-3,250\nهدى,1.5,250';
  const amounts = ['12.500', '0.050', '-3.250', 'not_an_amount'];
  expect(balances(await read(`الاسم,دينار,فلس\n${rows}`))).toEqual(amounts);
  const twoRows = await read(`الاسم,المبلغ,\n,دينار,فلس\n${rows}`);
  expect(twoRows.needs).toEqual(['columns']);
  expect(balances(twoRows).slice(1)).toEqual(amounts);
});

test('phones and sides are found under any heading, or under a title', async () => {
  for (const top of ['الاسم,الرقم,المبلغ,النوع', 'الزبائن']) {
    expect(
      await read(`${top}\nعلي,50000001,7,عليه\nسالم,50000002,3,له`),
    ).toMatchObject({
      needs: ['columns'],
      rows: [
        {phone: '+96550000001', balance: '7.000'},
        {phone: '+96550000002', balance: '-3.000'},
      ],
    });
  }
});

test('one amount with two points does not make thousands of the rest', async () => {
  const file = 'name,balance\nAli,12.500\nSam,1.250.000';
  expect((await read(file)).needs).toEqual(['decimalMark']);
  expect(balances(await read(file, {decimalMark: '.'}))).toEqual([
    '12.500',
    'ambiguous',
  ]);
  expect(balances(await read(file, {}, 'IQD'))).toEqual([
    '12500.000',
    '1250000.000',
  ]);
});

test('a comma in an amount is noticed when the last cell is empty', async () => {
  expect(balances(await read('name,balance,note\nAli,5,\nSam,1,250,'))).toEqual(
    ['5.000', 'extra_cells'],
  );
});

test('a stray quotation mark does not join rows', async () => {
  await expect(
    read('name,balance\n"Abu" Ali,1\nSam,2\n"Joy",3'),
  ).rejects.toThrow('row 2');
});

test('empty rows after the list do not count against the limit', async () => {
  const file = `name,balance\nAli,1\n${',\r\n'.repeat(100_000)}`;
  expect(balances(await read(file))).toEqual(['1.000']);
});

test('only a text file has its apostrophe taken off', async () => {
  const book = await writeXlsx([['name'], ["'=1+1"]], {}).toBuffer();
  expect((await read(book)).rows[0].name).toBe("'=1+1");
  expect((await read("name\n'=1+1")).rows[0].name).toBe('=1+1');
});

test('an endless cell is a problem on its row', async () => {
  const long = ','.repeat(50_000);
  const {rows} = await read(`name,since,note\nAli,"${long}","${long}"`);
  expect(rows[0].problems).toEqual({
    since: 'not_a_date',
    privateNote: 'too_long',
  });
});
