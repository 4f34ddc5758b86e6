import { type ScheduleChange, scheduleChange } from '@aaiye/schemas/admin/schedule';
import { type FieldValues } from 'react-hook-form';
import { z } from 'zod';

export const BLANK_DRAFT: FieldValues = {
  setsHours: false,
  setsSlots: false,
  setsCapacity: false,
  hours: [],
  gap: '30',
  capacityPerSlot: null,
};

/** Only the ticked parts of the form are checked and sent. */
export const bulkDraft: z.ZodType<ScheduleChange, FieldValues> = z
  .transform((draft: FieldValues): FieldValues => ({
    ...(draft.setsHours && { hours: draft.hours }),
    ...(draft.setsSlots && { slots: { every: Number(draft.gap) } }),
    ...(draft.setsCapacity && { capacityPerSlot: draft.capacityPerSlot }),
  }))
  .pipe(scheduleChange);
