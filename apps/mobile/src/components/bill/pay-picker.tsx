import { type Booking } from '@aaiye/schemas/booking';
import { MAX_QUERY_LENGTH } from '@aaiye/schemas/search';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBookings } from '@/api/bookings';
import { itemsOf } from '@/api/paging';
import { useRestaurants } from '@/api/search';
import {
  RestaurantResult,
  RestaurantResultsSkeleton,
} from '@/components/restaurant/restaurant-result';
import { RestaurantRow } from '@/components/restaurant/restaurant-row';
import { Badge } from '@/components/ui/badge';
import { EmptyState } from '@/components/ui/empty-state';
import { PagedList } from '@/components/ui/paged-list';
import { Header } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Column, Row } from '@/components/ui/stack';
import { TextField } from '@/components/ui/text-field';
import { LimitedText } from '@/components/ui/text-growth';
import { atTypingPause } from '@/lib/typing-pause';
import { useCity } from '@/store/city';
import { usePositionIn } from '@/store/position';
import { space } from '@/theme';

import { useTakesPayment } from './pay-bill-button';

const openBill = (id: string): void => router.push(`/restaurant/${id}/pay`);

function SeatedAt({ booking: { restaurant, restaurantId } }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  if (!useTakesPayment(restaurantId)) return null;
  return (
    <RestaurantRow restaurant={restaurant} onPress={() => openBill(restaurantId)}>
      <Row>
        <Badge tone="good" icon="restaurant" label={t('bill.seated')} />
      </Row>
    </RestaurantRow>
  );
}

export function PayPicker(): ReactNode {
  const { t } = useTranslation();
  const city = useCity();
  const position = usePositionIn(city);
  const [q, setQ] = useState<string>();
  const nearest = position ? 'distance' : 'rating';
  const results = useRestaurants({
    cityId: city.id,
    ...position,
    paysInApp: true,
    q,
    sort: q ? undefined : nearest,
  });
  const seated = itemsOf(useBookings('upcoming').data).filter(({ status }) => status === 'seated');
  const pinnedIds = q ? [] : seated.map(({ restaurantId }) => restaurantId);
  const found = itemsOf(results.data);
  const hasOthers = found.some(({ id }) => !pinnedIds.includes(id));

  return (
    <>
      <Header title={t('bill.title')} subtitle={city.name} />
      <Column pad="lg" style={{ paddingTop: space.sm }}>
        <LimitedText>
          <TextField
            role="searchbox"
            label={t('bill.where')}
            placeholder={t('bill.wherePlaceholder')}
            maxLength={MAX_QUERY_LENGTH}
            autoCorrect={false}
            enterKeyHint="search"
            onChangeText={(text) => atTypingPause(() => setQ(text.trim() || undefined))}
          />
        </LimitedText>
      </Column>

      <PagedList
        query={results}
        except={pinnedIds}
        header={
          !q && (
            <Column gap="lg">
              {seated.map((booking) => (
                <SeatedAt key={booking.id} booking={booking} />
              ))}
              {hasOthers && <Section minor title={t('bill.nearby')} />}
            </Column>
          )
        }
        renderItem={(restaurant) => (
          <RestaurantResult restaurant={restaurant} onPress={() => openBill(restaurant.id)} />
        )}
        skeleton={<RestaurantResultsSkeleton />}
        empty={
          found.length === 0 && (
            <EmptyState
              icon="receipt-outline"
              title={t(q ? 'bill.noPlaces' : 'restaurant.perks.paysAtTable')}
              message={q ? t('bill.noPlacesHint') : t('bill.noneInCity', { city: city.name })}
            />
          )
        }
      />
    </>
  );
}
