import { type BookingStatus } from '@aaiye/rules/booking';
import { formatDay, formatTime } from '@aaiye/rules/format';
import { type ClosureReason } from '@aaiye/rules/slots';
import { dayOf } from '@aaiye/rules/time';
import { type Booking } from '@aaiye/schemas/booking';

import { type Db } from '../../core/database';
import { type Wait } from '../../queries/bookings/waitlist';
import { queueMessages, queueStaffPush } from '../../queries/messages/queue';

/** Whoever has no title isn't told. */
export interface Titles {
  diner?: string;
  staff?: string;
}

const STATUS_TITLES: Record<BookingStatus, Titles> = {
  pending: { staff: 'New booking to confirm' },
  confirmed: { diner: 'Your table is confirmed' },
  rejected: { diner: "The restaurant couldn't take your booking" },
  cancelled: { diner: 'Your booking is cancelled', staff: 'A booking was cancelled' },
  seated: { diner: "You're seated. Enjoy your meal" },
  noShow: { diner: 'Your booking was marked a no-show' },
  completed: { diner: 'Your visit is completed. Do come again' },
};

export const FROM_WAITLIST: Titles = {
  ...STATUS_TITLES.pending,
  diner: 'Seats freed up, so we booked your table',
};
export const CHANGED: Titles = { staff: 'Changed booking to confirm' };
export const CLOSED_FOR: Record<ClosureReason, Titles> = {
  privateEvent: { diner: 'The restaurant had to cancel, for a private event' },
  holiday: { diner: 'The restaurant had to cancel, for a holiday' },
  repairs: { diner: 'The restaurant had to cancel, for repairs' },
  unforeseen: { diner: 'The restaurant had to cancel unexpectedly' },
};
export const WAIT_CLOSED = 'The restaurant closed the time you were waiting for';
export const NOTE_CHANGED: Titles = { staff: 'A guest changed their note' };

function summaryOf({ restaurant, startsAt, slot, partySize }: Booking | Wait): string {
  const when = `${formatDay(dayOf(new Date(startsAt)))}, ${formatTime(slot)}`;
  // No-break spaces, so that the number never drops to a line of its own.
  return `${restaurant.name} · ${when} · Table\u00A0for\u00A0${partySize}`;
}

/** Queues the pushes for the status that each booking has just taken, or those of `titles`. */
export async function announceBookings(
  tx: Db,
  bookings: Booking[],
  titles?: Titles,
): Promise<void> {
  const titlesOf = ({ status }: Booking): Titles => titles ?? STATUS_TITLES[status];
  const toDiners = bookings.flatMap((booking) => {
    const title = titlesOf(booking).diner;
    if (!title || !booking.userId) return [];
    const content = { title, body: summaryOf(booking), path: `/booking/${booking.id}` };
    // Whatever they have muted, nobody should travel to a closed door.
    const topic = booking.closureReason ? ('always' as const) : ('bookings' as const);
    return { userId: booking.userId, topic, content };
  });
  await queueMessages(tx, toDiners);

  for (const booking of bookings) {
    const title = titlesOf(booking).staff;
    if (!title || !booking.userId) continue;
    const path = `/partner?restaurantId=${booking.restaurantId}&date=${booking.date}`;
    const content = { title, body: summaryOf(booking), path };
    await queueStaffPush(tx, booking.restaurantId, 'partnerBookings', content, booking.userId);
  }
}

export async function announceLapsedWaits(
  tx: Db,
  waits: Wait[],
  title: string = 'No seats freed up. Try another time',
): Promise<void> {
  const messages = waits.map((wait) => {
    const { userId, restaurantId, date, partySize } = wait;
    const path = `/restaurant/${restaurantId}/book?date=${date}&partySize=${partySize}`;
    const content = { title, body: summaryOf(wait), path };
    return { userId, topic: 'bookings' as const, content };
  });
  await queueMessages(tx, messages);
}
