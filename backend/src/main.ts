import path from 'node:path';

import { createApp } from './api/app';
import { builtConsole, consolePages } from './api/console';
import { systemClock } from './core/clock';
import { type Context } from './core/context';
import { openDatabase } from './core/database';
import { importerProcess } from './core/importer';
import { LIMITS } from './core/limits';
import { listen } from './core/listen';
import { createLog } from './core/log';
import { migrate } from './core/migrate';
import { runProgram, stopOnSignal } from './core/program';
import { productionSettings, readSettings } from './core/settings';
import { expoPushSender } from './gateways/expo-push';
import { smsByMail } from './gateways/sms-by-mail';
import { smtpSender } from './gateways/smtp';
import { JOBS } from './jobs';
import { startJobs } from './jobs/runner';

runProgram(async () => {
  const settings = readSettings(productionSettings);
  await migrate(settings.DATABASE_URL);

  const log = createLog(settings.LOG_LEVEL);
  const db = openDatabase(settings.DATABASE_URL, log);
  const mail = smtpSender({
    url: settings.SMTP_URL,
    from: settings.MAIL_FROM,
    tls: settings.SMTP_TLS,
  });
  const ctx: Context = {
    db,
    log,
    clock: systemClock,
    importer: importerProcess(
      [path.join(import.meta.dirname, 'importer.js')],
      settings.DATABASE_URL,
    ),
    limits: LIMITS,
    secretKey: settings.SECRET_KEY,
    gateways: {
      mail,
      sms: smsByMail(mail, settings.SMS_ADDRESS_PATTERN),
      push: expoPushSender(),
    },
  };

  const app = createApp(ctx, consolePages(builtConsole()));
  app.set('trust proxy', settings.TRUSTED_PROXIES ?? false);
  const listener = await listen(app, settings.HOST, settings.PORT);
  const jobs = startJobs(ctx, JOBS);
  log.info({ host: settings.HOST, port: listener.port }, 'Listening');

  stopOnSignal(async () => {
    await Promise.all([listener.close(), jobs.stop()]);
    await db.close();
  });
});
