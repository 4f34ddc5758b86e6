import { expect, test } from 'vitest';

import { cancel } from '../support/bookings';
import { ok } from '../support/client';
import { addEvent, buy } from '../support/events';
import { addOffer } from '../support/offers';
import { openBill, payBill, refund } from '../support/payments';
import { useWorld } from '../support/use-world';
import { book, ist, TODAY, TOMORROW } from '../support/world';

const world = await useWorld();
const overviewOf = (query = {}) =>
  ok(world.admin.get('/admin/overview', { from: '2027-03-09', to: TOMORROW, ...query }));
const NONE = { bookings: 0, covers: 0, payments: 0, collected: 0, discounts: 0, cashback: 0 };

test('before any business, it says which first steps are done', async () => {
  expect(await overviewOf()).toMatchObject({
    totals: NONE,
    cities: [],
    firstSteps: { city: true, restaurant: false, slots: false, staff: false, offer: false },
  });
  const restaurant = await world.addRestaurant();
  await world.staffOf(restaurant);
  await addOffer(world, restaurant);
  expect(Object.values((await overviewOf()).firstSteps)).toEqual(Array(5).fill(true));
});

test("it counts standing bookings and kept payments by India's day and by city", async () => {
  const pune = await world.addCity({ name: 'Pune' });
  const restaurant = await world.addRestaurant({ paysInApp: true, cashbackPercent: 10 });
  await addOffer(world, restaurant);
  const event = await addEvent(world, { cityId: pune.id });
  const diner = await world.signIn();

  await ok(book(diner, restaurant, { partySize: 3 }));
  await ok(cancel(diner, await ok(book(diner, restaurant, { slot: '13:00' }))));
  await ok(book(diner, await world.addRestaurant({ cityId: pune.id }), { date: TODAY }));
  await ok(refund(world.admin, await payBill(world, diner, restaurant)));
  await buy(world, diner, event, { tier: 'Free' });
  await world.setClock(ist(`${TODAY} 23:58`));
  await buy(world, diner, event);
  await world.setClock(ist(`${TOMORROW} 00:00`));
  await payBill(world, diner, restaurant);
  await ok(openBill(diner, restaurant));

  const inPune = { ...NONE, bookings: 1, covers: 2, payments: 1, collected: 500_00 };
  const inMumbai = {
    bookings: 1,
    covers: 3,
    payments: 1,
    collected: 1600_00,
    discounts: 400_00,
    cashback: 160_00,
  };
  expect(await overviewOf()).toEqual({
    totals: { ...inMumbai, bookings: 2, covers: 5, payments: 2, collected: 2100_00 },
    days: [
      { day: '2027-03-09', ...NONE },
      { day: TODAY, ...inPune },
      { day: TOMORROW, ...inMumbai },
    ],
    cities: [
      { id: world.city.id, name: 'Mumbai', ...inMumbai },
      { id: pune.id, name: 'Pune', ...inPune },
    ],
    outstandingCredit: 160_00,
    firstSteps: null,
  });
  expect((await overviewOf({ cityId: pune.id })).totals).toEqual(inPune);
  expect((await overviewOf({ to: TODAY })).totals).toEqual(inPune);
  expect((await overviewOf({ from: TOMORROW })).totals).toEqual(inMumbai);
});
