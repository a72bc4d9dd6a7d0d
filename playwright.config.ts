import { defineConfig } from '@playwright/test';
import { getLaunchOptions, PHONE_CONTEXT_OPTIONS } from '@triada/dev/preview/browser';

const ROUTES_TEST_FILE = 'every-route.spec.ts';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: '100%',
  // A test that passes only on its retry is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  projects: [
    // These tests write to the demo accounts and read the whole feed, so they share a server with no others. They
    // run in one worker, which seeds the demo data once, and start first, because they take the longest.
    { name: 'routes', testMatch: ROUTES_TEST_FILE, fullyParallel: false },
    { name: 'journeys', testIgnore: ROUTES_TEST_FILE },
  ],
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    launchOptions: getLaunchOptions(),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
