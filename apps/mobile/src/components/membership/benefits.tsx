import { formatCount } from '@aaiye/rules/format';
import { type MembershipOverview } from '@aaiye/schemas/membership';
import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsMember } from '@/api/membership';
import { Card } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { startSearch } from '@/store/search';

import { BenefitRow } from './benefit-row';

export function Benefits({ overview }: { overview: MembershipOverview }): ReactNode {
  const { t } = useTranslation('translation', { keyPrefix: 'membership.benefits' });
  const isMember = useIsMember();
  const { partnerCount, buffetCount } = overview;
  return (
    <Section title={t(isMember ? 'yours' : 'title')}>
      <Card>
        <BenefitRow
          icon="diamond"
          title={t('discount')}
          detail={t('discountHint', { count: partnerCount, number: formatCount(partnerCount) })}
          onPress={() => startSearch({ filters: { memberPartner: true } })}
        />
        <BenefitRow
          icon="sparkles"
          title={t('buffet')}
          detail={t('buffetHint', { count: buffetCount, number: formatCount(buffetCount) })}
          onPress={() => startSearch({ filters: { fiveStarBuffet: true } })}
        />
        <BenefitRow
          icon="ticket"
          title={t('events')}
          detail={t('eventsHint')}
          onPress={isMember ? () => router.push('/event/members') : undefined}
        />
      </Card>
    </Section>
  );
}
