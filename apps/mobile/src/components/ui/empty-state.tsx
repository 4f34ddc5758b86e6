import { type ReactNode } from 'react';

import { space } from '@/theme';
import { type Tone } from '@/theme/tones';

import { Button, type ButtonProps } from './button';
import { Emblem } from './emblem';
import { type IconName } from './icon';
import { Column } from './stack';
import { Text } from './text';
import { useIsCramped } from './text-growth';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  /** What to do next. */
  action?: ButtonProps;
}

export function EmptyState({ icon, tone, title, message, action }: Props): ReactNode {
  const isCramped = useIsCramped();
  return (
    <Column
      align="center"
      gap="lg"
      style={
        isCramped
          ? { paddingVertical: space.lg }
          : { paddingVertical: space.xxxl, paddingHorizontal: space.lg }
      }
    >
      {!isCramped && <Emblem icon={icon} tone={tone} />}
      <Column gap="xs" style={{ alignSelf: 'stretch' }}>
        <Text type="heading" role="heading" centered>
          {title}
        </Text>
        {message && (
          <Text color="inkSoft" centered>
            {message}
          </Text>
        )}
      </Column>
      {action && <Button {...action} />}
    </Column>
  );
}
