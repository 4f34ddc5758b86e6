import { type BookingStatus } from '@aaiye/rules/booking';
import { type Membership } from '@aaiye/schemas/membership';
import { type Payment } from '@aaiye/schemas/payment';
import { type Ticket } from '@aaiye/schemas/ticket';
import { type ReactNode } from 'react';

import { Badge, type Tone } from '@/components/ui/notice';

export type Status = BookingStatus | (Payment | Ticket | Membership)['status'];

export const STATUSES: Record<Status, [words: string, tone: Tone]> = {
  pending: ['Pending', 'caution'],
  confirmed: ['Confirmed', 'good'],
  rejected: ['Rejected', 'bad'],
  cancelled: ['Cancelled', 'neutral'],
  seated: ['Seated', 'good'],
  noShow: ['No-show', 'bad'],
  completed: ['Completed', 'neutral'],
  created: ['In progress', 'caution'],
  paid: ['Paid', 'good'],
  failed: ['Failed', 'bad'],
  refunded: ['Refunded', 'neutral'],
  valid: ['Valid', 'good'],
  used: ['Used', 'neutral'],
  active: ['Active', 'gold'],
  cancelledPendingEnd: ["Won't renew", 'gold'],
  pastDue: ['Payment overdue', 'caution'],
  expired: ['Expired', 'neutral'],
};

export function StatusBadge({ status }: { status: Status }): ReactNode {
  const [words, tone] = STATUSES[status];
  return <Badge tone={tone}>{words}</Badge>;
}
