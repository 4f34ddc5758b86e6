import { useEffect } from 'react';
import { useLocation, useSearchParams } from 'react-router';
import { type z } from 'zod';

export interface List<Query> {
  query: Query;
  /** An empty or false value goes back to its default. */
  set(changes: Record<string, string | boolean | null | undefined>): void;
}

const lastSearches = new Map<string, string>();

/** A list's address, with the search, filters and sort that it last had. */
export function asLastSeen(path: string): string {
  return path + (lastSearches.get(path) ?? '');
}

/** A list's search, filters and sort. They live in the address, so Back and links keep them. */
export function useList<Shape extends z.ZodObject>(shape: Shape): List<z.output<Shape>> {
  const [params, setParams] = useSearchParams();
  const { pathname, search } = useLocation();
  useEffect(() => void lastSearches.set(pathname, search), [pathname, search]);
  return {
    query: shape.safeParse(Object.fromEntries(params)).data ?? shape.parse({}),
    set(changes) {
      const next = new URLSearchParams(location.search);
      for (const [name, value] of Object.entries(changes)) {
        if (value) next.set(name, String(value));
        else next.delete(name);
      }
      setParams(next, { replace: true, preventScrollReset: true });
    },
  };
}
