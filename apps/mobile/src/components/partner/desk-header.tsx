import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { NightHeader } from '@/components/ui/night-header';
import { Segments } from '@/components/ui/segments';
import { Column, Row } from '@/components/ui/stack';
import { goBack } from '@/lib/navigation';

import { DoorLink } from './door/door-link';
import { openSchedule } from './open-schedule';
import { RestaurantSwitcher, type SwitcherProps } from './restaurant-switcher';

type DeskView = 'bookings' | 'payments';

interface Props extends SwitcherProps {
  view: DeskView;
  onViewChange: (view: DeskView) => void;
}

/** The top of the Partner desk, whichever view is under it. */
export function DeskHeader({ restaurant, workplaces, view, onViewChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <NightHeader>
        <Row gap="md">
          <IconButton look="night" icon="chevron-back" label={t('common.back')} onPress={goBack} />
          <RestaurantSwitcher restaurant={restaurant} workplaces={workplaces} />
          <Button
            compact
            look="night"
            icon="time-outline"
            label={t('partner.slots')}
            onPress={() => openSchedule(restaurant.id)}
          />
        </Row>
        <DoorLink />
      </NightHeader>
      <Column pad="lg" style={{ paddingBottom: 0 }}>
        <Segments
          options={[
            { value: 'bookings', label: t('partner.views.bookings') },
            { value: 'payments', label: t('partner.views.payments') },
          ]}
          value={view}
          onChange={onViewChange}
        />
      </Column>
    </>
  );
}
