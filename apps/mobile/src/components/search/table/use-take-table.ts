import { type BookingRequest } from '@aaiye/schemas/booking';
import { type SearchQuery } from '@aaiye/schemas/search';
import { hashKey } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';

import { useNeedsSignIn } from '@/api/account';
import { useBookTable } from '@/api/bookings';
import { type ApiError } from '@/api/error';
import { useIsOffline } from '@/store/network';

import { type TakeTable } from './free-times';

interface Taking {
  take: TakeTable;
  isTaking: boolean;
  refusal: ApiError | null;
}

/** Books a result's free time. A refusal is shown for as long as the search stays the same. */
export function useTakeTable(query: SearchQuery): Taking {
  const needsSignIn = useNeedsSignIn();
  const isOffline = useIsOffline();
  const book = useBookTable();
  const search = hashKey([query]);
  const [triedIn, setTriedIn] = useState<string>();

  function take(request: BookingRequest): void {
    const { restaurantId: id, date, slot, partySize, offerId } = request;
    if (needsSignIn) {
      const params = { id, date, slot, partySize, ...(offerId && { offerId }) };
      return router.push({ pathname: '/restaurant/[id]/book', params });
    }
    setTriedIn(search);
    book.mutate(request, { onSuccess: (booking) => router.push(`/booking/${booking.id}`) });
  }

  return {
    take: isOffline || book.isPending ? undefined : take,
    isTaking: book.isPending,
    refusal: triedIn === search ? book.error : null,
  };
}
