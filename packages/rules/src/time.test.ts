import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import {
  addDays,
  dayOf,
  daysBetween,
  instantAt,
  later,
  minutesOf,
  timeAt,
  timeOf,
  weekdayOf,
} from './time';

const instants = fc.date({
  min: new Date('2020-01-01'),
  max: new Date('2090-01-01'),
  noInvalidDate: true,
});
const days = instants.map(dayOf);
const timeZone = 'Asia/Kolkata';
const indiaClock = new Intl.DateTimeFormat('sv', {
  timeZone,
  dateStyle: 'short',
  timeStyle: 'short',
});
const indiaWeekday = new Intl.DateTimeFormat('en', { timeZone, weekday: 'short' });
const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

describe.each([
  ['UTC', 0],
  ['Asia/Kolkata', -330],
  ['America/New_York', 300],
  ['Pacific/Kiritimati', -840],
  ['Pacific/Pago_Pago', 660],
])('in a process set to %s', (zone, januaryOffset) => {
  beforeEach(() => {
    vi.stubEnv('TZ', zone);
    expect(new Date('2027-01-15').getTimezoneOffset()).toBe(januaryOffset);
  });
  afterEach(() => vi.unstubAllEnvs());

  test('the day turns at 18:30 UTC', () => {
    expect(dayOf(new Date('2027-03-10T18:29:59.999Z'))).toBe('2027-03-10');
    expect(dayOf(new Date('2027-03-10T18:30:00Z'))).toBe('2027-03-11');
  });

  test('the day, time and weekday agree with the time zone database', () => {
    fc.assert(
      fc.property(instants, (instant) => {
        expect(`${dayOf(instant)} ${timeOf(instant)}`).toBe(indiaClock.format(instant));
        expect(WEEKDAYS[weekdayOf(dayOf(instant))]).toBe(indiaWeekday.format(instant));
      }),
    );
  });

  test('a day and a time give the instant that reads as them', () => {
    fc.assert(
      fc.property(days, fc.nat(1439).map(timeAt), (day, time) => {
        expect(instantAt(day, minutesOf(time))).toEqual(new Date(`${day}T${time}+05:30`));
      }),
    );
  });

  test('adding days and counting them undo each other', () => {
    fc.assert(
      fc.property(days, fc.integer({ min: -400, max: 400 }), (day, count) => {
        expect(daysBetween(day, addDays(day, count))).toBe(count);
      }),
    );
  });

  test("days cross a leap day, a year's end and another country's clock change", () => {
    expect(addDays('2028-02-28', 1)).toBe('2028-02-29');
    expect(addDays('2027-01-01', -1)).toBe('2026-12-31');
    expect(addDays('2027-03-13', 2)).toBe('2027-03-15');
  });
});

test('minutes past a day wrap on the clock and carry into the next day', () => {
  expect(timeAt(1470)).toBe('00:30');
  expect(instantAt('2027-03-12', 1470)).toEqual(new Date('2027-03-13T00:30+05:30'));
});

test('later takes an instant as text or as a date', () => {
  expect(later('2027-03-12T14:30:00Z', 1000)).toEqual(new Date('2027-03-12T14:30:01Z'));
  expect(later(new Date(5000), -1000)).toEqual(new Date(4000));
});
