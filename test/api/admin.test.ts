import sql from 'sql-template-tag';
import { expect, test } from 'vitest';

import { badFields, idsOf } from '../support/answers';
import { ok, outcome } from '../support/client';
import { useWorld } from '../support/use-world';

const world = await useWorld();
const { admin } = world;
const assign = (phone, restaurants) =>
  admin.put('/admin/staff', { phone, restaurantIds: idsOf(restaurants) });

test('a restaurant needs only a city and a name, and nothing is invented for it', async () => {
  const created = await admin.post('/admin/restaurants', {
    cityId: world.city.id,
    name: 'Amber',
    ratingAvg: 5,
  });
  expect(created).toMatchObject({
    status: 201,
    body: { lat: null, hours: [], slots: [], takesBookings: false, ratingAvg: 0, paysInApp: false },
  });
});

test.each([
  {},
  { name: `Bob's "Bar"; -- $1` },
  { cuisines: ['Tea, {Snacks}', 'NULL'] },
  { hours: [] },
  { lat: 18.520430299999997 },
  { paysInApp: false, cashbackPercent: 0 },
])('patching a restaurant with %j changes only that', async (patch) => {
  const before = await world.addRestaurant({
    paysInApp: true,
    supersaver: true,
    archived: true,
    cashbackPercent: 20,
    photos: ['https://example.com/a.jpg'],
  });
  const after = await ok(admin.patch(`/admin/restaurants/${before.id}`, patch));
  expect(after).toEqual({ ...before, ...patch, version: 2, takesBookings: !patch.hours });
});

test('a draft can be sent back as it was given, and a wrong position can be cleared', async () => {
  const { id } = await world.addRestaurant();
  const draft = await ok(admin.patch(`/admin/restaurants/${id}`, { lat: null, lng: null }));

  expect(await ok(admin.patch(`/admin/restaurants/${id}`, draft))).toEqual({
    ...draft,
    version: 3,
  });
  expect(await outcome(world.guest.get(`/restaurants/${id}`))).toBe('404 not_found');
});

test.each([{}, { name: 'Nashik' }, { active: true }])(
  'patching a city with %j changes only that',
  async (patch) => {
    const city = await world.addCity({ active: false });
    expect(await ok(admin.patch(`/admin/cities/${city.id}`, patch))).toEqual({
      ...city,
      ...patch,
      version: 2,
    });
  },
);

test.each([
  ['cityId', { cityId: crypto.randomUUID() }],
  ['lat', { lng: 72 }],
  ['cashbackPercent', { cashbackPercent: 21 }],
  ['capacityPerSlot', { capacityPerSlot: 2 ** 31 }],
  ['hours.0.day', { hours: [{ day: 7, open: '11:00', close: '23:00' }] }],
  ['slots.1', { slots: ['20:00', '24:00'] }],
  ['photos.0', { photos: ['javascript:alert(1)'] }],
])('a restaurant with a bad %s is neither made nor changed', async (field, bad) => {
  const draft = await world.addRestaurant({ lat: undefined, lng: undefined });
  const body = { cityId: world.city.id, name: 'Half saved', ...bad };

  expect(await badFields(admin.post('/admin/restaurants', body))).toEqual([field]);
  expect(await badFields(admin.patch(`/admin/restaurants/${draft.id}`, body))).toEqual([field]);
  expect(await world.db.rows(sql`select id from restaurants where name = ${body.name}`)).toEqual(
    [],
  );
});

test.each(['cities', 'restaurants'])(
  'patching one of the %s that is not there is a 404',
  async (kind) => {
    expect(await outcome(admin.patch(`/admin/${kind}/${crypto.randomUUID()}`, {}))).toBe(
      '404 not_found',
    );
  },
);

test("an assignment replaces a person's restaurants, wholly or not at all", async () => {
  const [first, second] = [await world.addRestaurant(), await world.addRestaurant()];
  const staff = await world.staffOf(first);
  const { phone } = staff.user;

  await ok(assign(phone.slice(3), [second, second]));
  expect(await badFields(assign(phone, [first, { id: crypto.randomUUID() }]))).toEqual([
    'restaurantIds',
  ]);
  expect(await ok(staff.get('/me'))).toEqual({
    ...staff.user,
    role: 'staff',
    restaurantIds: [second.id],
  });
  expect(await ok(assign(phone, []))).toMatchObject({ role: 'diner', restaurantIds: [] });
});

test('an admin stays an admin whatever they are assigned', async () => {
  expect((await ok(assign(admin.user.phone, [await world.addRestaurant()]))).role).toBe('admin');
  expect((await ok(assign(admin.user.phone, []))).role).toBe('admin');
});
