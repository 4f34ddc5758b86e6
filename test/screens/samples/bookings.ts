import { randomUUID } from 'node:crypto';

import { booking, bookingApi } from '@aaiye/schemas/booking';

import { page, server } from '../support/server';
import { meera } from './accounts';
import { kokum } from './restaurants';
import { at, NOW, TODAY } from './time';

export const aBooking = ({ date = TODAY, slot = '20:00', ...fields } = {}) => ({
  id: randomUUID(),
  userId: meera.id,
  restaurantId: kokum.id,
  restaurant: booking.shape.restaurant.parse(kokum),
  date,
  slot,
  startsAt: at(slot, date),
  partySize: 2,
  offerId: null,
  offer: null,
  memberBuffet: false,
  note: null,
  status: 'pending',
  closureReason: null,
  statusChangedAt: NOW,
  createdAt: NOW,
  updatedAt: NOW,
  ...fields,
});

/** Serves these very records, so a test can change one as staff would. No request is refused. */
export function serveBookings({ upcoming = [], past = [] } = {}) {
  const find = ({ params }) => [...upcoming, ...past].find(({ id }) => id === params.id);
  server.on(bookingApi.list, ({ query }) => page(query.when === 'past' ? past : upcoming));
  server.on(bookingApi.get, find);
  server.on(bookingApi.cancel, (call) => Object.assign(find(call), { status: 'cancelled' }));
  server.on(bookingApi.create, ({ body }) => {
    upcoming.push(aBooking(body));
    return upcoming.at(-1);
  });
}
