import { formatTime } from '@aaiye/rules/format';
import { wantedAt, type WantedTable } from '@aaiye/rules/free-table';
import { type BookingRequest } from '@aaiye/schemas/booking';
import { type SearchResult } from '@aaiye/schemas/search';
import { type Slot } from '@aaiye/schemas/slot';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeal } from '@/components/restaurant/use-deal';
import { Chip } from '@/components/ui/chip';
import { sittingLabel } from '@/lib/dates';
import { useNow } from '@/store/clock';

/** Undefined while no time can be booked. */
export type TakeTable = ((request: BookingRequest) => void) | undefined;

interface Props {
  restaurant: SearchResult;
  table: WantedTable;
  /** How many there is room for. Those nearest the wanted time are kept. */
  most: number;
  onTake: TakeTable;
}

/** A chip for each free time, which books it. The nearest to the wanted time stands out. */
export function FreeTimes({ restaurant, table, most, onTake }: Props): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { id: restaurantId, name, freeSlots = [] } = restaurant;
  const { partySize } = table;
  // Kept with the booking, the offer holds even if it is edited or the bill comes after midnight.
  const offerId = useDeal(restaurant, table.date).price?.offerId ?? undefined;
  const gap = ({ startsAt }: Slot): number =>
    Math.abs(Date.parse(startsAt) - wantedAt(table).getTime());
  const nearest = [...freeSlots].sort((a, b) => gap(a) - gap(b)).slice(0, most);

  return freeSlots
    .filter((free) => nearest.includes(free))
    .map((free) => (
      <Chip
        key={free.startsAt}
        look={free === nearest[0] ? 'tinted' : 'plain'}
        label={formatTime(free.slot)}
        spokenLabel={t('search.table.bookAt', { name, when: sittingLabel(free, now) })}
        disabled={!onTake}
        onPress={() =>
          onTake?.({ restaurantId, date: free.date, slot: free.slot, partySize, offerId })
        }
      />
    ));
}
