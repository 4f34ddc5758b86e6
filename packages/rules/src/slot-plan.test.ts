import fc from 'fast-check';
import { expect, test } from 'vitest';

import { missingForBookings, slotChoices, slotsEvery } from './slot-plan';
import { sittingsOn } from './slots';
import { addDays, instantAt, timeAt } from './time';

test('a fill runs past midnight, skips the break and stops before closing', () => {
  const hours = [
    { day: 5, open: '12:30', close: '15:00' },
    { day: 5, open: '22:00', close: '01:00' },
  ];
  expect(slotsEvery(60, hours)).toEqual(['00:00', '13:00', '14:00', '22:00', '23:00']);
});

test('a fill holds exactly the times that a diner could book on some day', () => {
  const time = fc.nat(95).map((quarter) => timeAt(quarter * 15));
  const week = fc.array(fc.record({ day: fc.nat(6), open: time, close: time }), { maxLength: 4 });
  const slots = Array.from({ length: 24 }, (_, hour) => timeAt(hour * 60));
  const dates = Array.from({ length: 7 }, (_, ahead) => addDays('2027-03-11', ahead));
  fc.assert(
    fc.property(week, (hours) => {
      const sittings = dates.flatMap((date) =>
        sittingsOn({ hours, slots }, date, instantAt('2027-03-10')),
      );
      expect(new Set(slotsEvery(60, hours))).toEqual(new Set(sittings.map(({ slot }) => slot)));
    }),
  );
});

const LATE = [{ day: 5, open: '23:00', close: '00:30' }];

test('an editor offers each time once, with the small hours last', () => {
  expect(slotChoices(LATE, ['19:45', '23:00'])).toEqual(['19:45', '23:00', '23:30', '00:00']);
});

test.each([
  [{ hours: [] }, 'hours'],
  [{ slots: ['13:00'] }, 'slots'],
  [{ capacityPerSlot: 0 }, 'capacity'],
  [{}, undefined],
])('with %j, what is missing for bookings is %s', (change, missing) => {
  expect(missingForBookings({ hours: LATE, slots: ['00:00'], capacityPerSlot: 4, ...change })).toBe(
    missing,
  );
});
