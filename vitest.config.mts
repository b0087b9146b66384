import {defineConfig} from 'vitest/config';

export default defineConfig({
  // The outbox simulation runs the app's own modules.
  resolve: {alias: {'@': `${import.meta.dirname}/app/src`}},
  test: {
    include: ['{core,server,tools,e2e}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
