import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, space } from '@/theme';

import { Beside } from './beside';
import { Icon, type IconName } from './icon';
import { Column } from './stack';
import { Text } from './text';
import { useIsCramped } from './text-growth';
import { Touchable } from './touchable';

interface Props {
  icon: IconName;
  title: string;
  detail?: string;
  /** Makes the row lead somewhere. */
  onPress?: () => void;
  /** Shown at the far end, in place of the chevron. */
  aside?: ReactNode;
  /** Ends the title's line, which leaves the detail the whole width. */
  amount?: ReactNode;
}

export function ListRow({ icon, title, detail, onPress, aside, amount }: Props): ReactNode {
  const isCramped = useIsCramped();
  const heading = <Text type="strong">{title}</Text>;
  const content = (
    <>
      {!isCramped && <Icon name={icon} color="inkSoft" />}
      <Column grow>
        {amount ? (
          <Beside align="flex-start" aside={amount}>
            {heading}
          </Beside>
        ) : (
          heading
        )}
        {Boolean(detail) && (
          <Text type="small" color="inkSoft">
            {detail}
          </Text>
        )}
      </Column>
      {aside ?? (onPress && !amount && <Icon name="chevron-forward" color="outline" />)}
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
