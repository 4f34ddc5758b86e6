import { type UploadRow } from '@aaiye/schemas/admin/import';
import clsx from 'clsx';
import { type ReactNode } from 'react';

export const POLL_MS = 500;

export function isWorking({ status }: UploadRow): boolean {
  return status === 'checking' || status === 'importing';
}

/** With no `percent`, it only shows that work is going on. */
export function ProgressBar({ label, percent }: { label: string; percent?: number }): ReactNode {
  return (
    <div
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      className="flex w-full items-center gap-3"
    >
      <div className="bg-well h-2.5 flex-1 overflow-hidden rounded-full">
        <div
          className={clsx(
            'bg-action h-full rounded-full motion-safe:transition-[width]',
            !percent && 'motion-safe:animate-pulse',
          )}
          style={{ width: `${Math.max(percent ?? 35, 2)}%` }}
        />
      </div>
      {percent !== undefined && (
        <span className="w-11 text-right font-semibold tabular-nums">{percent}%</span>
      )}
    </div>
  );
}
