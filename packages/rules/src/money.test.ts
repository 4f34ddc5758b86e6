import fc from 'fast-check';
import { expect, test } from 'vitest';

import { formatPaise } from './format';
import { parseRupees } from './money';

test.each([
  ['1,024.10', 102410],
  ['₹ 19.99', 1999],
  ['1,00,000', 10000000],
  ['100,000', 10000000],
  ['1 024.1', 102410],
  [' Rs. 500/- ', 50000],
  ['12.', 1200],
  ['₹', 'empty'],
  ['-5', 'negative'],
  ['10.005', 'fractional_paise'],
  ['12,50', 'ambiguous_comma'],
  ['12 50', 'ambiguous_comma'],
  ['1e3', 'not_a_number'],
  ['1.2.3', 'not_a_number'],
])('%j is read as %s', (typed, expected) => expect(parseRupees(typed)).toBe(expected));

test('any amount is read back to the paisa, however it is written', () => {
  fc.assert(
    fc.property(fc.nat(), (paise) => {
      const rupees = paise / 100;
      for (const typed of [formatPaise(paise), rupees.toFixed(2), rupees.toLocaleString('en-US')]) {
        expect(parseRupees(typed)).toBe(paise);
      }
    }),
  );
});

test('any text gives whole paise or a named problem', () => {
  const typed = fc.string({ unit: fc.constantFrom(...'0123456789,. -₹e') });
  fc.assert(
    fc.property(typed, (text) => {
      expect(String(parseRupees(text))).toMatch(/^(\d+|[a-z_]+)$/);
    }),
  );
});
