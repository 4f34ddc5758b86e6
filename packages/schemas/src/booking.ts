import { BOOKING_STATUSES, MAX_NOTE_LENGTH, MAX_PARTY_SIZE } from '@aaiye/rules/booking';
import { CLOSURE_REASONS } from '@aaiye/rules/slots';
import { z } from 'zod';

import { endpoint } from './endpoint';
import { byId, day, id, instant, text, time, wholeNumber } from './fields';
import { offerSummary } from './offer';
import { pageOf, whenQuery } from './page';
import { restaurantFields } from './restaurant';

export const partySize = wholeNumber(1, MAX_PARTY_SIZE);

export const bookingRequest = z.object({
  restaurantId: id,
  date: day,
  slot: time,
  partySize,
  offerId: id.nullish().describe("One of the restaurant's offers on that date"),
  note: text(0, MAX_NOTE_LENGTH).nullish(),
});
export type BookingRequest = z.infer<typeof bookingRequest>;

const bookingChange = bookingRequest.omit({ restaurantId: true }).partial();
export type BookingChange = z.infer<typeof bookingChange>;

/** What the diner and the staff both see of a booking. */
export const bookingFields = z.object({
  id,
  userId: id.nullable().describe('Null for a party that staff entered'),
  restaurantId: id,
  date: day.describe("The day on which the slot's opening span began"),
  slot: time,
  startsAt: instant,
  partySize: z.int(),
  offerId: id.nullable(),
  offer: offerSummary.nullable().describe('As it stood when it was chosen'),
  memberBuffet: z.boolean().describe("A member's 1+1 buffet is to be given at the table"),
  note: z.string().nullable(),
  status: z.enum(BOOKING_STATUSES),
  closureReason: z.enum(CLOSURE_REASONS).nullable().describe('Why the restaurant cancelled it'),
  statusChangedAt: instant,
  createdAt: instant,
  updatedAt: instant,
});

export const booking = bookingFields
  .extend({
    restaurant: restaurantFields.pick({
      name: true,
      cuisines: true,
      address: true,
      locality: true,
      lat: true,
      lng: true,
      photos: true,
    }),
  })
  .meta({ id: 'Booking' });
export type Booking = z.infer<typeof booking>;

export const bookingApi = {
  create: endpoint({
    method: 'post',
    path: '/bookings',
    summary: 'Book a table',
    access: 'user',
    body: bookingRequest,
    response: booking,
    creates: true,
    idempotent: true,
    conflicts: ['slot_full', 'already_booked', 'too_many_bookings'],
  }),
  list: endpoint({
    method: 'get',
    path: '/bookings',
    summary: "The caller's bookings",
    access: 'user',
    query: whenQuery,
    response: pageOf(booking),
  }),
  get: endpoint({
    method: 'get',
    path: '/bookings/:id',
    summary: "One of the caller's bookings",
    access: 'user',
    params: byId,
    response: booking,
  }),
  change: endpoint({
    method: 'patch',
    path: '/bookings/:id',
    summary: 'Change a booking before it starts. If that is refused, the old table is kept',
    access: 'user',
    params: byId,
    body: bookingChange,
    response: booking,
    conflicts: ['slot_full', 'already_booked', 'wrong_status'],
  }),
  cancel: endpoint({
    method: 'post',
    path: '/bookings/:id/cancel',
    summary: 'Cancel a pending or confirmed booking before it starts',
    access: 'user',
    neverLimited: true,
    params: byId,
    response: booking,
    conflicts: ['wrong_status'],
  }),
};
