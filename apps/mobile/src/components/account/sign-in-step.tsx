import { type ReactNode } from 'react';

import { BrandMark } from '@/components/ui/brand-mark';
import { Button, type ButtonProps } from '@/components/ui/button';
import { ActionBar, Body, Header } from '@/components/ui/screen';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useIsCramped } from '@/components/ui/text-growth';
import { sizes } from '@/theme';

interface Props {
  title: string;
  hint: string;
  action: ButtonProps;
  onBack?: () => void;
  children: ReactNode;
}

/** Steps share one Screen, since a new one wouldn't know that the keyboard is already up. */
export function SignInStep({ title, hint, action, onBack, children }: Props): ReactNode {
  const isCramped = useIsCramped();
  return (
    <>
      <Header onBack={onBack} />
      <Body>
        <Column gap="sm">
          {!isCramped && <BrandMark size={sizes.control} />}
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
    </>
  );
}
