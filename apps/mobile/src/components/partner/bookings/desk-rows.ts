import { type BookingStatus, VISIT_MS } from '@aaiye/rules/booking';
import { later } from '@aaiye/rules/time';
import { type PartnerBooking } from '@aaiye/schemas/partner';

const NOT_COMING: BookingStatus[] = ['cancelled', 'rejected', 'noShow'];

export interface DeskRow {
  booking: PartnerBooking;
  /** On the first booking of each slot. */
  heading?: { guests: number; isEarlier: boolean };
}

/** A day's bookings by slot. Slots that are over go last, so that dinner isn't buried under lunch. */
export function deskRowsOf(bookings: PartnerBooking[], now: Date): DeskRow[] {
  const guestsAt = new Map<string, number>();
  for (const { startsAt, status, partySize } of bookings) {
    if (!NOT_COMING.includes(status))
      guestsAt.set(startsAt, (guestsAt.get(startsAt) ?? 0) + partySize);
  }

  const isOver = ({ startsAt }: PartnerBooking): boolean => later(startsAt, VISIT_MS) <= now;
  const current = bookings.filter((booking) => !isOver(booking));
  return [...current, ...bookings.filter(isOver)].map((booking, index, ordered) => {
    if (ordered[index - 1]?.startsAt === booking.startsAt) return { booking };
    const guests = guestsAt.get(booking.startsAt) ?? 0;
    return { booking, heading: { guests, isEarlier: current.length > 0 && isOver(booking) } };
  });
}
