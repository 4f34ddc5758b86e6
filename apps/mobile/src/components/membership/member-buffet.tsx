import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';

/** A member's 1+1 buffet on a booking, and what its reader has to do about it. */
export function MemberBuffet({ reader }: { reader: 'diner' | 'staff' }): ReactNode {
  const { t } = useTranslation('translation', { keyPrefix: 'membership.buffet' });
  return (
    <Row gap={reader === 'diner' ? 'md' : 'sm'} align="flex-start">
      <Icon name="sparkles" color="gold" />
      <Column grow>
        <Text type="strong" color="gold">
          {t('title')}
        </Text>
        <Text type="small" color="inkSoft">
          {t(reader)}
        </Text>
      </Column>
    </Row>
  );
}
