import { type Day } from '@aaiye/rules/time';
import { type PartnerRestaurant } from '@aaiye/schemas/partner';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ActionBar } from '@/components/ui/screen';
import { Row } from '@/components/ui/stack';

import { WalkInSheet } from './walk-in-sheet';

interface Props {
  restaurant: PartnerRestaurant;
  date: Day | undefined;
  onDateChange: (date: Day) => void;
}

/** The two ways in which staff add a party. They are quiet, so that Confirm still leads. */
export function EntryBar({ restaurant, date, onDateChange }: Props): ReactNode {
  const { t } = useTranslation();
  const [isSeating, setIsSeating] = useState(false);
  const params = { restaurantId: restaurant.id, date };

  return (
    <ActionBar>
      <Row gap="sm" wrap>
        <Button
          grow
          compact
          look="quiet"
          icon="call-outline"
          label={t('desk.phone.title')}
          onPress={() => router.push({ pathname: '/partner/phone-booking', params })}
        />
        <Button
          grow
          compact
          look="quiet"
          icon="walk-outline"
          label={t('desk.walkIn.title')}
          onPress={() => setIsSeating(true)}
        />
      </Row>
      <WalkInSheet
        restaurant={restaurant}
        isOpen={isSeating}
        onSeated={onDateChange}
        onClose={() => setIsSeating(false)}
      />
    </ActionBar>
  );
}
