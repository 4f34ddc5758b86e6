import { defineConfig } from '@playwright/test';

import { findChromium } from './support/chromium';

export default defineConfig({
  testMatch: '*.journey.ts',
  globalSetup: [
    '../support/template-database.ts',
    './support/build-app.ts',
    './support/build-console.ts',
  ],
  fullyParallel: true,
  // Journeys also wait, as for the app's next poll, so it takes three to keep two cores busy.
  workers: 3,
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
