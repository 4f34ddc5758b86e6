import { type OfferSummary } from '@aaiye/schemas/offer';
import { type ReactNode } from 'react';

import { offerHeadline } from '@/components/offer/offer-headline';
import { Badge } from '@/components/ui/badge';
import { Row } from '@/components/ui/stack';
import { type SpaceName } from '@/theme';

/** The day's best offer, in the bottom corner of a card's photo. */
export function OfferBadge({
  offer,
  inset,
}: {
  offer: OfferSummary | undefined;
  inset: SpaceName;
}): ReactNode {
  if (!offer) return null;
  return (
    <Row pad={inset} style={{ position: 'absolute', left: 0, right: 0, bottom: 0 }}>
      <Badge tone="good" icon="pricetag" label={offerHeadline(offer)} />
    </Row>
  );
}
