import {afterEach, expect, jest, test} from '@jest/globals';
import Geolocation from 'react-native-geolocation-service';
import type {GeoPosition} from 'react-native-geolocation-service';
import {check, requestMultiple} from 'react-native-permissions';
import {backToIos, onAndroid, userAnswers} from '../testing/phone';
import {currentPosition} from '.';

const locate = jest.mocked(Geolocation.getCurrentPosition);
const fix = {
  coords: {latitude: 29.3375, longitude: 48.0756, accuracy: 12},
} as GeoPosition;
const found = {status: 'found', lat: 29.3375, lng: 48.0756, accuracy: 12};

afterEach(backToIos);

test('gives the position, and sets a limit on the wait', async () => {
  locate.mockImplementationOnce(succeed => succeed(fix));
  expect(await currentPosition()).toEqual(found);
  expect(locate.mock.calls[0]?.[2]).toMatchObject({
    enableHighAccuracy: true,
    timeout: 15_000,
  });
});

test("goes on with GPS when Google's accuracy prompt is declined", async () => {
  locate.mockImplementationOnce((succeed, fail, options) =>
    options?.forceRequestLocation
      ? succeed(fix)
      : fail?.({code: 5, message: ''}),
  );
  expect(await currentPosition()).toEqual(found);
});

test.each([
  ['blocked', 'denied'],
  ['unavailable', 'unavailable'],
] as const)(
  'does not locate when the permission is %s',
  async (answer, status) => {
    userAnswers(answer);
    expect(await currentPosition()).toEqual({status});
    expect(locate).not.toHaveBeenCalled();
  },
);

test.each([
  ['granted', found],
  ['blocked', {status: 'denied'}],
])(
  'on Android, with only the approximate position %s',
  async (coarse, result) => {
    onAndroid();
    jest.mocked(check).mockResolvedValueOnce('denied');
    jest.mocked(requestMultiple).mockResolvedValueOnce({
      'android.permission.ACCESS_FINE_LOCATION': 'denied',
      'android.permission.ACCESS_COARSE_LOCATION': coarse,
    } as never);
    locate.mockImplementation(succeed => succeed(fix));
    expect(await currentPosition()).toEqual(result);
  },
);

test('on Android, an approximate position once allowed is not asked about again', async () => {
  onAndroid();
  jest.mocked(check).mockResolvedValueOnce('granted');
  locate.mockImplementationOnce(succeed => succeed(fix));
  expect(await currentPosition()).toEqual(found);
  expect(requestMultiple).not.toHaveBeenCalled();
});

test.each([
  [1, 'denied'],
  [2, 'unavailable'],
  [3, 'timeout'],
  [4, 'unavailable'],
  [5, 'unavailable'],
  [-1, 'unavailable'],
])("the library's error %d is %s", async (code, status) => {
  locate.mockImplementationOnce((_succeed, fail) =>
    fail?.({code, message: ''}),
  );
  expect(await currentPosition()).toEqual({status});
});
