import { type Membership } from '@aaiye/schemas/membership';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useStoreErrand } from '@/api/membership';
import { Button, type ButtonProps } from '@/components/ui/button';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { Column } from '@/components/ui/stack';

interface Props {
  status: Exclude<Membership['status'], 'expired'>;
  look?: ButtonProps['look'];
}

/** Cancelling, resuming and fixing a payment are all done on the store's one screen. */
export function ManageRenewal({ status, look }: Props): ReactNode {
  const { t } = useTranslation('translation', { keyPrefix: 'membership' });
  const { mutate, isPending, error, data: hasProof } = useStoreErrand();
  return (
    <Column gap="sm">
      <ErrorNotice error={error} />
      {hasProof === false && <Notice title={t('noPurchase')} />}
      <Button
        needsNetwork
        look={look ?? (status === 'active' ? 'quiet' : 'gold')}
        label={t(`manage.${status}`)}
        busy={isPending}
        onPress={() => mutate('manage')}
      />
    </Column>
  );
}
