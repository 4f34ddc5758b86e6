import { formatPaise } from '@aaiye/rules/format';
import { parseRupees, type RupeesProblem } from '@aaiye/rules/money';
import { parsePosition } from '@aaiye/rules/typed-position';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';

import { Field, type FieldProps } from './field';

/** Stands in the form for text that can't be read. No shape accepts it, so nothing is saved. */
interface Unreadable {
  problem: string;
}

interface TypedProps<Value> extends FieldProps {
  parse: (typed: string) => Value | null | Unreadable;
  format: (value: Value) => string;
}

/** A field that keeps the text as typed, while the form holds the value that it stands for. */
export function TypedField<Value extends string | number>({
  name,
  parse,
  format,
  ...look
}: TypedProps<Value>): ReactNode {
  const {
    field,
    fieldState: { error },
  } = useController({ name });
  const [last, setLast] = useState<{ typed: string; value: unknown }>();
  const isAsTyped = last && (field.value?.problem || last.value === field.value);
  const isEmpty = (field.value ?? null) === null;
  const formatted = isEmpty || field.value.problem ? '' : format(field.value);

  return (
    <Field
      {...look}
      error={error && (isEmpty ? 'Fill this in' : (field.value.problem ?? error.message))}
    >
      {(control) => (
        <input
          {...control}
          {...field}
          value={isAsTyped ? last.typed : formatted}
          placeholder={look.placeholder}
          autoComplete="off"
          onChange={({ target: { value: typed } }) => {
            const value = parse(typed.trim());
            setLast({ typed, value });
            field.onChange(value);
          }}
          className="control"
        />
      )}
    </Field>
  );
}

export function NumberField(props: FieldProps): ReactNode {
  const parse = (typed: string): number | null | Unreadable => {
    if (!typed) return null;
    return /^\d+(,\d{2,3})*(?<!,\d\d)\s*%?$/.test(typed)
      ? Number(typed.replace(/\D/g, ''))
      : { problem: 'Use a whole number' };
  };
  return <TypedField {...props} parse={parse} format={String} />;
}

const RUPEES_PROBLEMS: Record<Exclude<RupeesProblem, 'empty'>, string> = {
  negative: "An amount can't be negative",
  fractional_paise: 'Use at most two digits after the point',
  ambiguous_comma: 'Use a point for paise, as in 1,250.50',
  not_a_number: 'Type an amount in rupees, such as 1,200',
};

/** Typed in rupees. The form holds paise or, with `unit="rupees"`, whole rupees. */
export function RupeesField({
  unit = 'paise',
  ...props
}: FieldProps & { unit?: 'paise' | 'rupees' }): ReactNode {
  const paiseEach = unit === 'rupees' ? 100 : 1;
  const parse = (typed: string): number | null | Unreadable => {
    const paise = parseRupees(typed);
    if (paise === 'empty') return null;
    return typeof paise === 'number' ? paise / paiseEach : { problem: RUPEES_PROBLEMS[paise] };
  };
  return (
    <TypedField
      placeholder="₹"
      {...props}
      parse={parse}
      format={(amount) => formatPaise(amount * paiseEach)}
    />
  );
}

/** One field for the form's `lat` and `lng`. */
export function PositionField(props: Omit<FieldProps, 'name'>): ReactNode {
  const { field: lng } = useController({ name: 'lng' });
  const parse = (typed: string): number | null | Unreadable => {
    const position = parsePosition(typed);
    lng.onChange(typeof position === 'string' ? null : position.lng);
    if (!typed) return null;
    if (position === 'unreadable')
      return { problem: 'Paste a latitude and a longitude, like 19.0596, 72.8295' };
    return position === 'not_in_india'
      ? { problem: "That isn't in India. The latitude comes first" }
      : position.lat;
  };
  return (
    <TypedField
      name="lat"
      placeholder="19.0596, 72.8295"
      {...props}
      parse={parse}
      format={(lat) => `${lat}, ${lng.value}`}
    />
  );
}
