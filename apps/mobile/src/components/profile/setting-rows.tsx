import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe } from '@/api/account';
import { ListRow } from '@/components/ui/list-row';
import { useCity } from '@/store/city';

import { RowGroup } from './row-group';

export function SettingRows(): ReactNode {
  const { t } = useTranslation();
  const city = useCity();
  const { data: me } = useMe();
  return (
    <RowGroup title={t('profile.settings')}>
      <ListRow
        icon="location-outline"
        title={t('profile.city')}
        detail={city.name}
        onPress={() => router.push('/city')}
      />
      {me && (
        <>
          <ListRow
            icon="mail-outline"
            title={t('email.row')}
            detail={me.email ?? t('email.rowHint')}
            onPress={() => router.push('/settings/email')}
          />
          <ListRow
            icon="notifications-outline"
            title={t('notifications.title')}
            detail={t('notifications.rowHint')}
            onPress={() => router.push('/settings/notifications')}
          />
        </>
      )}
    </RowGroup>
  );
}
