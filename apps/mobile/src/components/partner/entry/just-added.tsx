import { type Day } from '@aaiye/rules/time';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePartnerBookings } from '@/api/partner';
import { Notice } from '@/components/ui/notice';
import { useNow } from '@/store/clock';

import { partyLabel } from '../guest-name';

const SHOWS_MS = 10_000;

interface Props {
  restaurantId: string;
  date: Day;
  bookingId: string;
}

/** Reads back a party that staff have entered, whose card may be far down a busy day. */
export function JustAdded({ restaurantId, date, bookingId }: Props): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const booking = usePartnerBookings(restaurantId, date).data?.find(({ id }) => id === bookingId);
  const [wasRead, setWasRead] = useState(false);
  const status = booking?.status;

  useEffect(() => {
    if (!status) return;
    const timer = setTimeout(() => setWasRead(true), SHOWS_MS);
    return () => clearTimeout(timer);
  }, [status]);

  if (!booking || wasRead || (status !== 'confirmed' && status !== 'seated')) return null;
  const title = t(`desk.added.${status}`, { booking: partyLabel(booking, now) });
  return <Notice isNews tone="good" icon="checkmark-circle" title={title} />;
}
