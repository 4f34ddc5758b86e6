import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, space } from '@/theme';

import { Text } from './text';
import { Touchable } from './touchable';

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
  return (
    <Touchable role="link" onPress={onPress} style={styles.tile}>
      <View style={styles.picture}>{children}</View>
      <Text type="strong" numberOfLines={1}>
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
  tile: { width: sizes.tile, marginRight: space.xs },
  picture: { overflow: 'hidden', borderRadius: radii.field, marginBottom: space.sm },
});
