import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    root: import.meta.dirname,
    include: ['src/**/*.test.ts'],
    globalSetup: 'src/testing/postgresSetup.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
