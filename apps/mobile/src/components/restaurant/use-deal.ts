import { type OwnPrice, ownPriceOf } from '@aaiye/rules/price';
import { type Day } from '@aaiye/rules/time';
import { type OfferSummary } from '@aaiye/schemas/offer';
import { type Restaurant } from '@aaiye/schemas/restaurant';
import { type SearchResult } from '@aaiye/schemas/search';

import { useFeatures } from '@/api/features';
import { useIsMember } from '@/api/membership';
import { howGiven } from '@/components/offer/offer-terms';

export interface Deal {
  /** The best that can be had. */
  offer?: OfferSummary;
  price?: OwnPrice;
  /** The offer that gives the price, unless the membership does. */
  priceOffer?: OfferSummary;
  /** Discounts don't stack, so an `offer` that didn't give the price can only be had instead. */
  isInstead: boolean;
}

export function useOwnPrice(
  place: Pick<Restaurant, 'costForTwo' | 'memberPartner' | 'paysInApp'>,
  offers: OfferSummary[],
  day?: Day,
): OwnPrice | undefined {
  const canPayInApp = useFeatures().payments && place.paysInApp;
  const hasMemberDeal = useIsMember(day) && place.memberPartner;
  return ownPriceOf({ costForTwo: place.costForTwo, offers, hasMemberDeal, canPayInApp });
}

/** What a card may promise this diner on the day that it was listed for, by default today. */
export function useDeal(card: SearchResult, day?: Day): Deal {
  const { offer: best, paysInApp, freeSlots } = card;
  const canPayInApp = useFeatures().payments && paysInApp;
  // Where a place is open round the clock, a time past midnight has the next day's offers.
  const runsAtEveryTime = freeSlots?.every(({ date }) => date === day) ?? true;
  const offers = best && runsAtEveryTime ? [best, ...(best.billOffers ?? [])] : [];
  const offer = offers.find((each) => howGiven(each, canPayInApp) !== 'unavailable');
  const price = useOwnPrice(card, offers, day);
  return {
    offer,
    price,
    priceOffer: offers.find(({ id }) => id === price?.offerId),
    isInstead: Boolean(price && offer?.percent && offer.id !== price.offerId),
  };
}
