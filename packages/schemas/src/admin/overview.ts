import { z } from 'zod';

import { endpoint } from '../endpoint';
import { day, id } from '../fields';
import { period } from './period';

const figures = z.object({
  bookings: z.int().describe('By the day of the table. None that was cancelled or rejected'),
  covers: z.int().describe('The guests in those bookings'),
  payments: z.int().describe('Bills and ticket orders, by the day paid. None that was refunded'),
  collected: z.int().describe('What diners paid in them'),
  discounts: z.int(),
  cashback: z.int(),
});
export type Figures = z.infer<typeof figures>;
export const FIGURES = figures.keyof().options;

const firstSteps = z.object({
  city: z.boolean(),
  restaurant: z.boolean(),
  slots: z.boolean(),
  staff: z.boolean(),
  offer: z.boolean(),
});
export type FirstSteps = z.infer<typeof firstSteps>;

const overview = z.object({
  totals: figures,
  days: z.array(figures.extend({ day })).describe('Every day of the period'),
  cities: z.array(figures.extend({ id, name: z.string() })).describe('Those with any business'),
  outstandingCredit: z.int().describe('What diners in every city can spend today'),
  firstSteps: firstSteps.nullable().describe('Which are done, until the first booking or payment'),
});
export type Overview = z.infer<typeof overview>;

const overviewQuery = period.safeExtend({ cityId: id.optional() });
export type OverviewQuery = z.infer<typeof overviewQuery>;

export const adminOverviewApi = {
  get: endpoint({
    method: 'get',
    path: '/admin/overview',
    summary: "A period's business, by day and by city",
    access: 'admin',
    query: overviewQuery,
    response: overview,
  }),
};
