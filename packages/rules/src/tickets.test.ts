import fc from 'fast-check';
import { expect, test } from 'vitest';

import { priceTickets } from './tickets';

test.each([
  [499_99, 3, 500_00, 149_99, 1349_98],
  [500_00, 2, 40_00, 40_00, 960_00],
  [105, 1, 500_00, 5, 100],
  [0, 4, 500_00, 0, 0],
])(
  '%i paise × %i with %i of credit uses %i and leaves %i',
  (price, qty, credit, promoUsed, payable) => {
    expect(priceTickets(price, qty, credit)).toMatchObject({ promoUsed, payable });
  },
);

test('credit pays as much as it may: no more than there is, a tenth, or all but ₹1', () => {
  const price = fc.oneof(
    fc.integer({ min: 100, max: 120 }),
    fc.integer({ min: 100, max: 50_000_00 }),
  );
  fc.assert(
    fc.property(price, fc.integer({ min: 1, max: 10 }), fc.nat(60_000_00), (each, qty, credit) => {
      const total = each * qty;
      const isAllowed = (used) => used <= credit && used * 10 <= total && total - used >= 100;
      const { promoUsed, payable } = priceTickets(each, qty, credit);
      expect([isAllowed(promoUsed), isAllowed(promoUsed + 1), promoUsed + payable]).toEqual([
        true,
        false,
        total,
      ]);
    }),
  );
});
