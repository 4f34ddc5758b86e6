import { formatTime } from '@aaiye/rules/format';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { afterMidnightNote } from '@/lib/dates';
import { dotted } from '@/lib/text';
import { space } from '@/theme';

import { type DeskRow } from './desk-rows';
import { GuestCard } from './guest-card';

function SlotRow({ booking, heading, capacity }: DeskRow & { capacity: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[styles.row, heading && styles.firstOfSlot]}>
      {heading && (
        <Section
          title={formatTime(booking.slot)}
          subtitle={afterMidnightNote(booking)}
          aside={
            <Text type="smallStrong" color="inkSoft">
              {dotted(
                heading.isEarlier && t('partner.day.earlier'),
                t('desk.covers.ofCapacity', { covers: heading.guests, capacity }),
              )}
            </Text>
          }
        />
      )}
      <GuestCard booking={booking} />
    </View>
  );
}

interface Props {
  rows: DeskRow[];
  capacity: number;
  /** Shown while there are no rows. */
  placeholder: ReactNode;
  ref: Ref<FlashListRef<DeskRow>>;
}

export function SlotList({ rows, capacity, placeholder, ref }: Props): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <FlashList
      ref={ref}
      data={rows}
      keyExtractor={({ booking }) => booking.id}
      renderItem={({ item }) => <SlotRow {...item} capacity={capacity} />}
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
});
