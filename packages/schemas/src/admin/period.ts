import { daysBetween } from '@aaiye/rules/time';
import { z } from 'zod';

import { day } from '../fields';

const MAX_PERIOD_DAYS = 366;

/** India's days, with both ends included. */
export const period = z
  .object({ from: day, to: day })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: "Can't be before the first day" })
  .refine(({ from, to }) => daysBetween(from, to) < MAX_PERIOD_DAYS, {
    path: ['to'],
    error: 'Choose a year or less',
    when: ({ issues }) => issues.length === 0,
  });
export type Period = z.infer<typeof period>;
