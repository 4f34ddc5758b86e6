import { formatDay } from '@aaiye/rules/format';
import { type Festival } from '@aaiye/schemas/festival';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { ShadedPicture } from '@/components/ui/shaded-picture';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { LimitedText } from '@/components/ui/text-growth';
import { radii, sizes, space, useColors } from '@/theme';

import { type Stage } from './festival-stage';

const SHORT_NAME = 22;

export function FestivalHero({ festival, stage }: { festival: Festival; stage: Stage }): ReactNode {
  const { t } = useTranslation();
  const { night } = useColors();
  const { name, bannerImage, startDate, endDate } = festival;
  const first = formatDay(startDate, 'd MMM');
  const last = formatDay(endDate, 'd MMM yyyy');

  return (
    <View style={[styles.hero, { backgroundColor: night }]}>
      <View style={styles.picture}>
        <ShadedPicture picture={bannerImage} size="full" />
        <Text
          type={name.length > SHORT_NAME ? 'heading' : 'title'}
          color="onNight"
          role="heading"
          maxFontSizeMultiplier={1.2}
          style={styles.name}
        >
          {name}
        </Text>
      </View>
      <LimitedText>
        <Row wrap gap="sm" justify="space-between" style={styles.dates}>
          <Row gap="sm">
            <Icon name="calendar-outline" color="goldOnNight" />
            <Text type="strong" color="onNight">
              {startDate === endDate ? last : t('festival.dates', { first, last })}
            </Text>
          </Row>
          <Text type="eyebrow" color="goldOnNight">
            {t(`festival.stage.${stage}`)}
          </Text>
        </Row>
      </LimitedText>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { overflow: 'hidden', borderRadius: radii.card },
  picture: { minHeight: sizes.emblem * 2, justifyContent: 'center', padding: space.lg },
  name: { width: '52%' },
  dates: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
