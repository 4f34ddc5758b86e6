import { type ChildProcess, fork } from 'node:child_process';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { METRO_MEMORY, METRO_WORKERS, OFFLINE_EXPO } from '../expo-env';
import { LOOPBACK, type Serving } from './ports';

const RETRY_MS = 200;

export function startExpo({ serverPort, appPort, lan }: Serving): ChildProcess {
  const args = [
    'start',
    '--port',
    String(appPort),
    lan ? '--lan' : '--localhost',
    ...METRO_WORKERS,
  ];
  return fork(path.join(import.meta.dirname, 'expo-cli.cjs'), args, {
    cwd: path.join(import.meta.dirname, '../../../mobile'),
    env: {
      ...process.env,
      ...OFFLINE_EXPO,
      ...METRO_MEMORY,
      EXPO_PUBLIC_SERVER_PORT: String(serverPort),
    },
    // Metro and its workers would otherwise inherit this process's TypeScript loader.
    execArgv: [],
    stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
  });
}

/** Waits until Expo serves the app's page, and gives the addresses of its scripts. */
export async function scriptsOfApp({ appPort }: Serving): Promise<URL[]> {
  const origin = `http://${LOOPBACK}:${appPort}`;
  let page: Response | undefined;
  while (!page) page = await fetch(origin).catch(() => sleep(RETRY_MS, undefined));
  const scripts = (await page.text()).match(/(?<=<script src=")[^"]+/g) ?? [];
  return scripts.map((script) => new URL(script, origin));
}

/** Has Expo build them ahead of the first visit. It reports any fault in the app's code itself. */
export async function warmScripts(scripts: URL[]): Promise<void> {
  for (const script of scripts) await (await fetch(script)).arrayBuffer();
}
