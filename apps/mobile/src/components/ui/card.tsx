import { type ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { radii, shadows, space, themedStyles } from '@/theme';

import { Touchable } from './touchable';

interface Props {
  children: ReactNode;
  /** Makes the whole card a link. It must then hold no other control. */
  onPress?: () => void;
  /** Leaves out the padding, for a photo that reaches the edges. */
  flush?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, flush, style }: Props): ReactNode {
  const styles = useStyles();
  const look = [styles.card, !flush && styles.padded, style];
  if (!onPress) return <View style={look}>{children}</View>;
  return (
    <Touchable role="link" onPress={onPress} style={look}>
      {children}
    </Touchable>
  );
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

const useStyles = themedStyles((colors) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.panel,
    boxShadow: shadows.card,
  },
  padded: { padding: space.lg, gap: space.md },
  divider: { height: 1, backgroundColor: colors.line },
}));
