import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { type ReactNode } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { motion } from '@/theme';

import { keyPress } from './key-press';

const SpringPressable = Animated.createAnimatedComponent(Pressable);

// On Android a selection runs the vibrator itself, so a tap takes the system's own feedback.
const tick = (): Promise<void> =>
  Platform.OS === 'android'
    ? performAndroidHapticsAsync(AndroidHaptics.Virtual_Key)
    : selectionAsync();

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of everything that can be tapped: it sinks, dims and ticks. */
export function Touchable({ onPress, style, role = 'button', ...rest }: Props): ReactNode {
  const sink = useReducedMotion() ? 0 : 1 - motion.pressedScale;
  const depth = useSharedValue(0);
  const pressedStyle = useAnimatedStyle(() => ({
    opacity: 1 - depth.get() * 0.18,
    transform: [{ scale: 1 - depth.get() * sink }],
  }));

  return (
    <SpringPressable
      role={role}
      style={[style, pressedStyle]}
      onPressIn={() => depth.set(withSpring(1, motion.spring))}
      onPressOut={() => depth.set(withSpring(0, motion.spring))}
      onPress={() => {
        void tick();
        onPress();
      }}
      {...(!rest.disabled && keyPress(role, onPress))}
      {...rest}
    />
  );
}
