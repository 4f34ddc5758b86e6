import { type OpeningSpan, rangeOf } from './hours';
import { type Timetable } from './slots';
import { MINUTES_PER_DAY, minutesOf, NIGHT_ENDS, type Time, timeAt } from './time';

/** The minutes between slots that an editor offers to fill the hours with. */
export const SLOT_GAPS = [15, 30, 60] as const;
const USUAL_GAP = 30;

/** Whether the restaurant is open at this time on at least one day of the week. */
export function isEverOpenAt(hours: readonly OpeningSpan[], time: Time): boolean {
  const minute = minutesOf(time);
  return hours
    .map(rangeOf)
    .some(({ from, to }) => (minute < from ? minute + MINUTES_PER_DAY : minute) < to);
}

/** Slots so many minutes apart within the hours. They count from the hour, as all days share them. */
export function slotsEvery(minutes: number, hours: readonly OpeningSpan[]): Time[] {
  return Array.from({ length: MINUTES_PER_DAY / minutes }, (_, step) =>
    timeAt(step * minutes),
  ).filter((time) => isEverOpenAt(hours, time));
}

export function withSlot(slots: readonly Time[], slot: Time): Time[] {
  return [...new Set([...slots, slot])].sort();
}

/** The times that an editor offers, from morning to night: the usual ones, and `others`. */
export function slotChoices(hours: readonly OpeningSpan[], others: readonly Time[]): Time[] {
  const times = [...new Set([...slotsEvery(USUAL_GAP, hours), ...others])].sort();
  return [
    ...times.filter((time) => time >= NIGHT_ENDS),
    ...times.filter((time) => time < NIGHT_ENDS),
  ];
}

/** The first thing that must still be set before diners can book, if any. */
export function missingForBookings({
  hours,
  slots,
  capacityPerSlot,
}: Timetable & { capacityPerSlot: number }): 'hours' | 'slots' | 'capacity' | undefined {
  if (hours.length === 0) return 'hours';
  if (!slots.some((slot) => isEverOpenAt(hours, slot))) return 'slots';
  return capacityPerSlot > 0 ? undefined : 'capacity';
}
