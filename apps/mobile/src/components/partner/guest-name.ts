import { type PartnerBooking } from '@aaiye/schemas/partner';
import { t } from 'i18next';

import { sittingLabel } from '@/lib/dates';
import { dotted } from '@/lib/text';

/** A walk-in may have given no name, and a phone guest's is forgotten in time. */
export function guestName({ guest, source }: PartnerBooking): string {
  return guest.name || t(`desk.guest.unnamed.${source}`);
}

/** "Nisha Menon · Today, 8:30 pm · 4 guests" */
export function partyLabel(booking: PartnerBooking, now: Date): string {
  const guests = t('common.guests', { count: booking.partySize });
  return dotted(guestName(booking), sittingLabel(booking, now), guests);
}
