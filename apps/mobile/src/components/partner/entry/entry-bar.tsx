import { type Day } from '@aaiye/rules/time';
import { type PartnerRestaurant } from '@aaiye/schemas/partner';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ActionBar } from '@/components/ui/screen';
import { Row } from '@/components/ui/stack';
import { useIsCramped } from '@/components/ui/text-growth';

import { JustAdded } from './just-added';
import { WalkInSheet } from './walk-in-sheet';

interface Props {
  restaurant: PartnerRestaurant;
  date: Day | undefined;
  /** The booking that staff have just entered. */
  addedId: string | undefined;
}

/** The two ways in which staff add a party. They are quiet, so that Confirm still leads. */
export function EntryBar({ restaurant, date, addedId }: Props): ReactNode {
  const { t } = useTranslation();
  const [isSeating, setIsSeating] = useState(false);
  const isCramped = useIsCramped();
  const params = { restaurantId: restaurant.id, date };

  return (
    <ActionBar>
      {date && addedId && (
        <JustAdded key={addedId} restaurantId={restaurant.id} date={date} bookingId={addedId} />
      )}
      <Row gap="sm" wrap>
        <Button
          grow
          compact
          look="quiet"
          icon={isCramped ? undefined : 'call-outline'}
          label={t('desk.phone.title')}
          onPress={() => router.push({ pathname: '/partner/phone-booking', params })}
        />
        <Button
          grow
          compact
          look="quiet"
          icon={isCramped ? undefined : 'walk-outline'}
          label={t('desk.walkIn.title')}
          onPress={() => setIsSeating(true)}
        />
      </Row>
      <WalkInSheet
        restaurant={restaurant}
        isOpen={isSeating}
        onSeated={(seated) => router.setParams({ date: seated.date, addedId: seated.id })}
        onClose={() => setIsSeating(false)}
      />
    </ActionBar>
  );
}
