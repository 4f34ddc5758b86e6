import { formatRupees } from '@aaiye/rules/format';
import { bookableDates } from '@aaiye/rules/slots';
import { type Day, dayOf, weekdayOf } from '@aaiye/rules/time';
import { type FestivalDeal } from '@aaiye/schemas/festival';
import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeatures } from '@/api/features';
import { offerHeadline } from '@/components/offer/offer-headline';
import { termsOf } from '@/components/offer/offer-terms';
import { RatedName } from '@/components/restaurant/rated-name';
import { RestaurantPhoto } from '@/components/restaurant/restaurant-photo';
import { Beside } from '@/components/ui/beside';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { dotted } from '@/lib/text';
import { useNow } from '@/store/clock';
import { useColors } from '@/theme';

function firstDateToBook({ validFrom, validTo, days }: FestivalDeal, now: Date): Day | undefined {
  return bookableDates(now)
    .filter((date) => date >= dayOf(now) && date >= validFrom && date <= validTo)
    .find((date) => days.length === 0 || days.includes(weekdayOf(date)));
}

export function DealCard({ deal }: { deal: FestivalDeal }): ReactNode {
  const { t } = useTranslation();
  const { payments } = useFeatures();
  const colors = useColors();
  const now = useNow();
  const { restaurant } = deal;
  const { id, name, cuisines, locality, costForTwo, takesBookings } = restaurant;
  const date = takesBookings && firstDateToBook(deal, now);

  return (
    <Card flush>
      <Touchable role="link" onPress={() => router.push(`/restaurant/${id}`)}>
        <Row gap="md" pad="md">
          <RestaurantPhoto restaurant={restaurant} size="thumb" />
          <Column grow gap="xxs">
            <RatedName restaurant={restaurant} />
            <Text type="small" color="inkSoft" numberOfLines={1}>
              {cuisines.join(', ')}
            </Text>
            <Text type="small" color="inkSoft">
              {dotted(
                locality,
                costForTwo > 0 && t('restaurant.forTwo', { price: formatRupees(costForTwo) }),
              )}
            </Text>
          </Column>
        </Row>
      </Touchable>
      <Beside
        pad="md"
        style={{ backgroundColor: colors.goodWash }}
        aside={
          date && (
            <Button
              compact
              label={t('festival.book')}
              spokenLabel={t('festival.bookAt', { name, offer: offerHeadline(deal) })}
              onPress={() => router.push(`/restaurant/${id}/book?date=${date}&offerId=${deal.id}`)}
            />
          )
        }
      >
        <Text type="rounded" color="good">
          {offerHeadline(deal)}
        </Text>
        <Text type="small">{deal.description}</Text>
        <Text type="small" color="inkSoft">
          {termsOf(deal, dayOf(now), payments)}
        </Text>
      </Beside>
    </Card>
  );
}
