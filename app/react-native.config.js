const {hasFirebaseConfig} = require('./firebaseConfig');

const notOn = (...platforms) => ({
  platforms: Object.fromEntries(platforms.map(platform => [platform, null])),
});
const withoutFirebase = ['android', 'ios'].filter(
  platform => !hasFirebaseConfig(platform),
);

module.exports = {
  dependencies: {
    // On Android it needs a Google Maps key, and calls Google even for local tiles.
    'react-native-maps': notOn('android'),
    '@maplibre/maplibre-react-native': notOn('ios'),
    '@react-native-firebase/app': notOn(...withoutFirebase),
    '@react-native-firebase/crashlytics': notOn(...withoutFirebase),
  },
};
