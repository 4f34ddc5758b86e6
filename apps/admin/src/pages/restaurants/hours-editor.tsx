import { formatTime, formatWeekday } from '@aaiye/rules/format';
import { rangeOf } from '@aaiye/rules/hours';
import { MINUTES_PER_DAY, MONDAY_FIRST, type Time } from '@aaiye/rules/time';
import { openingSpan, type Schedule } from '@aaiye/schemas/schedule';
import { Copy, Plus, X } from 'lucide-react';
import { type ReactNode, useRef } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';

import { TypedField } from '@/components/form/typed-fields';
import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/notice';

import { parseTime } from './parse-time';

function Span({
  index,
  name,
  onRemove,
}: {
  index: number;
  name: string;
  onRemove: () => void;
}): ReactNode {
  const { data: span } = openingSpan.safeParse(useWatch({ name: `hours.${index}` }));
  const timeField = (edge: 'open' | 'close', placeholder: string): ReactNode => (
    <div className="relative w-26 lg:w-36 [&_label]:sr-only">
      <TypedField
        name={`hours.${index}.${edge}`}
        label={`${name} ${edge}s`}
        placeholder={placeholder}
        parse={parseTime}
        format={formatTime}
      />
    </div>
  );
  return (
    <div className="flex flex-wrap items-start gap-x-2">
      {timeField('open', 'e.g. 11 am')}
      <span className="text-ink-soft leading-11">to</span>
      {timeField('close', 'e.g. 11 pm')}
      <Button icon={X} aria-label={`Remove hours: ${name}`} onClick={onRemove} />
      {span && rangeOf(span).to > MINUTES_PER_DAY && (
        <span className="text-ink-soft self-center text-[13px]">
          Closes on {formatWeekday(span.day + 1)}
        </span>
      )}
    </div>
  );
}

/** The form's `hours`, a row for each day. */
export function HoursEditor(): ReactNode {
  const { fields, append, remove, replace } = useFieldArray<{
    hours: { day: number; open: Time | null; close: Time | null }[];
  }>({ name: 'hours' });
  const hours = useWatch<Schedule, 'hours'>({ name: 'hours' });
  const { errors } = useFormState<Schedule>({ name: 'hours' });
  const addButtons = useRef<(HTMLButtonElement | null)[]>([]);
  const removeFrom = (day: number, index: number): void => {
    addButtons.current[day]?.focus();
    remove(index);
  };
  const copyToAll = (from: number): void =>
    replace(
      MONDAY_FIRST.flatMap((day) =>
        hours.filter((span) => span.day === from).map((span) => ({ ...span, day })),
      ),
    );

  return (
    <div>
      {MONDAY_FIRST.map((day) => {
        const weekday = formatWeekday(day);
        const spans = fields.flatMap((field, index) =>
          field.day === day ? { key: field.id, index } : [],
        );
        return (
          <div key={day} className="flex items-start gap-2 border-t py-2">
            <p className="w-10 shrink-0 leading-11 font-semibold lg:w-20">
              {formatWeekday(day, 'EEE')}
            </p>
            <div className="flex flex-1 flex-col gap-2">
              {spans.map(({ key, index }, nth) => (
                <Span
                  key={key}
                  index={index}
                  name={nth ? `${weekday}, part ${nth + 1},` : weekday}
                  onRemove={() => removeFrom(day, index)}
                />
              ))}
              {spans.length === 0 && <p className="text-ink-soft leading-11">Closed</p>}
            </div>
            {spans.length > 0 && (
              <Button
                icon={Copy}
                aria-label={`Copy to every day from ${weekday}`}
                className="max-lg:w-11 max-lg:px-0"
                onClick={() => copyToAll(day)}
              >
                <span className="max-lg:hidden">Copy to every day</span>
              </Button>
            )}
            <Button
              ref={(button) => void (addButtons.current[day] = button)}
              look="tinted"
              icon={Plus}
              aria-label={`Add hours on ${weekday}`}
              onClick={() => append({ day, open: null, close: null })}
            />
          </div>
        );
      })}
      <ErrorNotice error={errors.hours?.root ?? errors.hours} />
    </div>
  );
}
