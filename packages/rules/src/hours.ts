import {
  addDays,
  type Day,
  dayOf,
  instantAt,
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

/** When a place that is open next closes, or one that is closed next opens. Null if it never does. */
export function nextChangeAfter(hours: readonly OpeningSpan[], instant: Date): Date | null {
  const isOpen = isOpenAt(hours, instant);
  const edges = Array.from({ length: 9 }, (_, index) => addDays(dayOf(instant), index - 1)).flatMap(
    (day) =>
      hours
        .filter((span) => span.day === weekdayOf(day))
        .map(rangeOf)
        .flatMap(({ from, to }) => [instantAt(day, from), instantAt(day, to)]),
  );
  // Where one span runs straight into the next, nothing changes at their edge.
  const changes = edges.filter((edge) => edge > instant && isOpenAt(hours, edge) !== isOpen);
  return changes.sort((a, b) => a.getTime() - b.getTime())[0] ?? null;
}
