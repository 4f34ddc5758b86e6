import { addDays, dayOf, HOUR_MS, instantAt, later, minutesOf, timeOf } from './time';

const NOTICE_MS = 3 * HOUR_MS;
const LEAST_NOTICE_MS = HOUR_MS;
/** A booking made, confirmed or changed this recently is still in mind. */
const FRESH_MS = 2 * HOUR_MS;

const QUIET = { from: '22:00', until: '08:00' };
/** The evening's last hour also covers the visits that the morning would be too late for. */
const LAST_CALL = { from: '21:00', forVisitsUntil: '09:30' };

export interface ReminderWindow {
  startsAfter: Date;
  startsBy: Date;
  unchangedSince: Date;
}

/** Which bookings may be reminded of now. None may at night. */
export function reminderWindow(now: Date): ReminderWindow | undefined {
  const time = timeOf(now);
  if (time >= QUIET.from || time < QUIET.until) return undefined;
  return {
    startsAfter: later(now, LEAST_NOTICE_MS),
    startsBy:
      time >= LAST_CALL.from
        ? instantAt(addDays(dayOf(now), 1), minutesOf(LAST_CALL.forVisitsUntil))
        : later(now, NOTICE_MS),
    unchangedSince: later(now, -FRESH_MS),
  };
}
