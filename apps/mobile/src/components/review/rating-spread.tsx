import { formatCount } from '@aaiye/rules/format';
import { type Rating } from '@aaiye/schemas/review';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { LimitedText } from '@/components/ui/text-growth';
import { dotted } from '@/lib/text';
import { radii, space, themedStyles } from '@/theme';

import { Stars } from './stars';

/** The average, beside a bar for each number of stars. */
export function RatingSpread({ rating }: { rating: Rating }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { ratingAvg, ratingCount, spread } = rating;
  if (ratingCount === 0) return null;
  const bars = spread.map((count, index) => ({ stars: index + 1, count })).reverse();

  return (
    <LimitedText>
      <Row gap="xl" pad="lg" style={styles.block}>
        <Column align="center" gap="xs" style={styles.average}>
          <Text type="hero" aria-hidden>
            {ratingAvg.toFixed(1)}
          </Text>
          <Stars rating={ratingAvg} />
          <Text type="small" color="inkSoft" centered>
            {t('restaurant.reviews', { count: ratingCount })}
          </Text>
        </Column>
        <Column grow gap="xxs">
          {bars.map(({ stars, count }) => (
            <Row
              key={stars}
              gap="sm"
              accessible
              role="img"
              aria-label={dotted(
                t('review.stars', { count: stars }),
                t('restaurant.reviews', { count }),
              )}
            >
              <Text type="smallStrong" style={styles.digit}>
                {stars}
              </Text>
              <View style={styles.track}>
                <View style={[styles.fill, { width: `${(100 * count) / ratingCount}%` }]} />
              </View>
              <Text type="small" color="inkSoft" style={styles.count}>
                {formatCount(count)}
              </Text>
            </Row>
          ))}
        </Column>
      </Row>
    </LimitedText>
  );
}

const useStyles = themedStyles((colors) => ({
  block: { borderRadius: radii.card, backgroundColor: colors.well },
  average: { maxWidth: '45%' },
  digit: { fontVariant: ['tabular-nums'] },
  track: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.line },
  fill: { height: space.sm, borderRadius: radii.pill, backgroundColor: colors.good },
  count: { minWidth: space.xl, textAlign: 'right' },
}));
