import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { deserialize, serialize } from 'node:v8';

import { createApp } from '@aaiye/backend/api/app';
import { openDatabase } from '@aaiye/backend/core/database';
import { LIMITS } from '@aaiye/backend/core/limits';
import { listen } from '@aaiye/backend/core/listen';
import { createLog } from '@aaiye/backend/core/log';
import { JOBS } from '@aaiye/backend/jobs/index';
import { startJobs } from '@aaiye/backend/jobs/runner';
import { settableClock } from '@aaiye/dev-server/stand-ins/clock';
import { standInGateway } from '@aaiye/dev-server/stand-ins/gateway';
import express from 'express';

// The real server as a process of its own. Its outside world is in the test's process.
const { DATABASE_URL, OUTSIDE_URL } = process.env;
const CLOCK_EVERY_MS = 100;
const JOBS_SPEED_UP = 5;

process.on('disconnect', () => process.exit());
// Until it is called up it is a spare, which has loaded its code and touched nothing.
await once(process, 'message');

async function callOutside(service, method, ...args) {
  const body = serialize({ service, method, args, pid: process.pid });
  const response = await fetch(OUTSIDE_URL, { method: 'POST', body });
  return deserialize(Buffer.from(await response.arrayBuffer()));
}

const remote = (service, local = {}) =>
  new Proxy(local, {
    get: (_, method) => local[method] ?? ((...args) => callOutside(service, method, ...args)),
  });

// Each server follows the clock by itself, so the two never quite agree.
const clock = settableClock();
const followClock = async () => clock.set(await callOutside('clock', 'now'));
await followClock();

/** The moment after a commit is too short to hit from outside, so a mishap is left waiting there. */
const MISHAPS = {
  kill: () => process.kill(process.pid, 'SIGKILL'),
  lose: () => Promise.reject(new Error('Connection terminated unexpectedly')),
};
const waitingForCommit = [];

const log = createLog('error');
const db = openDatabase(DATABASE_URL, log);
const ctx = {
  db: {
    ...db,
    async transaction(work) {
      const result = await db.transaction(work);
      if (result) await waitingForCommit.shift()?.();
      return result;
    },
  },
  log,
  clock,
  gateways: {
    payments: remote('payments', { orderIdIn: standInGateway().orderIdIn }),
    push: remote('push'),
    mail: remote('mail'),
  },
  limits: Object.fromEntries(
    Object.entries(LIMITS).map(([name, rate]) => [name, { ...rate, count: Infinity }]),
  ),
};

const jobs = startJobs(
  ctx,
  JOBS.map((job) => ({ ...job, everyMs: job.everyMs / JOBS_SPEED_UP })),
);
const app = express()
  .post('/after-commit/:mishap', (req, res) => {
    waitingForCommit.push(() => {
      res.json({});
      return MISHAPS[req.params.mishap]();
    });
  })
  .post('/catch-up', async (_req, res) => {
    await followClock();
    await jobs.catchUp();
    res.json({});
  })
  .use(createApp(ctx));

process.send((await listen(app, '127.0.0.1', 0)).port);
for (;;) await sleep(CLOCK_EVERY_MS).then(followClock);
