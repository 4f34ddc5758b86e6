import { day } from '@aaiye/schemas/fields';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode } from 'react';

import { BookingsView } from '@/components/partner/bookings/bookings-view';
import { DeskHeader } from '@/components/partner/desk-header';
import { PaymentsView } from '@/components/partner/payments/payments-view';
import { WorkplaceScreen } from '@/components/partner/workplace-screen';

// The restaurant, view and date live in the params alone, so a push can change them on an open desk.
export default function PartnerRoute(): ReactNode {
  const params = useLocalSearchParams<{ restaurantId?: string; date?: string; view?: string }>();
  const view = params.view === 'payments' ? 'payments' : 'bookings';
  const date = day.safeParse(params.date).data;
  const showDate = (chosen: string): void => router.setParams({ date: chosen });
  return (
    <WorkplaceScreen restaurantId={params.restaurantId}>
      {(restaurant, workplaces) => (
        <>
          <DeskHeader
            restaurant={restaurant}
            workplaces={workplaces}
            view={view}
            onViewChange={(chosen) => router.setParams({ view: chosen, date: undefined })}
          />
          {view === 'payments' ? (
            <PaymentsView restaurantId={restaurant.id} date={date} onDateChange={showDate} />
          ) : (
            <BookingsView restaurant={restaurant} date={date} onDateChange={showDate} />
          )}
        </>
      )}
    </WorkplaceScreen>
  );
}
