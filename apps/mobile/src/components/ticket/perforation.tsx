import { type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { Column, Row } from '@/components/ui/stack';
import { space, themedStyles, useColors } from '@/theme';

const NOTCH = space.xl;

/** The style of a Card whose border the notches may cut. */
export const PERFORATED = { overflow: 'visible' } as const;

/** The tear line across a padded Card, with a notch at each edge. */
export function Perforation(): ReactNode {
  const styles = useStyles();
  const { outline } = useColors();
  return (
    <Row aria-hidden gap="sm" style={styles.line}>
      <View style={styles.notch} />
      <Column grow>
        <Svg width="100%" height={space.xxs}>
          <Line
            x2="100%"
            y1="50%"
            y2="50%"
            stroke={outline}
            strokeDasharray={[space.xs, space.xs]}
          />
        </Svg>
      </Column>
      <View style={[styles.notch, styles.mirrored]} />
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  line: { marginHorizontal: -space.lg - 1, marginVertical: -space.sm },
  notch: {
    width: NOTCH / 2,
    height: NOTCH,
    borderTopRightRadius: NOTCH / 2,
    borderBottomRightRadius: NOTCH / 2,
    borderWidth: 1,
    borderLeftWidth: 0,
    borderColor: colors.line,
    backgroundColor: colors.page,
  },
  mirrored: { transform: [{ scaleX: -1 }] },
}));
