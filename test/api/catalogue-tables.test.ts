import sql from 'sql-template-tag';
import { expect, test } from 'vitest';

import { ok, outcome } from '../support/client';
import {
  addEvent,
  buy,
  cancelEvent,
  changeEvent,
  FRONT_ROW,
  GENERAL,
  order,
} from '../support/events';
import { addFestival, addOffer, FREE_DISH } from '../support/offers';
import { earnCredit } from '../support/payments';
import { useWorld } from '../support/use-world';
import { ist, TODAY, TOMORROW } from '../support/world';

const world = await useWorld();
const { admin } = world;

/** Every row, read two at a time. */
async function rowsOf(table, query, cursor?) {
  const page = await ok(
    admin.get(`/admin/${table}`, { ...query, limit: 2, ...(cursor && { cursor }) }),
  );
  return page.nextCursor
    ? [...page.items, ...(await rowsOf(table, query, page.nextCursor))]
    : page.items;
}

async function expectSortedBy(table, query, sorts) {
  const all = await rowsOf(table, query);
  for (const sort of sorts) {
    const rising = await rowsOf(table, { ...query, sort });
    expect(rising.map((row) => row[sort])).toEqual(all.map((row) => row[sort]).sort());
    expect(await rowsOf(table, { ...query, sort, descending: true })).toEqual(rising.reverse());
  }
}

test("an offer's status follows its dates, weekdays, festival and restaurant", async () => {
  const restaurant = await world.addRestaurant({ name: 'Tiffin Room' });
  const later = await addFestival(world, { startDate: '2027-03-15' });
  const shelved = await addFestival(world, { archived: true });
  const cases = {
    running: { validFrom: TODAY, validTo: TODAY, ...FREE_DISH },
    coming: { festivalId: later.id },
    ended: { validTo: '2027-03-09' },
    never: { validFrom: TODAY, validTo: TOMORROW, days: [0] },
    festivalArchived: { festivalId: shelved.id },
    archived: { archived: true },
  };
  for (const [description, fields] of Object.entries(cases))
    await addOffer(world, restaurant, { ...fields, description });
  const here = { restaurantId: restaurant.id };

  const rows = await rowsOf('offers', here);
  expect(rows).toHaveLength(5);
  for (const { status, description } of rows) expect(status).toBe(description);
  expect(await rowsOf('offers', { ...here, archived: true })).toMatchObject([
    { status: 'archived' },
  ]);
  expect(await rowsOf('offers', { festivalId: later.id })).toMatchObject([
    { startsOn: '2027-03-15' },
  ]);
  for (const filter of [{ status: 'running' }, { type: 'freeDish' }, { q: 'RUNN tiffin' }])
    expect(await rowsOf('offers', { ...here, ...filter })).toMatchObject([{ status: 'running' }]);
  for (const status of ['coming', 'ended'])
    expect(await rowsOf('offers', { ...here, status })).toMatchObject([{ status }]);
  await expectSortedBy('offers', here, ['restaurantName', 'validFrom', 'validTo']);

  await ok(admin.patch(`/admin/restaurants/${restaurant.id}`, { archived: true }));
  expect(await rowsOf('offers', { ...here, type: 'freeDish' })).toMatchObject([
    { status: 'restaurantHidden' },
  ]);
});

test('festivals are listed with their status and their offers', async () => {
  await addFestival(world, { name: 'Mela C', startDate: '2027-03-01', endDate: '2027-03-09' });
  const { id: festivalId } = await addFestival(world, { name: 'Mela A', endDate: TODAY });
  await addFestival(world, { name: 'Mela B', startDate: TOMORROW });
  const restaurant = await world.addRestaurant();
  for (const archived of [false, true]) await addOffer(world, restaurant, { festivalId, archived });

  expect(await rowsOf('festivals', { q: 'mela' })).toMatchObject([
    { status: 'ended', offers: 0 },
    { status: 'running', offers: 1 },
    { status: 'coming', offers: 0 },
  ]);
  expect(await rowsOf('festivals', { q: 'mela', status: 'coming' })).toMatchObject([
    { name: 'Mela B' },
  ]);
  await expectSortedBy('festivals', { q: 'mela' }, ['name', 'startDate']);
});

test('events that have not ended are listed first, each with its status', async () => {
  const add = (title, fields = {}) => addEvent(world, { title, venue: 'Town Hall', ...fields });
  await add('onSale');
  await add('started', { startsAt: ist(`${TODAY} 11:00`) });
  await add('ended', { startsAt: ist('2027-03-08 20:00') });
  await add('archived', { archived: true });
  await ok(cancelEvent(admin, await add('cancelled')));
  await buy(
    world,
    await world.signIn(),
    await add('soldOut', { tiers: [{ ...GENERAL, seats: 1 }] }),
  );
  const q = 'town hall';

  const rows = await rowsOf('events', { q });
  expect(rows).toHaveLength(4);
  for (const { status, title } of rows) expect(status).toBe(title);
  expect(await rowsOf('events', { q, when: 'past' })).toMatchObject([{ status: 'ended' }]);
  expect(await rowsOf('events', { q, archived: true })).toMatchObject([{ status: 'archived' }]);
  expect(await rowsOf('events', { q, category: 'music' })).toEqual([]);
  await expectSortedBy('events', { q, when: 'any' }, ['startsAt', 'title']);
});

test.each([
  ['offers', 'description', async () => addOffer(world, await world.addRestaurant())],
  ['festivals', 'name', () => addFestival(world)],
  ['events', 'title', () => addEvent(world)],
])('of two edits to %s from one version, the second is refused', async (table, field, add) => {
  const { id, version } = await add();
  const path = `/admin/${table}/${id}`;
  await ok(admin.patch(path, { [field]: 'First', version }));
  expect(await outcome(admin.patch(path, { [field]: 'Second', version }))).toBe(
    '409 edit_conflict',
  );
  expect(await ok(admin.get(path))).toMatchObject({ [field]: 'First', version: version + 1 });
});

test('door staff are saved with the rest of an edit, or not at all, and a sale is no edit', async () => {
  const [first, second] = [world.newPhone(), world.newPhone()];
  const event = await addEvent(world, { doorPhones: [first] });
  await buy(world, await world.signIn(), event);
  const patch = { doorPhones: [second], version: event.version };

  expect(await outcome(changeEvent(world, event, { ...patch, tiers: [FRONT_ROW] }))).toBe(
    '409 tier_has_orders',
  );
  expect((await ok(admin.get(`/admin/events/${event.id}`))).doorStaff).toMatchObject([
    { phone: first },
  ]);
  expect((await ok(changeEvent(world, event, patch))).doorStaff).toMatchObject([{ phone: second }]);
});

test('the preview of a cancellation counts what is paid, and no open or refunded order', async () => {
  const event = await addEvent(world);
  const [regular, other] = [await world.signIn(), await world.signIn()];
  await earnCredit(world, regular, 50_00);
  await buy(world, regular, event, { qty: 2, usePromo: true });
  await buy(world, regular, event, { tier: 'Free' });
  const { paymentId } = await buy(world, other, event);
  await ok(admin.post(`/admin/payments/${paymentId}/refund`, { reason: 'Bought twice' }));
  await ok(order(other, event));

  expect(await ok(admin.get(`/admin/events/${event.id}/cancel`))).toEqual({
    people: 1,
    tickets: 3,
    money: 950_00,
    promoRestored: 50_00,
  });
});

test('a search for a word in over a thousand offers still finds the last of them', async () => {
  const { id } = await world.addRestaurant({ name: 'Kulfi Corner' });
  await world.db.run(sql`
    insert into offers (restaurant_id, type, description, valid_from, valid_to, archived)
    select ${id}, 'freeDish', 'Scoop ' || n, ${TODAY}::date - n, ${TODAY}, true
    from generate_series(1, 1100) as n`);
  for (const q of ['scoop', 'kulfi', 'kulfi 1100']) {
    const query = { q, archived: true, sort: 'validFrom', limit: 1 };
    const { items } = await ok(admin.get('/admin/offers', query));
    expect(items, q).toMatchObject([{ description: 'Scoop 1100' }]);
  }
});
