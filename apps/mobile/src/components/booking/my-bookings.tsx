import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type BookingsWhen, useBookings } from '@/api/bookings';
import { RestaurantRow } from '@/components/restaurant/restaurant-row';
import { EmptyState } from '@/components/ui/empty-state';
import { PagedList } from '@/components/ui/paged-list';
import { Segments } from '@/components/ui/segments';
import { RowsSkeleton } from '@/components/ui/skeleton';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { sittingLabel } from '@/lib/dates';
import { dotted } from '@/lib/text';
import { useNow } from '@/store/clock';

import { StatusBadge } from './status-badge';

const VIEWS: BookingsWhen[] = ['upcoming', 'past'];

export function MyBookings(): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const [when, setWhen] = useState<BookingsWhen>('upcoming');

  return (
    <PagedList
      query={useBookings(when)}
      header={
        <Segments
          options={VIEWS.map((value) => ({ value, label: t(`booking.list.${value}`) }))}
          value={when}
          onChange={setWhen}
        />
      }
      renderItem={(booking) => (
        <RestaurantRow
          restaurant={booking.restaurant}
          onPress={() => router.push(`/booking/${booking.id}`)}
        >
          <Text type="small" color="inkSoft">
            {dotted(sittingLabel(booking, now), t('common.guests', { count: booking.partySize }))}
          </Text>
          <Row>
            <StatusBadge status={booking.status} />
          </Row>
        </RestaurantRow>
      )}
      skeleton={<RowsSkeleton />}
      empty={
        <EmptyState
          icon="calendar-outline"
          title={t(`booking.list.none.${when}`)}
          message={t('booking.list.noneHint')}
          action={{ label: t('booking.list.find'), onPress: () => router.navigate('/') }}
        />
      }
    />
  );
}
