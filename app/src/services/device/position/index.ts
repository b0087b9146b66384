import {Platform} from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import {check, PERMISSIONS, requestMultiple} from 'react-native-permissions';
import {askPermission} from '../permissions/permission';
import type {PermissionAnswer} from '../permissions/permission';
import {requestPosition} from './positionRequest';
import type {CurrentPosition} from './types';

async function askForLocation(): Promise<PermissionAnswer> {
  if (Platform.OS === 'ios') {
    return askPermission(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE);
  }
  // Asking again would press for the exact position at every visit.
  if ((await check(PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION)) === 'granted')
    return 'granted';
  // Android 12 wants both in one request, and lets the user grant the approximate one alone.
  const answers = await requestMultiple([
    PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
    PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
  ]);
  return Object.values(answers).includes('granted') ? 'granted' : 'denied';
}

export const currentPosition: CurrentPosition = async () => {
  try {
    const answer = await askForLocation();
    if (answer !== 'granted') return {status: answer};
    // Without this, declining Google's accuracy prompt fails the request even with GPS on.
    return await requestPosition(Geolocation, {forceRequestLocation: true});
  } catch {
    return {status: 'unavailable'};
  }
};
