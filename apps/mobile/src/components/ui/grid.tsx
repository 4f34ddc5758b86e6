import { Children, createContext, type ReactNode, use } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { space } from '@/theme';

import { Row } from './stack';
import { TextGrowth, useTextScale } from './text-growth';

const NARROWEST_PHONE = 320;
/** Any larger, and "10:00 pm" touches its cell's edges on that phone. */
const CELL_GROWTH = 1.75;

/** A cell sets the width of what is in it, which then needs no padding of its own. */
export const IsInCell = createContext(false);

/** Equal cells, in fewer columns as the phone's text size grows. */
export function Grid({ columns, children }: { columns: number; children: ReactNode }): ReactNode {
  const room = useWindowDimensions().width / useTextScale() / NARROWEST_PHONE;
  const across = Math.max(1, Math.min(columns, Math.round(columns * room)));
  const growth = Math.min(use(TextGrowth), CELL_GROWTH);
  return (
    <Row wrap style={{ margin: -space.xs }}>
      {Children.map(children, (child) => (
        <View style={{ width: `${Math.floor(10_000 / across) / 100}%`, padding: space.xs }}>
          <TextGrowth value={growth}>
            <IsInCell value>{child}</IsInCell>
          </TextGrowth>
        </View>
      ))}
    </Row>
  );
}
