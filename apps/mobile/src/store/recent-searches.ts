import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const MAX_RECENT = 8;

/** Newest first. They never leave the phone. */
export const useRecentSearches = create<{ recent: string[] }>()(
  persist((): { recent: string[] } => ({ recent: [] }), {
    name: 'aaiye.recent-searches',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

function allBut(q: string): string[] {
  const { recent } = useRecentSearches.getState();
  return recent.filter((other) => other.toLowerCase() !== q.toLowerCase());
}

export function rememberSearch(q: string): void {
  if (q) useRecentSearches.setState({ recent: [q, ...allBut(q)].slice(0, MAX_RECENT) });
}

export function forgetSearch(q: string): void {
  useRecentSearches.setState({ recent: allBut(q) });
}
