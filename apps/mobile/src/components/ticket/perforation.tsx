import { type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { Column, Row } from '@/components/ui/stack';
import { radii, space, themedStyles, useColors } from '@/theme';

const NOTCH = space.xl;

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
      <View style={styles.notch} />
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  line: { marginHorizontal: -space.lg - NOTCH / 2, marginVertical: -space.sm },
  notch: {
    width: NOTCH,
    height: NOTCH,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.page,
  },
}));
