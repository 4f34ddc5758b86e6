import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/chip';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { useCity } from '@/store/city';
import { useAskForPosition, usePosition, usePositionIn } from '@/store/position';

export function NearYouHeading(): ReactNode {
  const { t } = useTranslation();
  const city = useCity();
  const isLocated = usePosition() !== undefined;
  const isInCity = usePositionIn(city) !== undefined;
  const location = useAskForPosition();
  return (
    <Section
      title={t('home.nearYou')}
      subtitle={isInCity ? t('home.nearestFirst') : t('home.topRatedFirst', { city: city.name })}
      aside={
        !isLocated && (
          <Chip
            icon="navigate"
            label={t('home.locate')}
            disabled={location.isAsking}
            onPress={location.ask}
          />
        )
      }
    >
      {location.hasFailed && !isLocated && (
        <Notice title={t('home.locationOff')} message={t('home.locationOffHint')} />
      )}
    </Section>
  );
}
