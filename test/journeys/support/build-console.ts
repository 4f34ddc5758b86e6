import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { build } from 'vite';

import { ROOT } from '../../support/expo-export';

export default async function buildConsole() {
  const outDir = await mkdtemp(path.join(tmpdir(), 'aaiye-console-'));
  await build({ root: path.join(ROOT, 'apps/admin'), logLevel: 'error', build: { outDir } });
  process.env.CONSOLE_BUILD = outDir;
  return () => rm(outDir, { recursive: true });
}
