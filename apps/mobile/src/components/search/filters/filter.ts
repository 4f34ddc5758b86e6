import { type SearchFilters } from '@aaiye/schemas/search';
import { type ComponentType } from 'react';

export interface ControlProps {
  value: SearchFilters;
  /** Takes all of the filter's keys. One that is left out is off. */
  onChange: (value: SearchFilters) => void;
}

export interface ActiveFilter {
  label: string;
  /** The change that takes it away. */
  removal: SearchFilters;
}

/** One section of the filter sheet, and the chips that stand for it over the results. */
export interface Filter {
  /** Its title, under `search.filters`. */
  name: 'features' | 'cuisine' | 'distance' | 'rating' | 'cost';
  keys: readonly (keyof SearchFilters)[];
  Control: ComponentType<ControlProps>;
  activeIn: (filters: SearchFilters) => ActiveFilter[];
}
