import { type ReactNode } from 'react';

import { BrandMark } from '@/components/ui/brand-mark';
import { Button, type ButtonProps } from '@/components/ui/button';
import { ActionBar, Body, Header, Screen } from '@/components/ui/screen';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { sizes } from '@/theme';

interface Props {
  title: string;
  hint: string;
  action: ButtonProps;
  onBack?: () => void;
  children: ReactNode;
}

export function SignInStep({ title, hint, action, onBack, children }: Props): ReactNode {
  return (
    <Screen>
      <Header onBack={onBack} />
      <Body>
        <Column gap="sm">
          <BrandMark size={sizes.control} />
          <Text type="title" role="heading">
            {title}
          </Text>
          <Text color="inkSoft">{hint}</Text>
        </Column>
        {children}
      </Body>
      <ActionBar>
        <Button needsNetwork {...action} />
      </ActionBar>
    </Screen>
  );
}
