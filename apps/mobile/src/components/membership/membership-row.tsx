import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeatures } from '@/api/features';
import { useIsMember, useMembership } from '@/api/membership';
import { ListRow } from '@/components/ui/list-row';

import { standingOf } from './standing';

export function MembershipRow(): ReactNode {
  const { t } = useTranslation();
  const isOnSale = useFeatures().membership;
  const isMember = useIsMember();
  const membership = useMembership().data?.membership;
  if (!isOnSale && !membership) return null;
  return (
    <ListRow
      icon="diamond-outline"
      title={t('membership.title')}
      detail={membership ? standingOf(membership, isMember).title : t('membership.rowHint')}
      onPress={() => router.push('/membership')}
    />
  );
}
