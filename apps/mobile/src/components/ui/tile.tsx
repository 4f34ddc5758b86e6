import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, space } from '@/theme';

import { Text } from './text';
import { useIsCramped, useTextScale } from './text-growth';
import { Touchable } from './touchable';

/** Any wider, and the next tile would no longer peep in on a narrow phone. */
const MOST_GROWTH = 1.35;

interface Props {
  title: string;
  detail: string;
  /** A line under the detail. */
  footer?: ReactNode;
  onPress: () => void;
  /** Its picture, and whatever sits on that. */
  children: ReactNode;
}

/** A small card in a Rail. */
export function Tile({ title, detail, footer, onPress, children }: Props): ReactNode {
  const width = sizes.tile * Math.min(useTextScale(), MOST_GROWTH);
  const titleLines = useIsCramped() ? 2 : 1;
  return (
    <Touchable role="link" onPress={onPress} style={[styles.tile, { width }]}>
      <View style={styles.picture}>{children}</View>
      <Text type="strong" numberOfLines={titleLines}>
        {title}
      </Text>
      <Text type="small" color="inkSoft" numberOfLines={1}>
        {detail}
      </Text>
      {footer}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { marginRight: space.xs },
  picture: { overflow: 'hidden', borderRadius: radii.field, marginBottom: space.sm },
});
