import fc from 'fast-check';
import sql from 'sql-template-tag';
import { expect, onTestFinished, test } from 'vitest';

import { allItems } from '../support/answers';
import { cancel, mark, seatsLeft } from '../support/bookings';
import { ok, outcome } from '../support/client';
import { useWorld } from '../support/use-world';
import { book, ist, startWorld, TODAY } from '../support/world';

const world = await useWorld();
const servers = [world.server, await world.addServer()];
const crowd = (where, length) => Promise.all(Array.from({ length }, () => where.signIn()));

async function raceForTenSeats(where, pair) {
  const restaurant = await where.addRestaurant({ capacityPerSlot: 10 });
  const diners = await crowd(where, 50);
  const outcomes = await Promise.all(
    diners.map((diner, index) => outcome(book(diner.via(pair[index % 2]), restaurant))),
  );
  const { seats } = await where.db.one(sql`
    select sum(party_size) as seats from bookings where restaurant_id = ${restaurant.id}`);
  return { outcomes: outcomes.sort(), seats };
}

test('a party that would overfill the slot is refused, and one that fills it is not', async () => {
  const restaurant = await world.addRestaurant({ capacityPerSlot: 10 });
  const diner = await world.signIn();
  expect(await outcome(book(diner, restaurant, { partySize: 11 }))).toBe('409 slot_full');
  await ok(book(await world.signIn(), restaurant, { partySize: 8 }));

  expect(await outcome(book(diner, restaurant, { partySize: 3 }))).toBe('409 slot_full');
  expect(await allItems(diner, '/bookings')).toEqual([]);
  expect(await outcome(book(diner, restaurant, { partySize: 2 }))).toBe('201');
  expect(await seatsLeft(diner, restaurant)).toBe(0);
});

test('confirming keeps the seats, and cancelling or rejecting frees them', async () => {
  const restaurant = await world.addRestaurant({ capacityPerSlot: 10 });
  const [diner, other] = await crowd(world, 2);
  const six = await ok(book(diner, restaurant, { partySize: 6 }));
  const three = await ok(book(other, restaurant, { partySize: 3 }));

  await ok(mark(world.admin, six, 'confirmed'));
  expect(await seatsLeft(diner, restaurant)).toBe(1);
  await ok(cancel(diner, six));
  expect(await seatsLeft(diner, restaurant)).toBe(7);
  await ok(mark(world.admin, three, 'rejected'));
  expect(await seatsLeft(diner, restaurant)).toBe(10);
});

test('50 diners racing for 10 seats through two servers make exactly five bookings', async () => {
  expect(await raceForTenSeats(world, servers)).toEqual({
    outcomes: [...Array(5).fill('201'), ...Array(45).fill('409 slot_full')],
    seats: 10,
  });
});

test('control: without the constraint, the same race overfills the slot', async () => {
  const unguarded = await startWorld();
  onTestFinished(unguarded.stop);
  await unguarded.db.run(sql`alter table slot_loads drop constraint slot_is_not_overfull`);

  const { seats } = await raceForTenSeats(unguarded, [
    unguarded.server,
    await unguarded.addServer(),
  ]);
  expect(seats).toBeGreaterThan(10);
});

test('as bookings, cancellations and marks race, each slot holds the sum of its parties', async () => {
  const restaurant = await world.addRestaurant({ capacityPerSlot: 10 });
  const diners = await crowd(world, 12);
  const made = [];
  const reached = new Set();
  const step = fc.record({
    action: fc.constantFrom(
      'book',
      'book',
      'book',
      'cancel',
      'confirmed',
      'rejected',
      'seated',
      'noShow',
    ),
    pick: fc.nat(999),
    server: fc.nat(1),
    slot: fc.constantFrom('19:30', '20:00', '20:30'),
    partySize: fc.integer({ min: 1, max: 4 }),
  });
  const steps = fc.sample(fc.noBias(step), 420);

  function send({ action, pick, server, slot, partySize }) {
    if (action === 'book' || !made.length) {
      const diner = diners[pick % diners.length];
      return book(diner.via(servers[server]), restaurant, { date: TODAY, slot, partySize });
    }
    const booking = made[pick % made.length];
    if (action !== 'cancel') return mark(world.admin.via(servers[server]), booking, action);
    const owner = diners.find(({ user }) => user.id === booking.userId);
    return cancel(owner.via(servers[server]), booking);
  }

  for (const time of ['19:00', '19:02', '19:04', '19:16', '19:31', '19:50', '20:01']) {
    world.standIns.clock.set(ist(`${TODAY} ${time}`));
    const [answers] = await Promise.all([
      Promise.all(steps.splice(0, 60).map(send)),
      ...servers.map(({ jobs }) => jobs.catchUp()),
    ]);
    for (const { status, body } of answers) {
      expect(status).toBeLessThan(500);
      reached.add(body.status ?? body.error.code);
      if (status === 201) made.push(body);
    }

    const loads = await world.db.rows(sql`
      select starts_at, seats_held as seats from slot_loads
      where restaurant_id = ${restaurant.id} order by 1`);
    const sums = await world.db.rows(sql`
      select starts_at, sum(party_size * (status in ('pending', 'confirmed'))::integer) as seats
      from bookings where restaurant_id = ${restaurant.id} group by 1 order by 1`);
    expect(loads).toEqual(sums);
    expect(sums.filter(({ seats }) => seats > 10)).toEqual([]);
  }
  expect([...reached]).toEqual(
    expect.arrayContaining(['slot_full', 'cancelled', 'confirmed', 'rejected']),
  );
});
