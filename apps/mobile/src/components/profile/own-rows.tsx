import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePartnerPath } from '@/api/account';
import { MembershipRow } from '@/components/membership/membership-row';
import { SavedRow } from '@/components/saved/saved-row';
import { ListRow } from '@/components/ui/list-row';
import { MoneyRows } from '@/components/wallet/money-rows';

import { RowGroup } from './row-group';

export function OwnRows(): ReactNode {
  const { t } = useTranslation();
  const partnerPath = usePartnerPath();
  return (
    <RowGroup title={t('profile.own')}>
      {partnerPath && (
        <ListRow
          icon="storefront-outline"
          title={t('profile.partner')}
          detail={t('profile.partnerHint')}
          onPress={() => router.push(partnerPath)}
        />
      )}
      <SavedRow />
      <ListRow
        icon="ticket-outline"
        title={t('ticket.mine')}
        detail={t('ticket.rowDetail')}
        onPress={() => router.push('/tickets')}
      />
      <MoneyRows />
      <MembershipRow />
    </RowGroup>
  );
}
