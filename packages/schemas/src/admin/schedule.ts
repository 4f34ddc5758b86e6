import { SLOT_GAPS } from '@aaiye/rules/slot-plan';
import { z } from 'zod';

import { endpoint } from '../endpoint';
import { id } from '../fields';
import { affectedBooking } from '../partner';
import { schedule } from '../schedule';
import { restaurantFilter } from './restaurant';

export const MAX_AFFECTED_SHOWN = 200;

export const restaurantChoice = z.union(
  [
    z.strictObject({ ids: z.array(id).min(1).max(2000) }),
    z.strictObject({ filter: restaurantFilter.strict() }),
  ],
  'Give either 1 to 2,000 ids or a filter',
);
export type RestaurantChoice = z.infer<typeof restaurantChoice>;

/** A part that is left out stays as each restaurant has it. */
export const scheduleChange = schedule
  .extend({
    slots: z
      .union([schedule.shape.slots, z.object({ every: z.literal(SLOT_GAPS) })])
      .describe("Times, or the minutes between slots that fill each restaurant's own hours"),
  })
  .partial();
export type ScheduleChange = z.infer<typeof scheduleChange>;

const bulkChange = scheduleChange.extend({ restaurants: restaurantChoice });
export type BulkChange = z.infer<typeof bulkChange>;

const confirmedChange = bulkChange.extend({
  expectedCount: z.int().optional().describe('Nothing is saved if another number now match'),
});
export type ConfirmedChange = z.infer<typeof confirmedChange>;

const bulkImpact = z.object({
  restaurants: z.int(),
  unbookable: z.int().describe('Those that would lack hours, a slot within them, or capacity'),
  affectedCount: z.int().describe('Coming bookings that would not fit. They all stay booked'),
  affected: z
    .array(affectedBooking.extend({ restaurantName: z.string() }))
    .describe(`The soonest ${MAX_AFFECTED_SHOWN} of them`),
});
export type BulkImpact = z.infer<typeof bulkImpact>;

export const adminScheduleApi = {
  preview: endpoint({
    method: 'post',
    path: '/admin/schedules/preview',
    summary: 'What new hours, slots or capacity would do to many restaurants. Saves nothing',
    access: 'admin',
    readOnly: true,
    body: bulkChange,
    response: bulkImpact,
  }),
  save: endpoint({
    method: 'patch',
    path: '/admin/schedules',
    summary: 'Set hours, slots or capacity for many restaurants, keeping every booking',
    deed: 'Set hours and slots for several restaurants',
    access: 'admin',
    body: confirmedChange,
    response: bulkImpact.pick({ restaurants: true }),
    conflicts: ['count_changed'],
  }),
};
