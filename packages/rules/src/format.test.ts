import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';

import {
  formatCount,
  formatDay,
  formatDistance,
  formatPaise,
  formatRupees,
  formatTime,
} from './format';

afterEach(() => vi.unstubAllEnvs());

test('counts are grouped as India groups them', () => {
  const indian = new Intl.NumberFormat('en-IN');
  const counts = fc.oneof(fc.nat(2000), fc.nat(2_000_000), fc.maxSafeNat());
  fc.assert(fc.property(counts, (count) => formatCount(count) === indian.format(count)));
});

test.each([
  [0, '₹0'],
  [5, '₹0.05'],
  [1999, '₹19.99'],
  [102_410, '₹1,024.10'],
  [10_000_000, '₹1,00,000'],
  [-25_050, '−₹250.50'],
])('%i paise read %s', (paise, shown) => {
  expect(formatPaise(paise)).toBe(shown);
});

test('no paisa is lost in a price', () => {
  fc.assert(
    fc.property(fc.nat(), (paise) => {
      const [rupees, fraction = '00'] = formatPaise(paise).replace(/[₹,]/g, '').split('.');
      expect(Number(rupees + fraction)).toBe(paise);
    }),
  );
});

test('rupees read as the same amount in paise does', () => {
  expect(formatRupees(1200)).toBe('₹1,200');
  expect(formatRupees(19.99)).toBe('₹19.99');
  fc.assert(fc.property(fc.nat(), (paise) => formatRupees(paise / 100) === formatPaise(paise)));
});

test.each([
  ['00:00', '12:00 am'],
  ['00:30', '12:30 am'],
  ['09:05', '9:05 am'],
  ['12:00', '12:00 pm'],
  ['20:00', '8:00 pm'],
])('%s reads %s', (time, shown) => {
  expect(formatTime(time)).toBe(shown);
});

test.each(['UTC', 'America/New_York', 'America/Havana', 'Pacific/Kiritimati'])(
  'a day reads the same on a phone set to %s',
  (zone) => {
    vi.stubEnv('TZ', zone);
    expect(formatDay('2027-03-12')).toBe('Fri, 12 Mar');
    // Havana's clocks skip this day's midnight.
    expect(formatDay('2027-03-14', 'd MMMM')).toBe('14 March');
  },
);

test.each([
  [0, '0 m'],
  [349.6, '350 m'],
  [999, '999 m'],
  [999.7, '1.0 km'],
  [9949, '9.9 km'],
  [9950, '10 km'],
  [1_150_000, '1,150 km'],
])('%d metres read %s', (metres, shown) => {
  expect(formatDistance(metres)).toBe(shown);
});
