import { type Payment } from '@aaiye/schemas/payment';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';

const TONES = { created: 'caution', paid: 'good', failed: 'bad', refunded: 'caution' } as const;

export function PaymentStatusBadge({ status }: Pick<Payment, 'status'>): ReactNode {
  const { t } = useTranslation();
  return <Badge tone={TONES[status]} label={t(`paymentHistory.status.${status}`)} />;
}
