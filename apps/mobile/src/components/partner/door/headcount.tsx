import { formatCount } from '@aaiye/rules/format';
import { type DoorEvent } from '@aaiye/schemas/door';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { radii, space, themedStyles } from '@/theme';

export function Headcount({ event }: { event: DoorEvent }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { admitted, sold, cancelledAt } = event;
  if (cancelledAt) {
    return (
      <Row>
        <Badge tone="bad" label={t('door.cancelled')} />
      </Row>
    );
  }
  return (
    <Row gap="md">
      <Text type="rounded">
        {t('door.headcount', { admitted: formatCount(admitted), sold: formatCount(sold) })}
      </Text>
      <View style={styles.track}>
        <View style={[styles.filled, { width: `${(100 * admitted) / Math.max(sold, 1)}%` }]} />
      </View>
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { flex: 1, overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.line },
  filled: { height: space.sm, borderRadius: radii.pill, backgroundColor: colors.good },
}));
