import { Children, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { space } from '@/theme';

import { Row } from './stack';

/** Equal cells, in fewer columns as the phone's text size grows. */
export function Grid({ columns, children }: { columns: number; children: ReactNode }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const across = Math.max(1, Math.min(columns, Math.round(columns / fontScale)));
  return (
    <Row wrap style={{ margin: -space.xs }}>
      {Children.map(children, (child) => (
        <View style={{ width: `${Math.floor(10_000 / across) / 100}%`, padding: space.xs }}>
          {child}
        </View>
      ))}
    </Row>
  );
}
