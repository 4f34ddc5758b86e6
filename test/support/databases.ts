import { randomBytes } from 'node:crypto';

import { localDatabaseSettings, readSettings } from '@aaiye/backend/core/settings';
import pg from 'pg';

/** Tests use DATABASE_URL's server and login, and never its database. */
export function urlOf(database) {
  const { DATABASE_URL } = readSettings(localDatabaseSettings);
  return DATABASE_URL.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${database}`);
}

export const uniqueName = (prefix) => `${prefix}_${randomBytes(4).toString('hex')}`;

export async function onServer(statement) {
  const client = new pg.Client(urlOf('postgres'));
  await client.connect();
  try {
    return (await client.query(statement)).rows;
  } finally {
    await client.end();
  }
}

/** The address of a database that doesn't exist yet. The run drops it when it ends. */
export function missingDatabase() {
  return urlOf(uniqueName(process.env.TEST_TEMPLATE));
}

/** The address of a new database with no tables. The run drops it when it ends. */
export async function emptyDatabase() {
  const name = uniqueName(process.env.TEST_TEMPLATE);
  await onServer(`create database ${name}`);
  return urlOf(name);
}

/** The address of a new, migrated, empty database. The run drops it when it ends. */
export async function freshDatabase() {
  const name = uniqueName(process.env.TEST_TEMPLATE);
  await onServer(`create database ${name} template ${process.env.TEST_TEMPLATE}`);
  return urlOf(name);
}
