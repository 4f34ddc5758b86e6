import { type ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { space, type SpaceName } from '@/theme';

export interface StackProps extends ViewProps {
  gap?: SpaceName;
  pad?: SpaceName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the room left in its parent. */
  grow?: boolean;
}

export function Column({ gap, pad, align, justify, grow, style, ...rest }: StackProps): ReactNode {
  const layout: ViewStyle = {
    gap: gap && space[gap],
    padding: pad && space[pad],
    alignItems: align,
    justifyContent: justify,
    flex: grow ? 1 : undefined,
  };
  return <View style={[layout, style]} {...rest} />;
}

export function Row({
  wrap,
  align = 'center',
  style,
  ...rest
}: StackProps & { wrap?: boolean }): ReactNode {
  const layout: ViewStyle = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <Column align={align} style={[layout, style]} {...rest} />;
}
