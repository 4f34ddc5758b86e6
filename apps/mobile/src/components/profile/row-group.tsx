import { type ReactNode } from 'react';

import { Section } from '@/components/ui/section';
import { Column } from '@/components/ui/stack';

export function RowGroup({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Section minor title={title}>
      <Column gap="xs">{children}</Column>
    </Section>
  );
}
