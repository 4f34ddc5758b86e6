import { MIN_PAYABLE } from '@aaiye/rules/bill';
import { z } from 'zod';

import { endpoint } from './endpoint';
import {
  byId,
  id,
  instant,
  latitude,
  longitude,
  picture,
  queryFlag,
  text,
  wholeNumber,
} from './fields';
import { pageOf, pageQuery } from './page';

export const tierFields = z.object({
  name: text(1, 60),
  price: z
    .int('Use a price from ₹1 to ₹50,000, or 0 for free')
    .max(50_000_00)
    .refine((paise) => paise === 0 || paise >= MIN_PAYABLE, 'Use ₹1 or more, or 0 for free')
    .describe('Paise'),
  seats: wholeNumber(0, 1_000_000),
});

export const tier = tierFields.extend({
  sold: z.int(),
  seatsLeft: z.int().describe('Seats less sold less held'),
});
export type Tier = z.infer<typeof tier>;

export const eventFields = z.object({
  cityId: id,
  title: text(1, 120),
  description: text(0, 2000),
  picture: picture.nullable(),
  category: z.enum(['online', 'comedy', 'music', 'performance', 'workshop', 'other']),
  hosted: z.boolean().describe('An Aaiye Presents event'),
  trending: z.boolean(),
  startsAt: instant,
  venue: text(0, 300).nullable(),
  lat: latitude.nullable().describe('Without a position, Directions searches for the venue'),
  lng: longitude.nullable(),
  onlineOnly: z.boolean(),
  memberOnly: z.boolean(),
});

export const event = eventFields
  .extend({ id, cancelledAt: instant.nullable(), tiers: z.array(tier) })
  .meta({ id: 'Event' });
export type Event = z.infer<typeof event>;

/** Enough of an event for a ticket or a door. */
export const eventSummary = event
  .omit({ cityId: true, description: true, trending: true, memberOnly: true, tiers: true })
  .meta({ id: 'EventSummary' });
export type EventSummary = z.infer<typeof eventSummary>;

const only = queryFlag.optional().describe('`true` keeps only these');

const eventsQuery = pageQuery.extend({
  cityId: id.optional(),
  category: z
    .enum(['trending', ...eventFields.shape.category.options])
    .optional()
    .describe('`online` also has every event that is `onlineOnly`'),
  hosted: only,
  memberOnly: only,
});
export type EventsQuery = z.infer<typeof eventsQuery>;

export const eventApi = {
  list: endpoint({
    method: 'get',
    path: '/events',
    summary: 'Coming events, soonest first. Member-only ones are listed for members alone',
    access: 'optional',
    query: eventsQuery,
    response: pageOf(event),
  }),
  get: endpoint({
    method: 'get',
    path: '/events/:id',
    summary: 'One event',
    access: 'optional',
    params: byId,
    response: event,
  }),
};
