import { type Losses } from '@aaiye/schemas/privacy';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Mutation } from '@/api/query-client';
import { ManageRenewal } from '@/components/membership/manage-renewal';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { QuestionSheet } from '@/components/ui/question-sheet';
import { ActionBar, Body } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useServices } from '@/services';

import { DownloadRow } from './download-row';
import { LossList } from './loss-list';

interface Props {
  losses: Losses;
  deletion: Mutation<void>;
}

export function DeletionForm({ losses, deletion }: Props): ReactNode {
  const { t } = useTranslation();
  const { t: say } = useTranslation('translation', { keyPrefix: 'privacy.deletion' });
  const { subscriptions } = useServices();
  const [isAsking, setIsAsking] = useState(false);
  // It never bars the way, since the subscription may be in another phone's store.
  const isRenewing = losses.membership === 'active' || losses.membership === 'pastDue';

  return (
    <>
      <Body>
        <Text>{say('intro')}</Text>
        {losses.isLastAdmin && (
          <Notice tone="caution" title={say('lastAdmin')} message={say('lastAdminHint')} />
        )}
        {isRenewing && (
          <Notice tone="caution" title={say('renewing')} message={say('renewingHint')}>
            {subscriptions && <ManageRenewal status="active" look="primary" />}
          </Notice>
        )}
        <Section title={say('losses')}>
          <LossList losses={losses} />
          <DownloadRow />
        </Section>
        <Section title={say('after')}>
          <ListRow icon="trash-outline" title={say('erased')} detail={say('erasedHint')} />
          <ListRow icon="eye-off-outline" title={say('kept')} detail={say('keptHint')} />
        </Section>
      </Body>
      <ActionBar>
        <Button
          needsNetwork
          look={isRenewing ? 'quiet' : 'danger'}
          label={isRenewing ? say('anyway') : t('privacy.delete')}
          disabled={losses.isLastAdmin}
          onPress={() => setIsAsking(true)}
        />
      </ActionBar>
      <QuestionSheet
        isOpen={isAsking}
        title={say('askTitle')}
        message={say(isRenewing ? 'askRenewingHint' : 'askHint')}
        confirmLabel={say('confirm')}
        keepLabel={say('keep')}
        progress={deletion}
        onConfirm={() => deletion.mutate()}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}
