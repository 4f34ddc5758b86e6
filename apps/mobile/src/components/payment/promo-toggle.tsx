import { formatPaise } from '@aaiye/rules/format';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ToggleRow } from '@/components/ui/toggle-row';

interface Props {
  balance: number;
  /** The most of the price that credit may cover. */
  percent: number;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function PromoToggle({ balance, percent, value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const hasCredit = balance > 0;
  return (
    <ToggleRow
      icon="wallet-outline"
      title={t('payment.promo.title')}
      detail={
        hasCredit
          ? t('payment.promo.detail', { balance: formatPaise(balance), percent })
          : t('payment.promo.none')
      }
      value={value && hasCredit}
      disabled={!hasCredit}
      onChange={onChange}
    />
  );
}
