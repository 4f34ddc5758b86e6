import { setTimeout as sleep } from 'node:timers/promises';

import { type Context } from '../core/context';

/**
 * What is due is always read from the database, so a job can be repeated, missed or run by
 * many servers at once. The timer only wakes it.
 */
export interface Job {
  name: string;
  everyMs: number;
  /** Handles one batch of what is due, and says how many. It is called again until it says 0. */
  sweep(ctx: Context): Promise<number>;
}

export interface JobRunner {
  /** Finishes everything that is due now. */
  catchUp(): Promise<void>;
  stop(): Promise<void>;
}

export function startJobs(ctx: Context, jobs: Job[]): JobRunner {
  let isRunning = true;
  const latestRuns = new Map<Job, Promise<void>>();

  async function drain(job: Job, previousRun?: Promise<void>): Promise<void> {
    await previousRun;
    try {
      while (isRunning && (await job.sweep(ctx)) > 0);
    } catch (err) {
      ctx.log.error({ err, job: job.name }, 'A job failed and will run again');
    }
  }

  function run(job: Job): Promise<void> {
    const thisRun = drain(job, latestRuns.get(job));
    latestRuns.set(job, thisRun);
    return thisRun;
  }

  async function repeat(job: Job): Promise<void> {
    while (isRunning) {
      await run(job);
      await sleep(job.everyMs, undefined, { ref: false });
    }
  }

  jobs.forEach((job) => void repeat(job));
  return {
    async catchUp() {
      for (const job of jobs) await run(job);
    },
    async stop() {
      isRunning = false;
      await Promise.all(latestRuns.values());
    },
  };
}
