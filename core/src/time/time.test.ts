import {expect, test} from 'vitest';
import {addDays, nextDueDate} from './days';
import {dayIn, isTimeZone, storeDay, wallClock} from './zones';

const at = Date.parse;

test.each([
  ['2027-03-05', 10, '2027-03-10'],
  ['2027-03-10', 10, '2027-03-10'],
  ['2027-03-11', 10, '2027-04-10'],
  ['2027-01-31', 28, '2027-02-28'],
  ['2027-12-29', 1, '2028-01-01'],
])('from %s, due day %i is %s', (today, dueDay, due) => {
  expect(nextDueDate(today, dueDay)).toBe(due);
});

test('days cross a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('an instant is dated in the store’s zone', () => {
  expect(dayIn(at('2027-03-10T20:59:59Z'), 'Asia/Kuwait')).toBe('2027-03-10');
  expect(wallClock(at('2027-03-10T21:07:00Z'), 'Asia/Kuwait')).toEqual({
    day: '2027-03-11',
    minutes: 7,
  });
});

test('a day whose first hour is skipped starts at one', () => {
  expect(wallClock(at('2027-04-29T21:59:00Z'), 'Africa/Cairo')).toEqual({
    day: '2027-04-29',
    minutes: 1439,
  });
  expect(wallClock(at('2027-04-29T22:00:00Z'), 'Africa/Cairo')).toEqual({
    day: '2027-04-30',
    minutes: 60,
  });
});

test('a change of zone applies forward only and never takes the date back', () => {
  const former = [{timeZone: 'Asia/Muscat', until: at('2027-03-10T20:30:00Z')}];
  const dayAt = instant => storeDay(at(instant), 'Africa/Tunis', former);
  expect(dayAt('2027-03-09T21:00:00Z')).toBe('2027-03-10');
  expect(dayAt('2027-03-10T21:00:00Z')).toBe('2027-03-11');
  expect(dayAt('2027-03-11T21:00:00Z')).toBe('2027-03-11');
});

test('only named zones are zones', () => {
  expect(['Asia/Kuwait', 'Asia/Nowhere', '+03:00', ''].map(isTimeZone)).toEqual(
    [true, false, false, false],
  );
});
