import { formatDay, formatWeekday } from '@aaiye/rules/format';
import { type Day, MONDAY_FIRST } from '@aaiye/rules/time';
import { type Offer, type OfferSummary } from '@aaiye/schemas/offer';
import { t } from 'i18next';

import { dotted } from '@/lib/text';

/** "Every day", "Mon to Thu" or "Sat, Sun only" */
function daysLabel(days: Offer['days']): string {
  const inOrder = MONDAY_FIRST.filter((day) => days.includes(day));
  if (inOrder.length % MONDAY_FIRST.length === 0) return t('offer.days.all');
  const names = inOrder.map((day) => formatWeekday(day, 'EEE'));
  const isRun = names.length > 2 && MONDAY_FIRST.join().includes(inOrder.join());
  return isRun
    ? t('offer.days.run', { first: names[0], last: names.at(-1) })
    : t('offer.days.only', { days: names.join(', ') });
}

/** "Until 30 Apr", or both of its ends while it has yet to begin. */
function datesLabel({ validFrom, validTo }: Offer, today: Day): string {
  const [first, last] = [validFrom, validTo].map((day) =>
    formatDay(day, day.slice(0, 4) === today.slice(0, 4) ? 'd MMM' : 'd MMM yyyy'),
  );
  if (validTo === today) return t('offer.dates.lastDay');
  if (validFrom <= today) return t('offer.dates.until', { last });
  return t(validFrom === validTo ? 'offer.dates.one' : 'offer.dates.ahead', { first, last });
}

export function howGiven(
  offer: OfferSummary,
  canPayInApp: boolean,
): 'atTable' | 'inApp' | 'anyPayment' | 'unavailable' {
  if (offer.percent === null) return 'atTable';
  if (!canPayInApp) return offer.requiresInAppPay ? 'unavailable' : 'atTable';
  return offer.requiresInAppPay ? 'inApp' : 'anyPayment';
}

/** "Mon to Thu · Until 30 Apr · Pay in the app" */
export function termsOf(offer: Offer, today: Day, canPayInApp: boolean): string {
  return dotted(
    daysLabel(offer.days),
    datesLabel(offer, today),
    t(`offer.how.${howGiven(offer, canPayInApp)}`),
  );
}
