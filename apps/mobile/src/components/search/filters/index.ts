import { type SearchFilters } from '@aaiye/schemas/search';

import { cost } from './cost';
import { cuisine } from './cuisine';
import { distance } from './distance';
import { features } from './features';
import { type ActiveFilter, type Filter } from './filter';
import { rating } from './rating';

/** The sheet and the chips are both drawn from this list, in its order. */
export const FILTERS: Filter[] = [features, distance, cuisine, rating, cost];

export function activeIn(filters: SearchFilters): ActiveFilter[] {
  return FILTERS.flatMap((filter) => filter.activeIn(filters));
}
