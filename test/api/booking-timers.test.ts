import sql from 'sql-template-tag';
import { expect, test } from 'vitest';

import { cancel, mark, statusOf } from '../support/bookings';
import { ok } from '../support/client';
import { useWorld } from '../support/use-world';
import { book, ist, TODAY } from '../support/world';

const world = await useWorld();
const servers = [world.server, await world.addServer()];
const restaurant = await world.addRestaurant({ capacityPerSlot: 5000 });

async function runJobsAt(dayAndTime) {
  world.standIns.clock.set(ist(dayAndTime));
  await Promise.all(servers.map(({ jobs }) => jobs.catchUp()));
}

test('a booking that nobody answers is confirmed after 15 minutes, and no other is', async () => {
  const diner = await world.signIn();
  const bookings = await Promise.all(
    ['19:30', '20:00', '20:30'].map((slot) => ok(book(diner, restaurant, { slot }))),
  );
  const statuses = () => Promise.all(bookings.map((booking) => statusOf(diner, booking)));
  await ok(cancel(diner, bookings[1]));
  await ok(mark(world.admin, bookings[2], 'rejected'));

  await runJobsAt(`${TODAY} 12:14`);
  expect(await statuses()).toEqual(['pending', 'cancelled', 'rejected']);
  await runJobsAt(`${TODAY} 12:15:30`);
  expect(await statuses()).toEqual(['confirmed', 'cancelled', 'rejected']);
});

test('a visit is completed six hours after seating, not after its slot', async () => {
  const diner = await world.signIn();
  const booking = await ok(book(diner, restaurant, { date: TODAY, slot: '13:00' }));
  await runJobsAt(`${TODAY} 13:40`);
  await ok(mark(world.admin, booking, 'seated'));

  await runJobsAt(`${TODAY} 19:39`);
  expect(await statusOf(diner, booking)).toBe('seated');
  await runJobsAt(`${TODAY} 19:40:30`);
  expect(await statusOf(diner, booking)).toBe('completed');
});

test.each([
  ['pending', 'confirmed'],
  ['seated', 'completed'],
])('two servers clear a backlog of 1,100 %s bookings with one push each', async (from, to) => {
  const diner = await world.signIn();
  const now = world.standIns.clock.now();
  await world.db.run(sql`
    insert into bookings (user_id, restaurant_id, date, slot, starts_at, party_size, status,
      status_changed_at, created_at, updated_at)
    select ${diner.user.id}, ${restaurant.id}, ${TODAY}::date + n, '20:00',
      ${ist(`${TODAY} 20:00`)}::timestamptz + n * interval '24 hours', 2, ${from}, ${now}, ${now}, ${now}
    from generate_series(1, 1100) n`);

  await runJobsAt(`${TODAY} 18:05`);

  const paths = (await diner.pushes()).map(({ path }) => path);
  expect([paths.length, new Set(paths).size]).toEqual([1100, 1100]);
  expect(
    await world.db.rows(sql`select distinct status from bookings where user_id = ${diner.user.id}`),
  ).toEqual([{ status: to }]);
});
