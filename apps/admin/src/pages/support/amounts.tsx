import { formatPaise } from '@aaiye/rules/format';
import clsx from 'clsx';
import { type ReactNode } from 'react';

interface Line {
  label: string;
  paise: number;
  isTotal?: boolean;
}

/** Lines of money. One of nothing is left out, unless it is the total. */
export function Amounts({ lines }: { lines: Line[] }): ReactNode {
  return (
    <dl className="divide-y">
      {lines
        .filter(({ paise, isTotal }) => paise || isTotal)
        .map(({ label, paise, isTotal }) => (
          <div
            key={label}
            className={clsx(
              'flex justify-between gap-4 py-2.5',
              isTotal && 'text-lg font-semibold',
            )}
          >
            <dt>{label}</dt>
            <dd className="tabular-nums">
              {(paise < 0 ? '−' : '') + formatPaise(Math.abs(paise))}
            </dd>
          </div>
        ))}
    </dl>
  );
}
