import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Beside } from '@/components/ui/beside';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useCity } from '@/store/city';
import { useAskForPosition, usePosition, usePositionIn } from '@/store/position';
import { sizes } from '@/theme';

/** Says so when distances are from the city's centre and not from the diner. */
export function CentreNote(): ReactNode {
  const { t } = useTranslation();
  const city = useCity();
  const isLocated = usePosition() !== undefined;
  const isInCity = usePositionIn(city) !== undefined;
  const location = useAskForPosition();
  if (isInCity) return null;

  return (
    <Beside
      aria-live="polite"
      style={{ minHeight: sizes.target, rowGap: 0 }}
      aside={
        !isLocated && (
          <Button
            compact
            flush
            look="link"
            label={t('home.locate')}
            busy={location.isAsking}
            onPress={location.ask}
          />
        )
      }
    >
      <Text type="small" color="inkSoft">
        {t('search.fromCentre', { city: city.name })}
      </Text>
      {location.hasFailed && !isLocated && (
        <Text type="smallStrong">{t('search.locationOff')}</Text>
      )}
    </Beside>
  );
}
