import { Search } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { NavigationType, useLocation, useNavigationType } from 'react-router';

import { type List } from './use-list';

/** A list's search box, and any filters beside it. */
export function Toolbar({
  list,
  label,
  children,
}: {
  list: List<{ q?: string }>;
  label: string;
  children?: ReactNode;
}): ReactNode {
  // Typing replaces the address, and runs ahead of it. A link or Back starts the fields afresh.
  const { key } = useLocation();
  const [visit, setVisit] = useState(key);
  if (useNavigationType() !== NavigationType.Replace && visit !== key) setVisit(key);

  return (
    <div key={visit} className="flex flex-wrap items-center gap-3">
      <div className="relative max-w-md flex-1 basis-56">
        <Search size={18} className="text-ink-soft absolute top-3.5 left-4" />
        <input
          type="search"
          aria-label={label}
          placeholder={label}
          maxLength={100}
          defaultValue={list.query.q}
          onChange={(event) => list.set({ q: event.target.value })}
          className="control rounded-full pl-11"
        />
      </div>
      {children}
    </div>
  );
}

export function ArchivedFilter({ list }: { list: List<{ archived?: boolean }> }): ReactNode {
  return (
    <label className="flex min-h-11 items-center gap-2">
      <input
        type="checkbox"
        className="size-5"
        defaultChecked={list.query.archived}
        onChange={(event) => list.set({ archived: event.target.checked })}
      />
      Archived
    </label>
  );
}
