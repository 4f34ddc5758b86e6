import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateMe } from '@/api/account';
import { Card } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';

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
      <ConfirmSheet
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
