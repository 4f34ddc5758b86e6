import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { request } from 'node:https';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';

import { onTestFinished } from 'vitest';

import { clientOf, ok } from './client';
import { npmRun } from './commands';
import { freshDatabase } from './databases';
import { startSmtpServer } from './mail';

const SELF_SIGNED =
  'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -days 1 -subj /CN=aaiye -addext subjectAltName=IP:127.0.0.1';

export async function makeCertificate() {
  const folder = await mkdtemp(path.join(tmpdir(), 'aaiye-tls-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const [certFile, keyFile] = ['cert.pem', 'key.pem'].map((name) => path.join(folder, name));
  const args = [...SELF_SIGNED.split(' '), '-out', certFile, '-keyout', keyFile];
  execFileSync('openssl', args, { stdio: 'pipe' });
  return { certFile, keyFile, cert: await readFile(certFile), key: await readFile(keyFile) };
}

/** Like `fetch`, which can't be told to trust one certificate. */
const fetchTrusting =
  (ca) =>
  async (url, { body, ...options } = {}) => {
    const [answer] = await once(
      request(url, { ...options, ca, agent: false }).end(body),
      'response',
    );
    return new Response(await buffer(answer), {
      status: answer.statusCode,
      headers: answer.headers,
    });
  };

/** The built server, over HTTPS and with a mail server of its own, until the test ends. */
export async function startProduction(changes = {}) {
  const { cert, key, certFile, keyFile } = await makeCertificate();
  const { mails, url } = await startSmtpServer({ cert, key, disabledCommands: ['AUTH'] });
  const settings = {
    DATABASE_URL: changes.DATABASE_URL ?? (await freshDatabase()),
    PORT: 0,
    TLS_CERT_FILE: certFile,
    TLS_KEY_FILE: keyFile,
    NODE_EXTRA_CA_CERTS: certFile,
    SECRET_KEY: randomBytes(32).toString('hex'),
    SMTP_URL: url,
    MAIL_FROM: 'hello@aaiye.example',
    SMS_ADDRESS_PATTERN: '{number}@sms.example',
    ...changes,
  };
  const command = npmRun('start', settings);
  const port = await command.printed(/"port":(\d+),/);
  const origin = `${settings.TLS_CERT_FILE ? 'https' : 'http'}://127.0.0.1:${port}`;
  const send = fetchTrusting(cert);
  const guest = clientOf(`${origin}/api/v1`, undefined, send);
  const lastCode = () => mails.at(-1).text.match(/(\d{6}) is your/)[1];

  return {
    ...command,
    databaseUrl: settings.DATABASE_URL,
    site: clientOf(origin, undefined, send),
    origin,
    send,
    guest,
    mails,
    lastCode,
    async signIn(phone) {
      await ok(guest.post('/auth/code', { phone }));
      const { accessToken, user } = await ok(
        guest.post('/auth/verify', { phone, code: lastCode() }),
      );
      return { ...clientOf(`${origin}/api/v1`, accessToken, send), user };
    },
  };
}
