import { type ReactNode } from 'react';
import { View } from 'react-native';

import { radii, sizes, space, themedStyles } from '@/theme';

import { type IconName } from './icon';
import { ListRow } from './list-row';
import { Touchable } from './touchable';

interface Props {
  icon: IconName;
  title: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** A setting that is on or off. The whole row is the switch. */
export function ToggleRow({ value, onChange, disabled, ...row }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <ListRow
        {...row}
        aside={
          <View style={[styles.track, value && styles.on, disabled && styles.disabled]}>
            <View style={styles.thumb} />
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { minHeight: sizes.target, justifyContent: 'center' },
  track: {
    width: sizes.control,
    padding: space.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  on: { alignItems: 'flex-end', backgroundColor: colors.action },
  disabled: { backgroundColor: colors.line },
  thumb: {
    width: space.xl,
    height: space.xl,
    borderRadius: radii.pill,
    backgroundColor: colors.page,
  },
}));
