import { execFile } from 'node:child_process';
import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { METRO_MEMORY, METRO_WORKERS, OFFLINE_EXPO } from '@aaiye/dev-server/expo-env';

export const ROOT = path.resolve(import.meta.dirname, '../..');

/** Bundles an Expo workspace into a new temporary folder, and gives that folder. */
export async function expoExport(workspace, args, env = {}) {
  const folder = await mkdtemp(path.join(tmpdir(), 'aaiye-export-'));
  const command = ['expo', 'export', '--output-dir', folder, ...METRO_WORKERS, ...args];
  await promisify(execFile)('npx', command, {
    cwd: path.join(ROOT, workspace),
    env: { ...process.env, ...OFFLINE_EXPO, ...METRO_MEMORY, NODE_ENV: 'production', ...env },
  });
  return folder;
}

/** The app with its stand-ins, for a browser. Minifying it would take longer than it saves. */
export const exportDevApp = (...args) =>
  expoExport('dev/mobile', ['--platform', 'web', '--no-minify', ...args]);
