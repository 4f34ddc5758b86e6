import fc from 'fast-check';
import { expect, test } from 'vitest';

import { reminderWindow } from './reminder';
import { DAY_MS, dayOf, HOUR_MS, instantAt, later, MINUTE_MS, minutesOf, timeOf } from './time';

const DAY = '2027-03-11';

function firstReminderOf(start) {
  for (let now = later(start, -DAY_MS); now < start; now = later(now, 10 * MINUTE_MS)) {
    const due = reminderWindow(now);
    if (due && start > due.startsAfter && start <= due.startsBy) return now;
  }
  throw new Error('No reminder came');
}

test.each([
  ['20:00', '2027-03-11 17:00'],
  ['11:00', '2027-03-11 08:00'],
  ['10:00', '2027-03-11 08:00'],
  ['09:30', '2027-03-10 21:00'],
  ['01:30', '2027-03-10 21:00'],
])('a visit at %s is reminded of on %s', (slot, expected) => {
  const at = firstReminderOf(instantAt(DAY, minutesOf(slot)));
  expect(`${dayOf(at)} ${timeOf(at)}`).toBe(expected);
});

test('a visit at any minute gets its reminder in waking hours, with time to act', () => {
  fc.assert(
    fc.property(fc.nat(1439), (minute) => {
      const start = instantAt(DAY, minute);
      const at = firstReminderOf(start);
      expect(timeOf(at) >= '08:00' && timeOf(at) < '22:00').toBe(true);
      expect(start.getTime() - at.getTime()).toBeGreaterThan(HOUR_MS);
      expect(start.getTime() - at.getTime()).toBeLessThan(13 * HOUR_MS);
    }),
  );
});
