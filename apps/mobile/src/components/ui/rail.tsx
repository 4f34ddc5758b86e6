import { type ComponentProps, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { space } from '@/theme';

type Props = ComponentProps<typeof ScrollView> & { ref?: Ref<ScrollView> };

/** A row that scrolls sideways, running out through the screen's margins to its edges. */
export function Rail(props: Props): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.rail}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  rail: { marginHorizontal: -space.lg, flexGrow: 0, flexShrink: 0 },
  content: { paddingHorizontal: space.lg, gap: space.sm },
});
