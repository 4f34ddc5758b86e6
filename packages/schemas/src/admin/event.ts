import { z } from 'zod';

import { endpoint } from '../endpoint';
import { event, eventFields, tier, tierFields } from '../event';
import { byId, id, phone, text } from '../fields';
import { pageOf } from '../page';
import { user } from '../user';
import { archivedOnly, editedFrom, tableQuery, version } from './record';

const adminEvent = event
  .extend({
    tiers: z.array(tier.extend({ id, held: z.int().describe('Seats in open orders') })),
    joinUrl: z.string().nullable(),
    archived: z.boolean(),
    cancelReason: z.string().nullable(),
    doorStaff: z.array(user.pick({ id: true, name: true, phone: true })),
    version,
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

const doorPhones = z
  .array(phone)
  .max(100, 'Name at most 100 people')
  .describe('All of its door staff');

const editable = eventFields
  .extend({ tiers: givenTiers, doorPhones, joinUrl: joinUrl.nullable(), archived: z.boolean() })
  .partial();

const eventPatch = editable.extend(editedFrom);
export type EventPatch = z.infer<typeof eventPatch>;

export const newEvent = editable.extend({
  ...eventFields.pick({ cityId: true, title: true, category: true, startsAt: true }).shape,
  tiers: givenTiers,
});
export type NewEvent = z.infer<typeof newEvent>;

const eventRow = event.extend({
  cityName: z.string(),
  status: z.enum(['onSale', 'soldOut', 'started', 'ended', 'cancelled', 'archived']),
});
export type EventRow = z.infer<typeof eventRow>;

const eventTableQuery = tableQuery.extend({
  sort: z.enum(['startsAt', 'title']).default('startsAt'),
  when: z.enum(['past', 'any']).optional().describe('Without it, those that have not ended'),
  cityId: id.optional(),
  category: eventFields.shape.category.optional(),
  archived: archivedOnly,
});
export type EventTableQuery = z.infer<typeof eventTableQuery>;

const cancelPreview = z.object({
  people: z.int(),
  tickets: z.int(),
  money: z.int().describe('Paise that go back through the gateway'),
  promoRestored: z.int(),
});
export type CancelPreview = z.infer<typeof cancelPreview>;

export const adminEventApi = {
  list: endpoint({
    method: 'get',
    path: '/admin/events',
    summary: 'Events, each with its status and sales',
    access: 'admin',
    query: eventTableQuery,
    response: pageOf(eventRow),
  }),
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
    conflicts: ['seats_taken', 'tier_has_orders', 'edit_conflict'],
  }),
  setDoorStaff: endpoint({
    method: 'put',
    path: '/admin/events/:id/door-staff',
    summary: "Set who keeps an event's door",
    access: 'admin',
    params: byId,
    body: z.object({ phones: doorPhones }),
    response: adminEvent,
  }),
  previewCancel: endpoint({
    method: 'get',
    path: '/admin/events/:id/cancel',
    summary: 'What cancelling an event now would refund',
    access: 'admin',
    params: byId,
    response: cancelPreview,
  }),
  cancel: endpoint({
    method: 'post',
    path: '/admin/events/:id/cancel',
    summary: 'Cancel an event for good, refunding every ticket and telling its holder',
    access: 'admin',
    neverLimited: true,
    params: byId,
    body: z.object({ reason: text(1, 300).describe('Ticket holders are told it') }),
    response: adminEvent,
    conflicts: ['wrong_status'],
  }),
};
