import clsx from 'clsx';
import { type ReactNode, useId } from 'react';

export interface FieldProps {
  /** The field's dotted path in the enclosing Form. */
  name: string;
  label: string;
  hint?: string;
  placeholder?: string;
  /** Takes a whole row of Fields. */
  wide?: boolean;
}

export interface ControlProps {
  id: string;
  'aria-invalid': boolean;
  'aria-describedby': string;
}

interface Props extends Omit<FieldProps, 'name'> {
  error?: string;
  children: (control: ControlProps) => ReactNode;
}

/** A label, a control, and its error or else its hint. */
export function Field({ label, hint, wide, error, children }: Props): ReactNode {
  const id = useId();
  return (
    <div className={clsx('flex min-w-0 flex-col gap-1', wide && 'col-span-full')}>
      <label htmlFor={id} className="text-sm font-semibold">
        {label}
      </label>
      {children({ id, 'aria-invalid': Boolean(error), 'aria-describedby': `${id}-note` })}
      <p
        id={`${id}-note`}
        role={error ? 'alert' : undefined}
        className={clsx(
          'text-[13px] empty:hidden',
          error ? 'text-bad font-semibold' : 'text-ink-soft',
        )}
      >
        {error ?? hint}
      </p>
    </div>
  );
}

/** Fields, two to a row. */
export function Fields({ children }: { children: ReactNode }): ReactNode {
  return <div className="grid gap-4 sm:grid-cols-2">{children}</div>;
}
