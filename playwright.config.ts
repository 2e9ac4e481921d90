import { defineConfig } from '@playwright/test';
import { PHONE_CONTEXT_OPTIONS } from './test/e2e/support/browser-options';
import { findChromium } from './test/support/find-chromium';

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '**/*.spec.ts',
  outputDir: 'test-results/e2e',
  globalSetup: './test/e2e/support/build-preview.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A stalled CI machine can trip the real 3 s route timeout. A retried test is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 60_000,
  // Covers two 3 s route timeouts in a row on a loaded machine.
  expect: { timeout: 10_000 },
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
});
