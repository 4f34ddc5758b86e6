import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsStaff } from '@/api/account';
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
  const isStaff = useIsStaff();
  return (
    <Screen>
      <Header isRoot title={t('profile.title')} />
      <Body>
        <AccountCard />
        <Column gap="xs">
          {isStaff && (
            <ListRow
              icon="storefront-outline"
              title={t('profile.partner')}
              detail={t('profile.partnerHint')}
              onPress={() => router.push('/partner')}
            />
          )}
          {isSignedIn && (<ListRow icon="ticket-outline" title={t('ticket.mine')} detail={t('ticket.rowDetail')} onPress={() => router.push('/tickets')} />)}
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
