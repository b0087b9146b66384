import type {IdentifyForCrashes, ReportCrash} from './types';

// For builds without Crashlytics: nothing leaves the device.
export const identifyForCrashes: IdentifyForCrashes = () => {};

export const reportCrash: ReportCrash = error => console.error(error);
