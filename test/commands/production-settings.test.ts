import { connectionTo } from '@aaiye/backend/core/connection';
import { productionSettings, readSettings } from '@aaiye/backend/core/settings';
import { expect, test } from 'vitest';

import { holdPort, npmRun } from '../support/commands';
import { makeCertificate } from '../support/production';

const SAFE = {
  DATABASE_URL: 'postgres://aaiye@db.example/aaiye',
  SECRET_KEY: crypto.randomUUID(),
  TRUSTED_PROXIES: 'loopback',
  SMTP_URL: 'smtps://mail.example',
  MAIL_FROM: 'hello@aaiye.example',
  SMS_ADDRESS_PATTERN: '{number}@sms.example',
};

function namesRefused(changes) {
  try {
    readSettings(productionSettings, { ...SAFE, ...changes });
    return [];
  } catch ({ message }) {
    return message.match(/(?<=^Set )[^:]+/gm);
  }
}

test.each([
  'f3a9c1',
  'x'.repeat(64),
  'q7w8e9r0t1'.repeat(4),
  '0123456789abcdefghijklmnopqrstuvwxyz',
  'please-change-me-before-going-live-now',
  'a key for development only, but longer',
])('the secret "%s" is refused', (SECRET_KEY) => {
  expect(namesRefused({ SECRET_KEY })).toEqual(['SECRET_KEY']);
});

test.each([
  'true',
  '*',
  '1',
  '0.0.0.0/0',
  '::/0',
  '::ffff:0:0/96',
  'loopback,0.0.0.0/1,128.0.0.0/1',
])('trusting the proxies "%s" is refused', (TRUSTED_PROXIES) =>
  expect(namesRefused({ TRUSTED_PROXIES })).toEqual(['TRUSTED_PROXIES']),
);

test('proxies are listed by name, address or range', () => {
  expect(
    namesRefused({ TRUSTED_PROXIES: ' loopback, 10.0.0.0/8,::1 fd12:3456::/48 10.1.2.3' }),
  ).toEqual([]);
});

test('every unsafe setting is named at once', () => {
  const unsafe = {
    DATABASE_URL: 'postgres://db:port/x',
    SECRET_KEY: 'x',
    TRUSTED_PROXIES: '*',
    TLS_CERT_FILE: 'no-such.pem',
  };
  expect(namesRefused(unsafe)).toEqual([
    'DATABASE_URL',
    'TLS_CERT_FILE',
    'TRUSTED_PROXIES',
    'SECRET_KEY',
    'TLS_KEY_FILE',
  ]);
});

test('a certificate needs its own key', async () => {
  const [ours, other] = [await makeCertificate(), await makeCertificate()];
  const direct = { TRUSTED_PROXIES: '', TLS_CERT_FILE: ours.certFile };
  expect(namesRefused({ ...direct, TLS_KEY_FILE: ours.keyFile })).toEqual([]);
  expect(namesRefused({ ...direct, TLS_KEY_FILE: other.keyFile })).toEqual([
    'TLS_CERT_FILE and TLS_KEY_FILE',
  ]);
});

test.each([
  ['localhost/aaiye', false],
  ['[::1]:5432/aaiye', false],
  ['%2Fvar%2Frun%2Fpostgresql/aaiye', false],
  ['db.example/aaiye', { host: 'db.example' }],
  ['localhost.example/aaiye', { host: 'localhost.example' }],
  ['localhost/aaiye?host=10.0.0.5', { host: '10.0.0.5' }],
  ['db.example/aaiye?sslmode=no-verify', { host: 'db.example', rejectUnauthorized: false }],
  ['db.example/aaiye?sslmode=disable', false],
])('TLS for a database at %s is %o', (address, ssl) => {
  expect(connectionTo(`postgres://aaiye@${address}`).ssl).toEqual(ssl);
});

test('a command sends no login to a database that must use TLS and has none', async () => {
  let heard = '';
  const { port } = await holdPort((socket) =>
    socket.on('data', (bytes) => (heard += bytes)).once('data', () => socket.end('N')),
  );
  const DATABASE_URL = `postgres://operator@127.0.0.1:${port}/aaiye?sslmode=verify-full`;
  const { status, output } = await npmRun('admin:add', { DATABASE_URL }, ['9812345678']).ended;
  expect(status).toBe(1);
  expect(output).toMatch(/over verified TLS[^]*sslrootcert=FILE/);
  expect(heard).not.toContain('operator');
});
