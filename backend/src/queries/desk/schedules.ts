import { type RestaurantChoice } from '@aaiye/schemas/admin/schedule';
import { type PartnerRestaurant } from '@aaiye/schemas/partner';
import sql, { empty } from 'sql-template-tag';

import { type Db } from '../../core/database';
import { narrowingBy } from '../catalogue/restaurant-table';
import { matching } from '../tables';

export async function listChosenIds(
  db: Db,
  choice: RestaurantChoice,
  lock?: 'lock',
): Promise<string[]> {
  const isChosen =
    'ids' in choice
      ? sql`r.id = any(${choice.ids})`
      : matching(narrowingBy(choice.filter), choice.filter.q);
  const rows = await db.rowsUnprepared<{ id: string }>(sql`
    select id from restaurants r where ${isChosen}
    order by id ${lock ? sql`for no key update` : empty}`);
  return rows.map(({ id }) => id);
}

export async function updateSchedules(db: Db, restaurants: PartnerRestaurant[]): Promise<void> {
  await db.rowsUnprepared(sql`
    update restaurants r
    set (hours, slots, capacity_per_slot, version)
      = (given.hours, given.slots, given."capacityPerSlot", r.version + 1)
    from jsonb_to_recordset(${JSON.stringify(restaurants)})
      as given (id uuid, hours jsonb, slots text[], "capacityPerSlot" integer)
    where r.id = given.id`);
}
