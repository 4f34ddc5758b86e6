import '@/i18n';

import { QueryClientProvider } from '@tanstack/react-query';
import { type ErrorBoundaryProps } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { queryClient } from '@/api/query-client';
import { AppStack } from '@/components/shell/app-stack';
import { EmptyState } from '@/components/ui/empty-state';
import { Header, Screen } from '@/components/ui/screen';
import { useLaunch } from '@/lib/use-launch';

void preventAutoHideAsync();

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <Header isRoot />
      <EmptyState
        icon="alert"
        tone="bad"
        title={t('common.failed')}
        action={{ label: t('common.retry'), onPress: retry }}
      />
    </Screen>
  );
}

export default function RootLayout(): ReactNode {
  const isReady = useLaunch();
  return (
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>{isReady && <AppStack />}</QueryClientProvider>
    </GestureHandlerRootView>
  );
}
