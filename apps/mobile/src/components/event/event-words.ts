import { formatPaise } from '@aaiye/rules/format';
import { type Event, type EventSummary } from '@aaiye/schemas/event';
import { t } from 'i18next';

export function placeLabel({ onlineOnly, venue }: EventSummary): string {
  return onlineOnly ? t('event.online') : venue || t('event.noVenue');
}

export function priceLabel(paise: number): string {
  return paise === 0 ? t('event.free') : formatPaise(paise);
}

/** Why nothing can be bought, if that is so. */
export function whyClosed(event: Event, now: Date): 'cancelled' | 'started' | 'soldOut' | null {
  if (event.cancelledAt) return 'cancelled';
  if (new Date(event.startsAt) <= now) return 'started';
  return event.tiers.some(({ seatsLeft }) => seatsLeft > 0) ? null : 'soldOut';
}

/** "from ₹499", "Free" or "Sold out". A price that can no longer be had is never quoted. */
export function saleLabel(event: Event, now: Date): string {
  const closed = whyClosed(event, now);
  if (closed) return t(`event.closed.${closed}`);
  const onSale = event.tiers.filter(({ seatsLeft }) => seatsLeft > 0);
  const lowest = Math.min(...onSale.map(({ price }) => price));
  if (lowest > 0) return t('event.from', { price: formatPaise(lowest) });
  return t(onSale.some(({ price }) => price > 0) ? 'event.partlyFree' : 'event.free');
}
