import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { LimitedText } from '@/components/ui/text-growth';
import { radii, shadows, sizes, space, themedStyles } from '@/theme';

const ARCH_INSETS = [0, space.xl, space.xxxl];

/** The membership's card: gold doorways, one inside another, on night. */
export function NightCard({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column gap="xl" pad="xl" justify="space-between" style={styles.card}>
      {ARCH_INSETS.map((inset) => (
        <View
          key={inset}
          style={[
            styles.arch,
            { top: space.xl + inset, right: inset - space.xxl, width: sizes.tile - 2 * inset },
          ]}
        />
      ))}
      <LimitedText>
        <Row gap="sm">
          <Icon name="diamond" color="goldOnNight" />
          <Text type="eyebrow" color="goldOnNight">
            {t('membership.title')}
          </Text>
        </Row>
        {children}
      </LimitedText>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    minHeight: sizes.tile,
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.goldOnNight,
    backgroundColor: colors.night,
    boxShadow: shadows.card,
  },
  arch: {
    position: 'absolute',
    bottom: -space.xs,
    opacity: 0.22,
    borderWidth: 1,
    borderColor: colors.goldOnNight,
    borderTopLeftRadius: radii.pill,
    borderTopRightRadius: radii.pill,
  },
}));
