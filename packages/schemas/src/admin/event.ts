import { z } from 'zod';

import { endpoint } from '../endpoint';
import { event, eventFields, tier, tierFields } from '../event';
import { byId, id, phone, text } from '../fields';
import { user } from '../user';

export const adminEvent = event
  .extend({
    tiers: z.array(tier.extend({ id, held: z.int().describe('Seats in open orders') })),
    joinUrl: z.string().nullable(),
    archived: z.boolean(),
    cancelReason: z.string().nullable(),
    doorStaff: z.array(user.pick({ id: true, name: true, phone: true })),
  })
  .meta({ id: 'AdminEvent' });
export type AdminEvent = z.infer<typeof adminEvent>;

const givenTier = tierFields.extend({
  id: id.optional().describe('Needed only to rename a tier, which is otherwise known by its name'),
});
export type GivenTier = z.infer<typeof givenTier>;

const allDiffer = (values: string[]): boolean => new Set(values).size === values.length;

const givenTiers = z
  .array(givenTier)
  .min(1, 'Give at least one tier')
  .max(20, 'Give at most 20 tiers')
  .refine(
    (tiers) => allDiffer(tiers.map(({ name }) => name.toLowerCase())),
    'Give each tier a name of its own',
  )
  .refine((tiers) => allDiffer(tiers.flatMap((each) => each.id ?? [])), 'Give each tier once')
  .describe('Every tier, in order. One that is left out is removed');

const joinUrl = text(1, 1000)
  .check(z.url({ protocol: /^https?$/, error: 'Use a web address that starts with https://' }))
  .describe('Only ticket holders are given it');

export const eventPatch = eventFields
  .extend({ tiers: givenTiers, joinUrl: joinUrl.nullable(), archived: z.boolean() })
  .partial();
export type EventPatch = z.infer<typeof eventPatch>;

export const newEvent = eventPatch.extend({
  ...eventFields.pick({ cityId: true, title: true, category: true, startsAt: true }).shape,
  tiers: givenTiers,
});
export type NewEvent = z.infer<typeof newEvent>;

export const adminEventApi = {
  create: endpoint({
    method: 'post',
    path: '/admin/events',
    summary: 'Add an event',
    access: 'admin',
    body: newEvent,
    response: adminEvent,
    creates: true,
  }),
  get: endpoint({
    method: 'get',
    path: '/admin/events/:id',
    summary: 'An event, with its joining link, held seats and door staff',
    access: 'admin',
    params: byId,
    response: adminEvent,
  }),
  update: endpoint({
    method: 'patch',
    path: '/admin/events/:id',
    summary: 'Change, archive or restore an event. Ticket holders are told of a new time or venue',
    access: 'admin',
    params: byId,
    body: eventPatch,
    response: adminEvent,
    conflicts: ['seats_taken', 'tier_has_orders'],
  }),
  setDoorStaff: endpoint({
    method: 'put',
    path: '/admin/events/:id/door-staff',
    summary: "Set who keeps an event's door",
    access: 'admin',
    params: byId,
    body: z.object({ phones: z.array(phone).max(100) }),
    response: adminEvent,
  }),
  cancel: endpoint({
    method: 'post',
    path: '/admin/events/:id/cancel',
    summary: 'Cancel an event for good, refunding every ticket and telling its holder',
    access: 'admin',
    params: byId,
    body: z.object({ reason: text(1, 300).describe('Ticket holders are told it') }),
    response: adminEvent,
    conflicts: ['wrong_status'],
  }),
};
