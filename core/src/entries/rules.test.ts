import {expect, test} from 'vitest';
import {kindOf, kindsFor, methodOf} from './kinds';
import {choosableDays, newestFirst, questionLock, reversalLock} from './rules';

test('an entry saved before there were kinds is a purchase or a payment', () => {
  const saved = [
    {type: 'charge'},
    {type: 'payment'},
    {type: 'payment', source: 'card'},
  ];
  expect(saved.map(kindOf)).toEqual(['purchase', 'payment', 'payment']);
  expect(saved.map(methodOf)).toEqual([null, 'cash', 'card']);
  expect(reversalLock({source: 'manual'})).toBeNull();
  expect(questionLock({source: 'card'}, {closed: false})).toBeNull();
  expect(questionLock({source: 'card'}, {closed: true})).toBe(
    'not_questionable',
  );
});

test('each direction offers its own kinds, the usual one first', () => {
  expect(kindsFor('charge')).toEqual(['purchase', 'opening', 'refund']);
  expect(kindsFor('payment')).toEqual([
    'payment',
    'opening',
    'return',
    'discount',
    'write_off',
  ]);
});

test('a day may be ten years back, and no more from a leap day', () => {
  expect(choosableDays('2027-03-05').from).toBe('2017-03-05');
  expect(choosableDays('2028-02-29').from).toBe('2018-03-01');
});

test('an entry stands on its day, whenever it was saved', () => {
  const [today, late, early] = [
    {day: '2027-03-05', occurredAt: '2027-03-05T08:00:00.000Z'},
    {day: '2027-03-01', occurredAt: '2027-03-05T09:00:00.000Z'},
    {day: '2027-03-01', occurredAt: '2027-03-01T09:00:00.000Z'},
  ];
  expect([early, late, today].sort(newestFirst)).toEqual([today, late, early]);
});
