import { type ChildProcess, fork } from 'node:child_process';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { OFFLINE_EXPO } from '../expo-env';
import { LOOPBACK } from './ports';

export interface Serving {
  serverPort: number;
  appPort: number;
  consolePort: number;
  /** Whether other devices on the local network are served. */
  lan: boolean;
}

const RETRY_MS = 200;

export function startExpo({ serverPort, appPort, lan }: Serving): ChildProcess {
  const args = ['start', '--port', String(appPort), lan ? '--lan' : '--localhost'];
  return fork(path.join(import.meta.dirname, 'expo-cli.cjs'), args, {
    cwd: path.join(import.meta.dirname, '../../../mobile'),
    env: { ...process.env, ...OFFLINE_EXPO, EXPO_PUBLIC_SERVER_PORT: String(serverPort) },
    // Metro and its workers would otherwise inherit this process's TypeScript loader.
    execArgv: [],
    stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
  });
}

/** Waits for Expo and has it build the web bundle, so that the first visit opens at once. */
export async function warmWebBundle(appPort: number): Promise<void> {
  const origin = `http://${LOOPBACK}:${appPort}`;
  let page: Response | undefined;
  while (!page) page = await fetch(origin).catch(() => sleep(RETRY_MS, undefined));
  for (const script of (await page.text()).match(/(?<=<script src=")[^"]+/g) ?? []) {
    // Expo itself reports a fault in the app's code, and rebuilds when it is mended.
    await (await fetch(new URL(script, origin))).arrayBuffer();
  }
}
