import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { offerHeadline } from '@/components/offer/offer-headline';
import { Badge } from '@/components/ui/badge';
import { Row } from '@/components/ui/stack';
import { LimitedText } from '@/components/ui/text-growth';
import { type SpaceName } from '@/theme';

import { type Deal } from './use-deal';

/** What gives the card's price, or else the day's best offer, in the corner of its photo. */
export function OfferBadge({ deal, inset }: { deal: Deal; inset: SpaceName }): ReactNode {
  const { t } = useTranslation();
  if (!deal.offer) return null;
  const offer = deal.isInstead ? deal.priceOffer : deal.offer;
  return (
    <Row pad={inset} style={{ position: 'absolute', left: 0, right: 0, bottom: 0 }}>
      <LimitedText>
        {offer ? (
          <Badge tone="good" icon="pricetag" label={offerHeadline(offer)} />
        ) : (
          <Badge tone="gold" icon="diamond" label={t('restaurant.memberPrice')} />
        )}
      </LimitedText>
    </Row>
  );
}
