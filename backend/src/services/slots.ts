import { bookableDates, sittingsOn } from '@aaiye/rules/slots';
import { type Day } from '@aaiye/rules/time';
import { type Page } from '@aaiye/schemas/page';
import { type Slot } from '@aaiye/schemas/slot';

import { type Context } from '../core/context';
import { found } from '../core/errors';
import { wholeList } from '../core/paging';
import { type Availability, findAvailability } from '../queries/slots';

const NEXT_FREE_COUNT = 6;

function slotsOn(availability: Availability, date: Day, now: Date): Slot[] {
  const { capacityPerSlot, held } = availability;
  return sittingsOn(availability, date, now).map(({ slot, startsAt }) => ({
    date,
    slot,
    startsAt: startsAt.toISOString(),
    // Capacity may have been lowered below what was already booked.
    seatsLeft: Math.max(0, capacityPerSlot - (held[`${date} ${slot}`] ?? 0)),
  }));
}

export async function listSlots(
  ctx: Context,
  restaurantId: string,
  date: Day,
): Promise<Page<Slot>> {
  const availability = found(await findAvailability(ctx.db, restaurantId, [date]), 'restaurant');
  return wholeList(slotsOn(availability, date, ctx.clock.now()));
}

export async function listNextFreeSlots(
  ctx: Context,
  restaurantId: string,
  partySize: number,
): Promise<Page<Slot>> {
  const now = ctx.clock.now();
  const dates = bookableDates(now);
  const availability = found(await findAvailability(ctx.db, restaurantId, dates), 'restaurant');
  const free: Slot[] = [];
  for (const date of dates) {
    free.push(...slotsOn(availability, date, now).filter((slot) => slot.seatsLeft >= partySize));
    if (free.length >= NEXT_FREE_COUNT) break;
  }
  return wholeList(free.slice(0, NEXT_FREE_COUNT));
}
