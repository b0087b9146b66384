import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {DAY_MS} from '../time/days';
import {summariseShops} from './summary';
import {NOON, shopAt} from './testing/shopAt';

describe('the summary', () => {
  const summary = summariseShops([
    shopAt('grocer', {balance: '20.5', arrears: {'2027-05-10': '12.5'}}),
    shopAt('baker', {balance: '0.1', dueDay: 5}),
    shopAt('butcher', {balance: '0.2'}),
    shopAt('advance', {balance: '-50'}),
    shopAt('gone', {balance: '7', store: {closed: true}}),
    shopAt('border', {
      balance: '9',
      arrears: {'2027-05-01': '9'},
      currency: 'BHD',
    }),
    shopAt('settled', {currency: 'OMR'}),
  ]);

  test('adds debts by currency, leaving out credit and closed shops', () => {
    expect(summary.totals).toEqual([
      {currency: 'KWD', owed: 20_800, overdue: 12_500, shops: 3},
      {currency: 'BHD', owed: 9000, overdue: 9000, shops: 1},
    ]);
    expect(summary.owing).toBe(4);
  });

  test('marks only what is not yet overdue', () => {
    expect(
      summary.marks.map(({day, dues}) => [
        day,
        dues.map(({shop, due}) => `${shop.account.id} ${due.amount}`),
      ]),
    ).toEqual([
      ['2027-06-05', ['baker 100']],
      ['2027-06-10', ['grocer 8000', 'butcher 200']],
    ]);
  });

  test('keeps currencies apart on a date that they share', () => {
    const {marks} = summariseShops([
      shopAt('a', {balance: '1'}),
      shopAt('b', {balance: '2', currency: 'BHD'}),
      shopAt('c', {balance: '4'}),
    ]);
    expect(marks.map(mark => mark.sums)).toEqual([
      [
        {currency: 'KWD', amount: 5000},
        {currency: 'BHD', amount: 2000},
      ],
    ]);
  });

  test('of no debts is empty', () => {
    expect(summariseShops([shopAt('advance', {balance: '-1'})])).toMatchObject({
      totals: [],
      marks: [],
    });
  });

  test('is exact for 200 of the largest balance', () => {
    const many = Array.from({length: 200}, (_, n) =>
      shopAt(`${n}`, {balance: '999999999.999'}),
    );
    expect(summariseShops(many).totals[0]?.owed).toBe(199_999_999_999_800);
  });

  test('has every fils either overdue or under a date', () => {
    fc.assert(
      fc.property(
        fc.array(
          fc.tuple(
            fc.integer({min: 1, max: 28}),
            fc.integer({min: 1, max: 999}),
          ),
          {minLength: 1},
        ),
        fc.nat(40),
        (terms, later) => {
          const {totals, marks} = summariseShops(
            terms.map(([dueDay, balance], n) =>
              shopAt(
                `${n}`,
                {dueDay, balance: `${balance}`},
                NOON + later * DAY_MS,
              ),
            ),
          );
          const marked = marks
            .flatMap(mark => mark.dues)
            .reduce((sum, {due}) => sum + due.amount, 0);
          expect(marked + totals[0]!.overdue).toBe(totals[0]!.owed);
        },
      ),
      {seed: 4},
    );
  });
});
