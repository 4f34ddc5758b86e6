import { coverGradients } from '@aaiye/design-tokens/covers';
import { formatDay } from '@aaiye/rules/format';
import { type Festival } from '@aaiye/schemas/festival';
import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Photo } from '@/components/ui/photo';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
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
      <View>
        <Photo
          picture={bannerImage}
          size="full"
          style={StyleSheet.absoluteFill}
          fallback={
            <LinearGradient colors={coverGradients.tandoor} style={StyleSheet.absoluteFill} />
          }
        />
        <LinearGradient
          colors={[`${night}A6`, `${night}00`]}
          locations={[0.3, 0.8]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={styles.shade}
        >
          <Text
            type={name.length > SHORT_NAME ? 'heading' : 'title'}
            color="onNight"
            role="heading"
            maxFontSizeMultiplier={1.2}
            style={styles.name}
          >
            {name}
          </Text>
        </LinearGradient>
      </View>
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
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { overflow: 'hidden', borderRadius: radii.card },
  shade: { minHeight: sizes.emblem * 2, justifyContent: 'center', padding: space.lg },
  name: { width: '52%' },
  dates: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
