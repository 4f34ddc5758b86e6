import { MINUTE_MS } from '@aaiye/rules/time';
import sql, { type Sql } from 'sql-template-tag';

export interface Timeouts {
  statementMs: number;
  lockMs: number;
  idleTransactionMs: number;
}

/** A stuck statement is given up before the app, which waits 15 seconds, gives up on it. */
export const REQUEST_TIMEOUTS: Timeouts = {
  statementMs: 10_000,
  lockMs: 5000,
  idleTransactionMs: 30_000,
};

/** For imports, bulk edits and the operator's commands. */
export const LONG_TIMEOUTS: Timeouts = {
  statementMs: 15 * MINUTE_MS,
  lockMs: 15 * MINUTE_MS,
  idleTransactionMs: 15 * MINUTE_MS,
};

export function setTimeouts(timeouts: Timeouts, scope: 'connection' | 'transaction'): Sql {
  const isLocal = scope === 'transaction';
  return sql`select
    set_config('statement_timeout', ${timeouts.statementMs}, ${isLocal}),
    set_config('lock_timeout', ${timeouts.lockMs}, ${isLocal}),
    set_config('idle_in_transaction_session_timeout', ${timeouts.idleTransactionMs}, ${isLocal})`;
}

/** Run first in a transaction that may rightly take minutes. */
export const ALLOW_LONG_WORK = setTimeouts(LONG_TIMEOUTS, 'transaction');
