import { expect, onTestFinished, test } from 'vitest';

import { allItems, badFields, idsOf } from '../support/answers';
import { mark, statusOf } from '../support/bookings';
import { ok, outcome } from '../support/client';
import { addOffer } from '../support/offers';
import { earnCredit, openBill, payBill, refund, report } from '../support/payments';
import { writeReview } from '../support/reviews';
import { useWorld } from '../support/use-world';
import { book, ist, TOMORROW } from '../support/world';

const world = await useWorld();
const newVisit = () =>
  Promise.all([world.signIn(), world.addRestaurant({ paysInApp: true, cashbackPercent: 10 })]);
const quote = (diner, { id }) =>
  ok(diner.post('/payments/quote', { restaurantId: id, billAmount: 2000_00 }));

/** Tomorrow at 8 pm with 30% off, which has since been cut to 10%. */
async function bookedWithEditedOffer() {
  const [diner, place] = await newVisit();
  const offer = await addOffer(world, place, { percent: 30 });
  await ok(book(diner, place, { offerId: offer.id }));
  await ok(world.admin.patch(`/admin/offers/${offer.id}`, { percent: 10 }));
  await world.setClock(ist(`${TOMORROW} 21:00`));
  return [diner, place];
}

test('a booked offer is honoured within six hours of the slot', async () => {
  const [diner, place] = await bookedWithEditedOffer();
  const discounts = [];
  for (const time of ['11 13:59', '11 14:01', '12 01:59', '12 02:01']) {
    await world.setClock(ist(`2027-03-${time}`));
    discounts.push((await quote(diner, place)).discount);
  }
  expect(discounts).toEqual([200_00, 600_00, 600_00, 200_00]);
});

test('a booked offer serves one payment, and a failed one gives it back', async () => {
  const [diner, place] = await bookedWithEditedOffer();
  const opened = await Promise.all([1, 2, 3].map(() => ok(openBill(diner, place))));
  expect(opened.map(({ discount }) => discount).sort()).toEqual([200_00, 200_00, 600_00]);
  for (const payment of opened) await ok(report(diner, payment, 'failed'));
  expect((await payBill(world, diner, place)).discount).toBe(600_00);
  expect((await payBill(world, diner, place)).discount).toBe(200_00);
});

test('staff earn cashback anywhere but at their own restaurant', async () => {
  const [[, own], [, other]] = [await newVisit(), await newVisit()];
  const staff = await world.staffOf(own);
  expect((await payBill(world, staff, own)).cashback).toBe(0);
  expect((await payBill(world, staff, other)).cashback).toBe(200_00);
});

test('nothing is charged if the amount has changed since the diner saw it', async () => {
  const [diner, place] = await newVisit();
  const { payable: expectedPayable } = await quote(diner, place);
  await addOffer(world, place);
  expect(await outcome(openBill(diner, place, { expectedPayable }))).toBe('409 amount_changed');
  expect(await allItems(diner, '/payments')).toEqual([]);
  expect(await outcome(openBill(diner, place, { expectedPayable: 1600_00 }))).toBe('201');
});

test.each([
  [0, '₹1 or more'],
  [-100, 'negative'],
  [1000.5, 'whole number of paise'],
  [500_000_01, '₹5,00,000'],
  [1e30, '₹5,00,000'],
  ['2000', 'amount in paise'],
])('a bill of %j is refused in plain words', async (billAmount, words) => {
  const answer = await openBill(...(await newVisit()), { billAmount });
  expect(await badFields(answer)).toEqual(['billAmount']);
  expect(answer.body.error.message).toContain(words);
});

test('a restaurant that takes no payment in the app refuses one', async () => {
  const place = await world.addRestaurant({ paysInApp: false });
  expect(await outcome(openBill(world.admin, place))).toBe('409 pays_at_table');
});

test('with no gateway, payments are off and the server says so', async () => {
  const { gateways, gateway } = world.standIns;
  delete gateways.payments;
  onTestFinished(() => void (gateways.payments = gateway));
  expect((await ok(world.guest.get('/features'))).payments).toBe(false);
  expect(await outcome(openBill(...(await newVisit())))).toBe('409 payments_off');
});

test('paying completes a booking only once it is seated', async () => {
  const [diner, place] = await newVisit();
  const booking = await ok(book(diner, place));
  await world.setClock(ist(`${TOMORROW} 20:05`));
  await payBill(world, diner, place);
  expect(await statusOf(diner, booking)).toBe('confirmed');
  await ok(mark(await world.staffOf(place), booking, 'seated'));
  await payBill(world, diner, place);
  expect(await statusOf(diner, booking)).toBe('completed');
});

test('only a payment that stands paid opens the review gate and counts as trending', async () => {
  const [diner, place] = await newVisit();
  await ok(openBill(diner, place));
  await ok(refund(world.admin, await payBill(world, diner, place)));
  expect(await outcome(writeReview(diner, place))).toBe('403 visit_required');
  await payBill(world, diner, place);
  expect(await outcome(writeReview(diner, place))).toBe('201');
  await world.passTime(1000);
  expect((await ok(world.guest.get(`/restaurants/${place.id}`))).trendingScore).toBe(1);
});

test("staff see their own day's takings, with promo credit owed and refunds left out", async () => {
  const [diner, place] = await newVisit();
  const staff = await world.staffOf(place);
  await earnCredit(world, diner, 50_00);
  const paid = await payBill(world, diner, place, { usePromo: true });
  const refunded = await ok(refund(world.admin, await payBill(world, diner, place)));
  await ok(openBill(diner, place));

  const query = { restaurantId: place.id };
  const { items, takings } = await ok(staff.get('/partner/payments', query));
  expect(idsOf(items)).toEqual(idsOf([refunded, paid]));
  expect(items[1]).toMatchObject({
    receiptCode: paid.receiptCode,
    payable: 1950_00,
    owed: 2000_00,
  });
  expect(takings).toEqual({ count: 1, owed: 2000_00 });
  expect(await staff.pushes()).toHaveLength(3);

  await world.setClock(ist(`${TOMORROW} 00:00`));
  expect(await allItems(staff, '/partner/payments', query)).toEqual([]);
  const stranger = await world.staffOf(await world.addRestaurant());
  expect(await outcome(stranger.get('/partner/payments', query))).toBe('403 forbidden');
});
