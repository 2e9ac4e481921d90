import { defineConfig } from '@playwright/test';
import { findChromium } from '../support/find-chromium';

export default defineConfig({
  testMatch: '**/*.spec.ts',
  outputDir: '../../test-results/interop',
  // The specs measure real timeouts and start system daemons, so they must not overlap.
  workers: 1,
  timeout: 120_000,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: { launchOptions: { executablePath: findChromium() } },
});
