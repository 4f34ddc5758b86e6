import fc from 'fast-check';
import { expect, test } from 'vitest';

import { BOOKING_STATUSES, dinerCanCancel, staffChoices } from './booking';
import { DAY_MS, HOUR_MS, later } from './time';

const startsAt = '2027-03-12T14:30:00.000Z';
const booking = (status) => ({ status, startsAt, statusChangedAt: startsAt });
const fromStart = (ms) => later(startsAt, ms);

test('a diner can cancel a pending or confirmed booking until the moment it starts', () => {
  const cancellable = (now) =>
    BOOKING_STATUSES.filter((status) => dinerCanCancel(booking(status), now));
  expect(cancellable(fromStart(-1))).toEqual(['pending', 'confirmed']);
  expect(cancellable(fromStart(0))).toEqual([]);
});

test('staff answer a pending booking, and mark a confirmed one from its start', () => {
  expect(staffChoices(booking('pending'), fromStart(-1))).toEqual(['confirmed', 'rejected']);
  expect(staffChoices(booking('confirmed'), fromStart(-1))).toEqual([]);
  expect(staffChoices(booking('confirmed'), fromStart(0))).toEqual(['seated', 'noShow']);
});

test('a no-show can be seated for 24 hours from when it was marked', () => {
  const noShow = { ...booking('noShow'), statusChangedAt: fromStart(HOUR_MS).toISOString() };
  expect(staffChoices(noShow, fromStart(25 * HOUR_MS))).toEqual(['seated']);
  expect(staffChoices(noShow, fromStart(25 * HOUR_MS + 1))).toEqual([]);
});

const nows = fc.integer({ min: -3 * DAY_MS, max: 3 * DAY_MS }).map(fromStart);

test('nobody can change a booking that is seated or has ended', () => {
  const settled = fc.constantFrom('rejected', 'cancelled', 'seated', 'completed').map(booking);
  fc.assert(
    fc.property(settled, nows, (state, now) => {
      expect([dinerCanCancel(state, now), staffChoices(state, now)]).toEqual([false, []]);
    }),
  );
});

test('a party that can still cancel is never a no-show', () => {
  fc.assert(
    fc.property(fc.constantFrom(...BOOKING_STATUSES).map(booking), nows, (state, now) => {
      expect(dinerCanCancel(state, now) && staffChoices(state, now).includes('noShow')).toBe(false);
    }),
  );
});
