import { DatabaseUnavailable, openDatabase } from '@aaiye/backend/core/database';
import { ALLOW_LONG_WORK, REQUEST_TIMEOUTS } from '@aaiye/backend/core/timeouts';
import sql from 'sql-template-tag';
import { expect, onTestFinished, test } from 'vitest';

import { ok, outcome } from '../support/client';
import { holdLock } from '../support/table-lock';
import { useWorld } from '../support/use-world';
import { book } from '../support/world';

const world = await useWorld({ logLevel: 'silent' });

function impatient(timeouts) {
  const db = openDatabase(world.databaseUrl, world.server.ctx.log, {
    ...REQUEST_TIMEOUTS,
    ...timeouts,
  });
  onTestFinished(() => db.close());
  return db;
}

test('a booking stuck behind a lock gets a 503, saves nothing, and can be sent again', async () => {
  const [diner, restaurant] = [await world.signIn(), await world.addRestaurant()];
  const send = () => book(diner, restaurant, {}, { 'idempotency-key': 'stuck' });
  const lock = await holdLock(world.databaseUrl, 'bookings');
  const stuck = await send();
  expect(await outcome(stuck)).toBe('503 unavailable');
  expect(stuck.headers.get('retry-after')).toBe('2');

  await lock.release();
  expect((await ok(diner.get('/bookings'))).items).toEqual([]);
  expect(await outcome(send())).toBe('201');
});

test('a statement that runs too long is given up', async () => {
  const db = impatient({ statementMs: 200 });
  await expect(db.run(sql`select pg_sleep(600)`)).rejects.toThrow(DatabaseUnavailable);
});

test('a transaction left idle loses its locks, and the pool carries on', async () => {
  const db = impatient({ idleTransactionMs: 200 });
  const lock = sql`select pg_advisory_xact_lock(7)`;
  const forgotten = db.transaction(async (tx) => {
    await tx.run(lock);
    expect(await world.db.run(lock).catch(String)).toBe(1);
  });
  await expect(forgotten).rejects.toThrow(DatabaseUnavailable);
  expect(await db.run(lock)).toBe(1);
});

test('long work gets its longer time for its own transaction only', async () => {
  const db = impatient();
  const limits = sql`select array[
    current_setting('statement_timeout'), current_setting('lock_timeout'),
    current_setting('idle_in_transaction_session_timeout')
  ] as limits`;
  await db.transaction(async (tx) => {
    await tx.run(ALLOW_LONG_WORK);
    expect(await tx.one(limits)).toEqual({ limits: ['15min', '15min', '15min'] });
  });
  expect(await db.one(limits)).toEqual({ limits: ['10s', '5s', '30s'] });
});
