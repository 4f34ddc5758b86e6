import { restockStore } from '@aaiye/dev-server/restock-store';
import { createStandIns } from '@aaiye/dev-server/stand-ins/index';
import { expect, onTestFinished, test } from 'vitest';

import { ok } from '../support/client';
import { atStore, newMember, purchase } from '../support/memberships';
import { addOffer } from '../support/offers';
import { openBill, payBill, refund } from '../support/payments';
import { useWorld } from '../support/use-world';
import { book, ist, TODAY, TOMORROW } from '../support/world';

const world = await useWorld();
const partner = await world.addRestaurant({ paysInApp: true, memberPartner: true });
const bill = { restaurantId: partner.id, billAmount: 1000_00 };
const discountOf = async (diner) => (await ok(diner.post('/payments/quote', bill))).discount;
const membershipOf = (diner) => ok(diner.get('/membership'));

test('a false proof makes no member', async () => {
  const diner = await world.signIn();
  expect((await diner.post('/membership', { proof: 'made up' })).status).toBe(400);
  expect((await diner.get('/membership')).status).toBe(404);
});

test('a proof serves one account, even when several send it at once', async () => {
  const diners = await Promise.all([1, 2, 3, 4].map(() => world.signIn()));
  const bought = await purchase(world);
  const answers = await Promise.all(diners.map((diner) => diner.post('/membership', bought)));
  expect(answers.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409]);
  expect((await Promise.all(diners.map(discountOf))).sort()).toEqual([0, 0, 0, 250_00]);
});

test.each(['pastDue', 'expired'])('%s gives no discount', async (status) => {
  expect(await discountOf(await newMember(world, { status }))).toBe(0);
});

test('cancelled with 20 days to run, it gives 25% for those days and none after', async () => {
  const member = await newMember(world, { currentPeriodEnd: '2027-03-30' });
  await atStore(world, member, { status: 'cancelledPendingEnd', notify: true });
  await world.setClock(ist('2027-03-30 23:58'));
  expect(await discountOf(member)).toBe(250_00);
  await world.setClock(ist('2027-03-31 00:00'));
  expect(await discountOf(member)).toBe(0);
  expect((await membershipOf(member)).status).toBe('expired');
});

test('a renewal leaves no gap, and arrives with the app closed', async () => {
  const member = await newMember(world, { currentPeriodEnd: TODAY });
  world.standIns.clock.set(ist(`${TOMORROW} 00:00`));
  expect(await discountOf(member)).toBe(250_00);
  await world.passTime(0);
  expect(await membershipOf(member)).toMatchObject({
    status: 'active',
    currentPeriodEnd: '2027-04-09',
  });
});

test('a notification only prompts a look-up, and a lost one is made up for in a day', async () => {
  const member = await newMember(world);
  const subscriptionId = member.membership.externalSubscriptionId;
  await atStore(world, member, { status: 'pastDue' });
  await ok(world.guest.post('/membership/notification', { subscriptionId, status: 'active' }));
  expect((await membershipOf(member)).status).toBe('pastDue');
  await atStore(world, member, { status: 'active' });
  await world.setClock(ist(`${TOMORROW} 12:10`));
  expect(await discountOf(member)).toBe(250_00);
});

test('the overview counts real places, and savings on bills that stayed paid', async () => {
  await world.addRestaurant({ memberPartner: true, fiveStarBuffet: true });
  const member = await newMember(world);
  await payBill(world, member, partner);
  await ok(refund(world.admin, await payBill(world, member, partner)));
  await ok(openBill(member, partner));
  expect((await ok(member.get('/membership/overview'))).saved).toBe(500_00);
  expect(await ok(world.guest.get('/membership/overview'))).toEqual({
    membership: null,
    partnerCount: 2,
    buffetCount: 1,
    cities: [{ cityId: world.city.id, partnerCount: 2, buffetCount: 1 }],
    saved: 0,
    missed: { amount: 0, bills: 0 },
  });
});

test('without a store the membership is not sold', async () => {
  const { gateways, store } = world.standIns;
  onTestFinished(() => void (gateways.store = store));
  gateways.store = undefined;
  expect((await world.admin.post('/membership', await purchase(world))).status).toBe(409);
  expect((await ok(world.guest.get('/features'))).membership).toBe(false);
});

test('a booking carries the 1+1 buffet if its diner will be a member on the day', async () => {
  const hotel = await world.addRestaurant({ fiveStarBuffet: true });
  const hasBuffet = async (diner, place = hotel) =>
    (await ok(book(diner, place, { date: '2027-03-20' }))).memberBuffet;
  const renewing = await newMember(world, { currentPeriodEnd: TOMORROW });
  const leavingOn = (currentPeriodEnd) =>
    newMember(world, { status: 'cancelledPendingEnd', currentPeriodEnd });
  expect(await hasBuffet(renewing)).toBe(true);
  expect(await hasBuffet(renewing, partner)).toBe(false);
  expect(await hasBuffet(await leavingOn('2027-03-20'))).toBe(true);
  expect(await hasBuffet(await leavingOn('2027-03-19'))).toBe(false);
  expect(await hasBuffet(await world.signIn())).toBe(false);
});

test('the stand-in store still knows its members after a restart', async () => {
  const { membership } = await newMember(world);
  const { store } = createStandIns();
  await restockStore(world.db, store);
  expect((await store.lookUp(membership.externalSubscriptionId)).status).toBe('active');
});

test('a diner is told what more it would have saved, on their own paid bills at partners', async () => {
  const diner = await world.signIn();
  await payBill(world, diner, partner, { billAmount: 999_99 });
  for (const percent of [15, 40]) {
    const place = await world.addRestaurant({ paysInApp: true, memberPartner: true });
    await addOffer(world, place, { percent });
    await payBill(world, diner, place);
  }
  await payBill(world, diner, await world.addRestaurant({ paysInApp: true }));
  await ok(refund(world.admin, await payBill(world, diner, partner)));
  await ok(openBill(diner, partner));
  await payBill(world, await world.signIn(), partner);

  const { missed } = await ok(diner.get('/membership/overview'));
  expect(missed).toEqual({ amount: 249_99 + 200_00, bills: 2 });
});
