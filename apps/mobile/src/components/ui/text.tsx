import { fonts } from '@aaiye/design-tokens/type';
import { type ReactNode, use } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { withPhrasesWhole } from '@/lib/text';
import { type ColorName, type TypeName, typeScale, useColors } from '@/theme';

import { TextGrowth } from './text-growth';

// As in the phone's own apps, type that is already large grows less.
const MOST_GROWTH: Partial<Record<TypeName, number>> = {
  hero: 1.15,
  title: 1.4,
  heading: 1.65,
  rounded: 1.65,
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

/** Comfortaa tucks a point under a 7 or a 9, where ₹499.50 would read as ₹49950. */
function withClearPoint(words: string, type: TypeName): ReactNode {
  const { fontFamily, fontSize } = typeScale[type];
  const at = fontFamily === fonts.rounded ? words.search(/\d\.\d\d/) : -1;
  if (at < 0) return words;
  return (
    <>
      {words.slice(0, at)}
      <NativeText style={{ letterSpacing: fontSize / 24 }}>{words.slice(at, at + 2)}</NativeText>
      {words.slice(at + 2)}
    </>
  );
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
      {typeof children === 'string' ? withClearPoint(withPhrasesWhole(children), type) : children}
    </NativeText>
  );
}
