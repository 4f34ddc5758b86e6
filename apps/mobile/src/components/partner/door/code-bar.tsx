import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { type Doorkeeper } from '@/api/door';
import { Button } from '@/components/ui/button';
import { ActionBar } from '@/components/ui/screen';
import { Column, Row } from '@/components/ui/stack';
import { TextField } from '@/components/ui/text-field';
import { useIsOffline } from '@/store/network';

interface Props {
  check: Doorkeeper;
  typed: string;
  onType: (typed: string) => void;
}

export function CodeBar({ check, typed, onType }: Props): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const qrCode = typed.trim();

  function submit(): void {
    if (!qrCode || isOffline || check.isPending) return;
    // The keyboard would cover the answer.
    Keyboard.dismiss();
    check.mutate({ qrCode });
  }

  return (
    <ActionBar>
      <Row gap="sm" align="flex-end">
        <Column grow>
          <TextField
            label={t('door.codeLabel')}
            value={typed}
            onChangeText={onType}
            onSubmitEditing={submit}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="go"
          />
        </Column>
        <Button
          needsNetwork
          label={t('door.check')}
          disabled={!qrCode || check.isPending}
          onPress={submit}
        />
      </Row>
    </ActionBar>
  );
}
