import {
  addDays,
  type Day,
  dayOf,
  MINUTES_PER_DAY,
  minutesOf,
  type Time,
  timeOf,
  weekdayOf,
} from './time';

/** `day` 0 is Sunday. A `close` at or before `open` runs past midnight. */
export interface OpeningSpan {
  day: number;
  open: Time;
  close: Time;
}

/** Minutes from the midnight that began the span's day. `to` is outside, and may pass 24 hours. */
export interface MinuteRange {
  from: number;
  to: number;
}

export function rangeOf({ open, close }: Pick<OpeningSpan, 'open' | 'close'>): MinuteRange {
  return { from: minutesOf(open), to: minutesOf(close) + (close <= open ? MINUTES_PER_DAY : 0) };
}

/** Whether a span that opens on `day` is running so many minutes after that day began. */
export function isOpenOn(hours: readonly OpeningSpan[], day: Day, minute: number): boolean {
  const weekday = weekdayOf(day);
  return hours.some((span) => {
    if (span.day !== weekday) return false;
    const { from, to } = rangeOf(span);
    return from <= minute && minute < to;
  });
}

export function isOpenAt(hours: readonly OpeningSpan[], instant: Date): boolean {
  const today = dayOf(instant);
  const minute = minutesOf(timeOf(instant));
  return (
    isOpenOn(hours, today, minute) || isOpenOn(hours, addDays(today, -1), minute + MINUTES_PER_DAY)
  );
}
