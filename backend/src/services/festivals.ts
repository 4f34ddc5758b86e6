import { dayOf } from '@aaiye/rules/time';
import { type AdminFestival, type NewFestival } from '@aaiye/schemas/admin/festival';
import { type DealsQuery, type Festival, type FestivalDeal } from '@aaiye/schemas/festival';
import { id } from '@aaiye/schemas/fields';
import { type Page } from '@aaiye/schemas/page';
import { z } from 'zod';

import { type Context } from '../core/context';
import { found, invalid, onBreach } from '../core/errors';
import { paginate } from '../core/paging';
import {
  findFestival,
  insertFestival,
  listFestivalDeals,
  updateFestival,
} from '../queries/festivals';

const explainBreach = onBreach({
  festival_dates_are_in_order: () => invalid({ endDate: "The last day can't be before the first" }),
});

export async function getFestival(ctx: Context, festivalId: string): Promise<Festival> {
  return found(await findFestival(ctx.db, festivalId), 'festival');
}

export async function listDeals(
  ctx: Context,
  festivalId: string,
  query: DealsQuery,
): Promise<Page<FestivalDeal>> {
  await getFestival(ctx, festivalId);
  const which = { festivalId, cityId: query.cityId, from: dayOf(ctx.clock.now()) };
  return paginate(query, z.tuple([z.int32(), id]), {
    fetch: (window) => listFestivalDeals(ctx.db, which, window),
    keyOf: (deal) => [deal.percent ?? 0, deal.id],
  });
}

export function addFestival(ctx: Context, fields: NewFestival): Promise<AdminFestival> {
  return insertFestival(ctx.db, fields).catch(explainBreach);
}

export async function changeFestival(
  ctx: Context,
  festivalId: string,
  patch: Partial<NewFestival>,
): Promise<AdminFestival> {
  return found(await updateFestival(ctx.db, festivalId, patch).catch(explainBreach), 'festival');
}
