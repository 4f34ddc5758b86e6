import { z } from 'zod';

import { endpoint } from './endpoint';
import { eventSummary } from './event';
import { byId, id, text } from './fields';
import { pageOf } from './page';
import { ticketCount, ticketFields } from './ticket';

const doorEvent = eventSummary
  .extend({ sold: z.int(), admitted: z.int() })
  .meta({ id: 'DoorEvent' });
export type DoorEvent = z.infer<typeof doorEvent>;

const doorTicket = ticketFields.extend({ holderName: z.string() }).meta({ id: 'DoorTicket' });
export type DoorTicket = z.infer<typeof doorTicket>;

export const scan = z.object({
  eventId: id,
  qrCode: text(1, 200).describe('The scanned token, or the short code as people type it'),
});
export type Scan = z.infer<typeof scan>;

const checkIn = scan.extend({
  count: ticketCount.optional().describe('By default all who are not yet in'),
});
export type CheckIn = z.infer<typeof checkIn>;

const verdict = z.object({
  verdict: z.enum(['admit', 'already_used', 'refunded', 'other_event', 'unknown']),
  ticket: doorTicket.nullable().describe("Null unless it is this event's"),
});
export type Verdict = z.infer<typeof verdict>;

export const doorApi = {
  events: endpoint({
    method: 'get',
    path: '/partner/events',
    summary: 'The events, not long over, whose door the caller keeps',
    access: 'staff',
    response: pageOf(doorEvent),
  }),
  event: endpoint({
    method: 'get',
    path: '/partner/events/:id',
    summary: 'An event, with how many are in',
    access: 'staff',
    params: byId,
    response: doorEvent,
  }),
  inspect: endpoint({
    method: 'post',
    path: '/partner/check-ins/preview',
    summary: 'What a code is worth at this door. Admits nobody',
    access: 'staff',
    readOnly: true,
    body: scan,
    response: verdict,
  }),
  checkIn: endpoint({
    method: 'post',
    path: '/partner/check-ins',
    summary: "Admit some or all of a ticket's group",
    access: 'staff',
    body: checkIn,
    response: doorTicket,
    creates: true,
    idempotent: true,
    conflicts: ['already_used', 'refunded', 'other_event', 'too_many'],
  }),
};
