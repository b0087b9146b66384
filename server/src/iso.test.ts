import fc from 'fast-check';
import {expect, test} from 'vitest';
import {isoOf} from './iso';

test('writes any instant as toISOString does', () => {
  fc.assert(
    fc.property(fc.date({noInvalidDate: true}), date => {
      expect(isoOf(date.getTime())).toBe(date.toISOString());
    }),
    {seed: 1, numRuns: 2000},
  );
  const midnight = Date.parse('2028-02-29');
  expect([midnight - 1, midnight].map(isoOf)).toEqual([
    '2028-02-28T23:59:59.999Z',
    '2028-02-29T00:00:00.000Z',
  ]);
});
