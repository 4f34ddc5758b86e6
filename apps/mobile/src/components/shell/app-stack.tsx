import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { hide } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';

import { useEssentials } from '@/api/ahead';
import { useLinksCloseSheets } from '@/lib/open-sheets';
import { usePushes } from '@/lib/use-pushes';
import { useColors, useIsDark } from '@/theme';

import { OfflineFrame } from './offline-frame';

export function AppStack(): ReactNode {
  const colors = useColors();
  const base = useIsDark() ? DarkTheme : DefaultTheme;
  usePushes();
  useLinksCloseSheets();
  useEssentials();
  useEffect(() => hide(), []);

  return (
    <ThemeProvider value={{ ...base, colors: { ...base.colors, background: colors.page } }}>
      <StatusBar style="auto" />
      <OfflineFrame>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="sign-in" options={{ animation: 'slide_from_bottom' }} />
        </Stack>
      </OfflineFrame>
    </ThemeProvider>
  );
}
