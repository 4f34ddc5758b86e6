import { closureApi } from '@aaiye/schemas/closure';
import { deskApi } from '@aaiye/schemas/desk';
import { partnerApi, partnerBooking, partnerRestaurant } from '@aaiye/schemas/partner';

import { page, server } from '../support/server';
import { aUser } from './accounts';
import { aBooking } from './bookings';
import { kokum } from './restaurants';
import { at, TODAY } from './time';

export const host = aUser({ name: 'Kabir Das', role: 'staff', restaurantIds: [kokum.id] });

/** One full slot tonight, with a regular in it. */
export function serveDesk() {
  const guest = { name: 'Nisha Menon', phone: '+919820011223', visits: 3, noShows: 1 };
  const booking = partnerBooking.parse(aBooking({ source: 'app', guest }));
  const slot = {
    date: TODAY,
    slot: '20:00',
    startsAt: at('20:00'),
    covers: 12,
    waiting: 2,
    block: null,
  };
  server.on(partnerApi.restaurants, page([partnerRestaurant.parse(kokum)]));
  server.on(partnerApi.days, page([]));
  server.on(partnerApi.bookings, page([booking]));
  server.on(deskApi.covers, { capacityPerSlot: 10, closure: null, slots: [slot] });
  server.on(deskApi.bookByPhone, booking);
  server.on(closureApi.preview, { bookings: [booking], waiting: 2, fingerprint: 'seen' });
}
