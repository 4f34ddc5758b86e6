import { formatCount } from '@aaiye/rules/format';
import { type MembershipOverview } from '@aaiye/schemas/membership';
import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsMember } from '@/api/membership';
import { Card } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { useCity } from '@/store/city';
import { startSearch } from '@/store/search';

import { BenefitRow } from './benefit-row';

export function Benefits({ overview }: { overview: MembershipOverview }): ReactNode {
  const { t } = useTranslation('translation', { keyPrefix: 'membership.benefits' });
  const isMember = useIsMember();
  const city = useCity();
  const here = overview.cities.find(({ cityId }) => cityId === city.id);

  /** The membership is good in every city, but its link opens the places in this one. */
  function hintOf(key: 'discountHint' | 'buffetHint', count: number, countHere = 0): string {
    const hint = t(key, { count, number: formatCount(count) });
    if (countHere === count) return hint;
    return t('inCity', { hint, count: countHere, number: formatCount(countHere), city: city.name });
  }

  return (
    <Section title={t(isMember ? 'yours' : 'title')}>
      <Card>
        <BenefitRow
          icon="diamond"
          title={t('discount')}
          detail={hintOf('discountHint', overview.partnerCount, here?.partnerCount)}
          onPress={
            here?.partnerCount ? () => startSearch({ filters: { memberPartner: true } }) : undefined
          }
        />
        <BenefitRow
          icon="sparkles"
          title={t('buffet')}
          detail={hintOf('buffetHint', overview.buffetCount, here?.buffetCount)}
          onPress={
            here?.buffetCount ? () => startSearch({ filters: { fiveStarBuffet: true } }) : undefined
          }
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
