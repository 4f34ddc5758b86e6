import { type City } from '@aaiye/schemas/city';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const useCityStore = create<{ city: City | null }>()(
  persist((): { city: City | null } => ({ city: null }), {
    name: 'aaiye.city',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

/** For the screens behind the city picker, where one has always been chosen. */
export function useCity(): City {
  const { city } = useCityStore();
  if (!city) throw new Error('No city has been chosen');
  return city;
}
