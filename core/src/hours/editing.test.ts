import {describe, expect, test} from 'vitest';
import {addDays, daysBetween} from '../time/days';
import {
  editableHours,
  hoursAreSound,
  presetOf,
  shiftsOverlap,
  tidyHours,
  WEEK_PRESETS,
  withAnotherShift,
  withDays,
  withNightsPlaced,
} from './editing';
import {shiftBetween, type Shifts} from './hours';
import {proposeSpecial} from './occasions';
import {readHours} from './readHours';
import {writeHours} from './writeHours';

const shifts = (text: string): Shifts => readHours(text)!.week[0];

test.each([
  ['08:00-23:00', '08:00-13:00,16:00-23:00'],
  ['06:00-01:00', '06:00-13:00,16:00-01:00'],
  ['07:00-12:00', '07:00-12:00,16:00-19:00'],
  ['16:00-23:00', '16:00-19:00,20:00-23:00'],
  ['08:00-13:00,16:00-20:00', '08:00-13:00,16:00-20:00,21:00-24:00'],
  ['22:00-03:00', '22:00-03:00,04:00-07:00'],
])('another shift turns %s into %s', (before, after) => {
  expect(withAnotherShift(shifts(before))).toEqual(
    expect.arrayContaining([...shifts(after)]),
  );
});

test('a closing time that is not after the opening is on the next day', () => {
  expect(
    [600, 0, 120, 480].map(closes => shiftBetween(480, closes).closes),
  ).toEqual([600, 1440, 1560, 1920]);
});

test('shifts may touch but not overlap', () => {
  expect(shiftsOverlap(shifts('08:00-13:00,13:00-20:00'))).toBe(false);
  expect(shiftsOverlap(shifts('08:00-13:15,13:00-20:00'))).toBe(true);
  expect(shiftsOverlap(shifts('08:00-01:00,16:00-20:00'))).toBe(true);
});

test('copying a day changes only the chosen days, and the week is no longer a preset', () => {
  const week = withDays(WEEK_PRESETS.daily, [4, 5], []);
  expect(writeHours({week, special: []})).toBe('Su-Th 08:00-23:00');
  expect([presetOf(WEEK_PRESETS.daily), presetOf(week)]).toEqual([
    'daily',
    undefined,
  ]);
});

test('special dates may not be shared, and are sorted when saved', () => {
  const [ramadan, eid] = [
    proposeSpecial('ramadan', '2027-01-06'),
    proposeSpecial('fitr', '2027-01-06'),
  ];
  const hours = {week: WEEK_PRESETS.daily, special: [eid, ramadan]};
  expect(hoursAreSound(hours)).toBe(true);
  expect(tidyHours(hours).special).toEqual([ramadan, eid]);
  expect(
    hoursAreSound({...hours, special: [eid, {...ramadan, to: eid.from}]}),
  ).toBe(false);
});

test.each([
  [
    'after an evening are that night’s',
    [
      [18, 23],
      [0.5, 3],
    ],
    [
      [18, 23],
      [24.5, 27],
    ],
  ],
  [
    'before it are that morning’s',
    [
      [0.5, 3],
      [18, 23],
    ],
    [
      [0.5, 3],
      [18, 23],
    ],
  ],
  [
    'that begin a baker’s day stay so',
    [
      [16, 22],
      [4, 11],
    ],
    [
      [16, 22],
      [4, 11],
    ],
  ],
  ['left alone are that morning’s', [[24.5, 27]], [[0.5, 3]]],
])('small hours %s', (_, lines, meant) => {
  const minutes = hours =>
    hours.map(([opens, closes]) => ({opens: opens * 60, closes: closes * 60}));
  expect(withNightsPlaced(minutes(lines))).toEqual(minutes(meant));
});

test('special dates leave the editor once their last night is over', () => {
  const text = '08:00-23:00; 2027 Mar 01-2027 Mar 09 20:00-03:00';
  expect(
    ['2027-03-10', '2027-03-11'].map(
      today => editableHours(text, today)?.special.length,
    ),
  ).toEqual([1, 0]);
});

describe('proposed dates', () => {
  const ummAlQura = new Intl.DateTimeFormat('en-u-ca-islamic-umalqura', {
    timeZone: 'UTC',
    month: 'numeric',
    day: 'numeric',
  });

  test.each([
    ['ramadan', '9/1'],
    ['fitr', '10/1'],
    ['adha', '12/10'],
  ] as const)(
    'for %s are within a day of the Umm al-Qura calendar for ten years',
    (occasion, date) => {
      for (let year = 2026; year <= 2036; year++) {
        const {from} = proposeSpecial(occasion, `${year}-06-01`);
        expect(
          [-1, 0, 1].map(shift =>
            ummAlQura.format(new Date(addDays(from, shift))),
          ),
          from,
        ).toContain(date);
      }
    },
  );

  test('are this Ramadan’s until it ends, then next year’s', () => {
    const {from, to} = proposeSpecial('ramadan', '2027-01-06');
    expect(from).toBe('2027-02-08');
    expect(proposeSpecial('ramadan', to).from).toBe(from);
    expect(
      daysBetween(from, proposeSpecial('ramadan', addDays(to, 1)).from),
    ).toBeGreaterThan(353);
  });
});
