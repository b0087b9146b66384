import {expect, test} from 'vitest';
import {bundleFaults} from './bundleFaults';

const faultsOf = (...sources: string[]) =>
  bundleFaults({
    sources,
    linked: ['react-native-share'],
    hasNativeCode: name => /share|maplibre-react-native/.test(name),
  });

test('accepts app code, plain packages and linked libraries', () => {
  expect(
    faultsOf(
      '/r/app/src/services/device/position.ts',
      '/r/node_modules/zod/index.js',
      '/r/node_modules/react-native-share/src/index.ts',
    ),
  ).toEqual([]);
});

test.each([
  '/r/app/src/testing/fakeServer.ts',
  '/r/app/src/services/testing/fake.ts',
  '/r/core/src/money.test.ts',
  '/r/app/src/services/device/position.web.ts',
  'C:\\r\\app\\web\\main.tsx',
  '/r/node_modules/react-native-web/dist/index.js',
])('refuses %s', file => {
  expect(faultsOf(file)).toEqual([
    expect.stringContaining('for tests or browsers'),
  ]);
});

test('names an unlinked native library once', () => {
  const root = '/r/node_modules/@maplibre/maplibre-react-native';
  expect(faultsOf(`${root}/a.js`, `${root}/b.js`)).toEqual([
    '@maplibre/maplibre-react-native is bundled, but its native code is not linked',
  ]);
});
