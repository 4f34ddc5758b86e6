import { once } from 'node:events';

import { OperatorError } from '@aaiye/backend/core/errors';
import { createDatabaseIfMissing } from '@aaiye/backend/core/migrate';
import { runProgram, stopOnSignal } from '@aaiye/backend/core/program';
import { portSetting, readSettings } from '@aaiye/backend/core/settings';
import { BRAND } from '@aaiye/rules/brand';

import { scriptsOfApp, startExpo, warmScripts } from './launch/expo';
import { greeting } from './launch/greeting';
import { checkPort, consoleUrl, EVERY_ADDRESS, LOOPBACK, type Serving } from './launch/ports';
import { devSettings } from './settings';

const startSettings = devSettings
  .extend({ APP_PORT: portSetting.default(8081), CONSOLE_PORT: portSetting.default(5173) })
  .refine(({ PORT, APP_PORT }) => PORT === 0 || PORT !== APP_PORT, {
    path: ['APP_PORT'],
    error: 'give a port other than PORT',
  })
  .refine(
    ({ PORT, APP_PORT, CONSOLE_PORT }) =>
      CONSOLE_PORT === 0 || ![PORT, APP_PORT].includes(CONSOLE_PORT),
    {
      path: ['CONSOLE_PORT'],
      error: 'give a port other than PORT and APP_PORT',
    },
  );

runProgram(async () => {
  const options = process.argv.slice(2);
  if (options.some((option) => option !== '--lan')) {
    throw new OperatorError(
      'The only option is --lan. Ports are set by PORT, APP_PORT and CONSOLE_PORT.',
    );
  }
  const lan = options.includes('--lan');
  const host = lan ? EVERY_ADDRESS : LOOPBACK;
  const settings = readSettings(startSettings);
  const serving: Serving = {
    lan,
    serverPort: await checkPort(host, settings.PORT, 'PORT'),
    appPort: await checkPort(host, settings.APP_PORT, 'APP_PORT'),
    consolePort: await checkPort(LOOPBACK, settings.CONSOLE_PORT, 'CONSOLE_PORT'),
  };
  // Before Expo starts, so that advice about PostgreSQL is all that is printed.
  await createDatabaseIfMissing(settings.DATABASE_URL);

  console.log('Preparing the database and bundling the app. The first start takes longest.');
  const expo = startExpo(serving);
  const expoExit = once(expo, 'exit');
  runProgram(async () => {
    const [code, signal] = await expoExit;
    if (!expo.killed)
      throw new OperatorError(`Expo ended (${signal ?? code}), so the server has too.`);
  });
  const scripts = scriptsOfApp(serving);
  // Bundling is cut short when Expo ends, which is either asked for or reported above.
  const isBundled = scripts.then(warmScripts).then(
    () => true,
    () => false,
  );

  // Bundling is the longest wait, so the server and Vite are loaded while it goes on.
  const [server, stopConsole] = await Promise.all([
    import('./serve').then(({ serve }) =>
      serve(settings, { host, port: serving.serverPort, consoleUrl: consoleUrl(serving) }),
    ),
    import('./launch/console').then(({ startConsole }) => startConsole(serving)),
    scripts,
  ]);
  stopOnSignal(async () => {
    expo.kill();
    await Promise.all([server.stop(), stopConsole(), expoExit]);
  });
  console.log(greeting(serving));
  if (await isBundled) console.log(`${BRAND.name} is running.`);
});
