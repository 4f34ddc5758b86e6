import { randomUUID } from 'node:crypto';

import { addDays, weekdayOf } from '@aaiye/rules/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { badFields, idsOf } from '../support/answers';
import { FRIDAY, FRIDAY_NIGHTS } from '../support/bookings';
import { ok, outcome } from '../support/client';
import { addFestival, addOffer, FREE_DISH, offerAt } from '../support/offers';
import { useWorld } from '../support/use-world';
import { book, ist, TODAY, TOMORROW } from '../support/world';

const world = await useWorld();
const { admin, guest } = world;
const offersOn = async ({ id }, date?) =>
  (await ok(guest.get(`/restaurants/${id}/offers`, date && { date }))).items;

test('an offer runs daily and needs no payment in the app, unless it says so', async () => {
  const offer = await addOffer(world, await world.addRestaurant());
  expect(offer).toMatchObject({ days: [], requiresInAppPay: false, festivalId: null });

  const changed = await ok(admin.patch(`/admin/offers/${offer.id}`, { days: [5, 1, 5] }));
  expect(changed).toEqual({ ...offer, days: [1, 5], version: 2 });
});

test("where bills are paid at the table, a booking keeps the offer behind the card's price", async () => {
  const [atTable, inApp] = [
    await world.addRestaurant(),
    await world.addRestaurant({ paysInApp: true }),
  ];
  const daily = await addOffer(world, atTable);
  const best = await addOffer(world, atTable, { percent: 30, validTo: TOMORROW });
  await addOffer(world, atTable, { percent: 40, requiresInAppPay: true });
  await addOffer(world, atTable, { percent: 50, type: 'percentDrinks' });
  await addOffer(world, inApp);
  const diner = await world.signIn();

  const booking = await ok(book(diner, atTable));
  expect(booking).toMatchObject({ offerId: best.id, offer: { percent: 30 } });
  const moved = await ok(diner.patch(`/bookings/${booking.id}`, { date: FRIDAY, offerId: null }));
  expect(moved).toMatchObject({ offerId: daily.id, offer: { percent: 20 } });
  expect((await ok(book(diner, inApp))).offer).toBeNull();
});

test.each([
  ['restaurantId', { restaurantId: randomUUID() }],
  ['festivalId', { festivalId: randomUUID() }],
  ['validTo', { validTo: '2027-02-28' }],
  ['percent', { percent: 51 }],
  ['percent', { percent: null }],
  ['percent', { type: 'freeDish' }],
  ['days.0', { days: [7] }],
  ['description', { description: ' ' }],
])('a bad %s is named, whether added or changed (%#)', async (field, fault) => {
  const restaurant = await world.addRestaurant();
  const { archived, version, ...offer } = await addOffer(world, restaurant);

  expect(await badFields(admin.post('/admin/offers', offerAt(restaurant, fault)))).toEqual([field]);
  expect(await badFields(admin.patch(`/admin/offers/${offer.id}`, fault))).toEqual([field]);
  expect(await offersOn(restaurant)).toEqual([offer]);
});

test("a restaurant comes with today's offers, largest first, and today is India's", async () => {
  const restaurant = await world.addRestaurant();
  const dish = await addOffer(world, restaurant, FREE_DISH);
  const food = await addOffer(world, restaurant, { type: 'percentFood' });
  const bill = await addOffer(world, restaurant);
  const ending = await addOffer(world, restaurant, { type: 'buffet', percent: 50, validTo: TODAY });
  const shown = async () => idsOf((await ok(guest.get(`/restaurants/${restaurant.id}`))).offers);

  await world.setClock(ist(`${TODAY} 23:55`));
  expect(await shown()).toEqual(idsOf([ending, bill, food, dish]));
  await world.setClock(ist(`${TOMORROW} 00:00`));
  expect(await shown()).toEqual(idsOf([bill, food, dish]));
});

test("an offer runs on just the days that its dates, weekdays and festival's dates allow", async () => {
  const day = fc.nat(9).map((ahead) => addDays(TODAY, ahead));
  const range = fc.tuple(day, day).map((ends) => ends.toSorted());
  const everyDate = Array.from({ length: 10 }, (_, ahead) => addDays(TODAY, ahead));
  const within = (date, [first, last]) => first <= date && date <= last;

  await fc.assert(
    fc.asyncProperty(
      range,
      fc.subarray([0, 1, 2, 3, 4, 5, 6]),
      fc.option(range, { freq: 2 }),
      async (own, days, festive) => {
        const restaurant = await world.addRestaurant();
        const festival =
          festive && (await addFestival(world, { startDate: festive[0], endDate: festive[1] }));
        await addOffer(world, restaurant, {
          validFrom: own[0],
          validTo: own[1],
          days,
          festivalId: festival?.id,
        });

        const lists = await Promise.all(everyDate.map((date) => offersOn(restaurant, date)));
        expect(everyDate.filter((_, index) => lists[index].length > 0)).toEqual(
          everyDate
            .filter((date) => within(date, own) && within(date, festive ?? own))
            .filter((date) => days.length === 0 || days.includes(weekdayOf(date))),
        );
      },
    ),
    { numRuns: 20 },
  );
});

test('a booking keeps its offer as it stood, for the diner and the staff', async () => {
  const restaurant = await world.addRestaurant();
  const { id, description } = await addOffer(world, restaurant, { requiresInAppPay: true });
  const diner = await world.signIn();
  const booking = await ok(book(diner, restaurant, { offerId: id }));
  await ok(admin.patch(`/admin/offers/${id}`, { percent: 5, description: 'Less', archived: true }));

  const kept = { offerId: id, offer: { id, percent: 20, description, requiresInAppPay: true } };
  const desk = await ok(
    admin.get('/partner/bookings', { restaurantId: restaurant.id, date: TOMORROW }),
  );
  expect(await ok(diner.get(`/bookings/${booking.id}`))).toMatchObject(kept);
  expect(desk.items).toMatchObject([kept]);
  expect(await offersOn(restaurant)).toEqual([]);
});

test("nothing is booked with an offer that isn't the restaurant's on that date", async () => {
  const restaurant = await world.addRestaurant();
  const diner = await world.signIn();
  const endsToday = await addFestival(world, { endDate: TODAY });
  const unusable = [
    { id: randomUUID() },
    await addOffer(world, await world.addRestaurant()),
    await addOffer(world, restaurant, { days: [weekdayOf(TODAY)] }),
    await addOffer(world, restaurant, { festivalId: endsToday.id }),
    await addOffer(world, restaurant, { archived: true }),
  ];

  for (const offerId of idsOf(unusable))
    expect(await outcome(book(diner, restaurant, { offerId }))).toBe('400 offer_unavailable');
  expect((await ok(diner.get('/bookings'))).items).toEqual([]);
});

test("Friday's offer covers Friday's slot after midnight", async () => {
  const restaurant = await world.addRestaurant(FRIDAY_NIGHTS);
  const { id: offerId } = await addOffer(world, restaurant, { days: [5], validTo: FRIDAY });
  const request = { date: FRIDAY, slot: '00:30', offerId };
  expect(await ok(book(await world.signIn(), restaurant, request))).toMatchObject(request);
});
