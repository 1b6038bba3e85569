import { defineConfig } from '@playwright/test';

import browserConfig from '@/playwright.config';
import { MINUTE_MS } from '@/shared/limits';

export default defineConfig({
  outputDir: '../../.cache/playwright/screens',
  reporter: 'list',
  fullyParallel: true,
  // Each open page keeps several emulated function processes busy.
  workers: 2,
  timeout: 15 * MINUTE_MS,
  expect: browserConfig.expect,
  use: browserConfig.use,
});
