import { formatDay, formatTime } from '@aaiye/rules/format';
import { dayOf, timeOf } from '@aaiye/rules/time';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { dotted } from '@/lib/text';
import { useNowToTheSecond } from '@/store/clock';
import { radii, space, themedStyles } from '@/theme';

/** Counts the seconds, which a screenshot can't. */
export function LiveClock(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const now = useNowToTheSecond();

  const seconds = now.getUTCSeconds();
  const time = formatTime(timeOf(now)).replace(/:\d\d/, `$&:${String(seconds).padStart(2, '0')}`);
  return (
    <Row gap="sm" style={styles.pill}>
      <Icon name={seconds % 2 ? 'radio-button-on' : 'ellipse'} size="sm" color="goldOnNight" />
      <Text type="smallStrong" color="onNight" style={styles.digits}>
        {dotted(t('membership.card.live'), formatDay(dayOf(now), 'd MMM'), time)}
      </Text>
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  pill: {
    alignSelf: 'flex-start',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.card,
    backgroundColor: colors.nightRaised,
  },
  digits: { fontVariant: ['tabular-nums'] },
}));
