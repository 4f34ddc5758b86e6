import { type ComponentProps, type ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { Field, type FieldProps } from './field';

type TextProps = FieldProps &
  Pick<ComponentProps<'input'>, 'type' | 'autoFocus' | 'autoComplete' | 'inputMode'> & {
    multiline?: boolean;
    /** Left empty, its value is null. */
    nullable?: boolean;
  };

export function TextField({
  name,
  label,
  hint,
  wide,
  multiline,
  nullable,
  ...input
}: TextProps): ReactNode {
  const { field, fieldState } = useController({ name });
  const Control = multiline ? 'textarea' : 'input';
  return (
    <Field label={label} hint={hint} wide={wide} error={fieldState.error?.message}>
      {(control) => (
        <Control
          {...input}
          {...control}
          {...field}
          rows={multiline ? 4 : undefined}
          value={field.value ?? ''}
          onChange={({ target: { value } }) => field.onChange(nullable ? value || null : value)}
          className="control"
        />
      )}
    </Field>
  );
}

/** Its `placeholder` is the choice of nothing, whose value is null. */
export function SelectField({
  name,
  options,
  ...look
}: FieldProps & { options: { value: string; label: string }[] }): ReactNode {
  const {
    field,
    fieldState: { error },
  } = useController({ name });
  return (
    <Field {...look} error={error && (field.value ? error.message : 'Choose one')}>
      {(control) => (
        <select
          {...control}
          {...field}
          value={field.value ?? ''}
          onChange={(event) => field.onChange(event.target.value || null)}
          className="control"
        >
          {look.placeholder && <option value="">{look.placeholder}</option>}
          {options.map(({ value, label }) => (
            <option key={value} value={value}>
              {label}
            </option>
          ))}
        </select>
      )}
    </Field>
  );
}

export function CheckField({ name, label, hint }: FieldProps): ReactNode {
  const {
    field: { value, ...field },
    fieldState: { error },
  } = useController({ name });
  return (
    <label className="flex items-start gap-3 py-1">
      <input
        type="checkbox"
        {...field}
        checked={Boolean(value)}
        className="mt-0.5 size-5 shrink-0"
      />
      <span>
        <span className="block font-semibold">{label}</span>
        {hint && <span className="text-ink-soft block text-[13px]">{hint}</span>}
        {error && (
          <span role="alert" className="text-bad block text-[13px] font-semibold">
            {error.message}
          </span>
        )}
      </span>
    </label>
  );
}
