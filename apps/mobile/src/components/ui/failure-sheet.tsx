import { type ReactNode } from 'react';

import { ErrorNotice } from './notice';
import { Sheet } from './sheet';

interface Props {
  title: string;
  error: Error | null;
  onClose: () => void;
}

/** Why an action failed, for a control with no room beside it to say so. */
export function FailureSheet({ title, error, onClose }: Props): ReactNode {
  if (!error) return null;
  return (
    <Sheet isOpen title={title} onClose={onClose}>
      <ErrorNotice error={error} />
    </Sheet>
  );
}
