import { type Restaurant } from '@aaiye/schemas/restaurant';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SaveButton } from '@/components/saved/save-button';
import { useHandOff } from '@/components/share/use-hand-off';
import { restaurantText } from '@/components/share/words';
import { FailureSheet } from '@/components/ui/failure-sheet';
import { IconButton, type IconButtonLook } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/stack';
import { useServices } from '@/services';

interface Props {
  restaurant: Restaurant;
  look: IconButtonLook;
}

export function CoverActions({ restaurant, look }: Props): ReactNode {
  const { t } = useTranslation();
  const { share } = useServices();
  const { mutate: handOff, error, reset } = useHandOff();
  return (
    <Row gap="sm">
      <IconButton
        look={look}
        icon="share-outline"
        label={t('share.restaurant')}
        onPress={() => handOff(() => share(restaurantText(restaurant)))}
      />
      <SaveButton restaurantId={restaurant.id} look={look} />
      <FailureSheet title={t('share.failed')} error={error} onClose={reset} />
    </Row>
  );
}
