import { type ReactNode } from 'react';

import { Column, Row, type StackProps } from './stack';
import { useIsCramped, useTextScale } from './text-growth';

/** Room for a long word. */
const LEAST_WIDTH = 105;

interface Props extends StackProps {
  aside: ReactNode;
}

/** Words with something at their far end, which moves below them rather than squeeze them. */
export function Beside({ aside, children, ...row }: Props): ReactNode {
  const least = LEAST_WIDTH * useTextScale();
  const flexBasis = useIsCramped() ? '100%' : least;
  return (
    <Row wrap gap="sm" {...row}>
      <Column style={{ flexBasis, flexGrow: 1, flexShrink: 1 }}>{children}</Column>
      {aside}
    </Row>
  );
}
