import fc from 'fast-check';
import { expect, test } from 'vitest';

import { formatMobile, parseMobile } from './phone';

const numbers = fc.stringMatching(/^([6-9]\d|91)\d{8}$/);

test('every usual prefix and separator gives the same number', () => {
  const prefixes = fc.constantFrom('', '0', '91', '+91', '0091', '091', '(+91)', '+91 (0)');
  const gaps = fc.constantFrom('', ' ', '-', '.', '\u00a0', '\u2011', '\u2013', '\u2212');
  fc.assert(
    fc.property(numbers, prefixes, gaps, (digits, prefix, gap) => {
      const typed = [prefix, digits.slice(0, 5), digits.slice(5)].join(gap);
      expect(parseMobile(typed)).toBe(`+91${digits}`);
    }),
  );
});

test.each([
  ['embedding marks', '\u202a+91 98765 43210\u202c'],
  ['isolating marks', '\u2066+91 98765 43210\u2069'],
  ['a zero-width space', '98765\u200b43210'],
  ['a line end', '9876543210\r\n'],
])('a number pasted with %s is taken', (_, pasted) => {
  expect(parseMobile(pasted)).toBe('+919876543210');
});

test.each([
  '',
  '987654321',
  '98765432101',
  '5876543210',
  '022 2345 6789',
  '+1 987 654 3210',
  '+65 9123 4567',
  '+91 98765 432',
  '98765 4321O',
])('"%s" is not an Indian mobile number', (typed) => {
  expect(parseMobile(typed)).toBeNull();
});

test('a number is shown in a form that can be typed back', () => {
  expect(formatMobile('+919876543210')).toBe('+91 98765 43210');
  const stored = numbers.map((digits) => `+91${digits}`);
  fc.assert(fc.property(stored, (e164) => parseMobile(formatMobile(e164)) === e164));
});
