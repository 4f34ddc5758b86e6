import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from './button';
import { EmptyState } from './empty-state';
import { Notice } from './notice';

interface Props {
  /** Null when the phone is offline. */
  error: Error | null;
  onRetry: () => void;
  isPart?: boolean;
}

/** Why there is nothing to show, and what to do about it. */
export function LoadFailure({ error, onRetry, isPart }: Props): ReactNode {
  const { t } = useTranslation('translation', { keyPrefix: 'common' });
  const words = {
    icon: 'cloud-offline-outline',
    tone: 'neutral',
    title: error?.message ?? t('needsNetwork'),
    message: t(error ? 'failedHint' : 'needsNetworkHint'),
  } as const;
  const retry: ButtonProps = { label: t('retry'), look: 'tinted', onPress: onRetry };

  if (isPart) return <Notice {...words}>{error && <Button compact {...retry} />}</Notice>;
  return <EmptyState {...words} action={error ? retry : undefined} />;
}
