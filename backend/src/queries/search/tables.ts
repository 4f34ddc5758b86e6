import { type Reach, type Stretch } from '@aaiye/rules/free-table';
import {
  addDays,
  type Day,
  instantAt,
  MINUTES_PER_DAY,
  minutesOf,
  weekdayOf,
} from '@aaiye/rules/time';
import sql, { join, type Sql } from 'sql-template-tag';

import { openIn } from './filters';

// Paging needs the database to choose the rows, so this says in SQL what `sittingsOn` and the
// slots route say. A property test holds them together. All of it is on `restaurants r`.

/** Whether a span that opens on the day covers `slot` before midnight. */
function coversSlot(day: Day): Sql {
  const path = `$[*] ? (@.day == ${weekdayOf(day)} && @.open <= $slot
    && ($slot < @.close || @.close <= @.open))`;
  return sql`jsonb_path_exists(r.hours, ${path}, jsonb_build_object('slot', slot))`;
}

/** An open slot is the day's own, or else the night before's, if that date hasn't had it already. */
function sittingsIn({ day, from, to }: Stretch): Sql {
  const eve = addDays(day, -1);
  const midnight = sql`${weekdayOf(day) * MINUTES_PER_DAY}::integer`;
  // The first test spares most places the reading of their hours.
  const isOwn = sql`not ${openIn(midnight)} or ${coversSlot(day)}`;
  const minute = sql`${midnight} + left(slot, 2)::integer * 60 + right(slot, 2)::integer`;
  // Without the offset, each column would be worked out again wherever it is used.
  return sql`(
    select slot, ${instantAt(day)}::timestamptz + slot::interval as starts_at,
      case when ${isOwn} then ${day}::date when not ${coversSlot(eve)} then ${eve} end as date
    from (select unnest(r.slots) as slot) as offered
    where slot collate "C" between ${from} and ${to} and ${openIn(minute)}
    offset 0
  )`;
}

function freeSittings({ stretches, lastDate, partySize }: Reach): Sql {
  return sql`(
    select s.*, r.capacity_per_slot - coalesce((
      select seats_held from slot_loads where restaurant_id = r.id and starts_at = s.starts_at
    ), 0) as seats_left
    from (${join(stretches.map(sittingsIn), ' union all ')}) as s
    where s.date <= ${lastDate} and not exists (
      select from closures c
      where restaurant_id = r.id and c.date = s.date and (c.slot is null or c.slot = s.slot)
    )
    offset 0
  ) as sittings where seats_left >= ${partySize}`;
}

/** A quick first sieve, for the hours at which most places are shut. */
function opensDuring(stretches: Stretch[]): Sql {
  const ranges = stretches.flatMap(({ day, from, to }) =>
    [weekdayOf(day), weekdayOf(day) + 7]
      .map((weekday) => weekday * MINUTES_PER_DAY)
      .map((midnight) => `[${midnight + minutesOf(from)},${midnight + minutesOf(to)}]`),
  );
  return sql`r.open_minutes && ${`{${ranges.join()}}`}::int4multirange`;
}

export function hasFreeSlot(reach: Reach): Sql {
  return sql`${opensDuring(reach.stretches)} and exists (select from ${freeSittings(reach)})`;
}

export function freeSlotsColumn(reach: Reach): Sql {
  return sql`(
    select json_agg(json_build_object(
      'date', date, 'slot', slot, 'seatsLeft', seats_left,
      'startsAt', to_char(starts_at at time zone interval '0', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
    ) order by starts_at) from ${freeSittings(reach)}
  ) as "freeSlots"`;
}
