import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSignOut } from '@/api/account';
import { ListRow } from '@/components/ui/list-row';
import { QuestionSheet } from '@/components/ui/question-sheet';

export function SignOutRow(): ReactNode {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <ListRow
        icon="log-out-outline"
        title={t('profile.signOut')}
        onPress={() => setIsAsking(true)}
      />
      <QuestionSheet
        isOpen={isAsking}
        title={t('profile.signOutTitle')}
        message={t('profile.signOutHint')}
        confirmLabel={t('profile.signOut')}
        keepLabel={t('profile.stay')}
        progress={signOut}
        worksOffline
        onConfirm={() => signOut.mutate()}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}
