import { type Ticket } from '@aaiye/schemas/ticket';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';

const TONES = { valid: 'good', used: 'neutral', refunded: 'caution' } as const;

export function TicketBadge({ ticket }: { ticket: Ticket }): ReactNode {
  const { t } = useTranslation();
  const { status, admitted, qty } = ticket;
  const areSomeIn = status === 'valid' && admitted > 0;
  return (
    <Badge
      tone={TONES[status]}
      label={areSomeIn ? t('ticket.someIn', { admitted, qty }) : t(`ticket.status.${status}`)}
    />
  );
}
