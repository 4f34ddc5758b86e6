import { type OwnPrice, ownPriceOf } from '@aaiye/rules/price';
import { type Day } from '@aaiye/rules/time';
import { type OfferSummary } from '@aaiye/schemas/offer';
import { type SearchResult } from '@aaiye/schemas/search';

import { useFeatures } from '@/api/features';
import { useIsMember } from '@/api/membership';
import { howGiven } from '@/components/offer/offer-terms';

export interface Deal {
  /** The best that can be had. */
  offer?: OfferSummary;
  price?: OwnPrice;
}

/** What a card may promise this diner on the day that it was listed for, by default today. */
export function useDeal(card: SearchResult, day?: Day): Deal {
  const { offer: best, costForTwo, memberPartner, paysInApp, freeSlots } = card;
  const canPayInApp = useFeatures().payments && paysInApp;
  const hasMemberDeal = useIsMember(day) && memberPartner;
  // Where a place is open round the clock, a time past midnight has the next day's offers.
  const runsAtEveryTime = freeSlots?.every(({ date }) => date === day) ?? true;
  const offers = best && runsAtEveryTime ? [best, ...(best.billOffers ?? [])] : [];
  return {
    offer: offers.find((offer) => howGiven(offer, canPayInApp) !== 'unavailable'),
    price: ownPriceOf({ costForTwo, offers, hasMemberDeal, canPayInApp }),
  };
}
