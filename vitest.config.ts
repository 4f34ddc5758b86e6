import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // A worker may run two servers, and PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{packages/*,backend,dev/server,bench}/src/**/*.test.ts'],
          setupFiles: 'test/support/seed-properties.ts',
          isolate: false,
        },
      },
      {
        test: {
          name: 'server',
          include: ['test/{api,commands,contracts,faults}/**/*.test.ts'],
          globalSetup: ['test/support/template-database.ts', 'test/support/build-importer.ts'],
          setupFiles: 'test/support/seed-properties.ts',
          // Each file has a server and a database of its own, so modules can be shared.
          isolate: false,
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
      // Building for phones takes as long as all the other tests, so it has a script of its own.
      { test: { name: 'bundles', include: ['test/bundles/*.test.ts'], testTimeout: 900_000 } },
    ],
  },
});
