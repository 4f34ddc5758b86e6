import { waitlistApi, waitlistEntry } from '@aaiye/schemas/waitlist';

import { page, server } from '../support/server';
import { aBooking } from './bookings';

export const aWait = (fields = {}) => waitlistEntry.parse({ place: 1, ...aBooking(fields) });

export function serveWaitlist(entries = []) {
  server.on(waitlistApi.list, () => page(entries));
  server.on(waitlistApi.join, ({ body }) => {
    entries.push(aWait(body));
    return { ...entries.at(-1), bookingId: null };
  });
}
