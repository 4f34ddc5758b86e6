import { adminFestivalApi } from '@aaiye/schemas/admin/festival';
import { type OffersQuery } from '@aaiye/schemas/admin/offer';
import { adminRestaurantApi } from '@aaiye/schemas/admin/restaurant';
import { X } from 'lucide-react';
import { type ReactNode } from 'react';

import { useAnswer } from '@/api/queries';
import { type List } from '@/components/table/use-list';
import { Button } from '@/components/ui/button';

const SOURCES = { festivalId: adminFestivalApi.get, restaurantId: adminRestaurantApi.get };

/** Names the festival or restaurant that a link narrowed the list to, and widens it again. */
export function OfferScope({
  list,
  by,
}: {
  list: List<OffersQuery>;
  by: keyof typeof SOURCES;
}): ReactNode {
  const id = list.query[by] ?? '';
  const { data } = useAnswer(SOURCES[by], { params: { id } }, { enabled: Boolean(id) });
  if (!id) return null;
  const words = `Only ${data?.name ?? '…'}`;
  return (
    <Button
      look="tinted"
      aria-label={`${words}: remove this filter`}
      className="max-w-full"
      onClick={() => list.set({ [by]: null })}
    >
      <span className="truncate">{words}</span>
      <X size={16} className="shrink-0" />
    </Button>
  );
}
