import { type UseQueryResult } from '@tanstack/react-query';
import { CloudOff, Compass, type LucideIcon } from 'lucide-react';
import { type ReactNode } from 'react';

import { Button } from './button';

export function EmptyState({
  icon: Icon,
  title,
  hint,
  children,
}: {
  icon: LucideIcon;
  title: string;
  hint?: string;
  children?: ReactNode;
}): ReactNode {
  return (
    <div className="flex flex-col items-center gap-3 px-6 py-12 text-center">
      <span className="bg-action-wash text-action rounded-b-tag grid h-18 w-16 place-items-center rounded-t-4xl pt-1">
        <Icon size={28} />
      </span>
      <div>
        <p className="font-rounded text-lg font-bold">{title}</p>
        {hint && <p className="text-ink-soft max-w-md text-balance">{hint}</p>}
      </div>
      {children}
    </div>
  );
}

interface Props<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error'> & { refetch(): unknown };
  children: (data: Data) => ReactNode;
}

/** A query's data, or a skeleton, or its error with a retry. */
export function QueryView<Data>({ query, children }: Props<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.error?.refusal?.code === 'not_found')
    return (
      <EmptyState
        icon={Compass}
        title={query.error.message}
        hint="The link may be old, or mistyped."
      />
    );
  if (query.error) {
    return (
      <EmptyState icon={CloudOff} title={query.error.message}>
        <Button look="tinted" onClick={() => query.refetch()}>
          Try again
        </Button>
      </EmptyState>
    );
  }
  return (
    <div
      role="progressbar"
      aria-label="Loading"
      className="flex flex-col gap-3 motion-safe:animate-pulse"
    >
      {[0, 1, 2, 3].map((row) => (
        <div key={row} className="rounded-field bg-well h-14" />
      ))}
    </div>
  );
}
