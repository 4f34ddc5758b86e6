import { BOOKING_HORIZON_DAYS } from './slots';
import {
  addDays,
  type Day,
  dayOf,
  HOUR_MS,
  instantAt,
  later,
  MINUTE_MS,
  MINUTES_PER_DAY,
  minutesOf,
  NIGHT_ENDS,
  type Time,
  timeOf,
} from './time';

export interface WantedTable {
  date: Day;
  time: Time;
  partySize: number;
}

/** Part of one calendar day, both ends included. */
export interface Stretch {
  day: Day;
  from: Time;
  to: Time;
}

/** Where to look for a wanted table's slots. */
export interface Reach {
  /** Two when midnight falls within it, and none if it has passed or is too far ahead. */
  stretches: Stretch[];
  lastDate: Day;
  partySize: number;
}

export function wantedAt({ date, time }: Pick<WantedTable, 'date' | 'time'>): Date {
  return instantAt(date, minutesOf(time) + (time < NIGHT_ENDS ? MINUTES_PER_DAY : 0));
}

function stretchesBetween(first: Date, last: Date): Stretch[] {
  if (first > last) return [];
  const [from, to] = [timeOf(first), timeOf(last)];
  if (from <= to) return [{ day: dayOf(first), from, to }];
  return [
    { day: dayOf(first), from, to: '23:59' },
    { day: dayOf(last), from: '00:00', to },
  ];
}

/** An hour either side of the wanted time, less the minutes that have started. */
export function reachOf(table: WantedTable, now: Date): Reach {
  const wanted = wantedAt(table);
  const nextMinute = (Math.floor(now.getTime() / MINUTE_MS) + 1) * MINUTE_MS;
  const first = new Date(Math.max(wanted.getTime() - HOUR_MS, nextMinute));
  const lastDate = addDays(dayOf(now), BOOKING_HORIZON_DAYS);
  // The last date's night runs into the day after it.
  const stretches = stretchesBetween(first, later(wanted, HOUR_MS)).filter(
    ({ day }) => day <= addDays(lastDate, 1),
  );
  return { stretches, lastDate, partySize: table.partySize };
}
