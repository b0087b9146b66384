import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {numberStyleFor} from '../text/numberStyle';
import {currencyAt} from './currencies';
import {MAX_FILS, toAmount, toFils} from './fils';
import {formatAmount} from './formatAmount';
import {parseAmount} from './parseAmount';

describe('parseAmount', () => {
  test.each([
    ['4.125', 4125],
    ['0.005', 5],
    ['.5', 500],
    [' 30 ', 30000],
    ['1.005', 1005],
    ['١٢٫٥', 12500],
    ['۷۵', 75000],
    ['7,25', 7250],
    ['0,250', 250],
    ['1,250.500', 1250500],
    ['KD 12.500', 12500],
    ['12.', 12000],
    ['12.5000', 12500],
    ['٧،٢٥', 7250],
    ['1.250,500', 1250500],
    ['1 250,5', 1250500],
    ['1\u202f250,500', 1250500],
    ['1,250,000', 1250000000],
    ['١٬٢٥٠', 1250000],
    ['1234,567', 1234567],
    ['\u200f١٢٫٥٠٠ د.ك.\u200f', 12500],
    ['3.5bd', 3500],
    ['5 دينار', 5000],
    ['１２', 12000],
    ['0', 0],
    ['1.250+0.750', 2000],
    ['3×0.350 + .1', 1150],
    ['٣×٠٫٣٥٠+', 1050],
    ['2 x 1.5 * 3', 9000],
    ['0.1+0.2', 300],
    ['250 fils', 250],
    ['٧٥٠ فلس', 750],
    ['KD 1 + 3×250 Fils', 1750],
    ['500 بيسة', 500],
    ['333333333.333×3', MAX_FILS],
    ['999999999.999', MAX_FILS],
  ])('reads %j', (text, value) => {
    expect(parseAmount(text)).toEqual({ok: true, value});
  });

  test.each([
    ['1,250', 'ambiguous'],
    ['12 500', 'ambiguous'],
    ['١،٢٥٠', 'ambiguous'],
    ['1.2345', 'too_many_decimals'],
    ['-5', 'negative'],
    ['KD −5', 'negative'],
    ['5-', 'negative'],
    ['1e3', 'not_an_amount'],
    ['1.2.3', 'not_an_amount'],
    ['1,25,000', 'not_an_amount'],
    ['1,250,50', 'not_an_amount'],
    ['1 2', 'not_an_amount'],
    ['.', 'not_an_amount'],
    ['KD', 'not_an_amount'],
    ['$5', 'not_an_amount'],
    ['', 'empty'],
    ['  ', 'empty'],
    ['1000000000', 'too_large'],
    ['0.333*0.5', 'too_many_decimals'],
    ['1+1,250', 'ambiguous'],
    ['5+-2', 'negative'],
    ['3×', 'not_an_amount'],
    ['1++2', 'not_an_amount'],
    ['+96550000001', 'not_an_amount'],
    ['2.5 fils', 'not_an_amount'],
    ['KD 250 fils', 'not_an_amount'],
    ['999999999+1', 'too_large'],
    ['999999×999999', 'too_large'],
  ])('refuses %j as %s', (text, reason) => {
    expect(parseAmount(text)).toEqual({ok: false, reason});
  });

  test('a basket comes to its total, to the fils', () => {
    fc.assert(
      fc.property(
        fc.array(fc.tuple(fc.nat(99), fc.nat(999_999)), {
          minLength: 1,
          maxLength: 20,
        }),
        basket => {
          const sum = basket.map(
            ([count, price]) => `${count}×${toAmount(price)}`,
          );
          expect(parseAmount(sum.join('+'))).toEqual({
            ok: true,
            value: basket.reduce(
              (all, [count, price]) => all + count * price,
              0,
            ),
          });
        },
      ),
      {seed: 3},
    );
  });

  test('a lone mark before three digits is a decimal only if it is the device’s own', () => {
    expect(parseAmount('1,250', ',')).toEqual({ok: true, value: 1250});
    expect(parseAmount('1.250', ',')).toEqual({ok: false, reason: 'ambiguous'});
    expect(parseAmount('١٫٢٥٠', ',')).toEqual({ok: true, value: 1250});
    expect(parseAmount('1.25', ',')).toEqual({ok: true, value: 1250});
  });
});

describe('formatAmount', () => {
  test.each([
    ['en', 'KW', '.', '1,250.500'],
    ['ar', 'KW', '.', '١٬٢٥٠٫٥٠٠'],
    ['ar', 'TN', ',', '1.250,500'],
  ])(
    'writes %s in %s, with no minus',
    (language, region, decimalMark, text) => {
      expect(
        formatAmount(-1250500, numberStyleFor(language, {region, decimalMark})),
      ).toBe(text);
    },
  );

  test('is read back as the same amount in every locale', () => {
    fc.assert(
      fc.property(
        fc.oneof(fc.nat(2_000_000), fc.integer({min: 0, max: MAX_FILS})),
        fc.constantFrom('ar', 'en'),
        fc.constantFrom('KW', 'BH', 'OM', 'JO', 'IQ', 'TN', 'LY', undefined),
        fc.constantFrom('.', ','),
        (value, language, region, decimalMark) => {
          const text = formatAmount(
            value,
            numberStyleFor(language, {region, decimalMark}),
          );
          expect(parseAmount(text, decimalMark)).toEqual({ok: true, value});
        },
      ),
      {seed: 1, numRuns: 3000},
    );
  });
});

test('an amount crosses the wire unchanged', () => {
  expect([toAmount(-500), toAmount(5), toFils('12.5'), toFils('7')]).toEqual([
    '-0.500',
    '0.005',
    12500,
    7000,
  ]);
  fc.assert(
    fc.property(
      fc.integer({min: -MAX_FILS, max: MAX_FILS}),
      fils => toFils(toAmount(fils)) === fils,
    ),
    {seed: 2},
  );
});

test('a country or a zone gives its currency', () => {
  expect(['BH', 'Asia/Muscat', 'SA'].map(currencyAt)).toEqual([
    'BHD',
    'OMR',
    undefined,
  ]);
});
