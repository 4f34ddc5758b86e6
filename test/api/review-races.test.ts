import fc from 'fast-check';
import sql from 'sql-template-tag';
import { expect, onTestFinished, test } from 'vitest';

import { allItems } from '../support/answers';
import { ok, outcome } from '../support/client';
import { pastDiner, ratingFrom, ratingOf, writeReview } from '../support/reviews';
import { useWorld } from '../support/use-world';
import { startWorld } from '../support/world';

const world = await useWorld();
const servers = [world.server, await world.addServer()];

async function visited(where, length) {
  const restaurant = await where.addRestaurant({ capacityPerSlot: 100 });
  const diners = await Promise.all(Array.from({ length }, () => pastDiner(where, restaurant)));
  return { restaurant, diners };
}

const AFTER_COLLISION = ratingFrom([1, 1, 1, 3, 3, 3]);

/** Three edits, three deletions and three new reviews, all held at the restaurant's row and let go together. */
async function collide(where, pair) {
  const { restaurant, diners } = await visited(where, 9);
  const reviews = await Promise.all(
    diners.slice(0, 6).map((diner) => ok(writeReview(diner, restaurant, { stars: 5 }))),
  );
  const waiting = sql`
    select count(distinct pid) from pg_locks where not granted and pid in (
      select pid from pg_locks l join pg_database d on d.oid = l.database
      where datname = current_database() and relation = 'reviews'::regclass
    )`;

  const calls = await where.db.transaction(async (tx) => {
    await tx.run(sql`select from restaurants where id = ${restaurant.id} for no key update`);
    const sent = diners.map((diner, index) => {
      const client = diner.via(pair[index % 2]);
      if (index < 3) return client.patch(`/reviews/${reviews[index].id}`, { stars: 1 });
      if (index < 6) return client.delete(`/reviews/${reviews[index].id}`);
      return writeReview(client, restaurant, { stars: 3 });
    });
    await expect.poll(() => tx.one(waiting), { timeout: 20_000 }).toEqual({ count: 9 });
    return sent;
  });
  await Promise.all(calls.map(ok));
  return ratingOf(where, restaurant);
}

test('writes, edits and deletions that collide through two servers all count', async () => {
  expect(await collide(world, servers)).toEqual(AFTER_COLLISION);
});

test('control: with a plain recount, the same collision leaves a wrong rating', async () => {
  const unguarded = await startWorld();
  onTestFinished(unguarded.stop);
  await unguarded.db.run(sql`
    create or replace function count_stars() returns trigger language plpgsql as $$
    begin
      update restaurants r set (rating_count, rating_avg) =
        (select count(*), coalesce(avg(stars), 0) from reviews where restaurant_id = r.id and shown)
      where id in (select restaurant_id from new_rows);
      return null;
    end $$`);

  const { ratingAvg } = await collide(unguarded, [unguarded.server, await unguarded.addServer()]);
  expect(ratingAvg).toBeGreaterThan(AFTER_COLLISION.ratingAvg);
});

test('the same review sent ten times at once is saved once', async () => {
  const { restaurant, diners } = await visited(world, 1);
  const outcomes = await Promise.all(
    Array.from({ length: 10 }, (_, index) =>
      outcome(writeReview(diners[0].via(servers[index % 2]), restaurant)),
    ),
  );
  expect(outcomes.sort()).toEqual(['201', ...Array(9).fill('409 already_reviewed')]);
  expect(await ratingOf(world, restaurant)).toEqual(ratingFrom([4]));
});

test('as authors and admins race, the rating is always that of the reviews on show', async () => {
  const { restaurant, diners } = await visited(world, 12);
  const reviews = await Promise.all(diners.map((diner) => ok(writeReview(diner, restaurant))));
  const step = fc.record({
    action: fc.constantFrom('write', 'write', 'edit', 'delete', 'hide', 'unhide'),
    who: fc.nat(diners.length - 1),
    server: fc.nat(1),
    stars: fc.integer({ min: 1, max: 5 }),
  });
  const steps = fc.sample(fc.noBias(step), 300);
  const succeeded = new Set();

  function send({ action, who, server, stars }) {
    const author = diners[who].via(servers[server]);
    const path = `/reviews/${reviews[who].id}`;
    if (action === 'write') return writeReview(author, restaurant, { stars });
    if (action === 'edit') return author.patch(path, { stars });
    if (action === 'delete') return author.delete(path);
    return world.admin.via(servers[server]).post(`/admin${path}/decision`, { decision: action });
  }

  while (steps.length) {
    await Promise.all(
      steps.splice(0, 50).map(async (each) => {
        const { status } = await send(each);
        expect(status).toBeLessThan(500);
        if (status < 300) succeeded.add(each.action);
      }),
    );
    const shown = await allItems(world.guest, `/restaurants/${restaurant.id}/reviews`);
    expect(await ratingOf(world, restaurant)).toEqual(ratingFrom(shown.map(({ stars }) => stars)));
  }
  expect(succeeded.size).toBe(5);
});
