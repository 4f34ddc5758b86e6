import { bookableDates, BOOKING_HORIZON_DAYS } from '@aaiye/rules/slots';
import {
  type ClosureImpact,
  type ClosureRequest,
  type ClosureTarget,
  type SavedClosure,
} from '@aaiye/schemas/closure';
import { type PartnerBooking } from '@aaiye/schemas/partner';

import { type Caller, requireStaffOf } from '../../core/caller';
import { type Context } from '../../core/context';
import { conflict, found, invalid, onBreach } from '../../core/errors';
import { sha256 } from '../../core/hash';
import { lockSeats } from '../../queries/bookings/seat-locks';
import { takeClosedWaits } from '../../queries/bookings/waitlist';
import { deleteClosure, findClosure, insertClosure } from '../../queries/desk/closures';
import { listSlotTotals } from '../../queries/desk/covers';
import { listBookingsToClose } from '../../queries/desk/partner-bookings';
import { announceLapsedWaits, WAIT_CLOSED } from '../bookings/announce';
import { cancelForClosure } from '../bookings/status';
import { onceFor } from '../idempotency';
import { getWorkplace } from './partner';

const explainBreach = onBreach({
  closed_only_once: () => conflict('already_closed', 'That is already closed'),
});

// Without the status, since a booking that confirmed itself meanwhile is no news to the host.
function fingerprintOf(bookings: PartnerBooking[]): string {
  const parties = bookings.map(({ id, slot, partySize }) => [id, slot, partySize]);
  return sha256(JSON.stringify(parties)).toString('base64url');
}

export async function previewClosure(
  { db, clock }: Context,
  caller: Caller,
  restaurantId: string,
  target: ClosureTarget,
): Promise<ClosureImpact> {
  await getWorkplace(db, caller, restaurantId);
  const bookings = await listBookingsToClose(db, restaurantId, target, clock.now());
  const waiting = (await listSlotTotals(db, restaurantId, target.date))
    .filter(({ slot }) => !target.slot || slot === target.slot)
    .reduce((sum, total) => sum + total.waiting, 0);
  return { bookings, waiting, fingerprint: fingerprintOf(bookings) };
}

export function addClosure(
  ctx: Context,
  caller: Caller,
  restaurantId: string,
  request: ClosureRequest,
  key?: string,
): Promise<SavedClosure> {
  const { date, slot = null, reason } = request;
  const attempt = { userId: caller.id, key, request: { restaurantId, ...request } };
  return onceFor(ctx, attempt, async (tx) => {
    await getWorkplace(tx, caller, restaurantId);
    const now = ctx.clock.now();
    if (!bookableDates(now).includes(date))
      throw invalid({ date: `Choose a date in the next ${BOOKING_HORIZON_DAYS} days` });

    await lockSeats(tx, restaurantId);
    const closure = await insertClosure(tx, { restaurantId, date, slot, reason });
    const bookings = await listBookingsToClose(tx, restaurantId, request, now);
    if (fingerprintOf(bookings) !== request.fingerprint)
      throw conflict('bookings_changed', 'The bookings have just changed. Check the list again');

    await cancelForClosure(
      tx,
      bookings.map(({ id }) => id),
      reason,
      now,
    );
    await announceLapsedWaits(tx, await takeClosedWaits(tx, restaurantId, request), WAIT_CLOSED);
    return closure;
  }).catch(explainBreach);
}

export async function removeClosure({ db }: Context, caller: Caller, id: string): Promise<void> {
  requireStaffOf(caller, found(await findClosure(db, id), 'closure').restaurantId);
  await deleteClosure(db, id);
}
