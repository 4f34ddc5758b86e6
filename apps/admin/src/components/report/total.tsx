import clsx from 'clsx';
import { type ReactNode } from 'react';

interface Props {
  label: string;
  value: string;
  hint: string;
  /** The figure that the page is about. */
  main?: boolean;
  children?: ReactNode;
}

/** A card with one figure, and any chart of it. */
export function Total({ label, value, hint, main, children }: Props): ReactNode {
  return (
    <section
      aria-label={label}
      className={clsx(
        'rounded-card flex min-w-0 flex-col border p-5',
        main ? 'bg-action-wash' : 'bg-panel',
      )}
    >
      <h2 className="text-sm font-semibold">{label}</h2>
      <p className="font-rounded mt-1 text-2xl font-bold tracking-tight wrap-anywhere">{value}</p>
      <p className="text-ink-soft flex-1 text-[13px]">{hint}</p>
      {children}
    </section>
  );
}

export function Totals({ children }: { children: ReactNode }): ReactNode {
  return (
    <div className="grid gap-4 sm:grid-cols-2 xl:grid-cols-3 max-xl:*:odd:last:col-span-full">
      {children}
    </div>
  );
}
