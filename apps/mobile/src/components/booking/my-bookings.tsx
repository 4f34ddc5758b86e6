import { type Booking } from '@aaiye/schemas/booking';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type BookingsWhen, useBookings } from '@/api/bookings';
import { useWaitlist } from '@/api/waitlist';
import { RestaurantRow } from '@/components/restaurant/restaurant-row';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorNotice } from '@/components/ui/notice';
import { PagedList } from '@/components/ui/paged-list';
import { Section } from '@/components/ui/section';
import { Segments } from '@/components/ui/segments';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { visitLabel } from '@/lib/dates';
import { useNow } from '@/store/clock';

import { BookingRowsSkeleton } from './skeletons';
import { StatusBadge } from './status-badge';
import { WaitingList } from './waiting-list';

const VIEWS: BookingsWhen[] = ['upcoming', 'past'];

function BookingRow({ booking }: { booking: Booking }): ReactNode {
  const now = useNow();
  return (
    <RestaurantRow
      restaurant={booking.restaurant}
      onPress={() => router.push(`/booking/${booking.id}`)}
    >
      <Text type="small" color="inkSoft">
        {visitLabel(booking, now)}
      </Text>
      <Row>
        <StatusBadge status={booking.status} />
      </Row>
    </RestaurantRow>
  );
}

export function MyBookings(): ReactNode {
  const { t } = useTranslation();
  const [when, setWhen] = useState<BookingsWhen>('upcoming');
  const bookings = useBookings(when);
  const waitlist = useWaitlist();
  const waits = (when === 'upcoming' && waitlist.data) || [];

  return (
    <PagedList
      query={bookings}
      header={
        <Column gap="lg">
          <Segments
            options={VIEWS.map((value) => ({ value, label: t(`booking.list.${value}`) }))}
            value={when}
            onChange={setWhen}
          />
          {bookings.isSuccess && <ErrorNotice error={waitlist.error} />}
          {when === 'upcoming' && <WaitingList entries={waits} />}
        </Column>
      }
      renderItem={(booking, previous) =>
        waits.length > 0 && !previous ? (
          <Section minor title={t('waitlist.booked')}>
            <BookingRow booking={booking} />
          </Section>
        ) : (
          <BookingRow booking={booking} />
        )
      }
      skeleton={<BookingRowsSkeleton />}
      empty={
        waits.length === 0 && (
          <EmptyState
            icon="calendar-outline"
            title={t(`booking.list.none.${when}`)}
            message={t('booking.list.noneHint')}
            action={{ label: t('booking.list.find'), onPress: () => router.navigate('/') }}
          />
        )
      }
    />
  );
}
