import { type PartnerBooking } from '@aaiye/schemas/partner';
import { openURL } from 'expo-linking';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';

export function CallButton({ guest }: Pick<PartnerBooking, 'guest'>): ReactNode {
  const { t } = useTranslation();
  if (!guest.phone) return null;
  return (
    <IconButton
      icon="call-outline"
      label={t('partner.booking.call', { name: guest.name })}
      onPress={() => openURL(`tel:${guest.phone}`)}
    />
  );
}
