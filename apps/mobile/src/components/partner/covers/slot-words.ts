import { type DayCovers, type SlotCovers } from '@aaiye/schemas/desk';
import { t } from 'i18next';

import { dotted } from '@/lib/text';

/** Whatever is unusual about a slot, or nothing. */
export function remarkOn({ covers, waiting, block }: SlotCovers, day: DayCovers): string {
  const over = covers - day.capacityPerSlot;
  return dotted(
    day.closure ? t('desk.covers.closed') : block && t('desk.covers.blocked'),
    over === 0 && covers > 0 && t('desk.covers.full'),
    over > 0 && t('desk.covers.over', { count: over }),
    waiting > 0 && t('desk.covers.waiting', { count: waiting }),
  );
}

/** "30 of 30 seats · Full · 2 parties waiting" */
export function loadOf(slot: SlotCovers, day: DayCovers): string {
  const seats = { covers: slot.covers, capacity: day.capacityPerSlot };
  return dotted(t('desk.covers.ofCapacity', seats), remarkOn(slot, day));
}
