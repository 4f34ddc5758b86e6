import { type Logger } from 'pino';

/** Waits for all of a job's batch, so that one failure holds up no other. Counts what succeeded. */
export async function settleBatch(
  log: Logger,
  work: Promise<unknown>[],
  warning: string,
): Promise<number> {
  const failures = (await Promise.allSettled(work)).filter((each) => each.status === 'rejected');
  if (failures[0]) log.warn({ err: failures[0].reason, count: failures.length }, warning);
  return work.length - failures.length;
}
