import { addDays, type Day, MONDAY_FIRST, weekdayOf } from '@aaiye/rules/time';
import { type Period, period } from '@aaiye/schemas/admin/period';
import { z } from 'zod';

import { formatDate, today } from '@/lib/dates';

const daysTo = (to: Day, count: number): Period => ({ from: addDays(to, 1 - count), to });
const monthTo = (to: Day): Period => ({ from: `${to.slice(0, 8)}01`, to });

export const PRESETS: Record<string, { label: string; on(day: Day): Period }> = {
  '7-days': { label: 'Last 7 days', on: (day) => daysTo(day, 7) },
  '30-days': { label: 'Last 30 days', on: (day) => daysTo(day, 30) },
  '90-days': { label: 'Last 90 days', on: (day) => daysTo(day, 90) },
  'last-week': {
    label: 'Last week',
    on: (day) => daysTo(addDays(day, -1 - MONDAY_FIRST.indexOf(weekdayOf(day))), 7),
  },
  'this-month': { label: 'This month', on: monthTo },
  'last-month': { label: 'Last month', on: (day) => monthTo(addDays(monthTo(day).from, -1)) },
};

/** As the address has it: a preset's name, or else two dates as they were typed. */
export const periodChoice = z.object({
  period: z.string().default('30-days'),
  from: z.string().default(''),
  to: z.string().default(''),
});
export type PeriodChoice = z.infer<typeof periodChoice>;

export function readPeriod(choice: PeriodChoice): z.ZodSafeParseResult<Period> {
  return period.safeParse(PRESETS[choice.period]?.on(today()) ?? choice);
}

export function formatPeriod({ from, to }: Period): string {
  return from === to ? formatDate(to) : `${formatDate(from)} to ${formatDate(to)}`;
}
