import { readFileSync } from 'node:fs';
import { createSecureContext } from 'node:tls';

import { z } from 'zod';

const TYPED_BY_HAND = /secret|example|change.?me|replace|password|develop|\s|12345678|abcdefgh/i;
const REPEATS_ITSELF = /(.{8}).*\1/;

const looksRandom = (key: string): boolean =>
  key.length >= 32 &&
  new Set(key).size >= 8 &&
  !TYPED_BY_HAND.test(key) &&
  !REPEATS_ITSELF.test(key);

const SECRET_ADVICE =
  'give 32 or more random characters, as from `openssl rand -hex 32`, the same on every server';
export const secretKeySetting = z.string(SECRET_ADVICE).refine(looksRandom, SECRET_ADVICE);

const prefixOf = (range: string): number => Number(range.split('/')[1]);
const proxy = z.union([
  z.enum(['loopback', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4().refine((range) => prefixOf(range) >= 8),
  // The ranges that start with zeros can hold every IPv4 address.
  z.cidrv6().refine((range) => prefixOf(range) >= 16 && !/^[0:]/.test(range)),
]);

/** A trusted proxy says who is calling and whether over HTTPS, so trusting everyone undoes both. */
export const trustedProxiesSetting = z
  .string()
  .transform((list) => list.trim().split(/[\s,]+/))
  .refine(
    (proxies) => proxies.every((each) => proxy.safeParse(each).success),
    'list only your own proxies, like loopback or 10.0.0.0/24, and no range that trusts everyone',
  );

/** The setting names a file, and its value is what the file holds. */
export const pemFileSetting = z.string().transform((file, { issues }) => {
  try {
    return readFileSync(file);
  } catch (error) {
    const message = `name a PEM file that can be read (${(error as NodeJS.ErrnoException).code})`;
    issues.push({ code: 'custom', input: file, message });
    return z.NEVER;
  }
});

/** Runs even when other settings are wrong, so that the operator hears of everything at once. */
export const httpsCheck = z.superRefine<Record<string, unknown>>(
  (settings, check) => {
    const ask = (name: string, message: string): void =>
      check.addIssue({ code: 'custom', path: [name], message });
    const [missing, alsoMissing] = ['TLS_CERT_FILE', 'TLS_KEY_FILE'].filter(
      (name) => !(name in settings),
    );
    const { TLS_CERT_FILE: cert, TLS_KEY_FILE: key } = settings;

    if (missing && !alsoMissing) ask(missing, 'a certificate and its key go together');
    if (alsoMissing && !('TRUSTED_PROXIES' in settings)) {
      ask(
        'TLS_CERT_FILE and TLS_KEY_FILE, or TRUSTED_PROXIES',
        'HTTPS is served either here or by a proxy in front',
      );
    }
    if (!Buffer.isBuffer(cert) || !Buffer.isBuffer(key)) return;
    try {
      createSecureContext({ cert, key });
    } catch {
      ask('TLS_CERT_FILE and TLS_KEY_FILE', 'give a PEM certificate and its own unencrypted key');
    }
  },
  { when: () => true },
);
