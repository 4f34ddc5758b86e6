import { formatDay, formatTime } from '@aaiye/rules/format';
import { dayOf, timeOf } from '@aaiye/rules/time';

/** Fri, 12 Mar at 8:30 pm */
export function formatMoment(instant: string): string {
  const moment = new Date(instant);
  return `${formatDay(dayOf(moment))} at ${formatTime(timeOf(moment))}`;
}
