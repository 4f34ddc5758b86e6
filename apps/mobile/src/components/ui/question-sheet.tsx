import { type ReactNode } from 'react';

import { Button } from './button';
import { ErrorNotice } from './notice';
import { Sheet } from './sheet';
import { Column } from './stack';
import { Text } from './text';

interface Props {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  keepLabel: string;
  /** The mutation that `onConfirm` starts. The sheet shows its progress and its failure. */
  progress?: { isPending: boolean; error: Error | null };
  /** A mutation is disabled offline unless this is set. */
  worksOffline?: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before something that can't be undone. */
export function QuestionSheet(props: Props): ReactNode {
  const { isOpen, title, message, confirmLabel, keepLabel, progress, onConfirm, onClose } = props;
  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <Text color="inkSoft">{message}</Text>
      <ErrorNotice error={progress?.error} />
      <Column gap="sm">
        <Button
          look="danger"
          label={confirmLabel}
          busy={progress?.isPending}
          needsNetwork={progress && !props.worksOffline}
          onPress={onConfirm}
        />
        <Button look="quiet" label={keepLabel} onPress={onClose} />
      </Column>
    </Sheet>
  );
}
