import { userInfo } from 'node:os';

import { z } from 'zod';

import { connectionTo } from './connection';
import { OperatorError } from './errors';
import {
  httpsCheck,
  pemFileSetting,
  secretKeySetting,
  trustedProxiesSetting,
} from './security-settings';

const databaseUrl = z
  .string('give an address like postgres://user:password@host:5432/aaiye')
  .regex(/^postgres(ql)?:\/\//)
  .superRefine((url, check) => {
    try {
      connectionTo(url);
    } catch (error) {
      check.addIssue(`give an address that can be used (${(error as Error).message})`);
    }
  });

/** For development and the operator's commands, which default to a server on this computer. */
export const localDatabaseSettings = z.object({
  DATABASE_URL: databaseUrl.default(
    () => `postgres://${encodeURIComponent(userInfo().username)}@localhost:5432/aaiye`,
  ),
});

export const portSetting = z.coerce.number('give a port from 0 to 65535').int().min(0).max(65_535);
export const logLevelSetting = z.enum(['debug', 'info', 'warn', 'error', 'silent']);

export const productionSettings = z
  .object({
    DATABASE_URL: databaseUrl,
    HOST: z.string().default('127.0.0.1'),
    PORT: portSetting.default(4000),
    TLS_CERT_FILE: pemFileSetting.optional(),
    TLS_KEY_FILE: pemFileSetting.optional(),
    TRUSTED_PROXIES: trustedProxiesSetting.optional(),
    METRICS_HOST: z.string().default('127.0.0.1'),
    METRICS_PORT: portSetting.optional(),
    LOG_LEVEL: logLevelSetting.default('info'),
    SECRET_KEY: secretKeySetting,
    SMTP_URL: z.url({
      protocol: /^smtps?$/,
      error: 'give an address like smtps://user:password@host',
    }),
    SMTP_TLS: z.enum(['required', 'optional'], 'give required or optional').default('required'),
    EXPO_ACCESS_TOKEN: z.string().optional(),
    MAIL_FROM: z.email('give the address that mail is sent from'),
    SMS_ADDRESS_PATTERN: z
      .string('give a mail-to-SMS address like {number}@sms.example.com')
      .includes('{number}'),
  })
  .check(httpsCheck);

/** Reads settings from the environment, or stops with the name of each that is wrong. */
export function readSettings<Shape extends z.ZodObject>(
  shape: Shape,
  env: NodeJS.ProcessEnv = process.env,
): z.output<Shape> {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const result = shape.safeParse(given);
  if (result.success) return result.data;
  const lines = result.error.issues.map(
    ({ path, message }) => `Set ${path.join('.')}: ${message}.`,
  );
  throw new OperatorError(lines.join('\n'));
}
