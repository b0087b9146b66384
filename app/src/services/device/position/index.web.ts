import {requestPosition} from './positionRequest';
import type {CurrentPosition} from './types';

export const currentPosition: CurrentPosition = () =>
  requestPosition(navigator.geolocation);
