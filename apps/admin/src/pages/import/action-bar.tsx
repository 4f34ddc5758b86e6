import { type ReactNode } from 'react';

export function ActionBar({
  notice,
  children,
}: {
  notice: ReactNode;
  children: ReactNode;
}): ReactNode {
  return (
    <div className="bg-page sticky bottom-0 -mb-6 flex flex-col gap-3 border-t py-3">
      {notice}
      <div className="flex flex-wrap items-center justify-end gap-2">
        <p className="text-ink-soft flex-1 text-sm">Nothing is saved yet.</p>
        {children}
      </div>
    </div>
  );
}
