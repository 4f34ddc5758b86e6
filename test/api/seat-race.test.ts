import fc from 'fast-check';
import sql from 'sql-template-tag';
import { expect, onTestFinished, test } from 'vitest';

import { cancel, change, FRIDAY, mark } from '../support/bookings';
import { ok, outcome } from '../support/client';
import { close, ring } from '../support/desk';
import { holdLock } from '../support/table-lock';
import { useWorld } from '../support/use-world';
import { leave, standingOf, wait } from '../support/waitlist';
import { book, startWorld, TOMORROW } from '../support/world';

const world = await useWorld();
const { db } = world;
const servers = [world.server, await world.addServer()];
const crowd = (length) => Promise.all(Array.from({ length }, () => world.signIn()));

const listWaits = () =>
  db.rows(sql`
    select id, user_id as "userId", restaurant_id as "restaurantId", starts_at as "startsAt",
      party_size as "partySize", note
    from waitlist order by turn`);

/** One statement sees one moment, so this must be empty even in the thick of a race. */
const listWrongSlots = () =>
  db.rows(sql`
    select restaurant_id, starts_at, held, smallest, l.seats_held as counted
    from (
      select restaurant_id, starts_at, date, slot, sum(seats) as held, min(waiting) as smallest
      from (
        select restaurant_id, starts_at, date, slot, seats_held as seats, null as waiting from bookings
        union all select restaurant_id, starts_at, date, slot, 0, party_size from waitlist
      ) parties group by 1, 2, 3, 4
    ) s
    left join slot_loads l using (restaurant_id, starts_at)
    join restaurants r on r.id = restaurant_id
    where held > capacity_per_slot or held + smallest <= capacity_per_slot
      or held <> coalesce(l.seats_held, 0)
      or (held > 0 or smallest is not null) and exists (
        select from closures c
        where c.restaurant_id = r.id and c.date = s.date and coalesce(c.slot, s.slot) = s.slot
      )`);

const MOVES = {
  book: ({ diner, restaurant, table }) => book(diner, restaurant, table),
  wait: ({ diner, restaurant, table, note }) => wait(diner, restaurant, { ...table, note }),
  ring: ({ staff, restaurant, table }) => ring(staff, restaurant, table),
  change: ({ as, booking, table }) => booking && change(as(booking), booking, table),
  shrink: ({ as, booking }) => booking && change(as(booking), booking, { partySize: 1 }),
  cancel: ({ as, booking }) => booking && cancel(as(booking), booking),
  reject: ({ staff, booking }) => booking && mark(staff, booking, 'rejected'),
  leave: ({ as, entry }) => entry && leave(as(entry), entry),
  block: ({ staff, restaurant, table: { date, slot } }) => close(staff, restaurant, { date, slot }),
  reopen: ({ staff, closure }) => closure && staff.delete(`/partner/closures/${closure.id}`),
  quit: ({ as, entry }) => entry && as(entry).post('/me/deletion'),
};
const WEIGHTS = {
  book: 10,
  wait: 16,
  ring: 2,
  change: 6,
  shrink: 2,
  cancel: 6,
  reject: 3,
  leave: 1,
  block: 2,
  reopen: 6,
  quit: 1,
};
const step = fc.record({
  move: fc.constantFrom(...Object.entries(WEIGHTS).flatMap(([move, n]) => Array(n).fill(move))),
  pick: fc.nat(9999),
  place: fc.nat(1),
  server: fc.constantFrom(0, 1),
  table: fc.record({
    date: fc.constantFrom(TOMORROW, FRIDAY),
    slot: fc.constantFrom('20:00', '20:30'),
    partySize: fc.integer({ min: 1, max: 6 }),
  }),
});

/** Those who waited all round while a party behind them, and no smaller, was booked. */
async function listPassedOver(before, joined) {
  const stillWaiting = (await listWaits()).map(({ id }) => id);
  const booked = (await db.rows(sql`select note from bookings`)).map(({ note }) => note);
  return before.filter(
    (party, turn) =>
      stillWaiting.includes(party.id) &&
      [...before.slice(turn + 1), ...joined].some(
        (behind) =>
          booked.includes(behind.note) &&
          behind.restaurantId === party.restaurantId &&
          behind.startsAt === party.startsAt &&
          behind.partySize >= party.partySize,
      ),
  );
}

test('a race of everything that moves seats overfills no slot and passes over nobody', async () => {
  const restaurants = [await world.addRestaurant(), await world.addRestaurant()];
  const diners = await crowd(30);
  const steps = fc.sample(fc.noBias(step), 600).map((each, n) => ({ ...each, note: `Wait ${n}` }));
  const served = new Set();

  while (steps.length) {
    const waits = await listWaits();
    const closures = await db.rows(sql`select id from closures`);
    const bookings = await db.rows(sql`
      select id, user_id as "userId" from bookings where seats_held > 0 and user_id is not null`);
    const joined = [];

    async function play({ move, pick, place, server, table, note }) {
      const one = (list) => list[pick % list.length];
      const via = (person) => person.via(servers[server]);
      const answer = await MOVES[move]({
        table,
        note,
        restaurant: restaurants[place],
        diner: via(one(diners)),
        staff: via(world.admin),
        as: ({ userId }) => via(diners.find(({ user }) => user.id === userId)),
        booking: one(bookings),
        entry: one(waits),
        closure: one(closures),
      });
      if (!answer) return;
      // A deadlock would be a 500.
      expect(answer.status, move).toBeLessThan(500);
      if (answer.status >= 300) return;
      served.add(move);
      if (move === 'wait') joined.push(answer.body);
      expect(await listWrongSlots()).toEqual([]);
    }

    await Promise.all(steps.splice(0, 30).map(play));
    expect(await listPassedOver(waits, joined)).toEqual([]);
  }
  expect([...served].sort()).toEqual(Object.keys(MOVES).sort());
}, 120_000);

test('a rush at the moment of a cancellation gets nothing ahead of the waiting party', async () => {
  const restaurant = await world.addRestaurant({ capacityPerSlot: 2 });
  const [holder, first, ...rush] = await crowd(14);
  const booking = await ok(book(holder, restaurant));
  await ok(wait(first, restaurant));

  const asking = rush.map((diner, n) =>
    outcome((n % 3 ? book : wait)(diner.via(servers[n % 2]), restaurant)),
  );
  await ok(cancel(holder, booking));
  expect(await Promise.all(asking)).toEqual(rush.map((_, n) => (n % 3 ? '409 slot_full' : '201')));
  expect(await standingOf(first)).toBe('pending');
});

/** Holds a diner's joining just short of its commit while the slot's seats are given up. */
async function joinAsSeatsFreeUp(where) {
  const restaurant = await where.addRestaurant({ capacityPerSlot: 2 });
  const [holder, joiner] = [await where.signIn(), await where.signIn()];
  const booking = await ok(book(holder, restaurant));
  const lock = await holdLock(where.databaseUrl, 'idempotency_keys');
  const isBlocked = (query) =>
    where.db.maybe(sql`
      select from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock' and query ~ ${query}`);

  const joining = ok(wait(joiner, restaurant, {}, { 'idempotency-key': 'a' }));
  while (!(await isBlocked('insert into idempotency_keys')));
  let isCancelled = false;
  const cancelling = ok(cancel(holder, booking)).finally(() => (isCancelled = true));
  while (!isCancelled && !(await isBlocked('seats_lock')));
  await lock.release();
  await Promise.all([joining, cancelling]);
  return standingOf(joiner);
}

test('a diner who joins just as seats free up gets them', async () => {
  expect(await joinAsSeatsFreeUp(world)).toBe('pending');
});

test('control: without the lock on seats, they are left waiting beside free seats', async () => {
  const unguarded = await startWorld();
  onTestFinished(unguarded.stop);
  await unguarded.db.run(sql`
    create or replace function seats_lock(restaurant uuid) returns bigint language sql
    return pg_backend_pid()`);
  expect(await joinAsSeatsFreeUp(unguarded)).toBe('1');
});
