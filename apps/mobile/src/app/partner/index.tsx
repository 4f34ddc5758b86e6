import { day } from '@aaiye/schemas/fields';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode } from 'react';

import { BookingsView } from '@/components/partner/bookings/bookings-view';
import { CoversView } from '@/components/partner/covers/covers-view';
import { DESK_VIEWS, DeskHeader } from '@/components/partner/desk-header';
import { EntryBar } from '@/components/partner/entry/entry-bar';
import { PaymentsView } from '@/components/partner/payments/payments-view';
import { WorkplaceScreen } from '@/components/partner/workplace-screen';

// The restaurant, view and date live in the params alone, so a push can change them on an open desk.
export default function PartnerRoute(): ReactNode {
  const params = useLocalSearchParams<{
    restaurantId?: string;
    date?: string;
    view?: string;
    addedId?: string;
  }>();
  const view = DESK_VIEWS.find((each) => each === params.view) ?? 'bookings';
  const date = day.safeParse(params.date).data;
  const showDate = (chosen: string): void => router.setParams({ date: chosen, addedId: undefined });
  // Payments look back and the other views ahead, so no date carries between them.
  const showView = (chosen: string): void =>
    router.setParams({
      view: chosen,
      addedId: undefined,
      date: [view, chosen].includes('payments') ? undefined : date,
    });
  return (
    <WorkplaceScreen restaurantId={params.restaurantId}>
      {(restaurant, workplaces) => (
        <>
          <DeskHeader
            restaurant={restaurant}
            workplaces={workplaces}
            view={view}
            onViewChange={showView}
          />
          {view === 'payments' && (
            <PaymentsView restaurantId={restaurant.id} date={date} onDateChange={showDate} />
          )}
          {view === 'bookings' && (
            <BookingsView restaurant={restaurant} date={date} onDateChange={showDate} />
          )}
          {view === 'covers' && (
            <CoversView
              restaurantId={restaurant.id}
              date={date}
              onDateChange={showDate}
              onShowBookings={(chosen) => router.setParams({ view: 'bookings', date: chosen })}
            />
          )}
          {view !== 'payments' && (
            <EntryBar restaurant={restaurant} date={date} addedId={params.addedId} />
          )}
        </>
      )}
    </WorkplaceScreen>
  );
}
