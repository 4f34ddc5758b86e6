import { BRAND } from '@aaiye/rules/brand';
import {
  formatCount,
  formatPaise,
  formatRupees,
  formatTime,
  formatWeekday,
} from '@aaiye/rules/format';
import { type OpeningSpan } from '@aaiye/rules/hours';
import { CLOSURE_REASONS, type ClosureReason } from '@aaiye/rules/slots';

import { counted } from '@/lib/counted';
import { formatDate, formatMoment } from '@/lib/dates';
import { OFFER_TYPES } from '@/pages/offers/offer-words';
import { type Status, STATUSES } from '@/pages/support/status';

const LABELS: Record<string, string> = {
  active: 'Live',
  admitted: 'Guests let in',
  cancelledAt: 'Cancelled',
  cancelReason: 'Reason',
  capacityPerSlot: 'Seats per slot',
  cashbackPercent: 'Cashback',
  decidedAt: 'Report closed',
  endDate: 'Last day',
  fiveStarBuffet: 'Five-star buffet',
  hosted: BRAND.ownEvents,
  isAdmin: 'Admin',
  joinUrl: 'Joining link',
  lat: 'Latitude',
  lng: 'Longitude',
  memberOnly: 'Members only',
  paysInApp: 'In-app payment',
  percent: 'Discount',
  requiresInAppPay: 'Only when paying in the app',
  startDate: 'First day',
  startsAt: 'Starts',
  userId: 'Door staff',
  validFrom: 'First day',
  validTo: 'Last day',
};

const percent = (value: number): string => `${value}%`;
const picture = (): string => 'A picture';

/** How a field's value, or each item of its list, is written. */
const FORMATS: Record<string, (value: never) => string> = {
  bannerImage: picture,
  cancelledAt: formatMoment,
  cashbackPercent: percent,
  category: labelOf,
  costForTwo: formatRupees,
  date: formatDate,
  days: formatWeekday,
  decidedAt: formatMoment,
  endDate: formatDate,
  hours: ({ day, open, close }: OpeningSpan) =>
    `${formatWeekday(day, 'EEE')} ${formatTime(open)} – ${formatTime(close)}`,
  percent,
  picture,
  price: formatPaise,
  // A closure's is a code, and a refund's is free text.
  reason: (reason: ClosureReason) => (CLOSURE_REASONS.includes(reason) ? labelOf(reason) : reason),
  slot: formatTime,
  slots: formatTime,
  startDate: formatDate,
  startsAt: formatMoment,
  status: (status: Status) => STATUSES[status][0],
  type: (type: keyof typeof OFFER_TYPES) => OFFER_TYPES[type],
  validFrom: formatDate,
  validTo: formatDate,
};

export function labelOf(field: string): string {
  const words = field.replace(/Id$/, '').replace(/[A-Z]/g, ' $&').toLowerCase();
  return LABELS[field] ?? words.charAt(0).toUpperCase() + words.slice(1);
}

export function wordsFor(field: string, value: unknown): string {
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  const items = [value].flat();
  if (field === 'photos') return counted(items.length, 'photo');
  const format = FORMATS[field] ?? (Number.isInteger(value) ? formatCount : String);
  return (
    items.map((item) => format(item as never)).join(', ') ||
    (field === 'days' ? 'Every day' : 'None')
  );
}
