import { type BookingStatus } from '@aaiye/rules/booking';
import { formatDay, formatTime } from '@aaiye/rules/format';
import { dayOf } from '@aaiye/rules/time';
import { type Booking } from '@aaiye/schemas/booking';

import { type Db } from '../core/database';
import { queueMessages, queueStaffPush } from '../queries/message-queue';

type Titles = Partial<Record<BookingStatus, string>>;

const DINER_TITLES: Titles = {
  confirmed: 'Your table is confirmed',
  rejected: "The restaurant couldn't take your booking",
  cancelled: 'Your booking is cancelled',
  seated: "You're seated. Enjoy your meal",
  noShow: 'Your booking was marked a no-show',
  completed: 'Your visit is completed. Do come again',
};

const STAFF_TITLES: Titles = {
  pending: 'New booking to confirm',
  cancelled: 'A booking was cancelled',
};

function summaryOf({ restaurant, startsAt, slot, partySize }: Booking): string {
  const when = `${formatDay(dayOf(new Date(startsAt)))}, ${formatTime(slot)}`;
  // No-break spaces, so that the number never drops to a line of its own.
  return `${restaurant.name} · ${when} · Table\u00A0for\u00A0${partySize}`;
}

/** Queues the pushes for the status that each booking has just taken. */
export async function announceBookings(tx: Db, bookings: Booking[]): Promise<void> {
  const toDiners = bookings.flatMap((booking) => {
    const title = DINER_TITLES[booking.status];
    if (!title) return [];
    const content = { title, body: summaryOf(booking), path: `/booking/${booking.id}` };
    return { userId: booking.userId, topic: 'bookings' as const, content };
  });
  await queueMessages(tx, toDiners);

  for (const booking of bookings) {
    const title = STAFF_TITLES[booking.status];
    if (!title) continue;
    const path = `/partner?restaurantId=${booking.restaurantId}&date=${booking.date}`;
    const content = { title, body: summaryOf(booking), path };
    await queueStaffPush(tx, booking.restaurantId, 'partnerBookings', content);
  }
}
