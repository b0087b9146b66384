import type {OpenAppSettings} from './types';

/** A page cannot open the browser's site settings. */
export const openAppSettings: OpenAppSettings = null;
