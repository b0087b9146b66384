const {existsSync} = require('node:fs');
const path = require('node:path');

const files = {
  android: 'android/app/google-services.json',
  ios: 'ios/CreditBook/GoogleService-Info.plist',
};

/** Crashlytics is linked and bundled only on a platform whose config file is there. */
exports.hasFirebaseConfig = platform =>
  existsSync(path.join(__dirname, files[platform]));
