import fc from 'fast-check';
import {expect, test} from 'vitest';
import {afterKey, asKeyed} from './keypad';
import {parseAmount} from './parseAmount';
import {filsReading} from './slips';

const WESTERN = {digits: 'western', decimalMark: '.'};
const TUNISIAN = {digits: 'western', decimalMark: ','};
const ARABIC = {digits: 'arabic', decimalMark: '.'};

const keyed = (keys, style) =>
  [...keys].reduce(
    (text, key) => afterKey(text, key === '<' ? 'erase' : key, style),
    '',
  );

test.each([
  ['.75', WESTERN, '0.75'],
  ['1..2.5', WESTERN, '1.25'],
  ['1.2509', WESTERN, '1.250'],
  ['+×3+×.35+1', WESTERN, '3×0.35+1'],
  ['12<<<5', WESTERN, '5'],
  ['1.250', TUNISIAN, '1,250'],
  ['2×.5', ARABIC, '٢×٠٫٥'],
])('the keys %s type what can be read', (keys, style, text) => {
  expect(keyed(keys, style)).toBe(text);
});

test('whatever is keyed reads the same in every style, and is never ambiguous', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...'01257.+×<')), keys => {
      const [first, ...others] = [WESTERN, TUNISIAN, ARABIC].map(style =>
        parseAmount(keyed(keys, style), style.decimalMark),
      );
      expect(others).toEqual([first, first]);
      expect(first.reason).not.toBe('ambiguous');
    }),
    {seed: 4, numRuns: 2000},
  );
});

test('an offered amount has no grouping', () => {
  expect([WESTERN, ARABIC].map(style => asKeyed(1250500, style))).toEqual([
    '1250.500',
    '١٢٥٠٫٥٠٠',
  ]);
});

test.each([
  ['750', 28000, 750],
  ['٧٥٠', 28000, 750],
  ['250+500', 28000, 750],
  ['1+250', 28000, 1250],
  ['1.5+3×250+', 28000, 2250],
  ['100 fils + 250', 28000, 350],
  ['250+25', 28000, 275],
  ['20+250', 20000, null],
  ['750', -1000, null],
  ['750', 750, 750],
  ['750', 749, null],
  ['750', 750000, null],
  ['750.000', 28000, null],
  ['KD 750', 28000, null],
  ['30', 28000, null],
])('%s against %d fils may have meant %s', (typed, room, fils) => {
  expect(filsReading(typed, room)).toBe(fils);
});
