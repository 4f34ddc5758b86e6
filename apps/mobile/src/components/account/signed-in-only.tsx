import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { type IconName } from '@/components/ui/icon';
import { Body, Header, Screen } from '@/components/ui/screen';
import { useIsSignedIn } from '@/store/session';

interface Props {
  icon: IconName;
  /** Why signing in is worth it here. */
  message: string;
  /** Set when this is the whole screen, so that a guest gets a way back. */
  isScreen?: boolean;
  children: ReactNode;
}

/** Shows a guest the way to sign in, in place of what belongs to an account. */
export function SignedInOnly({ icon, message, isScreen, children }: Props): ReactNode {
  const { t } = useTranslation();
  if (useIsSignedIn()) return children;
  const action = { label: t('common.signIn'), onPress: (): void => router.push('/sign-in') };
  return (
    <Screen>
      {isScreen && <Header />}
      <Body>
        <EmptyState icon={icon} title={t('signIn.invitation')} message={message} action={action} />
      </Body>
    </Screen>
  );
}
