import { type OfferSummary } from '@aaiye/schemas/offer';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeatures } from '@/api/features';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';

import { offerHeadline } from './offer-headline';
import { howGiven } from './offer-terms';

interface Props {
  offer: OfferSummary;
  reader: 'diner' | 'staff';
}

/** The offer on a booking, and what its reader has to do about it. */
export function KeptOffer({ offer, reader }: Props): ReactNode {
  const { t } = useTranslation();
  const { payments } = useFeatures();
  return (
    <Row gap={reader === 'diner' ? 'md' : 'sm'} align="flex-start">
      <Icon name="pricetag" color="good" />
      <Column grow>
        <Text type="strong" color="good">
          {offerHeadline(offer)}
        </Text>
        <Text type="small">{offer.description}</Text>
        <Text type="small" color="inkSoft">
          {t(`offer.kept.${reader}.${howGiven(offer, payments)}`)}
        </Text>
      </Column>
    </Row>
  );
}
