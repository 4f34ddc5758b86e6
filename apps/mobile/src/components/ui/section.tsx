import { type ReactNode } from 'react';

import { Beside } from './beside';
import { Column } from './stack';
import { Text } from './text';

interface Props {
  title: string;
  subtitle?: string;
  /** A small label, as over a field or a group of rows, in place of a heading. */
  minor?: boolean;
  /** A control at the far end of the title. */
  aside?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, subtitle, minor, aside, children }: Props): ReactNode {
  return (
    <Column gap={minor ? 'sm' : 'md'}>
      <Beside aside={aside}>
        <Text role="heading" type={minor ? 'eyebrow' : 'heading'} color={minor ? 'inkSoft' : 'ink'}>
          {title}
        </Text>
        {subtitle && (
          <Text type="small" color="inkSoft">
            {subtitle}
          </Text>
        )}
      </Beside>
      {children}
    </Column>
  );
}
