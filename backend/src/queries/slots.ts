import { type Day } from '@aaiye/rules/time';
import { type Schedule } from '@aaiye/schemas/schedule';
import sql from 'sql-template-tag';

import { type Db } from '../core/database';

export interface Availability extends Schedule {
  /** Seats held, by `<date> <slot>`. */
  held: Record<string, number>;
}

export function findAvailability(
  db: Db,
  restaurantId: string,
  dates: Day[],
): Promise<Availability | undefined> {
  return db.maybe(sql`
    select hours, slots, capacity_per_slot as "capacityPerSlot", (
      select coalesce(json_object_agg(date || ' ' || slot, seats_held), '{}')
      from slot_loads where restaurant_id = r.id and date = any(${dates})
    ) as held
    from restaurants r where id = ${restaurantId} and listed`);
}
