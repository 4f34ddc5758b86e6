import { formatWeekday } from '@aaiye/rules/format';
import { MONDAY_FIRST } from '@aaiye/rules/time';
import { type Offer } from '@aaiye/schemas/offer';

export const OFFER_TYPES: Record<Offer['type'], string> = {
  percentBill: 'Off the bill',
  percentFood: 'Off food',
  percentDrinks: 'Off drinks',
  buffet: 'Buffet deal',
  freeDish: 'Free dish',
};

/** 20% off the bill */
export function headlineOf({ type, percent }: Offer): string {
  if (percent === null) return OFFER_TYPES[type];
  return `${percent}% ${type === 'buffet' ? 'off the buffet' : OFFER_TYPES[type].toLowerCase()}`;
}

/** "Mon, Tue", or nothing for an offer that runs every day. */
export function daysOf({ days }: Offer): string {
  if (days.length === MONDAY_FIRST.length) return '';
  return MONDAY_FIRST.filter((day) => days.includes(day))
    .map((day) => formatWeekday(day, 'EEE'))
    .join(', ');
}
