import { DEFAULT_PARTY_SIZE, MAX_GUEST_NAME_LENGTH } from '@aaiye/rules/booking';
import { formatTime } from '@aaiye/rules/format';
import { runningSitting } from '@aaiye/rules/slots';
import { type PartnerBooking, type PartnerRestaurant } from '@aaiye/schemas/partner';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSeatWalkIn } from '@/api/desk';
import { PartySize } from '@/components/booking/party-size';
import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { useNow } from '@/store/clock';

interface Props {
  restaurant: PartnerRestaurant;
  isOpen: boolean;
  onSeated: (booking: PartnerBooking) => void;
  onClose: () => void;
}

export function WalkInSheet({ restaurant, isOpen, onSeated, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { slot } = runningSitting(restaurant, useNow());
  const seat = useSeatWalkIn();
  const [partySize, setPartySize] = useState(DEFAULT_PARTY_SIZE);
  const [guestName, setGuestName] = useState('');

  const onSuccess = (booking: PartnerBooking): void => {
    setPartySize(DEFAULT_PARTY_SIZE);
    setGuestName('');
    onClose();
    onSeated(booking);
  };

  return (
    <Sheet isOpen={isOpen} title={t('desk.walkIn.title')} onClose={onClose}>
      <PartySize
        value={partySize}
        subtitle={t('desk.walkIn.slot', { time: formatTime(slot) })}
        onChange={setPartySize}
      />
      <TextField
        label={t('desk.walkIn.name')}
        value={guestName}
        onChangeText={setGuestName}
        maxLength={MAX_GUEST_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="off"
      />
      <ErrorNotice error={seat.error} />
      <Button
        label={t('desk.walkIn.submit', { count: partySize })}
        needsNetwork
        busy={seat.isPending}
        onPress={() =>
          seat.mutate({ restaurantId: restaurant.id, partySize, guestName }, { onSuccess })
        }
      />
    </Sheet>
  );
}
