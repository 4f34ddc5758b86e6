import { type ReactNode } from 'react';

import { type ColorName, radii, shadows, sizes, themedStyles } from '@/theme';

import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

/** `floating` sits on a photo, and `night` in the dark header. */
export type IconButtonLook = 'quiet' | 'floating' | 'night';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  look?: IconButtonLook;
  color?: ColorName;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  look = 'quiet',
  color,
  disabled,
}: Props): ReactNode {
  const styles = useStyles();
  const ink = color ?? (look === 'night' ? 'onNight' : 'ink');
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.circle, styles[look]]}
    >
      <Icon name={icon} color={disabled ? 'outline' : ink} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  circle: {
    width: sizes.target,
    height: sizes.target,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  quiet: { backgroundColor: colors.well },
  floating: { backgroundColor: colors.panel, boxShadow: shadows.floating },
  night: { backgroundColor: colors.nightRaised },
}));
