import { type PartnerBooking } from '@aaiye/schemas/partner';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/text';
import { dotted } from '@/lib/text';

/** How a party came to be here, and what this restaurant has seen of them before. */
export function GuestHistory({ booking }: { booking: PartnerBooking }): ReactNode {
  const { t } = useTranslation();
  const { guest, source } = booking;
  const visits = guest.visits
    ? t('desk.guest.visits', { count: guest.visits })
    : t('desk.guest.firstVisit');
  // With no name the source is already the card's title, and with no number nothing is known.
  const known = dotted(
    source !== 'app' && guest.name && t(`desk.guest.sources.${source}`),
    guest.phone && visits,
  );
  if (!known) return null;
  return (
    <Text type="small" color="inkSoft">
      {known}
      {guest.noShows > 0 && (
        <Text type="smallStrong" color="bad">
          {` · ${t('desk.guest.noShows', { count: guest.noShows })}`}
        </Text>
      )}
    </Text>
  );
}
