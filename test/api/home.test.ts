import { addDays } from '@aaiye/rules/time';
import sql from 'sql-template-tag';
import { expect, test } from 'vitest';

import { allItems, idsOf } from '../support/answers';
import { ok } from '../support/client';
import { useWorld } from '../support/use-world';
import { book, ist, TODAY, TOMORROW } from '../support/world';

const world = await useWorld();

async function newCity() {
  const cityId = (await world.addCity()).id;
  return {
    cityId,
    add: (fields = {}) => world.addRestaurant({ cityId, ...fields }),
    home: (query = {}) => ok(world.guest.get('/home', { cityId, ...query })),
  };
}

const addOffer = ({ id }, percent, fields = {}) =>
  ok(
    world.admin.post('/admin/offers', {
      restaurantId: id,
      type: 'percentBill',
      percent,
      description: 'Off the bill',
      validFrom: TODAY,
      validTo: TODAY,
      ...fields,
    }),
  );
const percentsOf = ({ offers }) => offers.map(({ offer }) => offer.percent);

test('a city with no restaurants has an empty Home', async () => {
  expect(await (await newCity()).home()).toEqual({
    trendingCuisines: [],
    nearYou: { items: [], nextCursor: null },
    offers: [],
    luxury: [],
    festival: null,
    events: [],
  });
});

test('search continues "Near you", with or without a position', async () => {
  const { cityId, add, home } = await newCity();
  await Promise.all(Array.from({ length: 22 }, (_, step) => add({ lat: 19 + step / 100 })));
  for (const query of [{ cityId }, { cityId, lat: 19.1, lng: 72.8 }]) {
    const { items, nextCursor: cursor } = (await home(query)).nearYou;
    const rest = await allItems(world.guest, '/restaurants', { ...query, cursor });
    expect([...items, ...rest]).toEqual(await allItems(world.guest, '/restaurants', query));
  }
});

test('luxury is the discounted part of the costliest quarter whose cost is known', async () => {
  const { add, home } = await newCity();
  const costs = [5000, 4000, 3000, 2000, ...Array(8).fill(500), 0, 0, 0, 0];
  const places = await Promise.all(costs.map((costForTwo) => add({ costForTwo })));
  for (const index of [1, 2, 3]) await addOffer(places[index], index * 10);

  const { offers, luxury } = await home();
  expect(idsOf(offers)).toEqual(idsOf([places[3], places[2], places[1]]));
  expect(idsOf(luxury)).toEqual(idsOf([places[2], places[1]]));
});

test('offers change at midnight in India, and back again, with no job run', async () => {
  const { add, home } = await newCity();
  const place = await add();
  await addOffer(place, 30);
  await addOffer(place, 10, { validTo: TOMORROW });
  for (const [now, percent] of [
    [`${TODAY} 23:59`, 30],
    [`${TOMORROW} 00:00`, 10],
    [`${TODAY} 00:00`, 30],
  ]) {
    world.standIns.clock.set(ist(now));
    expect(percentsOf(await home())).toEqual([percent]);
  }
});

test('offers written at the same moment leave one card, with the largest', async () => {
  const { add, home } = await newCity();
  const place = await add();
  const offers = await Promise.all([40, 5, 35, 10, 20, 15].map((each) => addOffer(place, each)));
  expect(percentsOf(await home())).toEqual([40]);

  await ok(world.admin.patch(`/admin/offers/${offers[0].id}`, { archived: true }));
  expect(percentsOf(await home())).toEqual([35]);
});

test('equal discounts follow a new rating, and a restaurant takes its offer to a new city', async () => {
  const [from, to] = [await newCity(), await newCity()];
  const places = [await from.add(), await from.add()];
  for (const place of places) await addOffer(place, 20);
  for (const [index, { id }] of places.entries()) {
    await world.db.run(sql`update restaurants set rating_avg = ${index + 3} where id = ${id}`);
    expect((await from.home()).offers[0].id).toBe(id);
  }

  await ok(world.admin.patch(`/admin/restaurants/${places[0].id}`, { cityId: to.cityId }));
  expect(idsOf((await to.home()).offers)).toEqual([places[0].id]);
  expect(idsOf((await from.home()).offers)).toEqual([places[1].id]);
});

test('a festival and its offers show just while it runs', async () => {
  const { add, home } = await newCity();
  const fields = { name: 'Spring Feast', startDate: TOMORROW, endDate: TOMORROW };
  const { id } = await ok(world.admin.post('/admin/festivals', fields));
  await addOffer(await add(), 50, { festivalId: id, validTo: TOMORROW });
  expect(await home()).toMatchObject({ festival: null, offers: [] });

  await ok(world.admin.patch(`/admin/festivals/${id}`, { startDate: TODAY }));
  expect(await home()).toMatchObject({ festival: { id }, offers: [{ offer: { percent: 50 } }] });

  await ok(world.admin.patch(`/admin/festivals/${id}`, { archived: true }));
  expect(await home()).toMatchObject({ festival: null, offers: [] });
});

test('cuisines count each listed restaurant once, in any case', async () => {
  const { cityId, add } = await newCity();
  for (const cuisines of [['Thai', 'thai'], ['Thai', 'Goan'], ['THAI'], ['Thai']]) {
    await add({ cuisines });
  }
  const { id } = await add({ cuisines: ['Parsi'] });
  await ok(world.admin.patch(`/admin/restaurants/${id}`, { archived: true }));

  expect(await allItems(world.guest, '/cuisines', { cityId })).toEqual([
    { name: 'Thai', restaurants: 4 },
    { name: 'Goan', restaurants: 1 },
  ]);
});

test('trending follows recent bookings, and restaurant counts while there are none', async () => {
  const { add, home } = await newCity();
  const [goan, thai] = await Promise.all(
    ['Goan', 'Thai', 'Thai'].map((cuisine) => add({ cuisines: [cuisine] })),
  );
  async function trendingOn(day) {
    await world.setClock(ist(`${day} 13:00`));
    const { trendingScore } = await ok(world.guest.get(`/restaurants/${goan.id}`));
    return [trendingScore, ...(await home()).trendingCuisines];
  }
  const diner = await world.signIn();
  await ok(book(diner, goan));
  await ok(diner.post(`/bookings/${(await ok(book(diner, thai))).id}/cancel`));

  expect(await trendingOn(TODAY)).toEqual([1, 'Goan', 'Thai']);
  expect(await trendingOn(addDays(TODAY, 15))).toEqual([0, 'Thai', 'Goan']);
  expect(await trendingOn(addDays(TODAY, 14))).toEqual([1, 'Goan', 'Thai']);
});
