import { HOUR_MS, later, MINUTE_MS } from './time';

export const BOOKING_STATUSES = [
  'pending',
  'confirmed',
  'rejected',
  'cancelled',
  'seated',
  'noShow',
  'completed',
] as const;
export type BookingStatus = (typeof BOOKING_STATUSES)[number];

export const STAFF_STATUSES = ['confirmed', 'rejected', 'seated', 'noShow'] as const;
export type StaffStatus = (typeof STAFF_STATUSES)[number];

export const BOOKING_SOURCES = ['app', 'phone', 'walkIn'] as const;
export type BookingSource = (typeof BOOKING_SOURCES)[number];

export const MAX_PARTY_SIZE = 20;
export const DEFAULT_PARTY_SIZE = 2;
export const MAX_NOTE_LENGTH = 200;
export const MAX_GUEST_NAME_LENGTH = 80;

export const AUTO_CONFIRM_MS = 15 * MINUTE_MS;
export const AUTO_COMPLETE_MS = 6 * HOUR_MS;
/** How long after its start a booking that staff never marked is still listed as upcoming. */
export const VISIT_MS = 2 * HOUR_MS;
const NO_SHOW_UNDO_MS = 24 * HOUR_MS;

export interface BookingState {
  status: BookingStatus;
  startsAt: string;
  statusChangedAt: string;
}

export function dinerCanCancel({ status, startsAt }: BookingState, now: Date): boolean {
  return (status === 'pending' || status === 'confirmed') && now < new Date(startsAt);
}

interface BookingTerms {
  date: string;
  slot: string;
  partySize: number;
  offerId?: string | null;
}

/** Whether the restaurant has to confirm a change, as it does for anything but the note. */
export function changesTerms(old: BookingTerms, wanted: BookingTerms): boolean {
  const terms = ['date', 'slot', 'partySize', 'offerId'] as const;
  return terms.some((term) => wanted[term] !== old[term]);
}

/** The statuses that staff may give a booking now. */
export function staffChoices(booking: BookingState, now: Date): StaffStatus[] {
  switch (booking.status) {
    case 'pending':
      return ['confirmed', 'rejected'];
    case 'confirmed':
      return now >= new Date(booking.startsAt) ? ['seated', 'noShow'] : [];
    case 'noShow':
      return now <= later(booking.statusChangedAt, NO_SHOW_UNDO_MS) ? ['seated'] : [];
    default:
      return [];
  }
}

/** Staff take back only what they entered. A diner's own booking is the diner's to cancel. */
export function staffCanCancel({
  source,
  status,
}: {
  source: BookingSource;
  status: BookingStatus;
}): boolean {
  return (
    (source === 'phone' && status === 'confirmed') || (source === 'walkIn' && status === 'seated')
  );
}

/** Whether a party counts among a day's guests. */
export function isCover({ status }: { status: BookingStatus }): boolean {
  return status !== 'cancelled' && status !== 'rejected' && status !== 'noShow';
}
