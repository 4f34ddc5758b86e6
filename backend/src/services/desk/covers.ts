import { plannedSittings } from '@aaiye/rules/slots';
import { type Day } from '@aaiye/rules/time';
import { type DayCovers } from '@aaiye/schemas/desk';

import { type Caller } from '../../core/caller';
import { type Context } from '../../core/context';
import { listClosuresOn } from '../../queries/desk/closures';
import { listSlotTotals, type SlotTotal } from '../../queries/desk/covers';
import { getWorkplace } from './partner';

export async function getDayCovers(
  { db }: Context,
  caller: Caller,
  restaurantId: string,
  date: Day,
): Promise<DayCovers> {
  const restaurant = await getWorkplace(db, caller, restaurantId);
  const totals = await listSlotTotals(db, restaurantId, date);
  const closures = await listClosuresOn(db, restaurantId, date);
  const closureOf = new Map(closures.map((closure) => [closure.slot, closure]));

  const planned = plannedSittings(restaurant, date).map(({ slot, startsAt }): SlotTotal => ({
    slot,
    startsAt: startsAt.toISOString(),
    covers: 0,
    waiting: 0,
  }));
  const byStart = new Map([...planned, ...totals].map((total) => [total.startsAt, total]));
  return {
    capacityPerSlot: restaurant.capacityPerSlot,
    closure: closureOf.get(null) ?? null,
    slots: [...byStart.values()]
      .sort((a, b) => a.startsAt.localeCompare(b.startsAt))
      .map((total) => ({ ...total, date, block: closureOf.get(total.slot) ?? null })),
  };
}
