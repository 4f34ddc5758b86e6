import { type ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Column } from '@/components/ui/stack';

import { type Status, useStoreQuestion } from './subscriptions';

const CHOICES: Record<'buy' | 'manage', [Status, string][]> = {
  buy: [
    ['active', 'Buy'],
    ['cancelledPendingEnd', 'Buy without renewal'],
    ['pastDue', 'Buy, and fail the payment'],
  ],
  manage: [
    ['cancelledPendingEnd', 'Stop renewing'],
    ['active', 'Keep renewing'],
    ['pastDue', 'Fail the payment'],
    ['expired', 'End it now'],
  ],
};

/** Plays the app store's own screens, and gives whichever status is asked for. */
export function StoreSheet(): ReactNode {
  const { question } = useStoreQuestion();
  if (!question) return null;
  return (
    <Sheet isOpen title="Test store" onClose={() => question.answer()}>
      <Notice
        tone="caution"
        icon="flask"
        title="No money moves"
        message="Choose what the app store should answer."
      />
      <Column gap="sm">
        {CHOICES[question.kind].map(([status, label]) => (
          <Button key={status} look="quiet" label={label} onPress={() => question.answer(status)} />
        ))}
      </Column>
    </Sheet>
  );
}
