import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PrivacyNotice } from '@/components/privacy/privacy-notice';
import { Header, Screen } from '@/components/ui/screen';

export default function PrivacyRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <Header title={t('privacy.title')} />
      <PrivacyNotice />
    </Screen>
  );
}
