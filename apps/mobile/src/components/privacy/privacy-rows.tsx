import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { useIsSignedIn } from '@/store/session';

import { DownloadRow } from './download-row';

const openPrivacy = (): void => router.push('/privacy');

export function DataRows(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <DownloadRow />
      <ListRow
        icon="trash-outline"
        title={t('privacy.delete')}
        detail={t('privacy.deleteHint')}
        onPress={() => router.push('/privacy/delete')}
      />
    </>
  );
}

export function PrivacyRows(): ReactNode {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  return (
    <>
      <ListRow
        icon="shield-checkmark-outline"
        title={t('privacy.title')}
        detail={t('privacy.rowDetail')}
        onPress={openPrivacy}
      />
      {isSignedIn && <DataRows />}
    </>
  );
}

export function PrivacyLink(): ReactNode {
  const { t } = useTranslation();
  return <Button compact look="link" label={t('privacy.rowDetail')} onPress={openPrivacy} />;
}
