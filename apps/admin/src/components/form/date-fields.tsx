import { formatDay, formatTime } from '@aaiye/rules/format';
import { type Day, dayOf, instantAt, minutesOf, timeOf } from '@aaiye/rules/time';
import { type ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { Field, type FieldProps } from './field';

// Without a last day, a browser lets the year run to six digits.
const LAST_DAY = '2999-12-31';

// A browser set to American English puts the month first, so the date is also spelt out.
const spellDay = (day: Day): string => formatDay(day, 'EEEE, d MMMM yyyy');
const spellMoment = (instant: Date): string =>
  `${spellDay(dayOf(instant))}, ${formatTime(timeOf(instant))}`;

export function DayField({ name, ...look }: Omit<FieldProps, 'hint'>): ReactNode {
  const {
    field,
    fieldState: { error },
  } = useController({ name });
  return (
    <Field
      {...look}
      hint={field.value && spellDay(field.value)}
      error={error && (field.value ? error.message : 'Choose a date')}
    >
      {(control) => (
        <input type="date" max={LAST_DAY} {...control} {...field} className="control" />
      )}
    </Field>
  );
}

const wallClockOf = (instant: Date): string => `${dayOf(instant)}T${timeOf(instant)}`;
const instantOf = (wallClock: string): string =>
  instantAt(wallClock.slice(0, 10), minutesOf(wallClock.slice(11, 16))).toISOString();

/** Typed in India's time, wherever the computer is. The form holds the instant. */
export function MomentField({ name, hint = '', ...look }: FieldProps): ReactNode {
  const {
    field,
    fieldState: { error },
  } = useController({ name });
  return (
    <Field
      {...look}
      hint={`${field.value ? spellMoment(new Date(field.value)) : 'The date and time'} in India. ${hint}`}
      error={error && (field.value ? error.message : 'Choose a date and a time')}
    >
      {(control) => (
        <input
          type="datetime-local"
          max={`${LAST_DAY}T23:59`}
          {...control}
          {...field}
          value={field.value && wallClockOf(new Date(field.value))}
          onChange={({ target: { value } }) => field.onChange(value && instantOf(value))}
          className="control"
        />
      )}
    </Field>
  );
}
