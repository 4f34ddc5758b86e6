import { type BookingStatus } from '@aaiye/rules/booking';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { type IconName } from '@/components/ui/icon';
import { type Tone } from '@/theme/tones';

export const STATUS_LOOKS: Record<BookingStatus, { tone: Tone; icon: IconName }> = {
  pending: { tone: 'caution', icon: 'hourglass-outline' },
  confirmed: { tone: 'good', icon: 'checkmark-circle' },
  rejected: { tone: 'bad', icon: 'close-circle' },
  cancelled: { tone: 'neutral', icon: 'close-circle' },
  seated: { tone: 'good', icon: 'restaurant' },
  noShow: { tone: 'bad', icon: 'alert-circle' },
  completed: { tone: 'neutral', icon: 'checkmark-done' },
};

export function StatusBadge({ status }: { status: BookingStatus }): ReactNode {
  const { t } = useTranslation();
  return <Badge {...STATUS_LOOKS[status]} label={t(`booking.status.${status}`)} />;
}
