import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOpenSheet } from '@/lib/open-sheets';
import { radii, space, themedStyles } from '@/theme';

import { IconButton } from './icon-button';
import { Body } from './screen';
import { Row } from './stack';
import { Text } from './text';
import { LimitedText } from './text-growth';

interface Props {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
}

export function SheetTitle({ title, onClose }: Pick<Props, 'title' | 'onClose'>): ReactNode {
  const { t } = useTranslation();
  return (
    <LimitedText>
      <Row gap="md">
        <Text type="heading" role="heading" grow>
          {title}
        </Text>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </Row>
    </LimitedText>
  );
}

/** A question or a short form over the screen. Back, Escape and the backdrop all close it. */
export function Sheet({ isOpen, title, onClose, children }: Props): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const isCovered = useOpenSheet(isOpen, onClose);
  return (
    <Modal
      visible={isOpen}
      aria-label={title}
      aria-hidden={isCovered}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={{ flex: 1, minHeight: top + space.xl }}
        />
        <View style={styles.sheet}>
          <View style={styles.title}>
            <SheetTitle title={title} onClose={onClose} />
          </View>
          <Body>{children}</Body>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.panel,
  },
  title: { padding: space.lg, paddingBottom: space.sm },
}));
