import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Payments begun on this phone whose end it has yet to show. They outlast a closed app. */
export const useUnseenPayments = create<{ ids: string[] }>()(
  persist((): { ids: string[] } => ({ ids: [] }), {
    name: 'aaiye.unseen-payments',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function awaitOutcome(id: string): void {
  useUnseenPayments.setState(({ ids }) => ({ ids: [...ids, id] }));
}

export function forgetUnseenPayments(): void {
  useUnseenPayments.setState({ ids: [] });
}

export function markOutcomeSeen(id: string): void {
  useUnseenPayments.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
}
