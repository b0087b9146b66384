import {availableParallelism} from 'node:os';
import {defineConfig} from '@playwright/test';

export default defineConfig({
  globalSetup: './harness/buildApp.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: Math.max(2, availableParallelism()),
  // A test that passes on its second try is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: {timeout: 20_000},
  reporter: 'list',
  use: {actionTimeout: 20_000, screenshot: 'only-on-failure'},
  projects: [
    {name: 'tests', testDir: 'tests'},
    {
      name: 'screenshots',
      testDir: 'shots',
      testMatch: '*.shots.ts',
      timeout: 300_000,
    },
  ],
});
