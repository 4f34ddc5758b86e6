import { type ReactNode, use } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { withUnitsAttached } from '@/lib/text';
import { type ColorName, type TypeName, typeScale, useColors } from '@/theme';

import { TextGrowth } from './text-growth';

// As in the phone's own apps, type that is already large grows less.
const MOST_GROWTH: Partial<Record<TypeName, number>> = {
  hero: 1.25,
  title: 1.45,
  heading: 1.65,
  lead: 1.8,
};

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
  children,
  ...rest
}: Props): ReactNode {
  const colors = useColors();
  const growth = use(TextGrowth);
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(growth, MOST_GROWTH[type] ?? growth)}
      // React Native hands `aria-live` to TalkBack from a View, but not from a Text.
      accessibilityLiveRegion={rest['aria-live']}
      style={[
        typeScale[type],
        { color: colors[color], flexShrink: 1, minWidth: 0, maxWidth: '100%' },
        centered && { textAlign: 'center' },
        grow && { flex: 1 },
        style,
      ]}
      {...rest}
    >
      {typeof children === 'string' ? withUnitsAttached(children) : children}
    </NativeText>
  );
}
