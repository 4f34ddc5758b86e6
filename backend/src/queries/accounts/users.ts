import { DEFAULT_PARTY_SIZE } from '@aaiye/rules/booking';
import { type ProfilePatch, type User } from '@aaiye/schemas/user';
import sql from 'sql-template-tag';

import { type Db } from '../../core/database';
import { selectFields, setFields } from '../fields';

/** The role, restaurants and doors of `u`. The role is derived, so they can never disagree. */
export const standingColumns = sql`
  case
    when u.is_admin then 'admin'
    when exists (select from restaurant_staff where user_id = u.id) then 'staff'
    when exists (select from door_staff where user_id = u.id) then 'staff'
    else 'diner'
  end as role,
  array(select restaurant_id from restaurant_staff where user_id = u.id) as "restaurantIds",
  array(select event_id from door_staff where user_id = u.id) as "eventIds"`;

const userColumns = selectFields('u', [
  'id',
  'name',
  'email',
  'cityId',
  'promoBalance',
  'createdAt',
  'deletionRequestedAt',
]);

export function getUser(db: Db, id: string): Promise<User> {
  return db.one(sql`
    select ${userColumns}, coalesce(u.phone, '') as phone, ${standingColumns}, (
      select coalesce(mode() within group (order by party_size), ${DEFAULT_PARTY_SIZE})
      from (
        select party_size from bookings
        where user_id = u.id and status <> 'cancelled'
        order by starts_at desc limit 10
      ) recent
    ) as "usualPartySize"
    from users u where u.id = ${id}`);
}

/** The id of the number's account, made if need be. Its row stays locked for the transaction. */
export async function ensureUser(db: Db, phone: string, now: Date): Promise<string> {
  const { id } = await db.one<{ id: string }>(sql`
    insert into users (phone, created_at) values (${phone}, ${now})
    on conflict (phone) do update set name = users.name
    returning id`);
  return id;
}

export async function findEmailOf(db: Db, phone: string): Promise<string | undefined> {
  const account = await db.maybe<{ email: string }>(sql`
    select email from users
    where phone = ${phone} and email is not null and deletion_requested_at is null`);
  return account?.email;
}

export async function updateUser(
  db: Db,
  id: string,
  patch: ProfilePatch & { isAdmin?: boolean },
): Promise<void> {
  await db.run(sql`update users set ${setFields(patch)} where id = ${id}`);
}

export async function replaceStaffRestaurants(
  db: Db,
  userId: string,
  restaurantIds: string[],
): Promise<void> {
  await db.run(sql`delete from restaurant_staff where user_id = ${userId}`);
  await db.run(sql`
    insert into restaurant_staff (user_id, restaurant_id)
    select distinct ${userId}::uuid, unnest(${restaurantIds}::uuid[])`);
}
