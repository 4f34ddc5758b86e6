import { type OfferSummary } from '@aaiye/schemas/offer';
import { t } from 'i18next';

/** "20% off the bill" */
export function offerHeadline({ type, percent }: Pick<OfferSummary, 'type' | 'percent'>): string {
  return type === 'buffet' && !percent
    ? t('offer.buffetDeal')
    : t(`offer.headline.${type}`, { percent });
}
