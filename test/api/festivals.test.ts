import { expect, test } from 'vitest';

import { allItems, badFields, idsOf } from '../support/answers';
import { ok, outcome } from '../support/client';
import { addFestival, addOffer, FREE_DISH, SPRING_FEAST } from '../support/offers';
import { useWorld } from '../support/use-world';
import { ist } from '../support/world';

const world = await useWorld();
const { admin, guest } = world;
const restaurant = await world.addRestaurant();
const dealsOf = ({ id }) =>
  allItems(guest, `/festivals/${id}/deals`, { cityId: world.city.id, limit: 2 });

test("a festival can't end before it starts", async () => {
  const { id } = await addFestival(world);
  const late = { startDate: '2027-03-21' };
  expect(await badFields(admin.post('/admin/festivals', { ...SPRING_FEAST, ...late }))).toEqual([
    'endDate',
  ]);
  expect(await badFields(admin.patch(`/admin/festivals/${id}`, late))).toEqual(['endDate']);
  expect(await ok(guest.get(`/festivals/${id}`))).toEqual({
    id,
    ...SPRING_FEAST,
    bannerImage: null,
  });
});

test('deals are paged largest first, and ties neither repeat nor go missing', async () => {
  const festival = await addFestival(world);
  const added = [];
  for (const fields of [FREE_DISH, {}, { percent: 50 }, {}, FREE_DISH, {}, {}])
    added.push(await addOffer(world, restaurant, { ...fields, festivalId: festival.id }));

  const deals = await dealsOf(festival);
  expect(deals.map(({ percent }) => percent)).toEqual([50, 20, 20, 20, 20, null, null]);
  expect(idsOf(deals).sort()).toEqual(idsOf(added).sort());
  expect(deals[0].restaurant).toMatchObject({ id: restaurant.id, name: restaurant.name });
});

test("only deals that the city's diners can still use are listed", async () => {
  const festival = await addFestival(world, { startDate: '2027-03-01', endDate: '2027-03-13' });
  const deal = (place, fields?) => addOffer(world, place, { festivalId: festival.id, ...fields });
  const onSaturday = await deal(restaurant, { days: [6] });
  await deal(restaurant, { days: [0, 1, 2] });
  await deal(restaurant, { validTo: '2027-03-09' });
  await deal(restaurant, { validFrom: '2027-03-14' });
  await deal(restaurant, { archived: true });
  await deal(await world.addRestaurant({ archived: true }));
  await deal(await world.addRestaurant({ cityId: (await world.addCity()).id }));

  expect(idsOf(await dealsOf(festival))).toEqual([onSaturday.id]);
});

test('deals show before the festival, with its dates, and are gone after it', async () => {
  const festival = await addFestival(world, { startDate: '2027-03-18' });
  await addOffer(world, restaurant, { festivalId: festival.id });
  expect(await dealsOf(festival)).toMatchObject([
    { validFrom: '2027-03-18', validTo: '2027-03-20' },
  ]);

  await world.setClock(ist('2027-03-21 00:00'));
  expect(await dealsOf(festival)).toEqual([]);
});

test('archiving a festival hides it and stops its offers', async () => {
  const { id } = await addFestival(world);
  const place = await world.addRestaurant();
  await addOffer(world, place, { festivalId: id });
  await ok(admin.patch(`/admin/festivals/${id}`, { archived: true }));

  expect(await outcome(guest.get(`/festivals/${id}`))).toBe('404 not_found');
  expect((await ok(guest.get(`/restaurants/${place.id}`))).offers).toEqual([]);
});
