import { randomUUID } from 'node:crypto';

import { MINUTE_MS } from '@aaiye/rules/time';
import { featuresApi } from '@aaiye/schemas/features';
import { paymentApi } from '@aaiye/schemas/payment';
import { AccessibilityInfo, Platform } from 'react-native';

import { call } from '@/api/client';

import { meera } from '../samples/accounts';
import { aBooking, serveBookings } from '../samples/bookings';
import { anOffer } from '../samples/offers';
import { kokum, serveRestaurants } from '../samples/restaurants';
import { launch } from '../support/launch';
import { NO_ANSWER, server } from '../support/server';
import { expectGone, expectShown, tap } from '../support/steps';

async function openPayment(fields) {
  const payment = {
    id: randomUUID(),
    restaurantId: kokum.id,
    restaurant: kokum,
    billAmount: 2000_00,
    discount: 0,
    promoUsed: 200_00,
    payable: 1800_00,
    cashback: 0,
    userId: meera.id,
    discountSource: null,
    discountPercent: null,
    gatewayOrderId: 'order_1',
    receiptCode: null,
    tickets: null,
    failure: null,
    paidAt: null,
    refundedAt: null,
    createdAt: '2027-03-12T14:30:00.000Z',
    expiresAt: '2027-03-12T14:40:00.000Z',
    ...fields,
  };
  server.on(paymentApi.get, () => payment);
  await launch(`/payment/${payment.id}`, { user: meera });
  return payment;
}

describe('paying a bill', () => {
  test('an open payment can be cancelled, which gives its credit back', async () => {
    const payment = await openPayment({ status: 'created' });
    expectShown('Not paid yet', /left to pay/, 'Pay ₹1,800');
    server.on(paymentApi.report, () =>
      Object.assign(payment, { status: 'failed', failure: 'cancelled' }),
    );
    await tap('Cancel payment');
    expectShown(/It was cancelled/, '₹200 promo credit is back in your wallet');
  });

  test.each([
    ['declined', 'Payment failed'],
    ['cancelled', 'Payment not made'],
    ['abandoned', 'Payment not made'],
  ])('one that was %s is titled "%s"', async (failure, title) => {
    await openPayment({ status: 'failed', failure });
    expectShown(title);
  });

  test.each([
    [{ status: 'paid' }, /^Paid ₹1,800/],
    [{ status: 'failed', failure: 'declined' }, /^Payment failed\. /],
  ])('VoiceOver says how it ended: %j', async (fields, words) => {
    await openPayment(fields);
    expect(AccessibilityInfo.announceForAccessibility.mock.calls.flat()).toEqual(
      Platform.select({ ios: [expect.stringMatching(words)], android: [] }),
    );
  });

  test('a lost answer is asked for again under its key, until that payment would have lapsed', async () => {
    await launch('/', { user: meera });
    server.on(paymentApi.create, NO_ANSWER);
    const body = { restaurantId: kokum.id, billAmount: 2000_00, usePromo: false };
    for (const minutes of [0, 9, 1]) {
      jest.setSystemTime(Date.now() + minutes * MINUTE_MS);
      await expect(call(paymentApi.create, { body })).rejects.toThrow('Something went wrong');
    }
    const [first, retry, afresh] = server.callsTo(paymentApi.create);
    expect(retry.idempotencyKey).toBe(first.idempotencyKey);
    expect(afresh.idempotencyKey).not.toBe(first.idempotencyKey);
  });

  test('money that came late is said to be going back, with no receipt', async () => {
    await openPayment({ status: 'refunded', failure: 'abandoned' });
    expectShown('Refunded', /₹1,800 arrived after this payment had closed/);
    expectGone('Receipt code');
  });

  test('a refund says what became of the cashback', async () => {
    await openPayment({ status: 'refunded', cashback: 250_00 });
    expectShown(/₹1,800 is on its way back/, 'The ₹250 cashback it earned is cancelled.');
  });

  test("a restaurant's promise of cashback names its limit", async () => {
    serveRestaurants([{ ...kokum, paysInApp: true, cashbackPercent: 20 }]);
    await launch(`/restaurant/${kokum.id}`);
    expectShown('Earn 20% back as promo credit, up to ₹250');
  });

  test('starts from the restaurant where the diner is seated, and lists it only once', async () => {
    serveRestaurants([{ ...kokum, paysInApp: true }]);
    serveBookings({ upcoming: [aBooking({ status: 'seated' })] });
    await launch('/pay', { user: meera });
    expectShown(/seated/i, kokum.name);
    expectGone('Places where you can pay', 'No restaurant found');
  });

  test('says so when nowhere in the city takes it, rather than ask for another name', async () => {
    serveRestaurants([]);
    await launch('/pay', { user: meera });
    expectShown('No restaurant in Mumbai takes payment in the app yet.');
  });

  test('is offered on a seated booking', async () => {
    const booking = aBooking({ status: 'seated' });
    serveRestaurants([{ ...kokum, paysInApp: true }]);
    serveBookings({ upcoming: [booking] });
    await launch(`/booking/${booking.id}`, { user: meera });
    expectShown('Pay bill');
  });

  test('is neither offered nor promised while payments are off', async () => {
    server.on(featuresApi.get, () => ({ payments: false, membership: false }));
    serveRestaurants([{ ...kokum, paysInApp: true, offers: [anOffer()] }]);
    await launch(`/restaurant/${kokum.id}`);
    expectShown('Pay at the restaurant', /Not available for now/);
    expectGone('Pay bill', /Pay in the app/);
  });
});
