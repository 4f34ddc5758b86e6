import { formatRupees } from '@aaiye/rules/format';
import { type OwnPrice } from '@aaiye/rules/price';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/text';

/** "₹1,500 for you, usually ₹2,000", in gold when the membership gives it. */
export function OwnPriceLine({ price, usual }: { price: OwnPrice; usual: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Text type="small" color="inkSoft">
      <Text type="smallStrong" color={price.offerId ? 'good' : 'gold'}>
        {t('restaurant.forYou', { price: formatRupees(price.rupees) })}
      </Text>
      {t('restaurant.usually', { price: formatRupees(usual) })}
    </Text>
  );
}
