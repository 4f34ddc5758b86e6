import { VISIT_MS } from '@aaiye/rules/booking';
import { BRAND } from '@aaiye/rules/brand';
import { later } from '@aaiye/rules/time';
import { type Booking } from '@aaiye/schemas/booking';
import { t } from 'i18next';
import { ICalCalendar, ICalEventStatus } from 'ical-generator';

import { arrivalDay } from '@/lib/dates';
import { type TextFile } from '@/services/files';

import { addressOf, linksTo, tableTitle } from './words';

// The library stays at version 8: later ones call crypto.randomUUID, which Hermes lacks.
export function calendarFile(booking: Booking): TextFile {
  const { id, restaurant, startsAt, status, createdAt, updatedAt } = booking;
  const calendar = new ICalCalendar({ prodId: { company: BRAND.name, product: 'Bookings' } });
  calendar.createEvent({
    // The same id with a higher sequence tells a calendar to replace the event that it has.
    id,
    sequence: Math.ceil((Date.parse(updatedAt) - Date.parse(createdAt)) / 1000),
    stamp: new Date(updatedAt),
    start: new Date(startsAt),
    end: later(startsAt, VISIT_MS),
    status: status === 'pending' ? ICalEventStatus.TENTATIVE : ICalEventStatus.CONFIRMED,
    summary: tableTitle(booking),
    location: {
      title: [restaurant.name, addressOf(restaurant)].filter(Boolean).join(', '),
      geo: { lat: restaurant.lat, lon: restaurant.lng },
    },
    description: linksTo(restaurant, `booking/${id}`),
  });
  return {
    name: t('share.fileName', { day: arrivalDay(booking) }),
    type: 'text/calendar',
    // The format ends every line so, and the library leaves the last one bare.
    text: `${calendar.toString()}\r\n`,
  };
}
