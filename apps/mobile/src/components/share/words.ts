import { formatDay, formatTime } from '@aaiye/rules/format';
import { type Position } from '@aaiye/rules/geo';
import { type Booking } from '@aaiye/schemas/booking';
import { type Restaurant } from '@aaiye/schemas/restaurant';
import { createURL } from 'expo-linking';
import { t } from 'i18next';

import { afterMidnightNote, arrivalDay } from '@/lib/dates';

const lines = (...parts: (string | false | undefined)[]): string =>
  parts.filter(Boolean).join('\n');

/** A map that opens on any phone or computer, then one of the app's screens. */
export function linksTo({ lat, lng }: Position, path: string): string {
  return lines(
    t('share.map', { link: `https://www.google.com/maps/search/?api=1&query=${lat}%2C${lng}` }),
    t('share.inApp', { link: createURL(path) }),
  );
}

export function addressOf({ address, locality }: Booking['restaurant']): string {
  return address || locality;
}

export function tableTitle({ partySize, restaurant }: Booking): string {
  return t('share.table', { partySize, name: restaurant.name });
}

export function restaurantText(restaurant: Restaurant): string {
  const { id, name, cuisines } = restaurant;
  return lines(
    name,
    cuisines.join(', '),
    addressOf(restaurant),
    linksTo(restaurant, `restaurant/${id}`),
  );
}

/** For the rest of the party. It may be read on another day, so it never says "Today". */
export function bookingText(booking: Booking): string {
  const { restaurant, restaurantId, slot, status } = booking;
  return lines(
    tableTitle(booking),
    `${formatDay(arrivalDay(booking), 'EEEE, d MMMM')}, ${formatTime(slot)}`,
    afterMidnightNote(booking),
    status === 'pending' && t('share.pending'),
    addressOf(restaurant),
    linksTo(restaurant, `restaurant/${restaurantId}`),
  );
}
