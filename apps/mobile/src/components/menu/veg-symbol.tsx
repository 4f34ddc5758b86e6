import { type VegMark } from '@aaiye/schemas/menu';
import { type ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { type ColorName, iconSizes, useColors } from '@/theme';

/** A disc, a hollow egg and a triangle, so that none is told from another by colour alone. */
const SYMBOLS: Record<VegMark, { color: ColorName; shape: string }> = {
  veg: { color: 'good', shape: 'M10 5.5a4.5 4.5 0 1 0 0 9a4.5 4.5 0 1 0 0-9Z' },
  egg: {
    color: 'caution',
    shape:
      'M10 4C7.6 4 5.6 8.2 5.6 11.4a4.4 4.4 0 0 0 8.8 0C14.4 8.2 12.4 4 10 4Z' +
      'M10 5.8c1.2 0 2.8 3.1 2.8 5.6a2.8 2.8 0 0 1-5.6 0C7.2 8.9 8.8 5.8 10 5.8Z',
  },
  nonVeg: { color: 'bad', shape: 'M10 5L15.2 14.2H4.8Z' },
};

/** India's mark on a dish. Like an icon, it leaves the words to what it stands in. */
export function VegSymbol({ mark }: { mark: VegMark }): ReactNode {
  const { color, shape } = SYMBOLS[mark];
  const ink = useColors()[color];
  return (
    <Svg aria-hidden width={iconSizes.md} height={iconSizes.md} viewBox="0 0 20 20">
      <Rect
        x={1.5}
        y={1.5}
        width={17}
        height={17}
        rx={3}
        fill="none"
        stroke={ink}
        strokeWidth={1.5}
      />
      <Path d={shape} fill={ink} fillRule="evenodd" />
    </Svg>
  );
}
