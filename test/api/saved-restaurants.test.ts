import { expect, test } from 'vitest';

import { allItems } from '../support/answers';
import { ok, outcome } from '../support/client';
import { useWorld } from '../support/use-world';

const world = await useWorld({ limits: { savedRestaurants: { count: 3 } } });
const LIST = '/me/saved-restaurants';
const save = (diner, { id }) => diner.put(`${LIST}/${id}`);
const idsOf = (records) => records.map(({ id }) => id);
const listed = async (diner) => idsOf(await allItems(diner, LIST, { limit: 2 }));
const places = (length) => Promise.all(Array.from({ length }, () => world.addRestaurant()));

test("the list is one's own, latest first, and saving or removing twice changes nothing", async () => {
  const [diner, other] = [await world.signIn(), await world.signIn()];
  const [a, b, c] = await places(3);
  await ok(save(other, b));
  for (const place of [a, b, c, a, { id: a.id.toUpperCase() }]) {
    await ok(save(diner, place));
    await world.passTime(1000);
  }
  expect(await listed(diner)).toEqual(idsOf([c, b, a]));

  await ok(diner.delete(`${LIST}/${b.id}`));
  await ok(diner.delete(`${LIST}/${b.id}`));
  expect([await listed(diner), await listed(other)]).toEqual([idsOf([c, a]), [b.id]]);
});

test('the limit holds when saves race on two servers', async () => {
  const diner = await world.signIn();
  const phones = [diner, diner.via(await world.addServer())];
  const outcomes = await Promise.all(
    (await places(8)).map((place, index) => outcome(save(phones[index % 2], place))),
  );
  expect(outcomes.sort()).toEqual([
    ...Array(3).fill('200'),
    ...Array(5).fill('409 too_many_saved'),
  ]);
  expect(await listed(diner)).toHaveLength(3);
});

test('an archived place is left out, takes no room, and returns if it is restored', async () => {
  const diner = await world.signIn();
  const [gone, ...open] = await places(4);
  const archive = (archived) =>
    ok(world.admin.patch(`/admin/restaurants/${gone.id}`, { archived }));
  await ok(save(diner, gone));
  await archive(true);
  expect(await ok(diner.get('/me/saved-restaurant-ids'))).toEqual({ restaurantIds: [] });
  expect(await outcome(save(diner, gone))).toBe('404 not_found');
  for (const place of open) await ok(save(diner, place));
  expect((await listed(diner)).sort()).toEqual(idsOf(open).sort());
  await archive(false);
  expect(await listed(diner)).toContain(gone.id);
});
