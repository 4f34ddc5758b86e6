import { day } from '@aaiye/schemas/fields';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode } from 'react';

import { BookingsView } from '@/components/partner/bookings/bookings-view';
import { DeskHeader } from '@/components/partner/desk-header';
import { WorkplaceScreen } from '@/components/partner/workplace-screen';

// The restaurant and the date live in the params alone, so a push can change them on an open desk.
export default function PartnerRoute(): ReactNode {
  const params = useLocalSearchParams<{ restaurantId?: string; date?: string }>();
  return (
    <WorkplaceScreen restaurantId={params.restaurantId}>
      {(restaurant, workplaces) => (
        <>
          <DeskHeader restaurant={restaurant} workplaces={workplaces} />
          <BookingsView
            restaurant={restaurant}
            date={day.safeParse(params.date).data}
            onDateChange={(date) => router.setParams({ date })}
          />
        </>
      )}
    </WorkplaceScreen>
  );
}
