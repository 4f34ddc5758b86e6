import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SignedInOnly } from '@/components/account/signed-in-only';
import { Header, Screen } from '@/components/ui/screen';
import { Ledger } from '@/components/wallet/ledger';

export default function WalletRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <Header title={t('wallet.title')} />
      <SignedInOnly icon="wallet-outline" message={t('wallet.guestHint')}>
        <Ledger />
      </SignedInOnly>
    </Screen>
  );
}
