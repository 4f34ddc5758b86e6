import { defineConfig } from '@playwright/test';

import journeys from '../journeys/playwright.config';

export default defineConfig({
  ...journeys,
  testMatch: 'feel.bench.ts',
  globalSetup: [
    '../support/template-database.ts',
    './build-app.ts',
    '../journeys/support/build-console.ts',
  ],
  timeout: 600_000,
});
