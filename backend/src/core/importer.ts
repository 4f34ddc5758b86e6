import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { MINUTE_MS } from '@aaiye/rules/time';

/** Takes an upload through the step that it is waiting for. */
export type Importer = (uploadId: string) => Promise<{ peakMemoryMb: number }>;

// Left to itself, Node lets garbage pile up to several times what is in use.
const HEAP_LIMITS = [
  '--max-old-space-size=384',
  '--max-semi-space-size=8',
  '--heap-growing-percent=30',
];
const TIME_LIMIT_MS = 10 * MINUTE_MS;

/**
 * Runs src/importer.ts in a process of its own, so that no file can hold up the server or take it
 * down. `program` is what Node needs to start it.
 */
export function importerProcess(program: string[], databaseUrl: string): Importer {
  return async (uploadId) => {
    const { stdout } = await promisify(execFile)(
      process.execPath,
      [...HEAP_LIMITS, ...program, uploadId],
      { env: { ...process.env, DATABASE_URL: databaseUrl }, timeout: TIME_LIMIT_MS },
    );
    return JSON.parse(stdout);
  };
}
