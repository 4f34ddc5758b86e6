import { networkInterfaces } from 'node:os';

import { formatMobile } from '@aaiye/rules/phone';
import { API_PREFIX } from '@aaiye/schemas/endpoint';

import { TEST_LOGINS } from '../test-logins';
import { consoleUrl, type Serving } from './ports';

const row = (name: string, value: string): string => `  ${name.padEnd(11)}${value}`;

function phoneLines(appPort: number): string[] {
  const addresses = Object.values(networkInterfaces())
    .flatMap((assigned = []) => assigned)
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => row('Phone', `exp://${address}:${appPort}`));
  return [
    addresses.length
      ? 'Open this in Expo Go, on a phone on the same network:'
      : 'This computer is on no network, so a phone has no address to open.',
    ...addresses,
    'Anyone on your network can now read the source and every one-time code, sign in as anyone,',
    'the admin included, and move the clock. Use --lan only on a network that you trust.',
  ];
}

/** What `npm run dev` prints once everything listens. */
export function greeting(serving: Serving): string {
  const { serverPort, appPort, lan } = serving;
  return [
    '',
    'The server is up, and the app opens as soon as it is bundled.',
    row('App', `http://localhost:${appPort}`),
    row('Console', consoleUrl(serving)),
    row('API', `http://localhost:${serverPort}${API_PREFIX}`),
    row('Workbench', `http://localhost:${serverPort}/dev`),
    '',
    'Test logins. Each code shows where you sign in, and on the workbench.',
    ...Object.entries(TEST_LOGINS).map(([role, phone]) => row(role, formatMobile(phone))),
    '',
    ...(lan ? phoneLines(appPort) : ['To serve a phone as well: npm run dev -- --lan']),
    'Ctrl-C stops everything.',
    '',
  ].join('\n');
}
