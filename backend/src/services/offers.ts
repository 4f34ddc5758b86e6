import { type Day } from '@aaiye/rules/time';
import { type AdminOffer, type NewOffer } from '@aaiye/schemas/admin/offer';
import { type Offer, type OfferSummary } from '@aaiye/schemas/offer';
import { type Page } from '@aaiye/schemas/page';

import { type Context } from '../core/context';
import { type Db } from '../core/database';
import { found, invalid, onBreach } from '../core/errors';
import { wholeList } from '../core/paging';
import { findOfferOn, insertOffer, updateOffer } from '../queries/offers';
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

/** The offer that a diner chose, as it stands now, or a 400 if it isn't theirs to choose. */
export async function getChosenOffer(
  db: Db,
  restaurantId: string,
  date: Day,
  offerId: string,
): Promise<OfferSummary> {
  const offer = await findOfferOn(db, restaurantId, date, offerId);
  if (!offer)
    throw invalid({ offerId: "That offer doesn't run here on that date" }, 'offer_unavailable');
  return offer;
}

export function addOffer(ctx: Context, fields: NewOffer): Promise<AdminOffer> {
  return insertOffer(ctx.db, fields).catch(explainBreach);
}

export async function changeOffer(
  ctx: Context,
  id: string,
  patch: Partial<NewOffer>,
): Promise<AdminOffer> {
  return found(await updateOffer(ctx.db, id, patch).catch(explainBreach), 'offer');
}
