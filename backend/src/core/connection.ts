import type pg from 'pg';
import { parseIntoClientConfig } from 'pg-connection-string';

const THIS_COMPUTER = /^(localhost|127\.0\.0\.1|::1|\/.*)$/i;

/** A database on another computer is reached over verified TLS, unless its `sslmode` says otherwise. */
export function connectionTo(url: string): pg.ClientConfig {
  const config = parseIntoClientConfig(url);
  const host = config.host || process.env.PGHOST || 'localhost';
  const ssl = config.ssl ?? !THIS_COMPUTER.test(host);
  // Without `host`, the certificate of a server named by its IP address is checked against "localhost".
  return { ...config, ssl: ssl && { host, ...(ssl === true ? {} : ssl) } };
}
