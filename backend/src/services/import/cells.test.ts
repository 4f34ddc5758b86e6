import { formatRupees } from '@aaiye/rules/format';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { readCost, readCuisines, readPosition, readPositionPair } from './cells';

test.each([
  '1200',
  '₹1,200',
  'Rs. 1200/-',
  'INR 1 200',
  '1200,00',
  '1,200.00',
  '1.200',
  '1.200,00',
  '₹1,200 for two',
])('%s is 1200 rupees', (text) => expect(readCost(text)).toBe(1200));

test.each(['cheap', '500-700', '$20', '-5', '(500)', '250.000', '₹₹', '1,2,3'])(
  '%s is not a cost',
  (text) => expect(readCost(text)).toBeUndefined(),
);

test('every price that the app shows reads back', () => {
  fc.assert(fc.property(fc.nat(500_000), (rupees) => readCost(formatRupees(rupees)) === rupees));
});

test('cuisines are split and named once', () => {
  expect(readCuisines('Goan, goan;Bar & Grill / Thai,')).toEqual(['Goan', 'Bar & Grill', 'Thai']);
});

test('a position is read however it is spelt', () => {
  const pune = { value: { lat: 18.52, lng: 73.85 } };
  expect(readPosition('18,52', '73,85')).toEqual(pune);
  expect(readPosition('18.52° N', '73.85E')).toEqual(pune);
  for (const pair of ['18.52,73.85', '18.52, 73.85', '18.52 73.85', '18,52; 73,85']) {
    expect(readPositionPair(pair), pair).toEqual(pune);
  }
});

test.each([
  ['', '', 'No position'],
  ['0', '0.0', '0, 0'],
  ['18.5', '', 'Half'],
  ['0', '73.8', 'Half'],
  ['north', '73.8', 'decimal degrees'],
  ['185', '73.8', 'decimal degrees'],
])('"%s", "%s" is no position', (lat, lng, problem) => {
  expect(readPosition(lat, lng).problem).toContain(problem);
});
