import { bookableDates, BOOKING_HORIZON_DAYS, sittingsOn } from '@aaiye/rules/slots';
import { addDays, type Day, dayOf, instantAt } from '@aaiye/rules/time';
import { type Page } from '@aaiye/schemas/page';
import { type Slot } from '@aaiye/schemas/slot';

import { type Context } from '../../core/context';
import { found } from '../../core/errors';
import { wholeList } from '../../core/paging';
import { type Availability, findAvailability } from '../../queries/bookings/slots';

const NEXT_FREE_COUNT = 6;

async function getAvailability(
  ctx: Context,
  restaurantId: string,
  from: Day,
  to: Day,
): Promise<Availability> {
  // The last date's slots may start on the day after it.
  const starting = { from: instantAt(from), before: instantAt(addDays(to, 2)) };
  return found(await findAvailability(ctx.db, restaurantId, starting), 'restaurant');
}

function slotsOn(availability: Availability, date: Day, now: Date): Slot[] {
  const { capacityPerSlot, held } = availability;
  return sittingsOn(availability, date, now).map(({ slot, startsAt }) => ({
    date,
    slot,
    startsAt: startsAt.toISOString(),
    // Capacity may have been lowered below what was already booked.
    seatsLeft: Math.max(0, capacityPerSlot - (held[startsAt.getTime()] ?? 0)),
  }));
}

export async function listSlots(
  ctx: Context,
  restaurantId: string,
  date: Day,
): Promise<Page<Slot>> {
  const availability = await getAvailability(ctx, restaurantId, date, date);
  return wholeList(slotsOn(availability, date, ctx.clock.now()));
}

export async function listNextFreeSlots(
  ctx: Context,
  restaurantId: string,
  partySize: number,
): Promise<Page<Slot>> {
  const now = ctx.clock.now();
  const lastDate = addDays(dayOf(now), BOOKING_HORIZON_DAYS);
  const availability = await getAvailability(ctx, restaurantId, dayOf(now), lastDate);
  const free: Slot[] = [];
  for (const date of bookableDates(now)) {
    free.push(...slotsOn(availability, date, now).filter((slot) => slot.seatsLeft >= partySize));
    if (free.length >= NEXT_FREE_COUNT) break;
  }
  return wholeList(free.slice(0, NEXT_FREE_COUNT));
}
