import { runningSitting } from '@aaiye/rules/slots';
import { type PhoneBookingRequest, type WalkInRequest } from '@aaiye/schemas/desk';
import { type PartnerBooking } from '@aaiye/schemas/partner';

import { type Caller, requireStaffOf } from '../../core/caller';
import { type Context } from '../../core/context';
import { type Db } from '../../core/database';
import { type GuestBooking, insertBooking } from '../../queries/bookings/bookings';
import { getPartnerBooking } from '../../queries/desk/partner-bookings';
import { explainBreach, getSitting } from '../bookings/bookings';
import { onceFor } from '../idempotency';
import { getWorkplace } from './partner';

async function enterParty(
  ctx: Context,
  caller: Caller,
  attempt: { request: { restaurantId: string }; key: string | undefined },
  describe: (tx: Db, now: Date) => Promise<GuestBooking>,
): Promise<PartnerBooking> {
  requireStaffOf(caller, attempt.request.restaurantId);
  const now = ctx.clock.now();
  // Only the id is kept for a repeat, so that the guest's details are held in one place.
  const { id } = await onceFor(ctx, { ...attempt, userId: caller.id }, async (tx) => {
    const booking = await insertBooking(tx, await describe(tx, now), now);
    return { id: booking.id };
  }).catch(explainBreach);
  return getPartnerBooking(ctx.db, id);
}

export function bookByPhone(
  ctx: Context,
  caller: Caller,
  request: PhoneBookingRequest,
  key?: string,
): Promise<PartnerBooking> {
  return enterParty(ctx, caller, { request, key }, async (tx, now) => ({
    ...request,
    ...(await getSitting(tx, request, now)),
    note: request.note || null,
    offer: null,
    source: 'phone',
    status: 'confirmed',
  }));
}

/** A seated party holds no seats, so neither a full slot nor a closed one turns it away. */
export function seatWalkIn(
  ctx: Context,
  caller: Caller,
  request: WalkInRequest,
  key?: string,
): Promise<PartnerBooking> {
  return enterParty(ctx, caller, { request, key }, async (tx, now) => ({
    ...request,
    ...runningSitting(await getWorkplace(tx, caller, request.restaurantId), now),
    guestName: request.guestName || null,
    note: null,
    offer: null,
    source: 'walkIn',
    status: 'seated',
  }));
}
