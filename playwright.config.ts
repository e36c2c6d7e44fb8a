import { defineConfig } from '@playwright/test';

import { chromiumOptions } from './scripts/support/chromium';

const port = process.env.E2E_PORT ?? '4181';
const baseURL = `http://127.0.0.1:${port}/`;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // Generous, for small machines. Speed is measured by the benchmark, not here.
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 360, height: 740 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Australia/Perth',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: chromiumOptions(),
  },
  projects: [
    { name: 'browser' },
    {
      // Phones hide markers by a layer filter, which no real renderer would try otherwise.
      name: 'phone masking',
      testMatch: /\/(map|visibility(?!Lists))\w*\.spec/,
      grep: /@visibility/,
      use: {
        storageState: {
          cookies: [],
          origins: [
            { origin: new URL(baseURL).origin, localStorage: [{ name: 'mapMasking', value: 'filter' }] },
          ],
        },
      },
    },
  ],
  webServer: {
    command: 'node scripts/tasks.js start --no-open',
    url: baseURL,
    env: { PORT: port },
    timeout: 600_000,
  },
});
