import fc from 'fast-check';
import { expect, test } from 'vitest';

import { MAX_BILL, workOutBill } from './bill';

const PLAIN = {
  offers: [],
  bookedOffer: null,
  hasMemberDeal: false,
  supersaver: false,
  cashbackPercent: 0,
  promoBalance: 0,
};
const FOOD = { id: 'food', type: 'percentFood', percent: 40 };
const off = (percent) => ({ offers: [{ id: 'bill', type: 'percentBill', percent }] });
const billOf = (billAmount, terms = {}, choices = {}) =>
  workOutBill({ ...PLAIN, ...terms }, { billAmount, usePromo: true, ...choices });

test.each([
  [200000, { promoBalance: 50000 }, 0, 20000, 180000, 0],
  [200000, { supersaver: true, promoBalance: 60000 }, 0, 50000, 150000, 0],
  [200000, { supersaver: true, promoBalance: 40000 }, 0, 40000, 160000, 0],
  [300000, { cashbackPercent: 20 }, 0, 0, 300000, 25000],
  [124999, { cashbackPercent: 20 }, 0, 0, 124999, 24999],
  [99999, { ...off(15), promoBalance: 50000, cashbackPercent: 7 }, 14999, 8500, 76500, 5355],
  [100000, { ...off(15), hasMemberDeal: true }, 25000, 0, 75000, 0],
  [105, { promoBalance: 50000 }, 0, 5, 100, 0],
  [199, off(50), 99, 0, 100, 0],
])('a bill of %i with %j', (amount, terms, discount, promoUsed, payable, cashback) => {
  expect(billOf(amount, terms)).toMatchObject({ discount, promoUsed, payable, cashback });
});

test.each([
  ['too_small', 198, off(50), {}],
  ['too_small', 0, {}, {}],
  ['too_small', -100, {}, {}],
  ['too_large', MAX_BILL + 1, {}, {}],
  ['unknown_offer', 1000, {}, { offerId: 'food' }],
  ['covers_too_much', 1000, { bookedOffer: FOOD }, { coveredAmount: 1001 }],
])('%s: a bill of %i', (refusal, ...bill) => expect(billOf(...bill)).toBe(refusal));

test('a food offer applies only if chosen, and to the part that it covers', () => {
  const terms = { offers: [FOOD] };
  expect(billOf(1000, terms).discount).toBe(0);
  expect(billOf(1000, terms, { offerId: 'food' }).discount).toBe(400);
  expect(billOf(1000, { bookedOffer: FOOD }, { coveredAmount: 500 }).discount).toBe(200);
});

test('the membership wins a tie', () => {
  expect(billOf(1000, { ...off(25), hasMemberDeal: true }).discounts[0].source).toBe('membership');
});

test('every bill gives the most that each limit allows, and adds up', () => {
  const share = (paise, percent) => Number((BigInt(paise) * BigInt(percent)) / 100n);
  const anyTerms = fc.record({
    offers: fc.array(
      fc.nat(80).map((percent) => off(percent).offers[0]),
      { maxLength: 3 },
    ),
    hasMemberDeal: fc.boolean(),
    supersaver: fc.boolean(),
    cashbackPercent: fc.nat(20),
    promoBalance: fc.nat(1000_00),
  });
  const amounts = fc.oneof(...[300, 5000_00, MAX_BILL].map((max) => fc.integer({ min: 200, max })));
  fc.assert(
    fc.property(amounts, anyTerms, fc.boolean(), (amount, terms, usePromo) => {
      const { discount, promoUsed, payable, cashback } = billOf(amount, terms, { usePromo });
      const best = Math.max(
        terms.hasMemberDeal ? 25 : 0,
        ...terms.offers.map(({ percent }) => percent),
      );
      const due = amount - discount;
      const limits = [terms.promoBalance, share(due, terms.supersaver ? 25 : 10), due - 100];
      expect(discount).toBe(share(amount, Math.min(best, 50)));
      expect(promoUsed).toBe(usePromo ? Math.min(...limits) : 0);
      expect(discount + promoUsed + payable).toBe(amount);
      expect(payable).toBeGreaterThanOrEqual(100);
      expect(cashback).toBe(Math.min(share(payable, terms.cashbackPercent), 250_00));
    }),
    { numRuns: 1000 },
  );
});
