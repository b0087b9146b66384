import {afterEach, expect, jest, test} from '@jest/globals';
import {clockWentBack, noteServerTime, serverNow} from './serverClock';

const SERVER = Date.parse('2027-03-10T09:00:00Z');
const HOUR = 3_600_000;
const deviceReads = instant => jest.spyOn(Date, 'now').mockReturnValue(instant);

afterEach(() => void jest.restoreAllMocks());

test.each([-50 * HOUR, 3 * HOUR])(
  'a device clock that is %i ms out is corrected',
  error => {
    deviceReads(SERVER + error);
    noteServerTime(new Date(SERVER).toUTCString(), SERVER + error - 100);
    deviceReads(SERVER + error + HOUR);
    expect(Math.abs(serverNow() - SERVER - HOUR)).toBeLessThan(1100);
    expect(clockWentBack()).toBe(false);
  },
);

test('a slow reply does not move a clock that is right', () => {
  deviceReads(SERVER);
  noteServerTime(new Date(SERVER).toUTCString(), SERVER);
  deviceReads(SERVER + 15_000);
  const before = serverNow();
  noteServerTime(new Date(SERVER + 1000).toUTCString(), SERVER + 500);
  expect(serverNow()).toBe(before);
});

test('a clock set back since the last contact is noticed', () => {
  deviceReads(SERVER);
  noteServerTime(new Date(SERVER).toUTCString(), SERVER);
  deviceReads(SERVER - HOUR);
  expect(clockWentBack()).toBe(true);
});
