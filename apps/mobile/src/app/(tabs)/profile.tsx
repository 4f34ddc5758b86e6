import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePartnerPath } from '@/api/account';
import { AccountCard } from '@/components/account/account-card';
import { SignOutRow } from '@/components/account/sign-out-row';
import { MembershipRow } from '@/components/membership/membership-row';
import { ListRow } from '@/components/ui/list-row';
import { Body, Header, Screen } from '@/components/ui/screen';
import { Column } from '@/components/ui/stack';
import { MoneyRows } from '@/components/wallet/money-rows';
import { useCity } from '@/store/city';
import { useIsSignedIn } from '@/store/session';

export default function ProfileRoute(): ReactNode {
  const { t } = useTranslation();
  const city = useCity();
  const isSignedIn = useIsSignedIn();
  const partnerPath = usePartnerPath();
  return (
    <Screen>
      <Header isRoot title={t('profile.title')} />
      <Body>
        <AccountCard />
        <Column gap="xs">
          {partnerPath && (
            <ListRow
              icon="storefront-outline"
              title={t('profile.partner')}
              detail={t('profile.partnerHint')}
              onPress={() => router.push(partnerPath)}
            />
          )}
          {isSignedIn && (
            <ListRow
              icon="ticket-outline"
              title={t('ticket.mine')}
              detail={t('ticket.rowDetail')}
              onPress={() => router.push('/tickets')}
            />
          )}
          {isSignedIn && <MoneyRows />}
          <MembershipRow />
          <ListRow
            icon="location-outline"
            title={t('profile.city')}
            detail={city.name}
            onPress={() => router.push('/city')}
          />
          {isSignedIn && <SignOutRow />}
        </Column>
      </Body>
    </Screen>
  );
}
