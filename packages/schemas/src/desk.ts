import { MAX_GUEST_NAME_LENGTH } from '@aaiye/rules/booking';
import { z } from 'zod';

import { bookingRequest } from './booking';
import { closure } from './closure';
import { endpoint } from './endpoint';
import { byId, day, phone, text } from './fields';
import { partnerBooking } from './partner';
import { slot } from './slot';

const slotCovers = slot.pick({ date: true, slot: true, startsAt: true }).extend({
  covers: z.int().describe('Guests who are expected or came. Walk-ins can take it past capacity'),
  waiting: z.int().describe('Parties on the waitlist'),
  block: closure.nullable(),
});
export type SlotCovers = z.infer<typeof slotCovers>;

const dayCovers = z.object({
  capacityPerSlot: z.int(),
  closure: closure.nullable().describe('Of the whole date'),
  slots: z.array(slotCovers).describe('Those offered, and any other that has guests'),
});
export type DayCovers = z.infer<typeof dayCovers>;

export const phoneBookingRequest = bookingRequest.omit({ offerId: true }).extend({
  guestName: text(1, MAX_GUEST_NAME_LENGTH, "Enter the guest's name"),
  guestPhone: phone.nullish(),
});
export type PhoneBookingRequest = z.infer<typeof phoneBookingRequest>;

const walkInRequest = bookingRequest
  .pick({ restaurantId: true, partySize: true })
  .extend({ guestName: text(0, MAX_GUEST_NAME_LENGTH).nullish() });
export type WalkInRequest = z.infer<typeof walkInRequest>;

export const deskApi = {
  covers: endpoint({
    method: 'get',
    path: '/partner/restaurants/:id/covers',
    summary: "A date's covers against capacity, slot by slot",
    access: 'staff',
    params: byId,
    query: z.object({ date: day }),
    response: dayCovers,
  }),
  bookByPhone: endpoint({
    method: 'post',
    path: '/partner/phone-bookings',
    summary: 'Book and confirm a table for a guest who rang',
    deed: 'Took a phone booking',
    access: 'staff',
    body: phoneBookingRequest,
    response: partnerBooking,
    creates: true,
    idempotent: true,
    conflicts: ['slot_full'],
  }),
  seatWalkIn: endpoint({
    method: 'post',
    path: '/partner/walk-ins',
    summary: 'Seat a party in the running slot',
    deed: 'Seated a walk-in',
    access: 'staff',
    body: walkInRequest,
    response: partnerBooking,
    creates: true,
    idempotent: true,
  }),
  cancel: endpoint({
    method: 'post',
    path: '/partner/bookings/:id/cancel',
    summary: 'Cancel a phone booking, or a walk-in entered by mistake',
    access: 'staff',
    neverLimited: true,
    params: byId,
    response: partnerBooking,
    conflicts: ['wrong_status'],
  }),
};
