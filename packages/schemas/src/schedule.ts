import { z } from 'zod';

import { time, weekday, wholeNumber } from './fields';

const MAX_CAPACITY = 1_000_000;

export const openingSpan = z
  .object({ day: weekday, open: time, close: time })
  .describe('A `close` at or before `open` runs past midnight');

/** When a restaurant is open, when it takes bookings, and how many guests each slot holds. */
export const schedule = z.object({
  hours: z.array(openingSpan).max(42, 'Use at most 42 opening times a week'),
  slots: z
    .array(time)
    .max(288, 'Use at most 288 slots')
    .overwrite((slots) => [...new Set(slots)].sort()),
  capacityPerSlot: wholeNumber(0, MAX_CAPACITY),
});
export type Schedule = z.infer<typeof schedule>;
