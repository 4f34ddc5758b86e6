import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { offerHeadline } from '@/components/offer/offer-headline';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';

import { type Deal } from './use-deal';

/** The day's best offer, under a card's price. */
export function OfferLine({ deal: { offer, isInstead } }: { deal: Deal }): ReactNode {
  const { t } = useTranslation();
  if (!offer) return null;
  const headline = offerHeadline(offer);
  return (
    <Row gap="xs">
      <Icon name="pricetag" size="sm" color="good" />
      <Text type="smallStrong" color="good">
        {isInstead ? t('offer.instead', { offer: headline }) : headline}
      </Text>
    </Row>
  );
}
