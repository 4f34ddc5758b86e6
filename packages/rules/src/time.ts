/** A calendar day in India, as `YYYY-MM-DD`. */
export type Day = string;
/** A wall-clock time in India, as `HH:mm`. */
export type Time = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MINUTES_PER_DAY = 24 * 60;

/** An earlier time belongs to the night before: Friday at 00:30 is early on Saturday. */
export const NIGHT_ENDS: Time = '05:00';

// India has one fixed offset, so no time zone data is needed. Hermes has none to offer.
const INDIA_OFFSET_MS = 330 * MINUTE_MS;

function indiaWallClock(instant: Date): string {
  return new Date(instant.getTime() + INDIA_OFFSET_MS).toISOString();
}

export function dayOf(instant: Date): Day {
  return indiaWallClock(instant).slice(0, 10);
}

export function timeOf(instant: Date): Time {
  return indiaWallClock(instant).slice(11, 16);
}

/** The instant so many minutes after the day began in India. It may fall on a later day. */
export function instantAt(day: Day, minutes: number = 0): Date {
  return new Date(Date.parse(day) - INDIA_OFFSET_MS + minutes * MINUTE_MS);
}

export function later(instant: Date | string, ms: number): Date {
  return new Date(new Date(instant).getTime() + ms);
}

export function addDays(day: Day, count: number): Day {
  return dayOf(instantAt(day, count * MINUTES_PER_DAY));
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** The weekdays in the order that people list them. */
export const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];

/** 0 is Sunday. */
export function weekdayOf(day: Day): number {
  return new Date(day).getUTCDay();
}

export function minutesOf(time: Time): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** The time shown by a clock so many minutes after midnight. */
export function timeAt(minutes: number): Time {
  return new Date(minutes * MINUTE_MS).toISOString().slice(11, 16);
}
