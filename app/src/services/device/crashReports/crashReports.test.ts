import {expect, jest, test} from '@jest/globals';
import {recordError, setUserId} from '@react-native-firebase/crashlytics';
import {identifyForCrashes, reportCrash} from '.';

test('names the user by id, and forgets them at sign-out', () => {
  identifyForCrashes('user-1');
  identifyForCrashes(null);
  expect(jest.mocked(setUserId).mock.calls.map(([, id]) => id)).toEqual([
    'user-1',
    '',
  ]);
});

test('records a caught crash', () => {
  const error = new Error('render failed');
  reportCrash(error);
  expect(recordError).toHaveBeenCalledWith(expect.anything(), error);
});
