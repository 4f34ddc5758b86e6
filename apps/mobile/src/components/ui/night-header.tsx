import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, space, themedStyles } from '@/theme';

import { LimitedText } from './text-growth';

/** The dark header. It runs under the status bar, which turns light while its screen shows. */
export function NightHeader({ children }: { children: ReactNode }): ReactNode {
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <LimitedText>
      <View style={[useStyles().header, { paddingTop: top + space.md }]}>
        {isFocused && <StatusBar style="light" />}
        {children}
      </View>
    </LimitedText>
  );
}

const useStyles = themedStyles((colors) => ({
  header: {
    gap: space.md,
    padding: space.lg,
    overflow: 'hidden',
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    backgroundColor: colors.night,
  },
}));
