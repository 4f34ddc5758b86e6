import fc from 'fast-check';
import { expect, test } from 'vitest';

import { isOpenAt } from './hours';
import { bookableDates, findSitting, runningSitting, sittingsOn } from './slots';
import { HOUR_MS, instantAt, timeAt, timeOf } from './time';

const ist = (dayAndTime) => new Date(`${dayAndTime.replace(' ', 'T')}+05:30`);
const FRIDAY = '2027-03-12';
const fridayNights = {
  hours: [{ day: 5, open: '18:00', close: '02:00' }],
  slots: ['00:30', '02:00', '13:00', '18:00', '23:30'],
};

test("Friday's 00:30 starts early on Saturday", () => {
  expect(findSitting(fridayNights, FRIDAY, '00:30', ist(`${FRIDAY} 23:00`))).toEqual({
    date: FRIDAY,
    slot: '00:30',
    startsAt: ist('2027-03-13 00:30'),
  });
});

test.each([
  [FRIDAY, '19:00', 'not_offered'],
  [FRIDAY, '13:00', 'outside_hours'],
  [FRIDAY, '02:00', 'outside_hours'],
  ['2027-03-13', '00:30', 'outside_hours'],
  [FRIDAY, '18:00', 'started'],
  ['2027-03-05', '23:30', 'started'],
  ['2027-04-16', '18:00', 'too_far_ahead'],
])('at 18:00 on Friday, %s %s is refused as %s', (date, slot, refusal) => {
  expect(findSitting(fridayNights, date, slot, ist(`${FRIDAY} 18:00`))).toBe(refusal);
});

test('the 30th day ahead opens at midnight in India', () => {
  const at = (now) => findSitting(fridayNights, '2027-04-09', '18:00', ist(now));
  expect(at('2027-03-09 23:59')).toBe('too_far_ahead');
  expect(at('2027-03-10 00:00')).toMatchObject({ date: '2027-04-09' });
});

test('a slot past midnight is listed last, and still once its date is over', () => {
  const at = (now) => sittingsOn(fridayNights, FRIDAY, ist(now)).map(({ slot }) => slot);
  expect(at(`${FRIDAY} 09:00`)).toEqual(['18:00', '23:30', '00:30']);
  expect(at('2027-03-13 00:10')).toEqual(['00:30']);
});

test('bookable dates run from yesterday to the 30th day ahead', () => {
  const dates = bookableDates(new Date('2027-03-10T18:45Z'));
  expect([dates[0], dates.at(-1), dates.length]).toEqual(['2027-03-10', '2027-04-10', 32]);
});

const times = fc.nat(11).map((step) => timeAt(step * 120));
const timetables = fc.record({
  hours: fc.array(fc.record({ day: fc.nat(6), open: times, close: times })),
  slots: fc.uniqueArray(times),
});
const nows = fc.nat(7 * 1440).map((minutes) => instantAt(FRIDAY, minutes));

test('every sitting is to come and within hours, and no moment is on sale twice', () => {
  fc.assert(
    fc.property(timetables, nows, (timetable, now) => {
      const sittings = bookableDates(now).flatMap((date) => sittingsOn(timetable, date, now));
      const wrong = sittings.filter(
        ({ slot, startsAt }) =>
          startsAt <= now || timeOf(startsAt) !== slot || !isOpenAt(timetable.hours, startsAt),
      );
      expect(wrong).toEqual([]);
      expect(new Set(sittings.map(({ startsAt }) => startsAt.getTime())).size).toBe(
        sittings.length,
      );
    }),
  );
});

test('a closure takes away its own sittings and no others', () => {
  fc.assert(
    fc.property(timetables, fc.option(times), (timetable, slot) => {
      const now = ist('2027-03-10 12:00');
      const closed = { ...timetable, closures: [{ date: FRIDAY, slot }] };
      const spared = sittingsOn(timetable, FRIDAY, now).filter(
        (each) => slot && each.slot !== slot,
      );
      expect(sittingsOn(closed, FRIDAY, now)).toEqual(spared);
      expect(sittingsOn(closed, '2027-03-13', now)).toEqual(
        sittingsOn(timetable, '2027-03-13', now),
      );
    }),
  );
});

test.each([
  [`${FRIDAY} 18:00`, FRIDAY, '18:00'],
  [`${FRIDAY} 19:59`, FRIDAY, '18:00'],
  [`${FRIDAY} 20:10`, FRIDAY, '20:00'],
  ['2027-03-13 01:40', FRIDAY, '01:30'],
  ['2027-03-13 11:40', '2027-03-13', '11:30'],
])('a walk-in at %s is counted on %s at %s', (now, date, slot) => {
  expect(runningSitting({ ...fridayNights, slots: ['18:00'] }, ist(now))).toMatchObject({
    date,
    slot,
  });
});

test('a walk-in always has a sitting that began in the last two hours', () => {
  fc.assert(
    fc.property(timetables, nows, (timetable, now) => {
      const { slot, startsAt } = runningSitting(timetable, now);
      expect(timeOf(startsAt)).toBe(slot);
      expect(now - startsAt).toBeGreaterThanOrEqual(0);
      expect(now - startsAt).toBeLessThan(2 * HOUR_MS);
    }),
  );
});
