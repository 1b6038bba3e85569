import { defineConfig } from '@playwright/test';

import { origins, stackName } from '@/dev/stack/addresses';

// Playwright empties its output directory at start, so concurrent runs each need their own.
// Workers inherit the variable from the runner.
process.env.VALISA_BROWSER_RUN_ID ??= String(process.pid);

// Metro bundles on demand and serves unminified code.
const timeoutFactor = stackName === 'dev' ? 2 : 1;

const EMPTY_DATABASE_TESTS = 'emptyMarketplace.spec.ts';

export default defineConfig({
  testDir: 'test/browser',
  outputDir: `.cache/playwright/${process.env.VALISA_BROWSER_RUN_ID}`,
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  // The tests share one movable clock. Also, while commits overlap, a listener on the emulator can miss the
  // creation of its document.
  workers: 1,
  timeout: 90_000 * timeoutFactor,
  expect: { timeout: 15_000 * timeoutFactor },
  // One worker runs the projects in this order.
  projects: [
    { name: 'empty database', testMatch: EMPTY_DATABASE_TESTS },
    { name: 'app', testIgnore: EMPTY_DATABASE_TESTS },
  ],
  use: {
    baseURL: origins.app,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 15_000 * timeoutFactor,
    screenshot: 'only-on-failure',
  },
});
