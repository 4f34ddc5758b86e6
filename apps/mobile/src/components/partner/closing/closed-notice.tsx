import { type SavedClosure } from '@aaiye/schemas/closure';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useReopen } from '@/api/desk';
import { Button } from '@/components/ui/button';
import { ErrorNotice, Notice } from '@/components/ui/notice';

export function ClosedNotice({ closure }: { closure: SavedClosure }): ReactNode {
  const { t } = useTranslation();
  const reopen = useReopen();
  const kind = closure.slot ? 'slot' : 'date';
  return (
    <Notice
      tone="caution"
      icon="lock-closed"
      title={t(`desk.closure.${kind}.done`)}
      message={t(`desk.closure.reasons.${closure.reason}`)}
    >
      <ErrorNotice error={reopen.error} />
      <Button
        compact
        label={t(`desk.closure.${kind}.reopen`)}
        needsNetwork
        busy={reopen.isPending}
        onPress={() => reopen.mutate(closure.id)}
      />
    </Notice>
  );
}
