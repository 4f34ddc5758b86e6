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
import { serveMetrics } from './core/metrics';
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
      push: expoPushSender({ log, accessToken: settings.EXPO_ACCESS_TOKEN }),
    },
  };

  const { METRICS_HOST, METRICS_PORT, TLS_CERT_FILE: cert, TLS_KEY_FILE: key } = settings;
  const metrics =
    METRICS_PORT === undefined ? undefined : await serveMetrics(db, METRICS_HOST, METRICS_PORT);
  const app = createApp(ctx, {
    pages: consolePages(builtConsole()),
    metrics,
    httpsOnly: { trustedProxies: settings.TRUSTED_PROXIES ?? [] },
  });
  const listener = await listen(app, settings.HOST, settings.PORT, {
    tls: cert && key && { cert, key },
  });
  const jobs = startJobs(ctx, JOBS);
  log.info({ host: settings.HOST, port: listener.port, metricsPort: metrics?.port }, 'Listening');

  stopOnSignal(async () => {
    log.info('Stopping');
    await Promise.all([listener.close(), metrics?.close(), jobs.stop()]);
    await db.close();
  });
});
