import { type ReactNode } from 'react';

import { Emblem } from '@/components/ui/emblem';
import { Icon, type IconName } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';

interface Props {
  icon: IconName;
  title: string;
  detail: string;
  onPress?: () => void;
}

export function BenefitRow({ icon, title, detail, onPress }: Props): ReactNode {
  const row = (
    <Row gap="md">
      <Emblem small icon={icon} tone="gold" />
      <Column grow>
        <Text type="strong">{title}</Text>
        <Text type="small" color="inkSoft">
          {detail}
        </Text>
      </Column>
      {onPress && <Icon name="chevron-forward" color="outline" />}
    </Row>
  );
  if (!onPress) return row;
  return (
    <Touchable role="link" onPress={onPress}>
      {row}
    </Touchable>
  );
}
