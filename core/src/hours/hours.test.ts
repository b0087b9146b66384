import fc from 'fast-check';
import OpeningHours from 'opening_hours';
import {describe, expect, test, vi} from 'vitest';
import {storeRequest} from '../api/stores';
import {addDays, DAY_MS} from '../time/days';
import {
  hoursAreSound,
  MOST_SHIFTS,
  MOST_SPECIAL,
  WEEK_PRESETS,
} from './editing';
import {
  ALL_DAY,
  OCCASIONS,
  openSpans,
  weekOf,
  type Hours,
  type Shifts,
} from './hours';
import {openState} from './openState';
import {readHours} from './readHours';
import {writeHours} from './writeHours';

// The opening_hours package goes by the process's clock.
vi.stubEnv('TZ', 'UTC');

const SEED = {seed: 2027, numRuns: 300};
const FIRST = '2027-12-18';
const DAYS = 50;
const QUARTER = 15;

const shifts = (...hours: [number, number][]): Shifts =>
  hours.map(([opens, closes]) => ({opens: opens * 60, closes: closes * 60}));

/** Up to three shifts, the last of which may run into the next day. */
const anyShifts = fc.oneof(
  fc.constant<Shifts>([]),
  fc.constant(ALL_DAY),
  fc.constant(shifts([18, 26])),
  fc.constant(shifts([8, 32])),
  fc.constant(shifts([18, 23], [24.5, 27])),
  fc.constant(shifts([20, 25], [26, 28], [29, 30])),
  {
    weight: 4,
    arbitrary: fc
      .uniqueArray(fc.integer({min: 0, max: 140}), {
        minLength: 2,
        maxLength: 2 * MOST_SHIFTS,
      })
      .map(marks => {
        const minutes = marks.sort((a, b) => a - b).map(mark => mark * QUARTER);
        return minutes
          .flatMap((opens, index) =>
            index % 2 ? [] : [{opens, closes: minutes[index + 1] ?? Infinity}],
          )
          .filter(({opens, closes}) => opens < 1440 && closes - opens <= 1440);
      }),
  },
);

/** Special dates begin around New Year, and may follow each other without a gap. */
const anyHours: fc.Arbitrary<Hours> = fc
  .record({
    kinds: fc.array(anyShifts, {minLength: 1, maxLength: 4}),
    picks: fc.array(fc.nat(), {minLength: 7, maxLength: 7}),
    ranges: fc.array(
      fc.record({
        gap: fc.nat(3),
        length: fc.nat(4),
        shifts: anyShifts,
        occasion: fc.constantFrom(null, ...OCCASIONS),
      }),
      {maxLength: 4},
    ),
  })
  .map(({kinds, picks, ranges}) => {
    let next = '2027-12-26';
    return {
      week: weekOf(day => kinds[picks[day]! % kinds.length]!),
      special: ranges.map(({gap, length, ...rest}) => {
        const from = addDays(next, gap);
        const to = addDays(from, length);
        next = addDays(to, 1);
        return {from, to, ...rest};
      }),
    };
  });

/** In minutes since FIRST. */
function spansByThePackage(text: string): Shifts {
  const start = Date.parse(FIRST);
  const spans: {opens: number; closes: number}[] = [];
  const intervals = new OpeningHours(text).getOpenIntervals(
    new Date(start),
    new Date(start + DAYS * DAY_MS),
  );
  for (const [from, to, unknown] of intervals) {
    expect(unknown).toBe(false);
    const [opens, closes] = [(+from - start) / 60_000, (+to - start) / 60_000];
    // It splits an opening where the comment changes.
    if (spans.at(-1)?.closes === opens) spans.at(-1)!.closes = closes;
    else spans.push({opens, closes});
  }
  return spans;
}

const ourSpans = (hours: Hours): Shifts =>
  openSpans(hours, FIRST, DAYS).map(({opens, closes}) => ({
    opens,
    closes: Math.min(closes, DAYS * 1440),
  }));

describe('the text that we write', () => {
  test('means the same to the opening_hours package', () => {
    fc.assert(
      fc.property(anyHours, hours => {
        expect(spansByThePackage(writeHours(hours)), writeHours(hours)).toEqual(
          ourSpans(hours),
        );
      }),
      SEED,
    );
  }, 60_000);

  test('reads back as the same hours', () => {
    fc.assert(
      fc.property(anyHours, hours => {
        expect(hoursAreSound(hours)).toBe(true);
        expect(readHours(writeHours(hours))).toEqual(hours);
      }),
      {...SEED, numRuns: 1000},
    );
  }, 60_000);

  test.each([
    ['daily', 'Mo-Su 08:00-23:00'],
    ['late', 'Mo-Su 06:00-01:00'],
    ['split', 'Mo-Su 08:00-13:00,16:00-22:00'],
    ['friday', 'Sa-Th 08:00-23:00; Fr 13:00-23:00'],
    ['always', '24/7'],
  ] as const)('is plain for the preset %s', (name, text) => {
    expect(writeHours({week: WEEK_PRESETS[name], special: []})).toBe(text);
    expect(new OpeningHours(text).getWarnings()).toEqual([]);
  });

  test('keeps the night before an Eid and drops the night after it', () => {
    const eid = {
      from: '2027-03-10',
      to: '2027-03-12',
      shifts: [],
      occasion: 'fitr',
    } as const;
    expect(writeHours({week: WEEK_PRESETS.late, special: [eid]})).toBe(
      'Mo-Su 06:00-01:00; 2027 Mar 10-2027 Mar 12 off "Eid al-Fitr"; 2027 Mar 10 00:00-01:00; 2027 Mar 13 06:00-24:00',
    );
  });

  test('puts a night’s shift on the next day, marked as that night’s', () => {
    const week = weekOf(day => (day === 3 ? shifts([18, 23], [24.5, 27]) : []));
    const text = writeHours({week, special: []});
    expect(text).toBe('Th 18:00-23:00, Fr 00:30-03:00 open "night"');
    expect(new OpeningHours(text).getWarnings()).toEqual([]);
    const stateAt = instant =>
      openState(readHours(text)!, Date.parse(instant), 'UTC').kind;
    expect(['2027-03-04T01:00Z', '2027-03-05T01:00Z'].map(stateAt)).toEqual([
      'closed',
      'open',
    ]);
  });

  test('fits the API at the editor’s limits', () => {
    const busy = (n: number) => shifts([3 + n, 11], [20, 25], [26, 27 + n]);
    const hours = writeHours({
      week: weekOf(busy),
      special: Array.from({length: MOST_SPECIAL}, (_, n) => ({
        from: addDays(FIRST, 4 * n),
        to: addDays(FIRST, 4 * n + 1),
        shifts: busy(n),
        occasion: 'adha' as const,
      })),
    });
    expect(storeRequest.shape.hours.parse(hours)).toBe(hours);
  });
});

describe('text from another client', () => {
  test.each([
    '08:00-22:00',
    'Mo-Fr 8:00 - 12:00, 16:00 - 20:00 ; Sa 09:00-13:00;',
    'Mo-Su 08:00-22:00; Fr off',
    'Mo-Su 08:00-12:00, Fr 16:00-20:00',
    'Fr-Mo,We 10:00-26:00',
    'Mo-Su 09:00-00:00; Tu closed',
    '24/7; 2027 Dec 31-2028 Jan 2 10:00-14:00; 2027 Dec 25 off',
  ])('%s is read as the package reads it', text => {
    expect(ourSpans(readHours(text)!)).toEqual(spansByThePackage(text));
  });

  test.each([
    '',
    'Daily 8 to late',
    'من ٨ إلى ١١',
    'Mo-Su sunrise-sunset',
    'Mo-Fr 08:00-17:00; PH off',
    'Mo-Su 08:00-22:00; Dec 25 off',
    'Mo-Su 08:00-22:00 "ring the bell"',
    'Mo-Su 25:00-26:00',
    'Mo-Su 08:61-12:00',
    'Mo-Su 08:00-22:00; 2027 Feb 30 off',
    'Mo-Su 08:00-22:00; 2027 Mar 05-2027 Mar 01 off',
    'Mo-Su 08:00-22:00; 2027 Mar 01 off "stocktaking"',
    'Mo-Su 08:00-22:00; 2027 Mar 01-2027 Mar 09 off; 2027 Mar 05 09:00-10:00',
    '2027 Mar 01 off; Mo-Su 08:00-22:00',
  ])('"%s" is not guessed at', text => {
    expect(readHours(text)).toBeNull();
  });
});

describe('the open state', () => {
  const at = (text: string, instant: string, zone = 'Asia/Kuwait') =>
    openState(readHours(text)!, Date.parse(instant), zone);

  test('agrees with the opening_hours package', () => {
    fc.assert(
      fc.property(anyHours, fc.nat(20 * 96), (hours, quarter) => {
        const minute = quarter * QUARTER;
        const state = openState(
          hours,
          Date.parse(FIRST) + minute * 60_000,
          'UTC',
        );
        const span = spansByThePackage(writeHours(hours)).find(
          ({closes}) => closes > minute,
        );
        if (!span)
          return void expect(state).toEqual({kind: 'closed', opens: null});
        if (span.opens > minute) {
          const opens = {
            day: addDays(FIRST, Math.floor(span.opens / 1440)),
            minutes: span.opens % 1440,
          };
          return void expect(state).toEqual({kind: 'closed', opens});
        }
        const until = span.closes - (minute - (minute % 1440));
        expect(state).toMatchObject(
          span.closes - minute >= 1440
            ? {kind: 'all_day'}
            : {kind: 'open', until},
        );
      }),
      SEED,
    );
  }, 60_000);

  test('goes by the store’s zone', () => {
    const instant = '2027-03-04T19:30:00Z';
    expect(at('08:00-23:00', instant)).toEqual({
      kind: 'open',
      until: 23 * 60,
      closingSoon: true,
    });
    expect(at('08:00-23:00', instant, 'Africa/Tunis')).toMatchObject({
      kind: 'open',
      closingSoon: false,
    });
    expect(at('08:00-23:00', instant, 'Asia/Muscat')).toEqual({
      kind: 'closed',
      opens: {day: '2027-03-05', minutes: 480},
    });
  });

  test('lets Thursday night run into a closed Friday', () => {
    expect(at('Sa-Th 08:00-02:00', '2027-03-05T00:30:00+03:00')).toMatchObject({
      kind: 'open',
      until: 120,
    });
    expect(at('Sa-Th 08:00-02:00', '2027-03-05T02:00:00+03:00')).toEqual({
      kind: 'closed',
      opens: {day: '2027-03-06', minutes: 480},
    });
  });

  test('looks past a closure of any length', () => {
    const now = '2027-03-05T12:00:00+03:00';
    expect(at('08:00-23:00; 2027 Jan 01-2030 Jan 01 off', now)).toEqual({
      kind: 'closed',
      opens: {day: '2030-01-02', minutes: 480},
    });
    expect(at('08:00-23:00; 2027 Jan 01-9999 Dec 31 off', now)).toEqual({
      kind: 'closed',
      opens: null,
    });
  });
});
