import { type Day, dayOf } from '@aaiye/rules/time';
import {
  type AdminOffer,
  type NewOffer,
  type OfferPatch,
  type OfferRow,
  type OffersQuery,
} from '@aaiye/schemas/admin/offer';
import { type Offer } from '@aaiye/schemas/offer';
import { type Page } from '@aaiye/schemas/page';

import { type Context } from '../../core/context';
import { found, invalid, onBreach } from '../../core/errors';
import { wholeList } from '../../core/paging';
import { listOfferTable } from '../../queries/catalogue/offer-table';
import { findAdminOffer, insertOffer, updateOffer } from '../../queries/catalogue/offers';
import { editRecord } from '../edits';
import { getRestaurant } from './restaurants';

const explainBreach = onBreach({
  offer_restaurant_exists: () => invalid({ restaurantId: 'There is no such restaurant' }),
  offer_festival_exists: () => invalid({ festivalId: 'There is no such festival' }),
  offer_dates_are_in_order: () => invalid({ validTo: "The last day can't be before the first" }),
  offer_percent_suits_type: () =>
    invalid({ percent: 'A bill, food or drinks offer needs a percent, and a free dish has none' }),
});

export async function listOffers(
  ctx: Context,
  restaurantId: string,
  date?: Day,
): Promise<Page<Offer>> {
  return wholeList((await getRestaurant(ctx, restaurantId, date)).offers);
}

export function addOffer(ctx: Context, fields: NewOffer): Promise<AdminOffer> {
  return insertOffer(ctx.db, fields).catch(explainBreach);
}

export function changeOffer(
  ctx: Context,
  id: string,
  { version, ...patch }: OfferPatch,
): Promise<AdminOffer> {
  return editRecord(ctx.db, { table: 'offers', id, version }, async (tx) =>
    found(await updateOffer(tx, id, patch), 'offer'),
  ).catch(explainBreach);
}

export function browseOffers(ctx: Context, query: OffersQuery): Promise<Page<OfferRow>> {
  return listOfferTable(ctx.db, query, dayOf(ctx.clock.now()));
}

export async function getAdminOffer(ctx: Context, id: string): Promise<AdminOffer> {
  return found(await findAdminOffer(ctx.db, id), 'offer');
}
