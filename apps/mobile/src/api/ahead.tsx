import { type Day, dayOf } from '@aaiye/rules/time';
import { type ReactNode } from 'react';

import { useNow } from '@/store/clock';
import { useIsSignedIn } from '@/store/session';

import { useMe, useUsualPartySize } from './account';
import { useBooking, useBookingAt, useKeptBookings } from './bookings';
import { useDayCovers } from './desk';
import { useFeatures } from './features';
import { useMembership, usePlanOffer } from './membership';
import { useFestivalDeals, useOffers } from './offers';
import { useKeptWorkplaces, usePartnerBookings } from './partner';
import { useBillTerms, useUnfinishedPayments } from './payments';
import { useReviews, useReviewStanding, useReviewSummary } from './reviews';
import { useIsSaved } from './saved-restaurants';
import { useNextFreeSlots, useSlots } from './slots';
import { useKeptTickets } from './tickets';
import { useWallet } from './wallet';

/** What many screens lean on is asked for at launch and saved, so that none has to wait for it. */
export function useEssentials(): void {
  useFeatures();
  useMembership(useIsSignedIn());
  useKeptBookings();
  useKeptTickets();
  useKeptWorkplaces(Boolean(useMe().data?.restaurantIds.length));
}

// The rest draw nothing. As the `ahead` of a QueryScreen or a QueryView, each asks for what the
// content will need, while that content still waits for its own record.

function BookingAhead({ id }: { id: string }): null {
  useBooking(id);
  return null;
}

export function RestaurantAhead({ id }: { id: string }): ReactNode {
  useNextFreeSlots(id, useUsualPartySize());
  useReviewSummary(id);
  useReviewStanding(id);
  useIsSaved(id);
  const held = useBookingAt(id);
  return held && <BookingAhead id={held.id} />;
}

export function ReviewsAhead({ id }: { id: string }): null {
  useReviews(id);
  useReviewSummary(id);
  useReviewStanding(id);
  return null;
}

export function BookingFormAhead({ id, date }: { id: string; date: Day | undefined }): null {
  const today = dayOf(useNow());
  useSlots(id, date ?? today);
  useOffers(id, date ?? today);
  return null;
}

export function BillAhead({ id }: { id: string }): null {
  useBillTerms(id);
  useUnfinishedPayments();
  return null;
}

export function EventAhead(): null {
  useWallet();
  useUnfinishedPayments();
  return null;
}

export function FestivalAhead({ id, cityId }: { id: string; cityId: string }): null {
  useFestivalDeals(id, cityId);
  return null;
}

export function MembershipAhead(): null {
  usePlanOffer();
  return null;
}

export function DeskDayAhead({ id, date }: { id: string; date: Day }): null {
  usePartnerBookings(id, date);
  useDayCovers(id, date);
  return null;
}
