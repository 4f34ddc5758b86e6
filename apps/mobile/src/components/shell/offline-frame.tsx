import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { LimitedText } from '@/components/ui/text-growth';
import { useAnnouncement } from '@/lib/use-announcement';
import { useIsOffline } from '@/store/network';
import { space, useColors } from '@/theme';

/** Puts the "Offline" label under every screen. The label then owns the bottom safe area. */
export function OfflineFrame({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  useAnnouncement(isOffline ? t('common.offline') : undefined);
  const insets = useSafeAreaInsets();
  const strip = {
    backgroundColor: useColors().nightRaised,
    paddingBottom: insets.bottom + space.sm,
  };

  return (
    <Column grow>
      <SafeAreaInsetsContext value={isOffline ? { ...insets, bottom: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
      {isOffline && (
        <Row role="status" aria-live="polite" gap="sm" pad="sm" justify="center" style={strip}>
          <Icon name="cloud-offline" size="sm" color="onNight" />
          <LimitedText>
            <Text type="smallStrong" color="onNight">
              {t('common.offline')}
            </Text>
            <Text type="small" color="onNightSoft">
              {t('common.offlineHint')}
            </Text>
          </LimitedText>
        </Row>
      )}
    </Column>
  );
}
