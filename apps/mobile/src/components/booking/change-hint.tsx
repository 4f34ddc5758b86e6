import { dinerCanCancel } from '@aaiye/rules/booking';
import { type Booking } from '@aaiye/schemas/booking';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/text';
import { visitLabel } from '@/lib/dates';
import { useNow } from '@/store/clock';

interface Props {
  booking: Booking;
  isRefused: boolean;
}

/** What a change does to the table that the diner has. */
export function ChangeHint({ booking, isRefused }: Props): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  if (!dinerCanCancel(booking, now)) return null;

  const table = visitLabel(booking, now);
  return (
    <Text type="small" color="inkSoft" centered>
      {isRefused ? t('booking.change.kept', { table }) : t('booking.change.confirmAgain')}
    </Text>
  );
}
