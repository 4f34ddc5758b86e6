import { type Offer } from '@aaiye/schemas/offer';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/section';
import { Column } from '@/components/ui/stack';

import { Coupon } from './coupon';
import { StackingNote } from './stacking-note';

/** Today's offers at a restaurant, or nothing if it has none. */
export function OffersSection({ offers }: { offers: Offer[] }): ReactNode {
  const { t } = useTranslation();
  if (offers.length === 0) return null;
  return (
    <Section title={t('offer.today')}>
      <Column gap="sm">
        {offers.map((offer) => (
          <Coupon key={offer.id} offer={offer} />
        ))}
        <StackingNote offers={offers} />
      </Column>
    </Section>
  );
}
