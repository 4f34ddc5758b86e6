import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  useBottomSheet,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useRef } from 'react';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOpenSheet } from '@/lib/open-sheets';
import { radii, sizes, space, themedStyles } from '@/theme';

import { SheetTitle } from './sheet';

const HEIGHTS = ['94%'];

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <View aria-hidden style={props.style}>
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={1}
        accessibilityRole={null}
        style={[props.style, useStyles().backdrop]}
      />
    </View>
  );
}

interface Props {
  title: string;
  /** Called once it has slid away. It is open for as long as it is mounted. */
  onClosed: () => void;
  children: (close: () => void) => ReactNode;
}

function Content({ children }: Pick<Props, 'children'>): ReactNode {
  return children(useBottomSheet().close);
}

/** A long form that slides up. Pulling its title down, Back, Escape and the backdrop close it. */
export function TallSheet({ title, onClosed, children }: Props): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const sheet = useRef<BottomSheet>(null);
  const close = (): void => sheet.current?.close();
  useOpenSheet(true, onClosed);

  return (
    // The modal covers the tab bar, holds a screen reader's focus and hears Android's back button.
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={close}
    >
      <GestureHandlerRootView>
        <BottomSheet
          ref={sheet}
          snapPoints={HEIGHTS}
          topInset={top}
          enableDynamicSizing={false}
          enablePanDownToClose
          // Room for a stretch would hang below the screen, where moving the focus scrolls to it.
          overDragResistanceFactor={0}
          // Otherwise the sheet would take a slider's drags for its own.
          enableContentPanningGesture={false}
          // By default a screen reader finds one "adjustable" control, and nothing inside it.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          backgroundComponent={null}
          backdropComponent={Backdrop}
          handleComponent={() => (
            <View style={styles.handle}>
              <View style={styles.grip} />
              <SheetTitle title={title} onClose={close} />
            </View>
          )}
          style={styles.sheet}
          onClose={onClosed}
        >
          <Content>{children}</Content>
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  backdrop: { backgroundColor: colors.backdrop },
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.panel,
  },
  handle: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  grip: {
    alignSelf: 'center',
    width: sizes.target,
    height: space.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.line,
  },
}));
