import { metresBetween, type Position } from '@aaiye/rules/geo';
import { id } from '@aaiye/schemas/fields';
import { type Page } from '@aaiye/schemas/page';
import { type RestaurantCard } from '@aaiye/schemas/restaurant';
import { type SearchQuery } from '@aaiye/schemas/search';
import { z } from 'zod';

import { type Context } from '../core/context';
import { paginate, wholeList } from '../core/paging';
import { findCity } from '../queries/cities';
import { listByDistance, listByRating } from '../queries/search';

function bestRated(ctx: Context, query: SearchQuery): Promise<Page<RestaurantCard>> {
  return paginate(query, z.tuple([z.number(), z.int32(), id]), {
    fetch: (window) => listByRating(ctx.db, query.cityId, window),
    keyOf: (card) => [card.ratingAvg, card.ratingCount, card.id],
  });
}

async function nearest(
  ctx: Context,
  query: SearchQuery,
  position: Position | undefined,
): Promise<Page<RestaurantCard>> {
  const from = position ?? (await findCity(ctx.db, query.cityId));
  if (!from) return wholeList([]);
  const page = await paginate(query, z.tuple([z.number(), id]), {
    fetch: (window) => listByDistance(ctx.db, query.cityId, from, window),
    keyOf: (card) => [card.chord, card.id],
  });
  return { ...page, items: page.items.map(({ chord, ...card }) => card) };
}

export async function searchRestaurants(
  ctx: Context,
  query: SearchQuery,
): Promise<Page<RestaurantCard>> {
  const { lat, lng } = query;
  const position = lat === undefined || lng === undefined ? undefined : { lat, lng };
  const sort = query.sort ?? (position ? 'distance' : 'rating');
  const page = await (sort === 'rating' ? bestRated(ctx, query) : nearest(ctx, query, position));
  if (position) {
    for (const card of page.items) card.distanceM = Math.round(metresBetween(position, card));
  }
  return page;
}
