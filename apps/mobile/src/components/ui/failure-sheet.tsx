import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './button';
import { ErrorNotice } from './notice';
import { Sheet } from './sheet';

interface Props {
  title: string;
  error: Error | null;
  onRetry?: () => void;
  onClose: () => void;
}

/** Why an action failed, for a control with no room beside it to say so. */
export function FailureSheet({ title, error, onRetry, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  if (!error) return null;
  return (
    <Sheet isOpen title={title} onClose={onClose}>
      <ErrorNotice error={error} />
      {onRetry && <Button needsNetwork label={t('common.retry')} onPress={onRetry} />}
    </Sheet>
  );
}
