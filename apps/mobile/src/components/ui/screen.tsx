import { type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { goBack } from '@/lib/navigation';
import { space, themedStyles } from '@/theme';

import { IconButton } from './icon-button';
import { Column, Row } from './stack';
import { Text } from './text';

/** The frame of every screen: a Header, then a Body or a list, then perhaps an ActionBar. */
export function Screen({ children }: { children: ReactNode }): ReactNode {
  // Android draws edge to edge, so it no longer makes room for the keyboard by itself either.
  return (
    <KeyboardAvoidingView behavior="padding" style={useStyles().screen}>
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

export function Header({
  title,
  subtitle,
  isRoot,
  onBack = goBack,
  children,
}: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  return (
    <Row gap="md" pad="lg" style={{ paddingTop: top + space.md, paddingBottom: space.md }}>
      {!isRoot && <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />}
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
  );
}

export function Body({ children, ref }: { children: ReactNode; ref?: Ref<ScrollView> }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[useStyles().body, { paddingBottom: bottom + space.xl }]}
    >
      {children}
    </ScrollView>
  );
}

/** Holds the screen's main action above the safe area. */
export function ActionBar({ children }: { children: ReactNode }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return <View style={[useStyles().bar, { paddingBottom: bottom + space.md }]}>{children}</View>;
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
