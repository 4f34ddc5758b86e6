import { formatPaise } from '@aaiye/rules/format';
import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeatures } from '@/api/features';
import { usePaymentHistory } from '@/api/payment-history';
import { useWallet } from '@/api/wallet';
import { ListRow } from '@/components/ui/list-row';

/** Profile's way to the wallet and receipts. What someone has stays in reach with payments off. */
export function MoneyRows(): ReactNode {
  const { t } = useTranslation();
  const { payments } = useFeatures();
  const wallet = useWallet().data?.pages[0];
  const history = usePaymentHistory().data?.pages[0];
  return (
    <>
      {(payments || Boolean(wallet?.items.length)) && (
        <ListRow
          icon="wallet-outline"
          title={t('wallet.title')}
          detail={
            wallet
              ? t('wallet.rowDetail', { amount: formatPaise(wallet.balance) })
              : t('wallet.balance')
          }
          onPress={() => router.push('/wallet')}
        />
      )}
      {(payments || Boolean(history?.items.length)) && (
        <ListRow
          icon="receipt-outline"
          title={t('paymentHistory.title')}
          detail={t('paymentHistory.rowDetail')}
          onPress={() => router.push('/payments')}
        />
      )}
    </>
  );
}
