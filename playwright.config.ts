import { defineConfig } from '@playwright/test';
import { DEVICE_DEFAULTS } from './test/e2e/support/browser';

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: 'build/e2e',
  globalSetup: './test/e2e/support/globalSetup.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // The Functions emulator takes several seconds to start each worker.
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: { ...DEVICE_DEFAULTS, actionTimeout: 30_000, screenshot: 'only-on-failure' },
});
