import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type Ending, wasLeftUnpaid } from '@/components/payment/outcome';
import { Badge } from '@/components/ui/badge';

const TONES = {
  created: 'caution',
  paid: 'good',
  failed: 'bad',
  left: 'neutral',
  refunded: 'caution',
} as const;

export function PaymentStatusBadge({ payment }: { payment: Ending }): ReactNode {
  const { t } = useTranslation();
  const status = wasLeftUnpaid(payment) ? 'left' : payment.status;
  return <Badge tone={TONES[status]} label={t(`paymentHistory.status.${status}`)} />;
}
