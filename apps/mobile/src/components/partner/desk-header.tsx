import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackButton } from '@/components/ui/back-button';
import { NightHeader } from '@/components/ui/night-header';
import { Segments } from '@/components/ui/segments';
import { Column, Row } from '@/components/ui/stack';

import { DeskLinks } from './desk-links';
import { RestaurantSwitcher, type SwitcherProps } from './restaurant-switcher';
import { ReviewsLink } from './reviews/reviews-link';

export const DESK_VIEWS = ['bookings', 'covers', 'payments'] as const;
type DeskView = (typeof DESK_VIEWS)[number];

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
          <BackButton look="night" />
          <RestaurantSwitcher restaurant={restaurant} workplaces={workplaces} />
          <DeskLinks restaurantId={restaurant.id} />
        </Row>
      </NightHeader>
      <Row gap="sm" pad="lg" style={{ paddingBottom: 0 }}>
        <Column grow>
          <Segments
            options={DESK_VIEWS.map((value) => ({ value, label: t(`partner.views.${value}`) }))}
            value={view}
            onChange={onViewChange}
          />
        </Column>
        <ReviewsLink restaurantId={restaurant.id} />
      </Row>
    </>
  );
}
