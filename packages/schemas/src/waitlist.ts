import { z } from 'zod';

import { booking, bookingRequest } from './booking';
import { endpoint } from './endpoint';
import { byId, id, nothing } from './fields';
import { pageOf } from './page';

export const waitFields = booking
  .pick({
    id: true,
    restaurantId: true,
    date: true,
    slot: true,
    startsAt: true,
    partySize: true,
    offer: true,
    note: true,
    createdAt: true,
  })
  .extend({ userId: id });

export const waitlistEntry = waitFields
  .extend({
    place: z.int().describe('1 is first in line'),
    restaurant: booking.shape.restaurant,
  })
  .meta({ id: 'WaitlistEntry' });
export type WaitlistEntry = z.infer<typeof waitlistEntry>;

const joinedWaitlist = waitlistEntry.extend({
  bookingId: id.nullable().describe('Set if there was room after all, and the wait is over'),
});
export type JoinedWaitlist = z.infer<typeof joinedWaitlist>;

export const waitlistApi = {
  join: endpoint({
    method: 'post',
    path: '/waitlist',
    summary: 'Have a table booked as soon as its slot has room',
    access: 'user',
    body: bookingRequest,
    response: joinedWaitlist,
    creates: true,
    idempotent: true,
    conflicts: ['already_waiting', 'already_booked', 'too_many_bookings', 'waitlist_closed'],
  }),
  list: endpoint({
    method: 'get',
    path: '/waitlist',
    summary: 'The tables that the caller is waiting for, soonest first',
    access: 'user',
    response: pageOf(waitlistEntry),
  }),
  leave: endpoint({
    method: 'delete',
    path: '/waitlist/:id',
    summary: 'Stop waiting for a table',
    access: 'user',
    neverLimited: true,
    params: byId,
    response: nothing,
  }),
};
