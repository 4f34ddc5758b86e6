import { dayOf } from '@aaiye/rules/time';
import {
  type AdminFestival,
  type FestivalPatch,
  type FestivalRow,
  type FestivalsQuery,
  type NewFestival,
} from '@aaiye/schemas/admin/festival';
import { type DealsQuery, type Festival, type FestivalDeal } from '@aaiye/schemas/festival';
import { id } from '@aaiye/schemas/fields';
import { type Page } from '@aaiye/schemas/page';
import { z } from 'zod';

import { type Context } from '../../core/context';
import { found, invalid, onBreach } from '../../core/errors';
import { paginate } from '../../core/paging';
import {
  findAdminFestival,
  findFestival,
  insertFestival,
  listFestivalDeals,
  listFestivalTable,
  updateFestival,
} from '../../queries/catalogue/festivals';
import { editRecord } from '../edits';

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

export function changeFestival(
  ctx: Context,
  festivalId: string,
  { version, ...patch }: FestivalPatch,
): Promise<AdminFestival> {
  return editRecord(ctx.db, { table: 'festivals', id: festivalId, version }, async (tx) =>
    found(await updateFestival(tx, festivalId, patch), 'festival'),
  ).catch(explainBreach);
}

export function browseFestivals(ctx: Context, query: FestivalsQuery): Promise<Page<FestivalRow>> {
  return listFestivalTable(ctx.db, query, dayOf(ctx.clock.now()));
}

export async function getAdminFestival(ctx: Context, festivalId: string): Promise<AdminFestival> {
  return found(await findAdminFestival(ctx.db, festivalId), 'festival');
}
