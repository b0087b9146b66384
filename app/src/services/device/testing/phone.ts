import {jest} from '@jest/globals';
import {Platform} from 'react-native';
import {request} from 'react-native-permissions';
import type {PermissionStatus} from 'react-native-permissions';

/** Makes the phone an Android of that API level, until `backToIos`. */
export function onAndroid(apiLevel = 35) {
  Object.defineProperty(Platform, 'OS', {value: 'android', configurable: true});
  Object.defineProperty(Platform, 'Version', {
    value: apiLevel,
    configurable: true,
  });
}

export function backToIos() {
  Object.defineProperty(Platform, 'OS', {value: 'ios', configurable: true});
  jest.clearAllMocks();
}

/** What the user says to the next permission prompt. */
export function userAnswers(status: PermissionStatus) {
  jest.mocked(request).mockResolvedValueOnce(status);
}
