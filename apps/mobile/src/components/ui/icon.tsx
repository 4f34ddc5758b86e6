import { type ReactNode } from 'react';

import { type ColorName, iconSizes, useColors } from '@/theme';
import { Ionicons } from '@/theme/fonts';

/** For any other icon of Ionicons, write its name and run `npm run icons`. */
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
