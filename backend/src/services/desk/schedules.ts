import { isOpenAt } from '@aaiye/rules/hours';
import { addDays, dayOf } from '@aaiye/rules/time';
import { type ScheduleImpact } from '@aaiye/schemas/partner';
import { type Schedule } from '@aaiye/schemas/schedule';

import { type Caller, requireStaffOf } from '../../core/caller';
import { type Context } from '../../core/context';
import { listBookingsHoldingSeats } from '../../queries/desk/partner-bookings';
import { changeRestaurant } from '../catalogue/restaurants';

/** The coming bookings that these schedules, by restaurant id, would not have taken. */
export async function listAffectedBookings(
  ctx: Context,
  schedules: ReadonlyMap<string, Schedule>,
): Promise<ScheduleImpact['affected']> {
  const now = ctx.clock.now();
  const coming = await listBookingsHoldingSeats(
    ctx.db,
    [...schedules.keys()],
    addDays(dayOf(now), -1),
    now,
  );

  const affected: ScheduleImpact['affected'] = [];
  // Bookings come oldest first, so it is the latest in a slot that are over its capacity.
  const seatsAt = new Map<string, number>();
  for (const booking of coming) {
    const schedule = schedules.get(booking.restaurantId) as Schedule;
    const sitting = booking.restaurantId + booking.startsAt;
    const seats = (seatsAt.get(sitting) ?? 0) + booking.partySize;
    seatsAt.set(sitting, seats);
    const isOffered = schedule.slots.includes(booking.slot);
    const isOpen = isOpenAt(schedule.hours, new Date(booking.startsAt));
    if (!isOffered) affected.push({ ...booking, reason: 'slotRemoved' });
    else if (!isOpen) affected.push({ ...booking, reason: 'closed' });
    else if (seats > schedule.capacityPerSlot)
      affected.push({ ...booking, reason: 'overCapacity' });
  }
  return affected;
}

export async function previewSchedule(
  ctx: Context,
  caller: Caller,
  restaurantId: string,
  schedule: Schedule,
): Promise<ScheduleImpact> {
  requireStaffOf(caller, restaurantId);
  return { affected: await listAffectedBookings(ctx, new Map([[restaurantId, schedule]])) };
}

export async function saveSchedule(
  ctx: Context,
  caller: Caller,
  restaurantId: string,
  schedule: Schedule,
): Promise<ScheduleImpact> {
  requireStaffOf(caller, restaurantId);
  await changeRestaurant(ctx, restaurantId, schedule);
  return previewSchedule(ctx, caller, restaurantId, schedule);
}
