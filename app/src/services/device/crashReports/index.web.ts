// Crashlytics has no browser SDK.
export {identifyForCrashes, reportCrash} from './off';
