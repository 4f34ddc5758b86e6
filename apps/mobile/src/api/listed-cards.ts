import { type RestaurantCard } from '@aaiye/schemas/restaurant';
import { type InfiniteData } from '@tanstack/react-query';

import { type HomePage } from './home';
import { queryClient } from './query-client';

/** A restaurant's card, from Home or any search that has shown it. */
export function findListedCard(id: string): RestaurantCard | undefined {
  return ['home', 'restaurants']
    .flatMap((list) => queryClient.getQueriesData<InfiniteData<HomePage>>({ queryKey: [list] }))
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap(({ items, highlights }) => [items, highlights?.offers, highlights?.luxury].flat())
    .find((card) => card?.id === id);
}
