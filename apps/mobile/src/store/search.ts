import { type WantedTable } from '@aaiye/rules/free-table';
import { type SearchFilters, type SearchQuery } from '@aaiye/schemas/search';
import { router } from 'expo-router';
import { create } from 'zustand';

import { atTypingPause } from '@/lib/typing-pause';

import { useCity } from './city';
import { usePositionIn } from './position';
import { rememberSearch, useRecentSearches } from './recent-searches';

interface Preset {
  filters?: SearchFilters;
  sort?: SearchQuery['sort'];
  /** Asks the field to open the keyboard, once. */
  focus?: boolean;
}

interface Search extends Preset {
  /** What the field shows. */
  typed: string;
  /** What is searched for. It follows `typed` at each pause. */
  q: string;
  filters: SearchFilters;
  table: WantedTable | undefined;
  isOnMap: boolean;
}

const BLANK: Search = { typed: '', q: '', filters: {}, table: undefined, isOnMap: false };

export const useSearchStore = create<Search>(() => BLANK);

function searchForTyped(): void {
  useSearchStore.setState(({ typed }) => ({ q: typed.trim().replace(/\s+/g, ' ') }));
}

export function typeQuery(typed: string): void {
  useSearchStore.setState({ typed });
  atTypingPause(searchForTyped);
}

/** Searches at once, keeping the filters, and remembers the words. */
export function searchFor(typed: string): void {
  useSearchStore.setState({ typed });
  searchForTyped();
  rememberSearch(useSearchStore.getState().q);
}

export function setFilters(filters: SearchFilters): void {
  useSearchStore.setState({ filters });
}

export function setTable(table: WantedTable | undefined): void {
  useSearchStore.setState({ table });
}

/** Replaces the current search, and opens its tab. */
export function startSearch({ filters = {}, sort, focus }: Preset = {}): void {
  useSearchStore.setState({ ...BLANK, filters, sort, focus });
  router.navigate('/search');
}

/** Words that led to a restaurant are worth remembering, even if they were never submitted. */
export function openResult(restaurantId: string): void {
  rememberSearch(useSearchStore.getState().q);
  router.push(`/restaurant/${restaurantId}`);
}

export function forgetAllSearches(): void {
  useSearchStore.setState(BLANK, true);
  useRecentSearches.setState({ recent: [] });
}

/** The current search as the server takes it. A keystroke alone doesn't render its users again. */
export function useSearchQuery(): SearchQuery {
  const city = useCity();
  const position = usePositionIn(city);
  const q = useSearchStore((search) => search.q);
  const filters = useSearchStore((search) => search.filters);
  const sort = useSearchStore((search) => search.sort);
  const table = useSearchStore((search) => search.table);

  // Rows show a distance from the centre only to someone who asked about distance.
  const isAboutDistance = sort === 'distance' || filters.distanceKm !== undefined;
  const centre = isAboutDistance ? { lat: city.lat, lng: city.lng } : undefined;
  return {
    cityId: city.id,
    ...(position ?? centre),
    ...filters,
    ...table,
    q: q || undefined,
    sort,
  };
}
