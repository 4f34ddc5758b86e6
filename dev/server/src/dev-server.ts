import { createRequire } from 'node:module';
import { pathToFileURL } from 'node:url';

import { createApp } from '@aaiye/backend/api/app';
import { errorHandler } from '@aaiye/backend/api/error-handler';
import { type Context } from '@aaiye/backend/core/context';
import { openDatabase } from '@aaiye/backend/core/database';
import { importerProcess } from '@aaiye/backend/core/importer';
import { LIMITS, type Limits } from '@aaiye/backend/core/limits';
import { listen } from '@aaiye/backend/core/listen';
import { createLog } from '@aaiye/backend/core/log';
import { createDatabaseIfMissing, migrate } from '@aaiye/backend/core/migrate';
import { JOBS } from '@aaiye/backend/jobs/index';
import { type JobRunner, startJobs } from '@aaiye/backend/jobs/runner';
import { SERVER_TIME_HEADER } from '@aaiye/schemas/endpoint';
import cors from 'cors';
import express, { type RequestHandler } from 'express';

import { devRoutes } from './dev-routes';
import { restockStore } from './restock-store';
import { type Content, seedOnce } from './seed';
import { createStandIns, type StandIns } from './stand-ins';
import { workbench } from './workbench';

export interface DevServerOptions {
  databaseUrl: string;
  host?: string;
  /** Any free port by default. */
  port?: number;
  logLevel?: string;
  /** What an empty database is given besides the test admin. */
  content?: Content;
  standIns?: StandIns;
  limits?: Partial<Limits>;
  /** Served ahead of the API, as the browser journeys do with the built app. */
  pages?: RequestHandler;
  /** A built importer, to run in place of its source. */
  importerFile?: string;
  /** For the workbench to link to, if a console is running. */
  consoleUrl?: string;
}

export interface DevServer {
  url: string;
  ctx: Context;
  standIns: StandIns;
  jobs: JobRunner;
  stop(): Promise<void>;
}

// Codes can be read at /dev, so only pages served from this computer may call it.
const LOCAL_PAGES = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

// Everyone at a development server comes from the same address.
const WITHOUT_ADDRESS_LIMITS: Limits = {
  ...LIMITS,
  signInCallsPerAddress: { ...LIMITS.signInCallsPerAddress, count: Infinity },
  guestCallsPerAddress: { ...LIMITS.guestCallsPerAddress, count: Infinity },
};

const { resolve } = createRequire(import.meta.url);
const IMPORTER_FROM_SOURCE = [
  `--import=${pathToFileURL(resolve('tsx'))}`,
  resolve('@aaiye/backend/importer'),
];

/** The real server, with stand-ins handed in and the /dev routes beside it. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { databaseUrl, host = '127.0.0.1', port = 0, standIns = createStandIns() } = options;
  await createDatabaseIfMissing(databaseUrl);
  await migrate(databaseUrl);

  const log = createLog(options.logLevel ?? 'warn');
  const db = openDatabase(databaseUrl, log);
  const importerProgram = options.importerFile ? [options.importerFile] : IMPORTER_FROM_SOURCE;
  const ctx: Context = {
    db,
    log,
    clock: standIns.clock,
    gateways: standIns.gateways,
    importer: importerProcess(importerProgram, databaseUrl),
    limits: { ...WITHOUT_ADDRESS_LIMITS, ...options.limits },
    secretKey: 'a key for development only',
  };
  await seedOnce(ctx, options.content);
  await restockStore(db, standIns.store);

  const jobs = startJobs(ctx, JOBS);
  const app = express()
    .use(cors({ origin: LOCAL_PAGES, exposedHeaders: SERVER_TIME_HEADER, maxAge: 600 }))
    .use('/dev', devRoutes(ctx, standIns, jobs), workbench(options.consoleUrl), errorHandler(log));
  if (options.pages) app.use(options.pages);
  const listener = await listen(app.use(createApp(ctx)), host, port);

  return {
    url: `http://127.0.0.1:${listener.port}`,
    ctx,
    standIns,
    jobs,
    async stop() {
      await Promise.all([listener.close(), jobs.stop()]);
      await db.close();
    },
  };
}
