import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackButton } from '@/components/ui/back-button';
import { NightHeader } from '@/components/ui/night-header';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';

export function MenuHeader({ name, children }: { name?: string; children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <NightHeader>
      <Row gap="md">
        <BackButton look="night" />
        <Column grow>
          <Text type="heading" role="heading" color="onNight">
            {t('menu.title')}
          </Text>
          {name && (
            <Text type="small" color="onNightSoft" numberOfLines={1}>
              {name}
            </Text>
          )}
        </Column>
      </Row>
      {children}
    </NightHeader>
  );
}
