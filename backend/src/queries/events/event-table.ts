import { type EventRow, type EventTableQuery } from '@aaiye/schemas/admin/event';
import { eventFields } from '@aaiye/schemas/event';
import { type Page } from '@aaiye/schemas/page';
import sql from 'sql-template-tag';

import { type Db } from '../../core/database';
import { listTable } from '../tables';
import { eventColumns } from './events';
import { tiersOfEvent, tiersWithLoads } from './tiers';

/** An event that began before `overBy` is past. */
export function listEventTable(
  db: Db,
  query: EventTableQuery,
  { now, overBy }: { now: Date; overBy: Date },
): Promise<Page<EventRow>> {
  const { archived = false, cityId, category, when } = query;
  return listTable(
    db,
    {
      select: sql`
        select ${eventColumns}, ${tiersOfEvent()},
          (select name from cities where id = e.city_id) as "cityName",
          case
            when e.cancelled_at is not null then 'cancelled'
            when e.archived then 'archived'
            when e.starts_at <= ${overBy} then 'ended'
            when e.starts_at <= ${now} then 'started'
            when (select bool_or(l.sold < l.seats) from ${tiersWithLoads} where t.event_id = e.id)
              then 'onSale'
            else 'soldOut'
          end as status
        from events e`,
      id: sql`e.id`,
      searchIn: sql`e.title || ' ' || coalesce(e.venue, '')`,
      sorts: {
        startsAt: [sql`e.starts_at`, eventFields.shape.startsAt],
        title: [sql`e.title`, eventFields.shape.title],
      },
      filters: [
        sql`e.archived = ${archived}`,
        cityId && sql`e.city_id = ${cityId}`,
        category && sql`e.category = ${category}`,
        !when && sql`e.starts_at > ${overBy}`,
        when === 'past' && sql`e.starts_at <= ${overBy}`,
      ],
    },
    query,
  );
}
