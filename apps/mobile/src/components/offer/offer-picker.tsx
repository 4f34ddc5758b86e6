import { type Offer } from '@aaiye/schemas/offer';
import { type UseQueryResult } from '@tanstack/react-query';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { RowsSkeleton } from '@/components/ui/skeleton';
import { Touchable } from '@/components/ui/touchable';

import { Coupon } from './coupon';
import { StackingNote } from './stacking-note';

interface Props {
  offers: UseQueryResult<Offer[]>;
  value: string | null | undefined;
  /** Tapping the chosen offer lets it go. */
  onChange: (offerId: string | null) => void;
}

export function OfferPicker({ offers, value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  if (offers.isLoading) return <RowsSkeleton rows={1} />;
  // A table can be booked without them, so their failure stays small.
  if (offers.isLoadingError)
    return (
      <Notice icon="pricetag-outline" title={t('offer.choice.failed')}>
        <Button
          compact
          look="tinted"
          label={t('offer.choice.retry')}
          onPress={() => offers.refetch()}
        />
      </Notice>
    );
  if (!offers.data?.length) return null;

  return (
    <Section minor title={t('offer.choice.title')}>
      {offers.data.map((offer) => {
        const isChosen = offer.id === value;
        return (
          <Touchable
            key={offer.id}
            role="checkbox"
            aria-checked={isChosen}
            onPress={() => onChange(isChosen ? null : offer.id)}
          >
            <Coupon
              offer={offer}
              note={offer.type === 'percentBill' ? t('offer.choice.automatic') : undefined}
              aside={
                <Icon
                  name={isChosen ? 'checkmark-circle' : 'ellipse-outline'}
                  size="lg"
                  color={isChosen ? 'good' : 'inkSoft'}
                />
              }
            />
          </Touchable>
        );
      })}
      <StackingNote offers={offers.data} />
    </Section>
  );
}
