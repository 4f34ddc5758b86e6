import { formatWeekday } from '@aaiye/rules/format';
import { MONDAY_FIRST } from '@aaiye/rules/time';
import { type ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { type FieldProps } from '@/components/form/field';

export function WeekdaysField({ name, label }: FieldProps): ReactNode {
  const { field } = useController({ name });
  const days: number[] = field.value;
  const toggle = (day: number): void =>
    field.onChange(
      days.includes(day) ? days.filter((each) => each !== day) : [...days, day].sort(),
    );
  return (
    <fieldset className="col-span-full">
      <legend className="mb-1 text-sm font-semibold">{label}</legend>
      <div className="flex flex-wrap gap-2">
        {MONDAY_FIRST.map((day) => (
          <label
            key={day}
            className="bg-well has-checked:bg-action-wash has-checked:text-action flex min-h-11 cursor-pointer items-center gap-2 rounded-full px-4 font-semibold"
          >
            <input
              type="checkbox"
              className="size-4"
              checked={days.includes(day)}
              onChange={() => toggle(day)}
            />
            {formatWeekday(day, 'EEE')}
          </label>
        ))}
      </div>
      <p className="text-ink-soft mt-1 text-[13px]">With none ticked, it runs every day.</p>
    </fieldset>
  );
}
