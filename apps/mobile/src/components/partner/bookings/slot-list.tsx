import { formatTime } from '@aaiye/rules/format';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { afterMidnightNote } from '@/lib/dates';
import { dotted } from '@/lib/text';
import { useNow } from '@/store/clock';
import { space } from '@/theme';

import { type DeskRow, openingRow } from './desk-rows';
import { GuestCard } from './guest-card';

function SlotRow({ booking, heading, capacity }: DeskRow & { capacity: number }): ReactNode {
  const { t } = useTranslation();
  const note = afterMidnightNote(booking);
  return (
    <View style={[styles.row, heading && styles.firstOfSlot]}>
      {heading && (
        <Row wrap justify="space-between">
          <Text type="heading" role="heading" style={styles.time}>
            {formatTime(booking.slot)}
          </Text>
          <Text type="smallStrong" color={heading.guests > capacity ? 'bad' : 'inkSoft'}>
            {dotted(
              heading.isEarlier && t('partner.day.earlier'),
              t('desk.covers.ofCapacity', { covers: heading.guests, capacity }),
            )}
          </Text>
        </Row>
      )}
      {heading && note && (
        <Text type="small" color="inkSoft">
          {note}
        </Text>
      )}
      <GuestCard booking={booking} />
    </View>
  );
}

interface Props {
  rows: DeskRow[];
  capacity: number;
  notice: ReactNode;
  /** Shown while there are no rows. */
  placeholder: ReactNode;
  ref: RefObject<FlashListRef<DeskRow> | null>;
}

export function SlotList({ rows, capacity, notice, placeholder, ref }: Props): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const now = useNow();
  return (
    <FlashList
      // It loads afresh when its first rows come.
      key={String(rows.length > 0)}
      ref={ref}
      onLoad={() => {
        const index = openingRow(rows, now);
        if (index > 0 && !notice) void ref.current?.scrollToIndex({ index });
      }}
      data={rows}
      keyExtractor={({ booking }) => booking.id}
      renderItem={({ item }) => <SlotRow {...item} capacity={capacity} />}
      ListHeaderComponent={notice ? <View style={styles.row}>{notice}</View> : null}
      ListEmptyComponent={<View style={styles.row}>{placeholder}</View>}
      contentContainerStyle={{ paddingBottom: bottom + space.xl }}
      // By default a new first row would arrive out of sight, above the top.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.md },
  firstOfSlot: { paddingTop: space.xl },
  time: { paddingRight: space.md },
});
