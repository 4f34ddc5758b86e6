import { type RestaurantRow, type RestaurantStatus } from '@aaiye/schemas/admin/restaurant';

import { type Tone } from '@/components/ui/notice';

export const STATUSES: Record<RestaurantStatus, { label: string; tone: Tone }> = {
  listed: { label: 'Listed', tone: 'good' },
  unbookable: { label: 'No bookings yet', tone: 'caution' },
  draft: { label: 'Draft', tone: 'neutral' },
  archived: { label: 'Archived', tone: 'neutral' },
};

export function statusOf({ archived, lat, takesBookings }: RestaurantRow): RestaurantStatus {
  if (archived) return 'archived';
  if (lat === null) return 'draft';
  return takesBookings ? 'listed' : 'unbookable';
}
