import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SignedInOnly } from '@/components/account/signed-in-only';
import { PastPayments } from '@/components/payment-history/past-payments';
import { Header, Screen } from '@/components/ui/screen';

export default function PaymentsRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <Header title={t('paymentHistory.title')} />
      <SignedInOnly icon="receipt-outline" message={t('paymentHistory.guestHint')}>
        <PastPayments />
      </SignedInOnly>
    </Screen>
  );
}
