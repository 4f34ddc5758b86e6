import { Children, createContext, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { space } from '@/theme';

import { Row } from './stack';
import { useTextScale } from './text-growth';

const NARROWEST_PHONE = 320;

/** A cell sets the width of what is in it, which then needs no padding of its own. */
export const IsInCell = createContext(false);

/** Equal cells, in fewer columns as the phone's text size grows. */
export function Grid({ columns, children }: { columns: number; children: ReactNode }): ReactNode {
  const room = useWindowDimensions().width / useTextScale() / NARROWEST_PHONE;
  const across = Math.max(1, Math.min(columns, Math.round(columns * room)));
  return (
    <Row wrap style={{ margin: -space.xs }}>
      {Children.map(children, (child) => (
        <View style={{ width: `${Math.floor(10_000 / across) / 100}%`, padding: space.xs }}>
          <IsInCell value>{child}</IsInCell>
        </View>
      ))}
    </Row>
  );
}
