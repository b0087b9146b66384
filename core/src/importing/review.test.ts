import {expect, test} from 'vitest';
import {readRow} from './readRow';
import {reviewList} from './review';

const rules = {
  currency: 'KWD',
  today: '2027-01-06',
  decimalMark: '.',
  dateOrder: 'dmy',
};
const list = [
  ['Ali', '50000001', '5'],
  ['ALI', '5000 0001', '7'],
  ['Mona', '', '-2'],
  ['أحمد', '', 'lots'],
  ['Sara', '50000009', '1'],
].map(([name, phone, balance], at) =>
  readRow(at + 1, {name, phone, balance}, rules),
);
const book = [
  {name: 'احمد', phone: null},
  {name: 'Sarah', phone: '+96550000009'},
];

test('only new customers count, and what needs a look comes first', () => {
  const review = reviewList(list, new Set(), book);
  expect(
    review.rows.map(({row, state, like}) => [row.line, state, like?.name]),
  ).toEqual([
    [2, 'problem', undefined],
    [5, 'new', 'Sarah'],
    [1, 'new', undefined],
    [3, 'new', undefined],
    [4, 'existing', undefined],
  ]);
  expect(review).toMatchObject({owed: 6000, credit: 2000});
});

test('skipping the first of two twins frees the second', () => {
  const review = reviewList(list, new Set([1]), book);
  expect(review).toMatchObject({owed: 8000, counts: {problem: 0, skipped: 1}});
  expect(review.toSend.map(({line}) => line)).toEqual([2, 3, 5]);
});
