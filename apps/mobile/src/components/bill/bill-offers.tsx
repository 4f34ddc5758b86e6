import { coversPart } from '@aaiye/rules/bill';
import { type DinerBillTerms } from '@aaiye/schemas/bill';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { offerHeadline } from '@/components/offer/offer-headline';
import { Chip } from '@/components/ui/chip';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';

import { chosenOffer, type Draft, offersIn } from './preview';

interface Props {
  terms: DinerBillTerms;
  draft: Draft;
  error?: string;
  onChange: (change: Partial<Draft>) => void;
}

/** The choice of a food, drinks or buffet offer, and of how much it covers. */
export function PartOffers({ terms, draft, error, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const offers = offersIn(terms).filter(coversPart);
  const chosen = chosenOffer(terms, draft);
  if (offers.length === 0) return null;
  return (
    <Column gap="lg">
      <Section minor title={t('bill.partOffers')}>
        <Row gap="sm" wrap>
          {offers.map((offer) => (
            <Chip
              key={offer.id}
              multiple
              label={offerHeadline(offer)}
              selected={offer.id === chosen?.id}
              onPress={() => onChange({ offerId: offer.id === chosen?.id ? null : offer.id })}
            />
          ))}
        </Row>
        {chosen && (
          <Text type="small" color="inkSoft">
            {chosen.description}
          </Text>
        )}
      </Section>
      {chosen && (
        <TextField
          label={t('bill.covered')}
          hint={t('bill.coveredHint')}
          prefix="₹"
          inputMode="decimal"
          placeholder={draft.amount}
          value={draft.covered}
          error={error}
          onChangeText={(covered) => onChange({ covered })}
        />
      )}
    </Column>
  );
}

export function TableOffers({ terms }: Pick<Props, 'terms'>): ReactNode {
  const { t } = useTranslation();
  const offers = offersIn(terms).filter(({ percent }) => percent === null);
  if (offers.length === 0) return null;
  return (
    <Section minor title={t('bill.atTable')}>
      {offers.map((offer) => (
        <ListRow
          key={offer.id}
          icon="gift-outline"
          title={offerHeadline(offer)}
          detail={offer.description}
        />
      ))}
    </Section>
  );
}
