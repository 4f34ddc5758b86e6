import { formatDay, formatTime } from '@aaiye/rules/format';
import { type Day, dayOf, timeOf } from '@aaiye/rules/time';

let serverOffsetMs = 0;

export function followServerClock(serverTime: string): void {
  serverOffsetMs = Date.parse(serverTime) - Date.now();
}

/** In India, by the server's clock. */
export function today(): Day {
  return dayOf(new Date(Date.now() + serverOffsetMs));
}

/** 12 Mar 2027 */
export function formatDate(day: Day): string {
  return formatDay(day, 'd MMM yyyy');
}

/** 12 Mar 2027, 8:30 pm, in India. */
export function formatMoment(instant: string): string {
  return `${formatDate(dayOf(new Date(instant)))}, ${formatTime(timeOf(new Date(instant)))}`;
}
