import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { build } from 'vite';

import { ROOT } from '../../support/expo-export';

/** Builds the console, unless CONSOLE_BUILD names a build to use again. */
export default async function buildConsole() {
  if (process.env.CONSOLE_BUILD) return;
  const outDir = await mkdtemp(path.join(tmpdir(), 'aaiye-console-'));
  await build({ root: path.join(ROOT, 'apps/admin'), logLevel: 'error', build: { outDir } });
  process.env.CONSOLE_BUILD = outDir;
  return () => rm(outDir, { recursive: true });
}
