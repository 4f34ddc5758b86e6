import { VISIT_MS } from '@aaiye/rules/booking';
import { later } from '@aaiye/rules/time';
import { type Booking } from '@aaiye/schemas/booking';

import { type CalendarEvent } from '@/services/calendar';

import { addressOf, linksTo, tableTitle } from './words';

export function calendarEvent(booking: Booking): CalendarEvent {
  const { id, restaurant, startsAt } = booking;
  return {
    title: tableTitle(booking),
    start: new Date(startsAt),
    end: later(startsAt, VISIT_MS),
    location: [restaurant.name, addressOf(restaurant)].filter(Boolean).join(', '),
    notes: linksTo(restaurant, `booking/${id}`),
  };
}
