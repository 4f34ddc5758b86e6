import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteMyData, useLosses } from '@/api/privacy';
import { type Mutation } from '@/api/query-client';
import { SignedInOnly } from '@/components/account/signed-in-only';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryScreen } from '@/components/ui/query-screen';
import { Body, Header, Screen } from '@/components/ui/screen';
import { ListSkeleton } from '@/components/ui/skeleton';

import { DeletionForm } from './deletion-form';

const goHome = (): void => router.dismissTo('/');

function Question({ deletion }: { deletion: Mutation<void> }): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryScreen query={useLosses()} title={t('privacy.delete')} skeleton={<ListSkeleton />}>
      {(losses) => (
        <>
          <Header title={t('privacy.delete')} />
          <DeletionForm losses={losses} deletion={deletion} />
        </>
      )}
    </QueryScreen>
  );
}

export function DeletionPage(): ReactNode {
  const { t } = useTranslation('translation', { keyPrefix: 'privacy.deletion' });
  // Held here, since the form goes with the sign-in.
  const deletion = useDeleteMyData();
  if (!deletion.isSuccess)
    return (
      <SignedInOnly isScreen icon="trash-outline" message={t('guestHint')}>
        <Question deletion={deletion} />
      </SignedInOnly>
    );
  return (
    <Screen>
      <Header onBack={goHome} />
      <Body>
        <EmptyState
          icon="checkmark"
          tone="good"
          title={t('done')}
          message={t('doneHint')}
          action={{ label: t('leave'), onPress: goHome }}
        />
      </Body>
    </Screen>
  );
}
