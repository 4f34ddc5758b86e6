import sql from 'sql-template-tag';
import { expect, test } from 'vitest';

import { badFields, idsOf } from '../support/answers';
import { ok, outcome } from '../support/client';
import { addEvent, doorStaffOf } from '../support/events';
import { useWorld } from '../support/use-world';

const world = await useWorld();
const { admin } = world;
const amber = await world.addRestaurant({ name: 'Amber' });
const basil = await world.addRestaurant({ name: 'Basil' });

const add = (fields = {}) =>
  admin.post('/admin/team', {
    phone: world.newPhone(),
    admin: false,
    restaurantIds: [amber.id],
    ...fields,
  });
const change = ({ id }, patch, by = admin) => by.patch(`/admin/team/${id}`, patch);
const remove = ({ id, version }, by = admin) => by.post(`/admin/team/${id}/remove`, { version });
const search = (q, query = {}) =>
  ok(admin.post(`/admin/team/search?${new URLSearchParams(query)}`, { q }));

test('the team is found by name, restaurant or number, and has no diners', async () => {
  const { user } = await world.staffOf(basil);
  await world.signIn(undefined, 'Vikram the diner');
  for (const q of ['vikram', 'BASIL', `0${user.phone.slice(3, 8)}-${user.phone.slice(8)}`])
    expect(idsOf((await search(q)).items), q).toEqual([user.id]);
});

test.each(['name', 'phone', 'admin'])('pages by %s hold everyone once', async (sort) => {
  await ok(add());
  const query = { sort, descending: true };
  const first = await search('', { ...query, limit: 1 });
  const rest = await search('', { ...query, cursor: first.nextCursor });
  expect([...first.items, ...rest.items].reverse()).toEqual((await search('', { sort })).items);
});

test('adding someone twice, even at once, keeps the first roles', async () => {
  const phone = world.newPhone();
  const answers = await Promise.all(
    [amber, basil].map(({ id }) => add({ phone, restaurantIds: [id] })),
  );
  const [won, lost] = answers.sort((a, b) => a.status - b.status);
  expect(await outcome(lost)).toBe('409 already_on_team');
  expect(await ok(admin.get(`/admin/team/${won.body.id}`))).toEqual(won.body);
});

test('a new member needs a role at a real restaurant', async () => {
  for (const restaurantIds of [[], [world.city.id]])
    expect(await badFields(add({ restaurantIds }))).toEqual(['restaurantIds']);
});

test('an edit or a removal made from an older version is refused', async () => {
  const member = await ok(add());
  await ok(admin.put('/admin/staff', { phone: member.phone, restaurantIds: [basil.id] }));
  expect(await outcome(change(member, { admin: true, version: member.version }))).toBe(
    '409 edit_conflict',
  );
  expect(await outcome(remove(member))).toBe('409 edit_conflict');
});

test('removing takes every role away', async () => {
  const keeper = await doorStaffOf(world, await addEvent(world));
  await ok(remove(await ok(add({ phone: keeper.user.phone, admin: true }))));
  expect(await ok(keeper.get('/me'))).toMatchObject({
    role: 'diner',
    restaurantIds: [],
    eventIds: [],
  });
});

test('the last admin stays', async () => {
  expect(await outcome(remove(admin.user))).toBe('409 last_admin');
  expect(await outcome(change(admin.user, { admin: false }))).toBe('409 last_admin');
});

test('of two admins who remove each other at once, one stays', async () => {
  const other = await world.signIn();
  const both = [admin.user.id, other.user.id];
  for (let round = 0; round < 10; round++) {
    await world.db.run(sql`update users set is_admin = true where id = any(${both})`);
    await Promise.all([remove(other.user), change(admin.user, { admin: false }, other)]);
    expect(await world.db.rows(sql`select id from users where is_admin`)).toHaveLength(1);
  }
});
