import { BRAND } from '@aaiye/rules/brand';
import Constants from 'expo-constants';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountCard } from '@/components/account/account-card';
import { SignOutRow } from '@/components/account/sign-out-row';
import { MembershipRow } from '@/components/membership/membership-row';
import { PrivacyRows } from '@/components/privacy/privacy-rows';
import { OwnRows } from '@/components/profile/own-rows';
import { RowGroup } from '@/components/profile/row-group';
import { SettingRows } from '@/components/profile/setting-rows';
import { Body, Header, Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useIsSignedIn } from '@/store/session';

export default function ProfileRoute(): ReactNode {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  return (
    <Screen>
      <Header isRoot title={t('profile.title')} />
      <Body>
        <AccountCard />
        {isSignedIn ? <OwnRows /> : <MembershipRow />}
        <SettingRows />
        <RowGroup title={t('profile.account')}>
          <PrivacyRows />
          {isSignedIn && <SignOutRow />}
        </RowGroup>
        <Text type="small" color="inkSoft" centered>
          {t('profile.version', { app: BRAND.name, version: Constants.expoConfig?.version })}
        </Text>
      </Body>
    </Screen>
  );
}
