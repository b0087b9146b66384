import {expect, test} from 'vitest';
import {creditUse, dueWording} from './wording';

test('a due date is today, tomorrow or in so many days', () => {
  expect([0, 1, 2].map(days => dueWording({amount: 1, day: '', days}))).toEqual(
    ['today', 'tomorrow', 'inDays'],
  );
});

test.each([
  ['30', '100', 'room', 0.3, 0],
  ['-5', '100', 'advance', 0, 0],
  ['90', '100', 'nearLimit', 0.9, 0],
  ['100', '100', 'atLimit', 1, 0],
  ['110', '100', 'overLimit', 1, 10_000],
  ['0', '0', 'none', 0, 0],
  ['4', '0', 'none', 1, 4000],
  ['-4', '0', 'advance', 0, 0],
])(
  'a balance of %s under a limit of %s is %s',
  (balance, creditLimit, wording, share, excess) => {
    expect(creditUse({balance, creditLimit, status: 'active'})).toEqual({
      wording,
      share,
      excess,
    });
  },
);

test('an archived account offers no credit', () => {
  expect(
    creditUse({balance: '1', creditLimit: '100', status: 'archived'}).wording,
  ).toBe('stopped');
});
