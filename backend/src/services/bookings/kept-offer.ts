import { type BookingRequest } from '@aaiye/schemas/booking';
import { type OfferSummary } from '@aaiye/schemas/offer';

import { type Context } from '../../core/context';
import { type Db } from '../../core/database';
import { invalid } from '../../core/errors';
import { findOfferAtTable, findOfferOn } from '../../queries/catalogue/offers';

/** The offer that a diner chose, as it stands now, or a 400 if it isn't theirs to choose. */
export async function offerToKeep(
  ctx: Context,
  db: Db,
  { restaurantId, date, offerId }: Pick<BookingRequest, 'restaurantId' | 'date' | 'offerId'>,
): Promise<OfferSummary | null> {
  // With none chosen, staff must still be told of a discount that only they can give.
  if (!offerId)
    return (await findOfferAtTable(db, restaurantId, date, Boolean(ctx.gateways.payments))) ?? null;
  const offer = await findOfferOn(db, restaurantId, date, offerId);
  if (offer) return offer;
  throw invalid({ offerId: "That offer doesn't run here on that date" }, 'offer_unavailable');
}
