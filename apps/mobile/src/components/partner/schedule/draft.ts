import { formatTime } from '@aaiye/rules/format';
import { type OpeningSpan } from '@aaiye/rules/hours';
import { withSlot } from '@aaiye/rules/slot-plan';
import { type Time } from '@aaiye/rules/time';
import { readingsOfTime } from '@aaiye/rules/typed-time';
import { type Schedule, schedule } from '@aaiye/schemas/schedule';
import { t } from 'i18next';
import { z } from 'zod';

export const typedTime = z.string().transform((typed, context): Time => {
  const [time, other] = readingsOfTime(typed);
  if (time && !other) return time;
  context.addIssue(t(other ? 'partner.time.ambiguous' : 'partner.time.unreadable'));
  return z.NEVER;
});

export const typedCapacity = z
  .string()
  .trim()
  .transform((typed) => (/^\d+$/.test(typed) ? Number(typed) : NaN))
  .pipe(schedule.shape.capacityPerSlot);

export const typedSpan = z.object({ open: typedTime, close: typedTime });
export type TypedSpan = z.input<typeof typedSpan>;

/** A schedule as it stands in the editor, which parses into one that can be saved. */
export const scheduleDraft = z
  .object({
    capacity: typedCapacity,
    slots: schedule.shape.slots,
    // A time that was typed but not yet added is saved with the rest.
    otherTime: z
      .string()
      .transform((typed) => typed.trim() || undefined)
      .pipe(typedTime.optional()),
    /** Each weekday's spans, Sunday first. */
    week: z.array(z.array(typedSpan)),
  })
  .transform(({ capacity, slots, otherTime, week }): Schedule => ({
    capacityPerSlot: capacity,
    slots: otherTime ? withSlot(slots, otherTime) : slots,
    hours: week.flatMap((spans, day) => spans.map((span) => ({ day, ...span }))),
  }));
export type Draft = z.input<typeof scheduleDraft>;

export function draftOf({ capacityPerSlot, slots, hours }: Schedule): Draft {
  return {
    capacity: String(capacityPerSlot),
    slots,
    otherTime: '',
    week: Array.from({ length: 7 }, (_, weekday) =>
      hours
        .filter(({ day }) => day === weekday)
        .sort((a, b) => a.open.localeCompare(b.open))
        .map(({ open, close }) => ({ open: formatTime(open), close: formatTime(close) })),
    ),
  };
}

/** Those of a weekday's spans that are fully typed so far. */
export function finishedSpans(spans: TypedSpan[], day: number): OpeningSpan[] {
  return spans.flatMap((span) => {
    const { data } = typedSpan.safeParse(span);
    return data ? { day, ...data } : [];
  });
}

export function errorOf(field: z.ZodType, typed: string): string | undefined {
  return field.safeParse(typed).error?.issues[0]?.message;
}

/** Whether a draft means the same as a schedule, however its times were typed. */
export function matches(draft: Draft, saved: Schedule): boolean {
  const { data } = scheduleDraft.safeParse(draft);
  return data !== undefined && JSON.stringify(draftOf(data)) === JSON.stringify(draftOf(saved));
}
