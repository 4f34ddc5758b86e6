import { type Membership } from '@aaiye/schemas/membership';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe } from '@/api/account';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';

import { LiveClock } from './live-clock';
import { NightCard } from './night-card';
import { lastDayOf } from './standing';

const LONG_NAME = 15;

export function MemberCard({ membership }: { membership: Membership }): ReactNode {
  const { t } = useTranslation('translation', { keyPrefix: 'membership.card' });
  const name = useMe().data?.name || t('member');
  return (
    <Column gap="sm">
      <NightCard>
        <Column gap="xxs">
          <Text type={name.length > LONG_NAME ? 'heading' : 'title'} color="onNight">
            {name}
          </Text>
          <Text type="strong" color="goldOnNight">
            {t('validUntil', { date: lastDayOf(membership) })}
          </Text>
        </Column>
        <LiveClock />
      </NightCard>
      <Text type="small" color="inkSoft" centered>
        {t('hint')}
      </Text>
    </Column>
  );
}
