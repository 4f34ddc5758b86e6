import { MAX_CASHBACK, promoPercentAt } from '@aaiye/rules/bill';
import { formatPaise } from '@aaiye/rules/format';
import { CASHBACK_LIFE_DAYS } from '@aaiye/rules/payment';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/list-row';
import { Column } from '@/components/ui/stack';

export function CreditRules(): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="md">
      <ListRow
        icon="gift-outline"
        title={t('wallet.earn')}
        detail={t('wallet.earnHint', {
          amount: formatPaise(MAX_CASHBACK),
          days: CASHBACK_LIFE_DAYS,
        })}
      />
      <ListRow
        icon="restaurant-outline"
        title={t('wallet.spend')}
        detail={t('wallet.spendHint', {
          usual: promoPercentAt({ supersaver: false }),
          supersaver: promoPercentAt({ supersaver: true }),
        })}
      />
    </Column>
  );
}
