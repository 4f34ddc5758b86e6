import { partySize } from '@aaiye/schemas/booking';
import { day, id, queryNumber, time } from '@aaiye/schemas/fields';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { BookingFormAhead } from '@/api/ahead';
import { useRestaurant } from '@/api/restaurants';
import { BookingForm } from '@/components/booking/booking-form';
import { BookingFormSkeleton } from '@/components/booking/skeletons';
import { WalkInsOnly } from '@/components/booking/walk-ins-only';
import { QueryScreen } from '@/components/ui/query-screen';

const presetParams = z
  .object({ date: day, slot: time, partySize: queryNumber(partySize), offerId: id })
  .partial();

export default function BookRoute(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ id: string }>();
  // A link can say anything, and a bad one just opens an empty form.
  const preset = presetParams.safeParse(params).data ?? {};
  return (
    <QueryScreen
      query={useRestaurant(params.id)}
      title={t('booking.form.title')}
      skeleton={<BookingFormSkeleton />}
      ahead={<BookingFormAhead id={params.id} date={preset.date} />}
    >
      {(restaurant) =>
        restaurant.takesBookings ? (
          <BookingForm restaurant={restaurant} preset={preset} />
        ) : (
          <WalkInsOnly name={restaurant.name} />
        )
      }
    </QueryScreen>
  );
}
