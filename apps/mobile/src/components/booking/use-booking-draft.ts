import { changesTerms, DEFAULT_PARTY_SIZE } from '@aaiye/rules/booking';
import { bookableDates, sittingsOn } from '@aaiye/rules/slots';
import { type Day, dayOf } from '@aaiye/rules/time';
import { isWaitlistOpen } from '@aaiye/rules/waitlist';
import { type Booking, type BookingRequest, bookingRequest } from '@aaiye/schemas/booking';
import { type Offer, type OfferSummary } from '@aaiye/schemas/offer';
import { type RestaurantDetail } from '@aaiye/schemas/restaurant';
import { type Slot } from '@aaiye/schemas/slot';
import { zodResolver } from '@hookform/resolvers/zod';
import { type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { type Control, useForm, useWatch } from 'react-hook-form';

import { useOffers } from '@/api/offers';
import { useSlots } from '@/api/slots';
import { useNow } from '@/store/clock';

import { withOwnSeats } from './own-seats';
import { type TableRequest, useTableRequest } from './use-table-request';

export interface DraftStart {
  restaurant: RestaurantDetail;
  /** What the diner has already chosen on the way here. */
  preset: Partial<BookingRequest>;
  /** The booking to change, in place of making one. */
  changing?: Booking;
}

export interface BookingDraft extends Omit<BookingRequest, 'restaurantId'> {
  control: Control<BookingRequest>;
  dates: Day[];
  slots: UseQueryResult<Slot[]>;
  daySlots: Slot[];
  chosen?: Slot;
  offers: UseQueryResult<Offer[]>;
  offer?: OfferSummary | null;
  isOfferDropped: boolean;
  /** The chosen slot has no room, so sending joins its waitlist. */
  waits: boolean;
  hasNewTerms?: boolean;
  isTouched: boolean;
  book: TableRequest;
  canChoose(slot: Slot): boolean;
  choose(values: Partial<BookingRequest>): void;
  submit(): void;
}

/** What the booking form holds, and what can be chosen in it. */
export function useBookingDraft({ restaurant, preset, changing }: DraftStart): BookingDraft {
  const now = useNow();
  const book = useTableRequest(changing);
  const [isTouched, setIsTouched] = useState(false);

  const today = dayOf(now);
  const hasSittings = (date: string): boolean => sittingsOn(restaurant, date, now).length > 0;
  const dates = bookableDates(now).filter((date) => date >= today || hasSittings(date));
  const firstDate = dates.find(hasSittings) ?? today;

  const { control, setValues, handleSubmit } = useForm<BookingRequest>({
    resolver: zodResolver(bookingRequest),
    defaultValues: {
      restaurantId: restaurant.id,
      date: firstDate,
      partySize: DEFAULT_PARTY_SIZE,
      ...preset,
    },
  });
  const [wantedDate, wantedSlot, partySize, offerId, note] = useWatch({
    control,
    name: ['date', 'slot', 'partySize', 'offerId', 'note'],
  });
  // An old link, a wrong clock on the phone or the turn of midnight can leave a date that is gone.
  // The form keeps it until the diner chooses, since the server's clock may yet bring it back.
  const [date, slot] = dates.includes(wantedDate) ? [wantedDate, wantedSlot] : [firstDate, ''];

  const slots = useSlots(restaurant.id, date);
  const own = changing?.date === date ? changing : undefined;
  const daySlots = slots.data && own ? withOwnSeats(slots.data, own) : (slots.data ?? []);
  const hasRoom = ({ seatsLeft }: Slot): boolean => seatsLeft >= partySize;
  const canWaitFor = ({ startsAt }: Slot): boolean =>
    !changing && partySize <= restaurant.capacityPerSlot && isWaitlistOpen(startsAt, now);
  const canChoose = (each: Slot): boolean => hasRoom(each) || canWaitFor(each);
  const chosen = daySlots.find(
    (each) => each.slot === slot && (canChoose(each) || book.isUnanswered),
  );
  const waits = Boolean(chosen && !hasRoom(chosen) && !book.isUnanswered);

  const offers = useOffers(restaurant.id, date);
  const offer =
    own && own.offerId === offerId ? own.offer : offers.data?.find(({ id }) => id === offerId);
  // The choice stays in the form, so that it comes back with a date on which the offer runs.
  const isOfferDropped = Boolean(offerId && offers.data && !offer);

  const choose = (values: Partial<BookingRequest>): void => {
    if (book.isPending) return;
    book.reset();
    setIsTouched(true);
    setValues({ date, slot, ...values });
  };
  const submit = handleSubmit((request) =>
    book.send(isOfferDropped ? { ...request, offerId: null } : request, {
      waits,
      onError: ({ code }) => code === 'offer_unavailable' && offers.refetch(),
    }),
  );
  const terms = { date, slot, partySize, offerId };
  const hasNewTerms = changing && changesTerms(changing, terms);

  return {
    ...terms,
    note,
    control,
    dates,
    slots,
    daySlots,
    chosen,
    offers,
    offer,
    isOfferDropped,
    waits,
    hasNewTerms,
    isTouched,
    book,
    canChoose,
    choose,
    submit,
  };
}
