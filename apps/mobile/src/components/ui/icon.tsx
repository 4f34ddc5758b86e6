import Ionicons from '@expo/vector-icons/Ionicons';
import { type ReactNode } from 'react';

import { type ColorName, iconSizes, useColors } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: keyof typeof iconSizes;
  color?: ColorName;
}

/** Always decoration: the control or text beside it carries the label. */
export function Icon({ name, size = 'md', color = 'ink' }: Props): ReactNode {
  return <Ionicons aria-hidden name={name} size={iconSizes[size]} color={useColors()[color]} />;
}
