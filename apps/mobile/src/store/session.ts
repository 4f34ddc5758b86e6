import { create } from 'zustand';

export interface Session {
  token: string;
  userId: string;
}

/** Null for a guest. */
export const useSessionStore = create<{ session: Session | null }>(() => ({ session: null }));

export function useIsSignedIn(): boolean {
  return useSessionStore(({ session }) => session !== null);
}
