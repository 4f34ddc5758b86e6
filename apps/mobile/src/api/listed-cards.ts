import { type RestaurantCard } from '@aaiye/schemas/restaurant';
import { type InfiniteData } from '@tanstack/react-query';

import { type HomePage } from './home';
import { queryClient } from './query-client';
import { SAVED_CARDS } from './saved-restaurants';

/** A restaurant's card, from Home, the saved list or any search that has shown it. */
export function findListedCard(id: string): RestaurantCard | undefined {
  return [['home'], ['restaurants'], SAVED_CARDS]
    .flatMap((queryKey) => queryClient.getQueriesData<InfiniteData<HomePage>>({ queryKey }))
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap(({ items, highlights }) => [items, highlights?.offers, highlights?.luxury].flat())
    .find((card) => card?.id === id);
}
