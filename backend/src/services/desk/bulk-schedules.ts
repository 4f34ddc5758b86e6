import { missingForBookings, slotsEvery } from '@aaiye/rules/slot-plan';
import {
  type BulkChange,
  type BulkImpact,
  type ConfirmedChange,
  MAX_AFFECTED_SHOWN,
  type ScheduleChange,
} from '@aaiye/schemas/admin/schedule';
import { type PartnerRestaurant } from '@aaiye/schemas/partner';

import { type Context } from '../../core/context';
import { type Db } from '../../core/database';
import { conflict } from '../../core/errors';
import { batchesOf } from '../../core/lists';
import { ALLOW_LONG_WORK } from '../../core/timeouts';
import { listPartnerRestaurants } from '../../queries/catalogue/restaurants';
import { listChosenIds, updateSchedules } from '../../queries/desk/schedules';
import { fillEditedRestaurants } from '../bookings/waitlist';
import { listAffectedBookings } from './schedules';

const BATCH_SIZE = 250;

function changed(restaurant: PartnerRestaurant, change: ScheduleChange): PartnerRestaurant {
  const { hours, slots, capacityPerSlot } = { ...restaurant, ...change };
  const next = { ...restaurant, hours, capacityPerSlot };
  if (Array.isArray(slots)) return { ...next, slots };
  // With no hours there is nothing to fill, which is no reason to lose the slots that it has.
  return hours.length > 0 ? { ...next, slots: slotsEvery(slots.every, hours) } : next;
}

/** The restaurants as they would be, a few at a time so that other requests get their turn. */
async function* inBatches(
  db: Db,
  ids: string[],
  change: ScheduleChange,
): AsyncGenerator<PartnerRestaurant[]> {
  for (const some of batchesOf(ids, BATCH_SIZE)) {
    const batch = await listPartnerRestaurants(db, some);
    yield batch.map((restaurant) => changed(restaurant, change));
  }
}

export async function previewSchedules(
  ctx: Context,
  { restaurants, ...change }: BulkChange,
): Promise<BulkImpact> {
  const ids = await listChosenIds(ctx.db, restaurants);
  const impact: BulkImpact = {
    restaurants: ids.length,
    unbookable: 0,
    affectedCount: 0,
    affected: [],
  };
  for await (const batch of inBatches(ctx.db, ids, change)) {
    const byId = new Map(batch.map((restaurant) => [restaurant.id, restaurant]));
    const affected = (await listAffectedBookings(ctx, byId)).map((booking) => ({
      ...booking,
      restaurantName: byId.get(booking.restaurantId)?.name ?? '',
    }));
    impact.unbookable += batch.filter(missingForBookings).length;
    impact.affectedCount += affected.length;
    impact.affected = [...impact.affected, ...affected]
      .sort((a, b) => a.startsAt.localeCompare(b.startsAt))
      .slice(0, MAX_AFFECTED_SHOWN);
  }
  return impact;
}

export function saveSchedules(
  ctx: Context,
  { restaurants, expectedCount, ...change }: ConfirmedChange,
): Promise<{ restaurants: number }> {
  return ctx.db.transaction(async (tx) => {
    await tx.run(ALLOW_LONG_WORK);
    const ids = await listChosenIds(tx, restaurants, 'lock');
    if (ids.length !== (expectedCount ?? ids.length)) {
      throw conflict(
        'count_changed',
        'Nothing was saved, because the list has changed. Review it again',
      );
    }
    for await (const batch of inBatches(tx, ids, change)) await updateSchedules(tx, batch);
    await fillEditedRestaurants(tx, ids, ctx.clock.now());
    return { restaurants: ids.length };
  });
}
