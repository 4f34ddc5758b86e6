import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, space } from '@/theme';

import { Icon, type IconName } from './icon';
import { Column } from './stack';
import { Text } from './text';
import { Touchable } from './touchable';

interface Props {
  icon: IconName;
  title: string;
  detail?: string;
  /** Makes the row lead somewhere. */
  onPress?: () => void;
  /** Shown at the far end, in place of the chevron. */
  aside?: ReactNode;
}

export function ListRow({ icon, title, detail, onPress, aside }: Props): ReactNode {
  const content = (
    <>
      <Icon name={icon} color="inkSoft" />
      <Column grow>
        <Text type="strong">{title}</Text>
        {Boolean(detail) && (
          <Text type="small" color="inkSoft">
            {detail}
          </Text>
        )}
      </Column>
      {aside ?? (onPress && <Icon name="chevron-forward" color="outline" />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={[styles.row, styles.pressable]}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  pressable: { minHeight: sizes.control, paddingVertical: space.xs },
});
