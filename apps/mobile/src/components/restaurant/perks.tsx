import { MAX_CASHBACK } from '@aaiye/rules/bill';
import { formatPaise } from '@aaiye/rules/format';
import { type Restaurant } from '@aaiye/schemas/restaurant';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeatures } from '@/api/features';
import { MemberPerk } from '@/components/membership/member-perk';
import { Card } from '@/components/ui/card';
import { Emblem } from '@/components/ui/emblem';
import { type IconName } from '@/components/ui/icon';
import { Section } from '@/components/ui/section';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { type Tone } from '@/theme/tones';

interface PerkProps {
  icon: IconName;
  tone: Tone;
  title: string;
  detail?: string;
}

function Perk({ icon, tone, title, detail }: PerkProps): ReactNode {
  return (
    <Row gap="md">
      <Emblem small icon={icon} tone={tone} />
      <Column grow>
        <Text type="strong">{title}</Text>
        {detail && (
          <Text type="small" color="inkSoft">
            {detail}
          </Text>
        )}
      </Column>
    </Row>
  );
}

/** How the bill is paid here, and what the membership brings. */
export function Perks({ restaurant }: { restaurant: Restaurant }): ReactNode {
  const { t } = useTranslation('translation', { keyPrefix: 'restaurant.perks' });
  const paysInApp = !useFeatures().paymentsOff && restaurant.paysInApp;
  const { cashbackPercent, supersaver, memberPartner, fiveStarBuffet } = restaurant;
  return (
    <Section title={t('title')}>
      <Card>
        {paysInApp ? (
          <Perk
            icon="phone-portrait-outline"
            tone="good"
            title={t('paysInApp')}
            detail={
              cashbackPercent > 0
                ? t('cashback', { percent: cashbackPercent, limit: formatPaise(MAX_CASHBACK) })
                : undefined
            }
          />
        ) : (
          <Perk
            icon="cash-outline"
            tone="neutral"
            title={t('paysAtTable')}
            detail={t('paysAtTableHint')}
          />
        )}
        {paysInApp && supersaver && (
          <Perk icon="flash" tone="good" title={t('supersaver')} detail={t('supersaverHint')} />
        )}
        {memberPartner && (
          <MemberPerk icon="diamond" title={t('member')} detail={t('memberHint')} />
        )}
        {fiveStarBuffet && (
          <MemberPerk icon="sparkles" title={t('buffet')} detail={t('buffetHint')} />
        )}
      </Card>
    </Section>
  );
}
