import { changesTerms, dinerCanCancel } from '@aaiye/rules/booking';
import { type Booking, type BookingChange } from '@aaiye/schemas/booking';
import { type OfferSummary } from '@aaiye/schemas/offer';

import { type Caller } from '../../core/caller';
import { type Context } from '../../core/context';
import { type Db } from '../../core/database';
import { conflict } from '../../core/errors';
import { updateBooking } from '../../queries/bookings/bookings';
import { announceBookings, CHANGED, NOTE_CHANGED } from './announce';
import { explainBreach, getSitting } from './bookings';
import { offerToKeep } from './kept-offer';
import { lockOwnBooking } from './status';
import { fillFromWaitlist } from './waitlist';

/** On the same date an offer stays as it was promised. On another it has to run that day. */
async function offerFor(
  ctx: Context,
  tx: Db,
  old: Booking,
  wanted: Booking,
): Promise<OfferSummary | null> {
  if (wanted.offerId === old.offerId && wanted.date === old.date) return old.offer;
  return offerToKeep(ctx, tx, wanted);
}

async function changeNote(tx: Db, old: Booking, note: string | null, now: Date): Promise<Booking> {
  if (note === old.note) return old;
  const booking = await updateBooking(tx, old.id, { note }, now);
  await announceBookings(tx, [booking], NOTE_CHANGED);
  return booking;
}

/** One update of one row, so a refusal leaves the old table as it was. */
export function changeBooking(
  ctx: Context,
  caller: Caller,
  bookingId: string,
  change: BookingChange,
): Promise<Booking> {
  const work = async (tx: Db): Promise<Booking> => {
    const old = await lockOwnBooking(tx, caller, bookingId);
    const now = ctx.clock.now();
    if (!dinerCanCancel(old, now))
      throw conflict('wrong_status', 'This booking can no longer be changed');

    const wanted = { ...old, ...change };
    const note = wanted.note || null;
    if (!changesTerms(old, wanted)) return changeNote(tx, old, note, now);

    // A party may always shrink, even in a slot that is no longer offered.
    const takesSeats =
      wanted.date !== old.date || wanted.slot !== old.slot || wanted.partySize > old.partySize;
    const sitting = takesSeats && (await getSitting(tx, wanted, now));
    const offer = await offerFor(ctx, tx, old, wanted);
    const fields = {
      ...sitting,
      partySize: wanted.partySize,
      offerId: offer?.id ?? null,
      offer,
      note,
      status: 'pending' as const,
      statusChangedAt: now,
    };
    const booking = await updateBooking(tx, bookingId, fields, now);
    await announceBookings(tx, [booking], CHANGED);
    await fillFromWaitlist(tx, booking.restaurantId, now);
    return booking;
  };
  return ctx.db.transaction(work).catch(explainBreach);
}
