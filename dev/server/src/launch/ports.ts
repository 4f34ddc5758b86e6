import { listen } from '@aaiye/backend/core/listen';

export const LOOPBACK = '127.0.0.1';
export const EVERY_ADDRESS = '0.0.0.0';

export interface Serving {
  serverPort: number;
  appPort: number;
  consolePort: number;
  /** Whether other devices on the local network are served. */
  lan: boolean;
}

export const consoleUrl = ({ consolePort }: Serving): string =>
  `http://localhost:${consolePort}/admin`;

/** Refuses a taken port before any slow work starts. For 0, it gives a free one. */
export async function checkPort(host: string, port: number, setting: string): Promise<number> {
  const trial = await listen((req) => req.destroy(), host, port, { portSetting: setting });
  await trial.close();
  return trial.port;
}
