import { isEverOpenAt } from '@aaiye/rules/slot-plan';
import { type Schedule } from '@aaiye/schemas/schedule';
import { t } from 'i18next';

/** What staff must still set before diners can book, if anything. */
export function whyUnbookable({ hours, slots, capacityPerSlot }: Schedule): string | undefined {
  if (hours.length === 0) return t('partner.schedule.missing.hours');
  if (!slots.some((slot) => isEverOpenAt(hours, slot))) return t('partner.schedule.missing.slots');
  return capacityPerSlot === 0 ? t('partner.schedule.missing.capacity') : undefined;
}
