import pg from 'pg';
import { type Logger } from 'pino';
import sql, { type Sql } from 'sql-template-tag';

import { connectionTo } from './connection';
import { REQUEST_TIMEOUTS, setTimeouts, type Timeouts } from './timeouts';

/** What queries run on: the pool, or one transaction. */
export interface Db {
  rows<Row>(query: Sql): Promise<Row[]>;
  /** Planned afresh for its values, where no one plan suits them all. */
  rowsUnprepared<Row>(query: Sql): Promise<Row[]>;
  /** The first row, if there is one. */
  maybe<Row>(query: Sql): Promise<Row | undefined>;
  /** The row of a statement that always gives one. */
  one<Row>(query: Sql): Promise<Row>;
  /** The number of rows changed. */
  run(query: Sql): Promise<number>;
  /** Inside a transaction, this joins it. */
  transaction<Result>(work: (tx: Db) => Promise<Result>): Promise<Result>;
}

export interface Database extends Db {
  connections(): { busy: number; idle: number; waiting: number };
  close(): Promise<void>;
}

/** The database was out of reach or out of time, so the same call may well work later. */
export class DatabaseUnavailable extends Error {
  override readonly name = 'DatabaseUnavailable';
  readonly code: string | undefined;

  constructor(cause: NodeJS.ErrnoException) {
    super(cause.message, { cause });
    this.code = cause.code;
  }
}

const STATEMENT_TIMED_OUT = '57014';
const LOCK_TIMED_OUT = '55P03';

/** For `.catch()` on the driver's calls. A TypeError there is a value that it couldn't send. */
function rethrow(error: Error): never {
  const isUnavailable =
    error instanceof pg.DatabaseError
      ? error.severity === 'FATAL' ||
        error.code === STATEMENT_TIMED_OUT ||
        error.code === LOCK_TIMED_OUT
      : !(error instanceof TypeError);
  throw isUnavailable ? new DatabaseUnavailable(error) : error;
}

export const POOL_SIZE = 10;

// Rows leave the driver as the API spells them: days and instants as text, counts as numbers.
const { DATE, INT8, TIMESTAMPTZ } = pg.types.builtins;
const parseInstant: (text: string) => Date = pg.types.getTypeParser(TIMESTAMPTZ);
const types = new pg.TypeOverrides();
types.setTypeParser(DATE, String);
types.setTypeParser(INT8, Number);
types.setTypeParser(TIMESTAMPTZ, (text) => parseInstant(text).toISOString());

// Each connection keeps every statement that it prepares, so their number is bounded.
const MAX_PREPARED = 1000;
const preparedNames = new Map<string, string>();

function preparedName(text: string): string | undefined {
  if (!preparedNames.has(text) && preparedNames.size < MAX_PREPARED) {
    preparedNames.set(text, `s${preparedNames.size}`);
  }
  return preparedNames.get(text);
}

function runOn(connection: pg.Pool | pg.PoolClient, transaction: Db['transaction']): Db {
  const send = ({ text, values }: Sql): Promise<pg.QueryResult> =>
    connection.query({ name: preparedName(text), text, values }).catch(rethrow);
  return {
    rows: async (query) => (await send(query)).rows,
    rowsUnprepared: async ({ text, values }) =>
      (await connection.query(text, values).catch(rethrow)).rows,
    maybe: async (query) => (await send(query)).rows[0],
    one: async (query) => {
      const [row] = (await send(query)).rows;
      if (!row) throw new Error(`No row came from: ${query.text}`);
      return row;
    },
    run: async (query) => (await send(query)).rowCount ?? 0,
    transaction,
  };
}

export function openDatabase(
  url: string,
  log: Logger,
  timeouts: Timeouts = REQUEST_TIMEOUTS,
): Database {
  // Compiling a plan takes longer than running any of ours. The default page cost is a spinning
  // disk's, and trades a short walk of an index for a sort of all that matches.
  const setUp = sql`${setTimeouts(timeouts, 'connection')},
    set_config('jit', 'off', false), set_config('random_page_cost', '1.1', false)`;
  const pool = new pg.Pool({
    ...connectionTo(url),
    types,
    max: POOL_SIZE,
    onConnect: (client) => client.query(setUp.text, setUp.values),
    connectionTimeoutMillis: 10_000,
  });
  // A dropped connection fails its own query. Left unheard, its event would end the process.
  pool.on('connect', (client) => client.on('error', () => {}));
  pool.on('error', (err) => log.warn({ err }, 'An idle database connection was lost'));

  const db = runOn(pool, async (work) => {
    const client = await pool.connect().catch(rethrow);
    const tx: Db = runOn(client, (nested) => nested(tx));
    let isBroken = false;
    try {
      await client.query('begin').catch(rethrow);
      const result = await work(tx);
      await client.query('commit').catch(rethrow);
      return result;
    } catch (error) {
      await client.query('rollback').catch(() => (isBroken = true));
      throw error;
    } finally {
      client.release(isBroken);
    }
  });
  return {
    ...db,
    connections: () => ({
      busy: pool.totalCount - pool.idleCount,
      idle: pool.idleCount,
      waiting: pool.waitingCount,
    }),
    close: () => pool.end(),
  };
}
