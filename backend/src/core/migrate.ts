import { createRequire } from 'node:module';
import path from 'node:path';

import { runner } from 'node-pg-migrate';
import pg from 'pg';

import { connectionTo } from './connection';
import { OperatorError } from './errors';

// Found from the package, because this file's own place differs in the built server.
const manifest = createRequire(import.meta.url).resolve('@aaiye/backend/package.json');
const MIGRATIONS = path.join(path.dirname(manifest), 'migrations');

const NO_SUCH_DATABASE = '3D000';
const CREATED_MEANWHILE = ['42P04', '23505'];
const EXAMPLE = 'like postgres://user:password@localhost:5432/aaiye';

async function connect(config: pg.ClientConfig): Promise<pg.Client> {
  const client = new pg.Client({ ...config, connectionTimeoutMillis: 5000 });
  try {
    await client.connect();
    return client;
  } catch (cause) {
    void client.end();
    const { message, code } = cause as NodeJS.ErrnoException;
    const server = `PostgreSQL at ${client.host}:${client.port}`;
    if (config.ssl && /SSL|TLS|certificate/.test(message) && !(cause instanceof pg.DatabaseError)) {
      throw new OperatorError(
        `Can't reach ${server} over verified TLS (${message}).\nEnd DATABASE_URL with ?sslrootcert=FILE to trust its authority, or with ?sslmode=disable on a network that you trust.`,
      );
    }
    const hasAnswered = cause instanceof pg.DatabaseError || message.startsWith('SASL');
    const advice = hasAnswered
      ? `${server} refused the login of "${client.user}" (${message}).\nSet DATABASE_URL to a login and database that it accepts, ${EXAMPLE}`
      : `Can't reach ${server} (${code ?? message}).\nStart it, or set DATABASE_URL to a running server, ${EXAMPLE}`;
    throw new OperatorError(advice, { cause: code });
  }
}

/** Brings the database up to date. Servers that start together take turns. */
export async function migrate(url: string): Promise<void> {
  const client = await connect(connectionTo(url));
  try {
    await runner({
      dbClient: client,
      dir: MIGRATIONS,
      migrationsTable: 'migrations',
      direction: 'up',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: () => {},
    });
  } finally {
    await client.end();
  }
}

/** Creates the database that the address names, and says whether it had to. */
export async function createDatabaseIfMissing(url: string): Promise<boolean> {
  const config = connectionTo(url);
  try {
    await (await connect(config)).end();
    return false;
  } catch (error) {
    if ((error as Error).cause !== NO_SUCH_DATABASE || !config.database) throw error;
  }
  const client = await connect({ ...config, database: 'postgres' });
  try {
    await client.query(`create database ${pg.escapeIdentifier(config.database)}`);
    return true;
  } catch (error) {
    const { code = '', message } = error as pg.DatabaseError;
    if (CREATED_MEANWHILE.includes(code)) return false;
    throw new OperatorError(
      `Can't create the database "${config.database}" (${message}).\nCreate it yourself, or set DATABASE_URL to a login that may.`,
    );
  } finally {
    await client.end();
  }
}
