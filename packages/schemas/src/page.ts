import { z } from 'zod';

import { queryNumber, wholeNumber } from './fields';

export const DEFAULT_PAGE_SIZE = 20;
export const MAX_PAGE_SIZE = 100;

export const pageQuery = z.object({
  cursor: z.string().max(600).optional().describe('The `nextCursor` of the page before'),
  limit: queryNumber(wholeNumber(1, MAX_PAGE_SIZE)).optional(),
});
export type PageQuery = z.infer<typeof pageQuery>;

/** For a list of things that a person has coming, and has had. */
export const whenQuery = pageQuery.extend({
  when: z
    .enum(['upcoming', 'past'])
    .optional()
    .describe('`upcoming` lists the soonest first; otherwise the latest comes first'),
});
export type WhenQuery = z.infer<typeof whenQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
