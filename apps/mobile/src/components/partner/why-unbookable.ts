import { missingForBookings } from '@aaiye/rules/slot-plan';
import { type Schedule } from '@aaiye/schemas/schedule';
import { t } from 'i18next';

/** What staff must still set before diners can book, if anything. */
export function whyUnbookable(schedule: Schedule): string | undefined {
  const missing = missingForBookings(schedule);
  return missing && t(`partner.schedule.missing.${missing}`);
}
