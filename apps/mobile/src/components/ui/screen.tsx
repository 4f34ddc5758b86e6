import { type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space, themedStyles } from '@/theme';

import { BackButton } from './back-button';
import { Scroller } from './scrolled-to';
import { Column, Row } from './stack';
import { Text } from './text';
import { FULL_GROWTH, LimitedText, TextGrowth } from './text-growth';
import { useFieldInView } from './use-field-in-view';

/** The frame of every screen: a Header, then a Body or a list, then perhaps an ActionBar. */
export function Screen({ children }: { children: ReactNode }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  // Android draws edge to edge, so it no longer makes room for the keyboard by itself either.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The room that a screen leaves for the home bar can go behind the keyboard.
      keyboardVerticalOffset={-bottom}
      style={useStyles().screen}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

interface HeaderProps {
  title?: string;
  subtitle?: string;
  /** A tab's own screen has no way back, and a larger title. */
  isRoot?: boolean;
  onBack?: () => void;
  /** Controls at the far end. */
  children?: ReactNode;
}

export function Header({ title, subtitle, isRoot, onBack, children }: HeaderProps): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <LimitedText>
      <Row gap="md" pad="lg" style={{ paddingTop: top + space.md, paddingBottom: space.md }}>
        {!isRoot && <BackButton onPress={onBack} />}
        <Column grow>
          {title && (
            <Text type={isRoot ? 'title' : 'heading'} role="heading" numberOfLines={2}>
              {title}
            </Text>
          )}
          {subtitle && (
            <Text type="small" color="inkSoft" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </Column>
        {children}
      </Row>
    </LimitedText>
  );
}

export function Body({ children }: { children: ReactNode }): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom + space.xl;
  const { ref, ...fieldInView } = useFieldInView(paddingBottom);
  return (
    <ScrollView
      ref={ref}
      {...fieldInView}
      keyboardShouldPersistTaps="handled"
      // A number pad on iOS has no key that puts it away.
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={[useStyles().body, { paddingBottom }]}
    >
      <Scroller value={ref}>
        <TextGrowth value={FULL_GROWTH}>{children}</TextGrowth>
      </Scroller>
    </ScrollView>
  );
}

/** Holds the screen's main action above the safe area. */
export function ActionBar({ children }: { children: ReactNode }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[useStyles().bar, { paddingBottom: bottom + space.md }]}>
      <LimitedText>{children}</LimitedText>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  body: { flexGrow: 1, gap: space.xl, paddingHorizontal: space.lg, paddingTop: space.sm },
  bar: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.panel,
  },
}));
