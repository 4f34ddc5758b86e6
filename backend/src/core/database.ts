import pg from 'pg';
import { type Logger } from 'pino';
import { type Sql } from 'sql-template-tag';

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
  close(): Promise<void>;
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
    connection.query({ name: preparedName(text), text, values });
  return {
    rows: async (query) => (await send(query)).rows,
    rowsUnprepared: async ({ text, values }) => (await connection.query(text, values)).rows,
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

export function openDatabase(url: string, log: Logger): Database {
  const pool = new pg.Pool({
    connectionString: url,
    types,
    max: POOL_SIZE,
    // Compiling a plan takes longer than running any of ours.
    onConnect: (client) => client.query('set jit = off'),
    connectionTimeoutMillis: 10_000,
  });
  // A dropped connection fails its own query. Left unheard, its event would end the process.
  pool.on('connect', (client) => client.on('error', () => {}));
  pool.on('error', (err) => log.warn({ err }, 'An idle database connection was lost'));

  const db = runOn(pool, async (work) => {
    const client = await pool.connect();
    const tx: Db = runOn(client, (nested) => nested(tx));
    let isBroken = false;
    try {
      await client.query('begin');
      const result = await work(tx);
      await client.query('commit');
      return result;
    } catch (error) {
      await client.query('rollback').catch(() => (isBroken = true));
      throw error;
    } finally {
      client.release(isBroken);
    }
  });
  return { ...db, close: () => pool.end() };
}
