import { CLOSURE_REASONS } from '@aaiye/rules/slots';
import { z } from 'zod';

import { endpoint } from './endpoint';
import { byId, day, id, nothing, text, time } from './fields';
import { partnerBooking } from './partner';

export const closure = z
  .object({
    id,
    date: day,
    slot: time.nullable().describe('Null when the whole date is closed'),
    reason: z.enum(CLOSURE_REASONS),
  })
  .meta({ id: 'Closure' });
export type SavedClosure = z.infer<typeof closure>;

export const closureTarget = z.object({
  date: day,
  slot: time.optional().describe('Left out, it is the whole date'),
});
export type ClosureTarget = z.infer<typeof closureTarget>;

const closureImpact = z.object({
  bookings: z.array(partnerBooking).describe('The coming bookings that would be cancelled'),
  waiting: z.int().describe('Parties on the waitlist'),
  fingerprint: z.string().describe('Stands for exactly these bookings'),
});
export type ClosureImpact = z.infer<typeof closureImpact>;

const closureRequest = closureTarget.extend({
  reason: closure.shape.reason,
  fingerprint: text(1, 64).describe('From the preview that staff saw'),
});
export type ClosureRequest = z.infer<typeof closureRequest>;

export const closureApi = {
  preview: endpoint({
    method: 'get',
    path: '/partner/restaurants/:id/closures/preview',
    summary: 'Who closing a date or blocking a slot would affect',
    access: 'staff',
    params: byId,
    query: closureTarget,
    response: closureImpact,
  }),
  create: endpoint({
    method: 'post',
    path: '/partner/restaurants/:id/closures',
    summary: 'Close a date or block a slot, cancel its coming bookings and tell the diners',
    deed: 'Closed a date or a slot',
    access: 'staff',
    params: byId,
    body: closureRequest,
    response: closure,
    creates: true,
    idempotent: true,
    conflicts: ['bookings_changed', 'already_closed'],
  }),
  remove: endpoint({
    method: 'delete',
    path: '/partner/closures/:id',
    summary: 'Reopen a date or a slot. Its cancelled bookings stay cancelled',
    deed: 'Reopened a date or a slot',
    access: 'staff',
    params: byId,
    response: nothing,
  }),
};
