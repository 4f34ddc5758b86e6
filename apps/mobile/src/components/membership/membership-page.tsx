import { formatPaise } from '@aaiye/rules/format';
import { type MembershipOverview } from '@aaiye/schemas/membership';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeatures } from '@/api/features';
import { useIsMember } from '@/api/membership';
import { Notice } from '@/components/ui/notice';
import { Body, Header } from '@/components/ui/screen';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';

import { Benefits } from './benefits';
import { ManageRenewal } from './manage-renewal';
import { MemberCard } from './member-card';
import { NightCard } from './night-card';
import { standingOf } from './standing';
import { SubscribeBar } from './subscribe-bar';

export function MembershipPage({ overview }: { overview: MembershipOverview }): ReactNode {
  const { t } = useTranslation('translation', { keyPrefix: 'membership' });
  const { membership: isOnSale, membershipOff } = useFeatures();
  const isMember = useIsMember();
  const { membership, saved, missed } = overview;
  const status = membership?.status ?? 'expired';
  // The button stays beside the status that it changes.
  const standing = membership && (
    <Column gap="sm">
      <Notice {...standingOf(membership, isMember)} />
      {isOnSale && status !== 'expired' && <ManageRenewal status={status} />}
    </Column>
  );

  return (
    <>
      <Header title={t('header')} />
      <Body>
        {!isMember && standing}
        {membership && isMember ? (
          <MemberCard membership={membership} />
        ) : (
          <NightCard>
            <Column gap="xs">
              <Text type="title" color="onNight">
                {t('pitch')}
              </Text>
              <Text color="onNightSoft">{t('pitchHint')}</Text>
            </Column>
          </NightCard>
        )}
        {membership && saved > 0 && (
          <Notice
            tone="good"
            icon="trending-up"
            title={t('saved', { amount: formatPaise(saved) })}
            message={t('savedHint')}
          />
        )}
        {!isMember && missed.amount > 0 && (
          <Notice
            tone="gold"
            icon="receipt-outline"
            title={t('missed', { amount: formatPaise(missed.amount) })}
            message={t('missedHint', { count: missed.bills })}
          />
        )}
        <Benefits overview={overview} />
        {isMember && standing}
        {membershipOff && !isMember && <Notice title={t('notOnSale')} />}
      </Body>
      {isOnSale && status === 'expired' && <SubscribeBar />}
    </>
  );
}
