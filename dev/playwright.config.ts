import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './support/chromium.ts';

export default defineConfig({
  globalSetup: ['./tests/support/check-database.ts', './tests/e2e/support/build-web.ts'],
  fullyParallel: true,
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
