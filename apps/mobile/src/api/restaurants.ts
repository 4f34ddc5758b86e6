import { restaurantApi, type RestaurantDetail } from '@aaiye/schemas/restaurant';
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import { call } from './client';
import { findListedCard } from './listed-cards';
import { keptOffline } from './query-client';

function restaurantQuery(id: string): UseQueryOptions<RestaurantDetail> {
  return {
    queryKey: ['restaurant', id],
    queryFn: () => call(restaurantApi.get, { params: { id } }),
    ...keptOffline,
  };
}

export function useRestaurant(id: string): UseQueryResult<RestaurantDetail> {
  return useQuery(restaurantQuery(id));
}

/** Gives the card that was tapped at once, and offline. A card has no hours, slots or offers. */
export function useRestaurantOrItsCard(id: string): UseQueryResult<RestaurantDetail> {
  const fromCard = (): RestaurantDetail | undefined => {
    const card = findListedCard(id);
    const food = { pureVeg: false, jain: false, halal: false, dishCount: 0 };
    return (
      card && {
        ...card,
        ...food,
        hours: [],
        slots: [],
        capacityPerSlot: 0,
        offers: [],
        closures: [],
      }
    );
  };
  return useQuery({ ...restaurantQuery(id), placeholderData: fromCard });
}
