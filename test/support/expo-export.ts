import { execFile } from 'node:child_process';
import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { OFFLINE_EXPO } from '@aaiye/dev-server/expo-env';

export const ROOT = path.resolve(import.meta.dirname, '../..');

/** Bundles an Expo workspace into a new temporary folder, and gives that folder. */
export async function expoExport(workspace, args, env = {}) {
  const folder = await mkdtemp(path.join(tmpdir(), 'aaiye-export-'));
  await promisify(execFile)('npx', ['expo', 'export', '--output-dir', folder, ...args], {
    cwd: path.join(ROOT, workspace),
    env: { ...process.env, ...OFFLINE_EXPO, NODE_ENV: 'production', ...env },
  });
  return folder;
}
