import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateMe } from '@/api/account';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { QuestionSheet } from '@/components/ui/question-sheet';

export function VerifiedEmail({ email }: { email: string }): ReactNode {
  const { t } = useTranslation();
  const updateMe = useUpdateMe();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <Card>
      <ListRow
        icon="checkmark-circle-outline"
        title={email}
        detail={t('email.verified')}
        aside={
          <IconButton
            icon="trash-outline"
            label={t('email.remove')}
            onPress={() => setIsAsking(true)}
          />
        }
      />
      <QuestionSheet
        isOpen={isAsking}
        title={t('email.removeTitle')}
        message={t('email.removeHint')}
        confirmLabel={t('email.remove')}
        keepLabel={t('email.keep')}
        progress={updateMe}
        onConfirm={() => updateMe.mutate({ email: null })}
        onClose={() => setIsAsking(false)}
      />
    </Card>
  );
}
