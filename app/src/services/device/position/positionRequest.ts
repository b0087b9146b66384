import type {PositionResult} from './types';

/** The part of the W3C Geolocation API that browsers and the phone library share. */
interface Locator {
  getCurrentPosition(
    found: (position: {
      coords: {latitude: number; longitude: number; accuracy: number};
    }) => void,
    failed: (error: {code: number}) => void,
    options: PositionOptions,
  ): void;
}

const PERMISSION_DENIED = 1;
const TIMEOUT = 3;

export function requestPosition(
  locator: Locator,
  ownOptions?: object,
): Promise<PositionResult> {
  return new Promise(resolve => {
    locator.getCurrentPosition(
      ({coords: {latitude, longitude, accuracy}}) =>
        resolve({status: 'found', lat: latitude, lng: longitude, accuracy}),
      ({code}) => {
        if (code === PERMISSION_DENIED) resolve({status: 'denied'});
        else resolve({status: code === TIMEOUT ? 'timeout' : 'unavailable'});
      },
      {
        enableHighAccuracy: true,
        timeout: 15_000,
        maximumAge: 10_000,
        ...ownOptions,
      },
    );
  });
}
