import fc from 'fast-check';
import {expect, test} from 'vitest';
import {projectAccount} from '../standing/accountStanding';
import {addDays} from '../time/days';
import {scoreOutlook} from './scoreOutlook';
import {shopAt, TODAY} from './testing/shopAt';

const late = {balance: '50', arrears: {'2027-05-28': '30'}};

test('a full score names what keeps it full', () => {
  expect(scoreOutlook(shopAt('a', {balance: '5'}))).toEqual({
    trend: 'full',
    coming: {amount: 5000, day: '2027-06-10', days: 5},
  });
});

test('a score falls, rests at its lowest, and rises once paid', () => {
  expect(
    scoreOutlook(shopAt('a', {...late, dueDay: 28, penalty: 16})),
  ).toMatchObject({trend: 'falling', fullOn: '2027-06-09', provided: null});
  expect(scoreOutlook(shopAt('a', {...late, penalty: 60}))).toMatchObject({
    trend: 'lowest',
    fullOn: '2027-06-17',
    provided: {amount: 20_000},
  });
  expect(scoreOutlook(shopAt('a', {penalty: 10}))).toEqual({
    trend: 'rising',
    fullOn: '2027-06-07',
    provided: null,
  });
});

test('paying as told gives 100 on the promised date and not before', () => {
  fc.assert(
    fc.property(
      fc.integer({min: 1, max: 60}),
      fc.integer({min: 1, max: 28}),
      (penalty, dueDay) => {
        const shop = shopAt('a', {...late, penalty, dueDay});
        const outlook = scoreOutlook(shop);
        if (!('overdue' in outlook)) throw new Error('The shop is overdue');
        const payments = [
          {...outlook.overdue, day: TODAY},
          ...(outlook.provided ? [outlook.provided] : []),
        ].map(due => ({...due, type: 'payment' as const}));
        const scoreOn = (day: string) =>
          projectAccount(shop.account, day, payments).score;
        expect(scoreOn(outlook.fullOn)).toBe(100);
        expect(scoreOn(addDays(outlook.fullOn, -1))).toBeLessThan(100);
      },
    ),
    {seed: 4, numRuns: 300},
  );
});
