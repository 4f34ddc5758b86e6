import fc from 'fast-check';
import { expect, test } from 'vitest';

import { missedOn, ownPriceOf } from './price';

const offer = (type, percent, requiresInAppPay = false) => ({
  id: `${type} ${percent}`,
  type,
  percent,
  requiresInAppPay,
});
const visit = { costForTwo: 2000, offers: [], hasMemberDeal: false, canPayInApp: true };
const inAndOutOfApp = [offer('percentBill', 40, true), offer('percentBill', 10)];

test.each([
  ['no deal', {}, undefined],
  ['an unknown cost', { costForTwo: 0, hasMemberDeal: true }, undefined],
  ['a percent on drinks', { offers: [offer('percentDrinks', 50)] }, undefined],
  ['a smaller one on the bill', { offers: [offer('buffet', 50), offer('percentBill', 15)] }, 1700],
  ['a better membership', { offers: [offer('percentBill', 15)], hasMemberDeal: true }, 1500],
  ['a better offer', { offers: inAndOutOfApp, hasMemberDeal: true }, 1200],
  [
    'no payment in the app',
    { offers: inAndOutOfApp, hasMemberDeal: true, canPayInApp: false },
    1800,
  ],
  ['paise left over', { costForTwo: 1250, offers: [offer('percentBill', 15)] }, 1063],
])('the price for two with %s', (_, terms, rupees) => {
  expect(ownPriceOf({ ...visit, ...terms })?.rupees).toBe(rupees);
});

test('a price is under the usual cost, and never under what the percent leaves', () => {
  const [costs, percents] = [500_000, 50].map((max) => fc.integer({ min: 1, max }));
  fc.assert(
    fc.property(costs, percents, (costForTwo, percent) => {
      const price = ownPriceOf({ ...visit, costForTwo, offers: [offer('percentBill', percent)] });
      fc.pre(price !== undefined);
      expect(price.rupees).toBeLessThan(costForTwo);
      expect(price.rupees * 100).toBeGreaterThanOrEqual(costForTwo * (100 - percent));
    }),
  );
});

test.each([
  [0, 250_00],
  [150_00, 100_00],
  [400_00, 0],
])('a bill of ₹1,000 that had %i paise off missed %i', (discount, missed) => {
  expect(missedOn({ billAmount: 1000_00, discount })).toBe(missed);
});
