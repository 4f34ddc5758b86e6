import { type Offer } from '@aaiye/schemas/offer';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/text';

/** Said even of a lone discount, since it doesn't add to the membership's either. */
export function StackingNote({ offers }: { offers: Offer[] }): ReactNode {
  const { t } = useTranslation();
  if (offers.every(({ percent }) => percent === null)) return null;
  return (
    <Text type="small" color="inkSoft">
      {t('offer.noStacking')}
    </Text>
  );
}
