import { isCover, staffChoices, VISIT_MS } from '@aaiye/rules/booking';
import { later } from '@aaiye/rules/time';
import { type PartnerBooking } from '@aaiye/schemas/partner';

export function isOver({ startsAt }: { startsAt: string }, now: Date): boolean {
  return later(startsAt, VISIT_MS) <= now;
}

export interface DeskRow {
  booking: PartnerBooking;
  /** On the first booking of each slot. */
  heading?: { guests: number; isEarlier: boolean };
}

/** A day's bookings by slot. Slots that are over go last, so that dinner isn't buried under lunch. */
export function deskRowsOf(bookings: PartnerBooking[], now: Date): DeskRow[] {
  const guestsAt = new Map<string, number>();
  for (const { startsAt, partySize } of bookings.filter(isCover)) {
    guestsAt.set(startsAt, (guestsAt.get(startsAt) ?? 0) + partySize);
  }

  const current = bookings.filter((booking) => !isOver(booking, now));
  const earlier = bookings.filter((booking) => isOver(booking, now));
  return [...current, ...earlier].map((booking, index, ordered) => {
    if (ordered[index - 1]?.startsAt === booking.startsAt) return { booking };
    const guests = guestsAt.get(booking.startsAt) ?? 0;
    return { booking, heading: { guests, isEarlier: current.length > 0 && isOver(booking, now) } };
  });
}

/** The first slot with a party to confirm or to seat, so that those already eating don't hide it. */
export function openingRow(rows: DeskRow[], now: Date): number {
  const expected = rows
    .map(({ booking }) => booking)
    .filter(
      (booking) => ['pending', 'confirmed'].includes(booking.status) && !isOver(booking, now),
    );
  const next = expected.find((booking) => staffChoices(booking, now).length > 0) ?? expected[0];
  return rows.findIndex(({ booking }) => booking.startsAt === next?.startsAt);
}
