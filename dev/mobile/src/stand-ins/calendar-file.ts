import { BRAND } from '@aaiye/rules/brand';
import { dayOf } from '@aaiye/rules/time';
import { ICalCalendar } from 'ical-generator';

import { type CalendarEvent } from '@/services/calendar';
import { type TextFile } from '@/services/files';

// The library stays at version 8: later ones call crypto.randomUUID, which Hermes lacks.
export function calendarFile({ title, notes, ...whenAndWhere }: CalendarEvent): TextFile {
  const calendar = new ICalCalendar({ prodId: { company: BRAND.name, product: 'Bookings' } });
  calendar.createEvent({ ...whenAndWhere, summary: title, description: notes });
  return {
    name: `table-${dayOf(whenAndWhere.start)}.ics`,
    type: 'text/calendar',
    // The format ends every line so, and the library leaves the last one bare.
    text: `${calendar.toString()}\r\n`,
  };
}
