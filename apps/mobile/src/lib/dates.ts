import { formatDay, formatTime } from '@aaiye/rules/format';
import { type OpeningSpan } from '@aaiye/rules/hours';
import { type Day, dayOf, daysBetween, type Time, timeOf } from '@aaiye/rules/time';
import { t } from 'i18next';

import { dotted } from './text';

/** "Today", "Tomorrow", "Yesterday" or, for any other day, `pattern`. */
export function nameOfDay(day: Day, now: Date, pattern?: string): string {
  const today = dayOf(now);
  const ahead = daysBetween(today, day);
  if (ahead === 0) return t('common.today');
  if (ahead === 1) return t('common.tomorrow');
  if (ahead === -1) return t('common.yesterday');
  const isThisYear = day.slice(0, 4) === today.slice(0, 4);
  return formatDay(day, pattern ?? (isThisYear ? undefined : 'd MMM yyyy'));
}

/** The date that "Today", "Tomorrow" or "Yesterday" stands for. Other days' names already say it. */
export function dateBehindName(day: Day, now: Date): string | undefined {
  const isNamed = Math.abs(daysBetween(dayOf(now), day)) <= 1;
  return isNamed ? formatDay(day, 'EEEE, d MMMM yyyy') : undefined;
}

/** "Today, 8:30 pm" */
export function momentLabel(instant: string, now: Date): string {
  const at = new Date(instant);
  return `${nameOfDay(dayOf(at), now)}, ${formatTime(timeOf(at))}`;
}

interface Dated {
  date: Day;
  slot: Time;
  startsAt: string;
}

/** The calendar day on which the party really arrives. */
export function arrivalDay({ startsAt }: Dated): Day {
  return dayOf(new Date(startsAt));
}

/** "Today, 8:30 pm" */
export function sittingLabel(sitting: Dated, now: Date): string {
  return `${nameOfDay(arrivalDay(sitting), now)}, ${formatTime(sitting.slot)}`;
}

/** "Today, 8:30 pm · 2 guests" */
export function visitLabel(visit: Dated & { partySize: number }, now: Date): string {
  return dotted(sittingLabel(visit, now), t('common.guests', { count: visit.partySize }));
}

/** For Friday's 00:30 slot, a line saying that it is early on Saturday. */
export function afterMidnightNote(sitting: Dated): string | undefined {
  const day = arrivalDay(sitting);
  return day === sitting.date
    ? undefined
    : t('common.afterMidnight', { day: formatDay(day, 'EEEE') });
}

/** A weekday's opening times, a line each. */
export function hoursLabel(hours: readonly OpeningSpan[], weekday: number): string {
  const lines = hours
    .filter(({ day }) => day === weekday)
    .sort((a, b) => a.open.localeCompare(b.open))
    .map(({ open, close }) =>
      open === close ? t('restaurant.allDay') : `${formatTime(open)} – ${formatTime(close)}`,
    );
  return lines.join('\n') || t('restaurant.closed');
}
