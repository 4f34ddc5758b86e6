import { type OpeningSpan, rangeOf } from './hours';
import { MINUTES_PER_DAY, minutesOf, type Time, timeAt } from './time';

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
