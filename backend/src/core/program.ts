import { setTimeout as sleep } from 'node:timers/promises';

import { OperatorError } from './errors';

/** Runs an entry point. What an operator can put right is printed plainly, with no stack. */
export function runProgram(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof OperatorError ? error.message : error);
    process.exit(1);
  });
}

// Whatever is still running by then is safe to cut: it rolls back, and a job is taken up again.
const STOP_LIMIT_MS = 25_000;

/** Calls `stop` once on Ctrl-C or a termination signal, then exits. */
export function stopOnSignal(stop: () => Promise<void>): void {
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => {
      stopping ??= Promise.race([stop(), sleep(STOP_LIMIT_MS)]).then(() => process.exit(0));
    });
  }
}
