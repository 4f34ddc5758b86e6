import { type ReactNode, useDeferredValue } from 'react';

/**
 * Draws its children, and each change to them, a moment after the rest and in slices that give way
 * to a tap or a key. For what starts out of sight, and for what follows a field as it is typed in.
 * Never around a PagedList: FlashList changes its layouts as it renders, so it mustn't give way.
 */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(children, null);
}
