import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/chromium';

// Playwright empties its output directory at startup, so concurrent runs each need their own.
// Workers load this file too, and inherit the variable from the main process.
process.env.E2E_RUN_ID ??= String(process.pid);

export default defineConfig({
  outputDir: `test-results/${process.env.E2E_RUN_ID}`,
  tsconfig: 'e2e/tsconfig.json',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: process.env.E2E_APP_URL,
    actionTimeout: 30_000,
    viewport: { width: 1194, height: 834 },
    locale: 'en-GB',
    // Not the zone of any lounge, so a date computed in the device's zone shows up as a failure.
    timezoneId: 'America/Los_Angeles',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
  projects: [
    { name: 'flows', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'bench', testDir: 'bench/app', testMatch: '*.bench.ts' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.screens.ts',
      timeout: 240_000,
      use: { contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
  webServer: process.env.E2E_APP_URL
    ? undefined
    : {
        command: 'npm run export:web && npm run serve:web',
        cwd: 'dev/app',
        // The server takes a free port. Playwright stores the named group in E2E_APP_URL.
        wait: { stdout: /Accepting connections at (?<e2e_app_url>http:\S+)/ },
        timeout: 600_000,
      },
});
