import {expect, test} from 'vitest';
import {writeInto} from '../map/packWriter';
import {scratchDir} from '../map/testing/tinyTiles';
import {inPackages} from './paths';
import {trackersIn} from './trackers';

test.each([
  [
    'android',
    'android/build.gradle',
    "implementation 'com.google.mlkit:barcode-scanning:17.3.0'",
  ],
  [
    'android',
    'android/build.gradle.kts',
    'api("com.google.firebase:firebase-analytics") // usage',
  ],
  ['ios', 'Scanner.podspec', "s.dependency 'GoogleMLKit/BarcodeScanning'"],
] as const)('on %s, finds a tracker in %s', async (platform, file, line) => {
  const root = scratchDir();
  await writeInto(
    root,
    file,
    `// No ML Kit (mlkit)\n  # or analytics\n  ${line}\n`,
  );
  expect(trackersIn(platform, [root])).toEqual([expect.stringContaining(line)]);
});

// `check:phones` reads them only where a Firebase config file links them.
test.each(['android', 'ios'] as const)(
  'on %s, Crashlytics brings no analytics',
  platform => {
    const roots = ['app', 'crashlytics'].map(name =>
      inPackages('@react-native-firebase', name),
    );
    expect(trackersIn(platform, roots)).toEqual([]);
  },
);
