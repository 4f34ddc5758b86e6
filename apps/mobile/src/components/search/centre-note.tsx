import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useCity } from '@/store/city';
import { useAskForPosition, usePosition, usePositionIn } from '@/store/position';
import { sizes, space } from '@/theme';

/** Says so when distances are from the city's centre and not from the diner. */
export function CentreNote(): ReactNode {
  const { t } = useTranslation();
  const city = useCity();
  const isLocated = usePosition() !== undefined;
  const isInCity = usePositionIn(city) !== undefined;
  const location = useAskForPosition();
  if (isInCity) return null;

  return (
    <Row style={styles.note}>
      <Column grow aria-live="polite">
        <Text type="small" color="inkSoft">
          {t('search.fromCentre', { city: city.name })}
        </Text>
        {location.hasFailed && !isLocated && (
          <Text type="smallStrong">{t('search.locationOff')}</Text>
        )}
      </Column>
      {!isLocated && (
        <Column style={styles.link}>
          <Button
            compact
            look="link"
            label={t('home.locate')}
            busy={location.isAsking}
            onPress={location.ask}
          />
        </Column>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  note: { minHeight: sizes.target },
  // Its words, and not its padding, line up with the margin.
  link: { marginRight: -space.lg },
});
