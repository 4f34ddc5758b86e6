import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/list-row';
import { Body } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useIsSignedIn } from '@/store/session';

import { DataRows } from './privacy-rows';

const COLLECTED = [
  ['contact', 'person-outline'],
  ['email', 'mail-outline'],
  ['visits', 'restaurant-outline'],
  ['money', 'receipt-outline'],
  ['device', 'notifications-outline'],
  ['location', 'location-outline'],
] as const;

const SEEN_BY = [
  ['hosts', 'storefront-outline'],
  ['diners', 'star-outline'],
  ['team', 'help-buoy-outline'],
  ['carriers', 'paper-plane-outline'],
] as const;

export function PrivacyNotice(): ReactNode {
  const { t } = useTranslation('translation', { keyPrefix: 'privacy' });
  const isSignedIn = useIsSignedIn();
  return (
    <Body>
      <Text>{t('intro')}</Text>
      <Section title={t('collected.title')}>
        {COLLECTED.map(([name, icon]) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`collected.${name}`)}
            detail={t(`collected.${name}Hint`)}
          />
        ))}
      </Section>
      <Section title={t('seen.title')}>
        {SEEN_BY.map(([name, icon]) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`seen.${name}`)}
            detail={t(`seen.${name}Hint`)}
          />
        ))}
      </Section>
      <Section title={t('choices')}>
        {isSignedIn ? <DataRows /> : <Text color="inkSoft">{t('guestChoices')}</Text>}
      </Section>
    </Body>
  );
}
