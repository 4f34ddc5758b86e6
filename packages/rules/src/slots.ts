import { VISIT_MS } from './booking';
import { isOpenOn, type OpeningSpan } from './hours';
import {
  addDays,
  type Day,
  dayOf,
  instantAt,
  later,
  MINUTE_MS,
  MINUTES_PER_DAY,
  minutesOf,
  NIGHT_ENDS,
  type Time,
  timeAt,
  timeOf,
} from './time';

export const BOOKING_HORIZON_DAYS = 30;

export const CLOSURE_REASONS = ['privateEvent', 'holiday', 'repairs', 'unforeseen'] as const;
export type ClosureReason = (typeof CLOSURE_REASONS)[number];

/** A blocked slot or, with no slot, a closed date. */
export interface Closure {
  date: Day;
  slot: Time | null;
}

export interface Timetable {
  hours: readonly OpeningSpan[];
  slots: readonly Time[];
  closures?: readonly Closure[];
}

/** One slot on one date. The date is the day on which the slot's opening span began. */
export interface Sitting {
  date: Day;
  slot: Time;
  startsAt: Date;
}

export type SlotRefusal = 'not_offered' | 'outside_hours' | 'closed' | 'started' | 'too_far_ahead';

/** When a slot begins on a date, or null if the restaurant is shut then. */
function startOf(hours: readonly OpeningSpan[], date: Day, slot: Time): Date | null {
  const minute = minutesOf(slot);
  if (isOpenOn(hours, date, minute)) return instantAt(date, minute);
  // Where the next day's own hours cover the moment it belongs to that day, or its seats
  // could be sold once under each date.
  const isAfterMidnight =
    isOpenOn(hours, date, minute + MINUTES_PER_DAY) && !isOpenOn(hours, addDays(date, 1), minute);
  return isAfterMidnight ? instantAt(date, minute + MINUTES_PER_DAY) : null;
}

function closes(closure: Closure, date: Day, slot: Time): boolean {
  return closure.date === date && (closure.slot === null || closure.slot === slot);
}

export function isClosedOn({ closures = [] }: Pick<Timetable, 'closures'>, date: Day): boolean {
  return closures.some((closure) => closure.date === date && closure.slot === null);
}

/** The date whose closing would shut the doors now. The small hours belong to the night before. */
export function tradingDay(now: Date): Day {
  return dayOf(later(now, -minutesOf(NIGHT_ENDS) * MINUTE_MS));
}

/** The sitting that a diner would book, or why it can't be booked. Seats are not counted here. */
export function findSitting(
  timetable: Timetable,
  date: Day,
  slot: Time,
  now: Date,
): Sitting | SlotRefusal {
  const bookingOpensAt = instantAt(date, -BOOKING_HORIZON_DAYS * MINUTES_PER_DAY);
  if (now.getTime() < bookingOpensAt.getTime()) return 'too_far_ahead';
  if (!timetable.slots.includes(slot)) return 'not_offered';
  const startsAt = startOf(timetable.hours, date, slot);
  if (!startsAt) return 'outside_hours';
  if (timetable.closures?.some((closure) => closes(closure, date, slot))) return 'closed';
  return startsAt.getTime() > now.getTime() ? { date, slot, startsAt } : 'started';
}

const byStart = (a: Sitting, b: Sitting): number => a.startsAt.getTime() - b.startsAt.getTime();

/** A date's sittings that can still be booked, earliest first. */
export function sittingsOn(timetable: Timetable, date: Day, now: Date): Sitting[] {
  return timetable.slots
    .map((slot) => findSitting(timetable, date, slot, now))
    .filter((found) => typeof found !== 'string')
    .sort(byStart);
}

/** All of a date's sittings, whether or not they have started or are closed. */
export function plannedSittings({ hours, slots }: Timetable, date: Day): Sitting[] {
  return slots
    .flatMap((slot) => {
      const startsAt = startOf(hours, date, slot);
      return startsAt ? { date, slot, startsAt } : [];
    })
    .sort(byStart);
}

function lastStarted(timetable: Timetable, now: Date): Sitting | undefined {
  return [addDays(dayOf(now), -1), dayOf(now)]
    .flatMap((date) => plannedSittings(timetable, date))
    .filter(({ startsAt }) => startsAt <= now && now.getTime() - startsAt.getTime() < VISIT_MS)
    .sort(byStart)
    .at(-1);
}

/** Where a walk-in is counted: the slot that is under way or, between services, this half hour. */
export function runningSitting(timetable: Timetable, now: Date): Sitting {
  const date = dayOf(now);
  const minute = Math.floor(minutesOf(timeOf(now)) / 30) * 30;
  const slot = timeAt(minute);
  return (
    lastStarted(timetable, now) ??
    // After midnight, the half hour may be part of last night.
    lastStarted({ ...timetable, slots: [slot] }, now) ?? {
      date,
      slot,
      startsAt: instantAt(date, minute),
    }
  );
}

/** Every date that may hold a bookable sitting. Yesterday's may still run after midnight. */
export function bookableDates(now: Date): Day[] {
  const today = dayOf(now);
  return Array.from({ length: BOOKING_HORIZON_DAYS + 2 }, (_, index) => addDays(today, index - 1));
}
