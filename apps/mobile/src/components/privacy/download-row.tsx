import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useDownloadMyData } from '@/api/privacy';
import { ListRow } from '@/components/ui/list-row';
import { ErrorNotice } from '@/components/ui/notice';
import { useIsOffline } from '@/store/network';
import { useColors } from '@/theme';

export function DownloadRow(): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useDownloadMyData();
  const hint = useIsOffline() ? t('common.offline') : t('privacy.downloadHint');
  const { action } = useColors();
  return (
    <>
      <ListRow
        icon="download-outline"
        title={t('privacy.download')}
        detail={isPending ? t('privacy.downloading') : hint}
        aside={isPending ? <ActivityIndicator aria-hidden color={action} /> : undefined}
        onPress={() => isPending || mutate()}
      />
      <ErrorNotice error={error} />
    </>
  );
}
