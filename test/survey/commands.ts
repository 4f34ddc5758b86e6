import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { atEnd } from '../../bench/src/cleanup';
import { check } from '../../bench/src/rows/row';
import manifest from '../../package.json';
import { medianMs } from './timing';

async function hundredNewRestaurants(turn) {
  const folder = await mkdtemp(path.join(tmpdir(), 'aaiye-survey-'));
  atEnd(() => rm(folder, { recursive: true }));
  const file = path.join(folder, 'list.csv');
  const rows = Array.from({ length: 100 }, (_, n) => `Dhaba ${turn}-${n},New Delhi,28.6${n},77.2`);
  await writeFile(file, ['Name,City,Latitude,Longitude', ...rows].join('\n'));
  return file;
}

/** For each command, what makes its argument. */
const ARGUMENTS = {
  'admin:add': (turn) => `950000000${turn}`,
  'import:restaurants': hundredNewRestaurants,
};

export async function* timeCommands({ world, isWanted }) {
  const env = { ...process.env, DATABASE_URL: world.databaseUrl };
  for (const [script, line] of Object.entries(manifest.scripts)) {
    if (!line.includes('backend/src/cli/')) continue;
    const name = `command ${script}`;
    check(ARGUMENTS[script], 'an argument for every command', { name });
    const run = (argument) => promisify(execFile)('npm', ['run', script, '--', argument], { env });
    if (isWanted(name)) yield [name, await medianMs(3, run, ARGUMENTS[script])];
  }
}
