import { type ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { type ColorName, type TypeName, typeScale, useColors } from '@/theme';

interface Props extends TextProps {
  type?: TypeName;
  color?: ColorName;
  centered?: boolean;
  /** Takes the room left in a row. */
  grow?: boolean;
  'aria-live'?: 'polite';
}

export function Text({
  type = 'body',
  color = 'ink',
  centered,
  grow,
  style,
  ...rest
}: Props): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      // React Native hands `aria-live` to TalkBack from a View, but not from a Text.
      accessibilityLiveRegion={rest['aria-live']}
      style={[
        typeScale[type],
        { color: colors[color], flexShrink: 1 },
        centered && { textAlign: 'center' },
        grow && { flex: 1 },
        style,
      ]}
      {...rest}
    />
  );
}
