import { formatTime } from '@aaiye/rules/format';
import { type DayCovers, type SlotCovers } from '@aaiye/schemas/desk';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useIsCramped } from '@/components/ui/text-growth';
import { Touchable } from '@/components/ui/touchable';
import { dotted } from '@/lib/text';
import { radii, sizes, space, themedStyles } from '@/theme';

import { loadOf, remarkOn } from './slot-words';

interface Props {
  slot: SlotCovers;
  day: DayCovers;
  onPress: () => void;
}

export function SlotBar({ slot, day, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const isCramped = useIsCramped();
  const { covers } = slot;
  const capacity = day.capacityPerSlot;
  const share = covers && Math.min(1, covers / capacity);
  const isShut = Boolean(day.closure ?? slot.block);
  const remark = remarkOn(slot, day);

  const load = (
    <>
      {(!isShut || covers > 0) && (
        <View style={styles.track}>
          {covers > 0 && (
            <View style={[styles.fill, share === 1 && styles.full, { width: `${share * 100}%` }]} />
          )}
        </View>
      )}
      {Boolean(remark) && (
        <Row gap="xs">
          {isShut && <Icon name="lock-closed" size="sm" color="inkSoft" />}
          <Text type="smallStrong" color={isShut ? 'inkSoft' : 'action'}>
            {remark}
          </Text>
        </Row>
      )}
    </>
  );

  return (
    <Touchable
      aria-label={dotted(formatTime(slot.slot), loadOf(slot, day))}
      onPress={onPress}
      style={[styles.row, isCramped && styles.stacked]}
    >
      <Row gap="sm">
        <Text
          type="strong"
          color={covers ? 'ink' : 'inkSoft'}
          style={!isCramped && { width: sizes.thumb * fontScale }}
        >
          {formatTime(slot.slot)}
        </Text>
        <Column grow gap="xxs">
          {!isCramped && load}
        </Column>
        <Text
          type="small"
          color="inkSoft"
          style={[styles.count, !isCramped && { minWidth: sizes.control * fontScale }]}
        >
          <Text type="strong" color={covers ? 'ink' : 'inkSoft'}>
            {covers}
          </Text>
          {t('desk.covers.capacity', { capacity })}
        </Text>
        <Icon name="chevron-forward" size="sm" color="outline" />
      </Row>
      {isCramped && load}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { justifyContent: 'center', minHeight: sizes.target, paddingVertical: space.xs },
  stacked: { gap: space.xxs, paddingVertical: space.sm },
  track: { height: space.md, borderRadius: radii.pill, backgroundColor: colors.well },
  fill: { flex: 1, minWidth: space.md, borderRadius: radii.pill, backgroundColor: colors.good },
  full: { backgroundColor: colors.action },
  count: { textAlign: 'right' },
}));
