import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './support/chromium.ts';

/** Each worker runs an API process, and PostgreSQL allows 100 connections by default. */
const MAX_WORKER_COUNT = 4;

export default defineConfig({
  globalSetup: ['./tests/support/check-database.ts', './tests/e2e/support/build-web.ts'],
  fullyParallel: true,
  retries: process.env.CI ? 2 : 0,
  workers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'tests/e2e' },
    { name: 'corpus', testDir: 'tests/corpus', testMatch: '*.spec.ts' },
  ],
});
