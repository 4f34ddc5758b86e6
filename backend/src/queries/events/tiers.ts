import { type GivenTier } from '@aaiye/schemas/admin/event';
import sql, { empty, type Sql } from 'sql-template-tag';

import { type Db } from '../../core/database';

export const tiersWithLoads = sql`(event_tiers t join tier_loads l on l.tier_id = t.id)`;
export const seatsLeft = sql`(l.seats - l.sold - l.held)`;

/** The column `tiers` of `e`. */
export function tiersOfEvent(moreColumns?: Sql): Sql {
  return sql`to_json(array(
    select tier from (
      select t.name, t.price, l.seats, l.sold, ${seatsLeft} as "seatsLeft"
        ${moreColumns ? sql`, ${moreColumns}` : empty}
      from ${tiersWithLoads} where t.event_id = e.id order by t.position
    ) tier
  )) as tiers`;
}

/** For a transaction that changes several tiers' seats, which must lock them in one order. */
export async function lockTierLoads(db: Db, tierIds: string[]): Promise<void> {
  await db.run(sql`
    select from tier_loads where tier_id = any(${tierIds}) order by tier_id for no key update`);
}

export async function deleteTiersExcept(db: Db, eventId: string, keptIds: string[]): Promise<void> {
  await db.run(sql`delete from event_tiers where event_id = ${eventId} and id <> all(${keptIds})`);
}

export async function saveTier(
  db: Db,
  eventId: string,
  position: number,
  { id, name, price, seats }: Required<GivenTier>,
): Promise<void> {
  await db.run(sql`
    with tier as (
      insert into event_tiers (id, event_id, position, name, price)
      values (${id}, ${eventId}, ${position}, ${name}, ${price})
      on conflict (id) do update
        set position = excluded.position, name = excluded.name, price = excluded.price
    )
    insert into tier_loads (tier_id, seats) values (${id}, ${seats})
    on conflict (tier_id) do update set seats = excluded.seats`);
}
