import { type TeamMember, type TeamQuery } from '@aaiye/schemas/admin/team';
import { text } from '@aaiye/schemas/fields';
import { type Page } from '@aaiye/schemas/page';
import sql from 'sql-template-tag';
import { z } from 'zod';

import { type Db } from '../../core/database';
import { restaurantsNamed } from '../catalogue/restaurant-table';
import { listTable } from '../tables';

const workplaces = sql`
  restaurant_staff s join restaurants r on r.id = s.restaurant_id where s.user_id = u.id`;

const selectMember = sql`
  select u.id, u.name, u.phone, u.is_admin as admin, u.version,
    array(
      select json_build_object('id', r.id, 'name', r.name, 'locality', r.locality)
      from ${workplaces} order by r.name, r.id
    ) as restaurants,
    (select count(*) from door_staff where user_id = u.id) as doors
  from users u`;

export function listTeam(db: Db, query: TeamQuery): Promise<Page<TeamMember>> {
  // Only these are in the team's indexes, so no diner is read.
  const mayHaveRole = sql`(u.is_admin or u.has_been_staff)`;
  const hasRole = sql`(u.is_admin or exists (
    select from restaurant_staff where user_id = u.id
    union all select from door_staff where user_id = u.id))`;
  return listTable(
    db,
    {
      select: selectMember,
      id: sql`u.id`,
      searchIn: sql`concat_ws(' ', u.name, u.phone, (select string_agg(r.name, ' ') from ${workplaces}))`,
      lookUp: (pattern) => sql`
        select id from users u where (name || ' ' || phone) ilike ${pattern} and ${mayHaveRole}
        union all
        select user_id from restaurant_staff where restaurant_id in ${restaurantsNamed(pattern)}`,
      sorts: {
        name: [sql`u.name`, text(0, 100)],
        phone: [sql`u.phone`, text(0, 100)],
        admin: [sql`u.is_admin`, z.boolean()],
      },
      filters: [mayHaveRole, hasRole],
    },
    query,
  );
}

export function findTeamMember(db: Db, id: string): Promise<TeamMember | undefined> {
  return db.maybe(sql`${selectMember} where u.id = ${id}`);
}

/** Transactions that ask this take turns, so two admins can't each count on the other staying. */
export async function isLastAdmin(tx: Db, id: string): Promise<boolean> {
  await tx.run(sql`select pg_advisory_xact_lock(hashtext('admins'))`);
  const admins = await tx.rows<{ id: string }>(sql`select id from users where is_admin limit 2`);
  return admins.length === 1 && admins[0]?.id === id;
}

export async function leaveAllDoors(db: Db, userId: string): Promise<void> {
  await db.run(sql`delete from door_staff where user_id = ${userId}`);
}
