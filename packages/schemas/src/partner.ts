import { BOOKING_SOURCES, STAFF_STATUSES } from '@aaiye/rules/booking';
import { z } from 'zod';

import { bookingFields } from './booking';
import { endpoint } from './endpoint';
import { byId, day, id } from './fields';
import { pageOf, pageQuery } from './page';
import { schedule } from './schedule';

export const partnerRestaurant = schedule
  .extend({ id, name: z.string(), locality: z.string() })
  .meta({ id: 'PartnerRestaurant' });
export type PartnerRestaurant = z.infer<typeof partnerRestaurant>;

export const partnerBooking = bookingFields
  .extend({
    source: z.enum(BOOKING_SOURCES),
    guest: z.object({
      name: z.string(),
      phone: z.string(),
      visits: z.int().describe('Earlier bookings at this restaurant at which they were seated'),
      noShows: z.int().describe('Earlier bookings at this restaurant that they missed'),
    }),
  })
  .meta({ id: 'PartnerBooking' });
export type PartnerBooking = z.infer<typeof partnerBooking>;

const partnerDay = z.object({
  date: day,
  bookings: z.int().describe('Neither cancelled, rejected nor no-shows'),
  covers: z.int(),
  pending: z.int(),
  active: z.int().describe('Those whose visit is not over'),
  closed: z.boolean().describe('Staff have closed the whole date'),
});
export type PartnerDay = z.infer<typeof partnerDay>;

export const affectedBooking = partnerBooking.extend({
  reason: z.enum(['slotRemoved', 'closed', 'overCapacity']),
});

const scheduleImpact = z.object({
  affected: z
    .array(affectedBooking)
    .describe('Coming bookings that the schedule would not have taken. They all stay booked'),
});
export type ScheduleImpact = z.infer<typeof scheduleImpact>;

export const restaurantDayQuery = pageQuery.extend({
  restaurantId: id,
  date: day.optional().describe('Today by default'),
});
export type RestaurantDayQuery = z.infer<typeof restaurantDayQuery>;

export const partnerApi = {
  restaurants: endpoint({
    method: 'get',
    path: '/partner/restaurants',
    summary: 'The restaurants where the caller is staff',
    access: 'staff',
    response: pageOf(partnerRestaurant),
  }),
  days: endpoint({
    method: 'get',
    path: '/partner/restaurants/:id/days',
    summary: 'Totals for each date that has bookings or is closed, from yesterday on',
    access: 'staff',
    params: byId,
    response: pageOf(partnerDay),
  }),
  bookings: endpoint({
    method: 'get',
    path: '/partner/bookings',
    summary: "A date's bookings, earliest first, 100 to a page",
    access: 'staff',
    query: restaurantDayQuery,
    response: pageOf(partnerBooking),
  }),
  setStatus: endpoint({
    method: 'post',
    path: '/partner/bookings/:id/status',
    summary: 'Confirm or reject a booking, or mark it seated or a no-show',
    access: 'staff',
    params: byId,
    body: z.object({ status: z.enum(STAFF_STATUSES) }),
    response: partnerBooking,
    conflicts: ['wrong_status'],
  }),
  previewSchedule: endpoint({
    method: 'post',
    path: '/partner/restaurants/:id/schedule/preview',
    summary: 'The bookings that new hours, slots and capacity would affect. Saves nothing',
    access: 'staff',
    readOnly: true,
    params: byId,
    body: schedule,
    response: scheduleImpact,
  }),
  saveSchedule: endpoint({
    method: 'put',
    path: '/partner/restaurants/:id/schedule',
    summary: 'Replace hours, slots and capacity, keeping every booking',
    access: 'staff',
    params: byId,
    body: schedule,
    response: scheduleImpact,
  }),
};
