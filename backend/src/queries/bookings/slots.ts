import { type Closure } from '@aaiye/rules/slots';
import { type Schedule } from '@aaiye/schemas/schedule';
import sql from 'sql-template-tag';

import { type Db } from '../../core/database';
import { closuresColumn } from '../desk/closures';

export interface Availability extends Schedule {
  closures: Closure[];
  /** Seats held, by the slot's start in milliseconds since 1970. */
  held: Record<number, number>;
}

export function findAvailability(
  db: Db,
  restaurantId: string,
  starting: { from: Date; before: Date },
): Promise<Availability | undefined> {
  return db.maybe(sql`
    select hours, slots, capacity_per_slot as "capacityPerSlot", ${closuresColumn}, (
      select coalesce(json_object_agg(round(extract(epoch from starts_at) * 1000), seats_held), '{}')
      from slot_loads
      where restaurant_id = r.id and starts_at >= ${starting.from} and starts_at < ${starting.before}
    ) as held
    from restaurants r where id = ${restaurantId} and listed`);
}
